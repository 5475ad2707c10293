import { matchLanguage } from "@/locales/languages";

test.each([
  [["en-GB"], "en"],
  [["es-419"], "es"],
  [["pt-PT"], "pt-BR"],
  [["fr-CA"], "fr"],
  [["zh-CN"], "zh-Hans"],
  [["zh-Hans-SG"], "zh-Hans"],
  [["zh-TW"], "zh-Hans"],
  [["id-ID"], "id"],
  [["in-ID"], "id"],
  [["th-TH-u-ca-buddhist"], "th"],
  [["ar_EG"], "ar"],
  [["ca-ES", "es-ES", "en-US"], "es"],
  [["ko-KR"], "en"],
])("the device languages %j give %s", (languageTags, expected) => {
  expect(matchLanguage(languageTags.map((languageTag) => ({ languageTag })))).toBe(expected);
});
