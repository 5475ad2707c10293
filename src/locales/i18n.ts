// Hermes has no Intl.PluralRules, and i18next reads it during init.
import "intl-pluralrules";

import i18next, { type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";

export type TranslationKey = ParseKeys;

void i18next.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
