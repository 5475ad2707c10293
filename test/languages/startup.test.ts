import type * as I18nModule from "@/locales/i18n";
import type * as LanguageStore from "@/stores/languageStore";

import type * as LocalizationMock from "../support/localizationMock";

test("only the catalog of the active language is loaded at start", () =>
  jest.isolateModulesAsync(async () => {
    const { i18n } = jest.requireActual<typeof I18nModule>("@/locales/i18n");
    jest.requireMock<typeof LocalizationMock>("expo-localization").setDeviceLanguages("ja-JP");

    await jest.requireActual<typeof LanguageStore>("@/stores/languageStore").restoreLanguage(jest.fn());

    expect(Object.keys(i18n.store.data)).toEqual(["ja"]);
  }));
