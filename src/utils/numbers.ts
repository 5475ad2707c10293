import { i18n } from "@/locales/i18n";

/** Shown for a value that does not exist, such as a ratio with a zero denominator. */
export const MISSING_VALUE = "–";

const MINUS_SIGN = "−";
const COMPACT_UNITS = [
  { size: 1e9, labelKey: "formats.billions" },
  { size: 1e6, labelKey: "formats.millions" },
  { size: 1e3, labelKey: "formats.thousands" },
] as const;

// Constructing an Intl.NumberFormat costs far more than formatting with it, and lists format every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats value in the active language. */
export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const cacheKey = `${i18n.language} ${JSON.stringify(options)}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(i18n.language, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

export function formatDecimal(value: number, fractionDigits: number, options: Intl.NumberFormatOptions = {}): string {
  return formatNumber(value, {
    ...options,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Formats 1234 as "1.2K". Hermes ignores notation="compact" on iOS. */
export function formatCompactNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  // The threshold sends a value that would round to "1,000K" to the next unit.
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(value) >= size * 0.9995);
  const scaledValue = value / (unit?.size ?? 1);
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: Math.abs(scaledValue) < 100 ? 1 : 0 };
  const text = formatNumber(scaledValue, { ...options, ...digits });
  if (!unit) return text;

  const numberText = formatNumber(Math.abs(scaledValue), digits);
  return text.replace(numberText, i18n.t(unit.labelKey, { value: numberText }));
}

/** Formats ratio=0.125 as "12.5%". */
export function formatPercent(ratio: number, maximumFractionDigits = 1): string {
  return formatNumber(ratio, { style: "percent", maximumFractionDigits });
}

/** Prefixes the formatted magnitude with its sign, unless it rounds to zero. Hermes ignores signDisplay on iOS. */
export function formatSigned(value: number, formatMagnitude: (magnitude: number) => string): string {
  const text = formatMagnitude(Math.abs(value));
  if (text === formatMagnitude(0)) return text;
  return `${value < 0 ? MINUS_SIGN : "+"}${text}`;
}

/** Formats ratio=0.25 as "+25%". */
export function formatSignedPercent(ratio: number, maximumFractionDigits = 1): string {
  return formatSigned(ratio, (magnitude) => formatPercent(magnitude, maximumFractionDigits));
}

/** Returns the relative change, 0.25 for +25%, or null when before is zero. */
export function computeChangeRatio(before: number, after: number): number | null {
  return before === 0 ? null : (after - before) / before;
}
