import { type Language, LANGUAGES } from "./languages";

// Constructing an Intl.NumberFormat costs far more than formatting with it, and lists format every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function getNumberFormat(language: Language, options: Intl.NumberFormatOptions = {}): Intl.NumberFormat {
  const locale = LANGUAGES[language].numberLocale ?? language;
  const cacheKey = `${locale} ${JSON.stringify(options)}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}
