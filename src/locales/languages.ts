export type TextDirection = "ltr" | "rtl";

interface LanguageDefinition {
  /** The language's name in itself. */
  name: string;
  direction: TextDirection;
  /** Set for a script that the bundled font lacks. */
  usesSystemFont?: boolean;
  /** The locale of Intl.NumberFormat, if it is not the language's code. */
  numberLocale?: string;
  listSeparator: string;
  /** date-fns patterns, which use the Gregorian calendar in every language. */
  datePatterns: { withoutYear: string; withYear: string };
  /** The suffix of a compact number, by power of ten. */
  compactSuffixes: Record<number, string>;
}

const DAY_FIRST = { withoutYear: "d MMM", withYear: "d MMM y" };
const YEAR_FIRST = { withoutYear: "M月d日", withYear: "y年M月d日" };

const DEFINITIONS = {
  en: {
    name: "English",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: { withoutYear: "MMM d", withYear: "MMM d, y" },
    compactSuffixes: { 3: "K", 6: "M", 9: "B" },
  },
  es: {
    name: "Español",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: DAY_FIRST,
    compactSuffixes: { 3: "\u00a0mil", 6: "\u00a0M", 9: "\u00a0mil\u00a0M" },
  },
  "pt-BR": {
    name: "Português (Brasil)",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: { withoutYear: "d 'de' MMM", withYear: "d 'de' MMM 'de' y" },
    compactSuffixes: { 3: "\u00a0mil", 6: "\u00a0mi", 9: "\u00a0bi" },
  },
  fr: {
    name: "Français",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: DAY_FIRST,
    compactSuffixes: { 3: "\u00a0k", 6: "\u00a0M", 9: "\u00a0Md" },
  },
  de: {
    name: "Deutsch",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: { withoutYear: "d. MMM", withYear: "d. MMM y" },
    compactSuffixes: { 6: "\u00a0Mio.", 9: "\u00a0Mrd." },
  },
  it: {
    name: "Italiano",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: DAY_FIRST,
    compactSuffixes: { 3: "K", 6: "\u00a0Mln", 9: "\u00a0Mld" },
  },
  ja: {
    name: "日本語",
    usesSystemFont: true,
    direction: "ltr",
    listSeparator: "、",
    datePatterns: YEAR_FIRST,
    compactSuffixes: { 4: "万", 8: "億", 12: "兆" },
  },
  "zh-Hans": {
    name: "简体中文",
    usesSystemFont: true,
    direction: "ltr",
    listSeparator: "、",
    datePatterns: YEAR_FIRST,
    compactSuffixes: { 4: "万", 8: "亿", 12: "万亿" },
  },
  id: {
    name: "Bahasa Indonesia",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: DAY_FIRST,
    compactSuffixes: { 3: "\u00a0rb", 6: "\u00a0jt", 9: "\u00a0M", 12: "\u00a0T" },
  },
  vi: {
    name: "Tiếng Việt",
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: { withoutYear: "d MMM", withYear: "d MMM, y" },
    compactSuffixes: { 3: "\u00a0N", 6: "\u00a0Tr", 9: "\u00a0tỷ" },
  },
  th: {
    name: "ไทย",
    usesSystemFont: true,
    direction: "ltr",
    listSeparator: ", ",
    datePatterns: DAY_FIRST,
    compactSuffixes: { 3: "K", 6: "M", 9: "B" },
  },
  ar: {
    name: "العربية",
    usesSystemFont: true,
    direction: "rtl",
    // The digits of the "ar" locale differ between system versions, and its layout displays "US$" as "$US".
    numberLocale: "en",
    listSeparator: "، ",
    datePatterns: { withoutYear: "d MMMM", withYear: "d MMMM y" },
    compactSuffixes: { 3: "\u00a0ألف", 6: "\u00a0مليون", 9: "\u00a0مليار" },
  },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof DEFINITIONS;

export const LANGUAGES: Record<Language, LanguageDefinition> = DEFINITIONS;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
const DEFAULT_LANGUAGE: Language = "en";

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
