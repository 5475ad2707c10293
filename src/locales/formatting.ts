import { type Language, LANGUAGES } from "./languages";

const RIGHT_TO_LEFT_MARK = "\u200f";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

/** In a right-to-left language, keeps the characters of a Latin name or an amount in their own order. */
export function isolateText(text: string, language: Language): string {
  const needsIsolation = LANGUAGES[language].direction === "rtl" && text !== "";
  return needsIsolation ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}

/** Empty for a left-to-right language. */
export function getDirectionMark(language: Language): string {
  return LANGUAGES[language].direction === "rtl" ? RIGHT_TO_LEFT_MARK : "";
}

/** A paragraph takes the direction of its first letter. The mark overrides that for one that starts with "Meta". */
export function markDirection(text: string, language: Language): string {
  return text === "" ? text : `${getDirectionMark(language)}${text}`;
}

// Constructing an Intl.NumberFormat costs far more than formatting with it, and lists format every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function getNumberFormat(language: Language, options: Intl.NumberFormatOptions = {}): Intl.NumberFormat {
  const locale = LANGUAGES[language].numberLocale ?? language;
  const cacheKey = `${locale} ${JSON.stringify(options)}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}
