import { DEFAULT_LANGUAGE, type Language, LANGUAGE_CODES } from "./languages";

/** Android before version 15 reports Indonesian with the obsolete code "in". */
const getPrimarySubtag = (languageTag: string): string =>
  languageTag.toLowerCase().split(/[-_]/)[0].replace(/^in$/, "id");

/** Returns the first of the device's languages that the app has, in any region or script: pt-PT gives pt-BR. */
export function matchLanguage(deviceLocales: readonly { languageTag: string }[]): Language {
  for (const { languageTag } of deviceLocales) {
    const language = LANGUAGE_CODES.find((code) => getPrimarySubtag(code) === getPrimarySubtag(languageTag));
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
