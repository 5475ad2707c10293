import { getNumberFormat, isolateText, markDirection } from "@/locales/formatting";
import { getLanguage } from "@/locales/i18n";
import { LANGUAGES } from "@/locales/languages";

/** Shown for a value that does not exist, such as a ratio with a zero denominator. */
export const MISSING_VALUE = "–";

const MINUS_SIGN = "−";

/** Formats value in the active language. */
export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  return getNumberFormat(getLanguage(), options).format(value);
}

export function formatDecimal(value: number, fractionDigits: number, options: Intl.NumberFormatOptions = {}): string {
  return formatNumber(value, {
    ...options,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Returns the largest compact unit that magnitude reaches once rounded, so that 999,999 is "1M", not "1,000K". */
function findCompactUnit(magnitude: number): { size: number; suffix: string } {
  let unit = { size: 1, suffix: "" };
  for (const [exponent, suffix] of Object.entries(LANGUAGES[getLanguage()].compactSuffixes)) {
    const size = 10 ** Number(exponent);
    if (Math.round(magnitude / unit.size) * unit.size >= size) unit = { size, suffix };
  }
  return unit;
}

/** Formats 12345 as "12.3K" or "1.2万". Hermes ignores notation="compact" on iOS. */
export function formatCompactNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const language = getLanguage();
  const { size, suffix } = findCompactUnit(Math.abs(value));
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: Math.abs(value / size) < 100 ? 1 : 0 };
  const text = formatNumber(value / size, { ...options, ...digits });
  if (LANGUAGES[language].direction === "rtl") return markDirection(isolateText(text, language) + suffix, language);
  // The suffix follows the last digit, and precedes a trailing currency symbol.
  return text.replace(/\d(?=\D*$)/, (lastDigit) => lastDigit + suffix);
}

/** Formats ratio=0.125 as "12.5%". */
export function formatPercent(ratio: number, maximumFractionDigits = 1): string {
  return isolateText(formatNumber(ratio, { style: "percent", maximumFractionDigits }), getLanguage());
}

/** Prefixes the formatted magnitude with its sign, unless it rounds to zero. Hermes ignores signDisplay on iOS. */
export function formatSigned(value: number, formatMagnitude: (magnitude: number) => string): string {
  const text = formatMagnitude(Math.abs(value));
  if (text === formatMagnitude(0)) return text;
  return isolateText(`${value < 0 ? MINUS_SIGN : "+"}${text}`, getLanguage());
}

/** Formats ratio=0.25 as "+25%". */
export function formatSignedPercent(ratio: number, maximumFractionDigits = 1): string {
  return formatSigned(ratio, (magnitude) => formatPercent(magnitude, maximumFractionDigits));
}

/** Returns the relative change, 0.25 for +25%, or null when before is zero. */
export function computeChangeRatio(before: number, after: number): number | null {
  return before === 0 ? null : (after - before) / before;
}

/** The code point of zero in the Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

/** Replaces the decimal digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) => {
    const codePoint = character.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
    return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
  }).join("");
}
