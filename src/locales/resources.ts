/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate all languages at start. */
import type { Locale } from "date-fns";
import type { ResourceKey } from "i18next";

import type { Language } from "./languages";

interface LanguageResources {
  catalog: ResourceKey;
  dateLocale: Locale;
}

const LOADERS: Record<Language, () => LanguageResources> = {
  en: () => ({ catalog: require("./en.json"), dateLocale: require("date-fns/locale/en-US").enUS }),
  es: () => ({ catalog: require("./es.json"), dateLocale: require("date-fns/locale/es").es }),
  "pt-BR": () => ({ catalog: require("./pt-BR.json"), dateLocale: require("date-fns/locale/pt-BR").ptBR }),
  fr: () => ({ catalog: require("./fr.json"), dateLocale: require("date-fns/locale/fr").fr }),
  de: () => ({ catalog: require("./de.json"), dateLocale: require("date-fns/locale/de").de }),
  it: () => ({ catalog: require("./it.json"), dateLocale: require("date-fns/locale/it").it }),
  ja: () => ({ catalog: require("./ja.json"), dateLocale: require("date-fns/locale/ja").ja }),
  "zh-Hans": () => ({ catalog: require("./zh-Hans.json"), dateLocale: require("date-fns/locale/zh-CN").zhCN }),
  id: () => ({ catalog: require("./id.json"), dateLocale: require("date-fns/locale/id").id }),
  vi: () => ({ catalog: require("./vi.json"), dateLocale: require("date-fns/locale/vi").vi }),
  th: () => ({ catalog: require("./th.json"), dateLocale: require("date-fns/locale/th").th }),
  ar: () => ({ catalog: require("./ar.json"), dateLocale: require("date-fns/locale/ar").ar }),
};

/** Evaluates the bundled modules of language on first use. */
export const loadResources = (language: Language): LanguageResources => LOADERS[language]();
