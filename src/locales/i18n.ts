// Hermes has no Intl.PluralRules, and i18next reads it during init.
import "intl-pluralrules";

import i18next, { type BackendModule, type ParseKeys, type PostProcessorModule } from "i18next";
import { initReactI18next } from "react-i18next";

import { getNumberFormat, isolateText, markDirection } from "./formatting";
import type { Language } from "./languages";
import { loadResources } from "./resources";

export type TranslationKey = ParseKeys;

export const i18n = i18next;

export const getLanguage = (): Language => i18n.language as Language;

const bundledCatalogs: BackendModule = {
  type: "backend",
  init: () => undefined,
  read: (language, _namespace, callback) => callback(null, loadResources(language as Language).catalog),
};

const directionMarker: PostProcessorModule = {
  type: "postProcessor",
  name: "direction",
  process: (text) => markDirection(text, getLanguage()),
};

/** Replaces i18next's HTML escaping, which native text does not need. */
function formatPlaceholder(value: unknown): string {
  const language = getLanguage();
  return typeof value === "number"
    ? getNumberFormat(language).format(value)
    : isolateText(String(value ?? ""), language);
}

// restoreLanguage sets the language. An initial or fallback language would evaluate a second catalog at start.
void i18n
  .use(bundledCatalogs)
  .use(directionMarker)
  .use(initReactI18next)
  .init({
    fallbackLng: false,
    load: "currentOnly",
    initAsync: false,
    postProcess: directionMarker.name,
    interpolation: { escapeValue: true, escape: formatPlaceholder, useRawValueToEscape: true },
    react: { useSuspense: false },
  });
