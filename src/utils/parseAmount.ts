import { getSymbolCurrencies } from "./currencySymbols";
import { type CurrencyUnit, formatMoney, getFractionDigits } from "./money";
import { formatNumber, normalizeDigits } from "./numbers";

export type AmountError =
  "empty" | "invalid" | "other_currency" | "ambiguous" | "misplaced_separator" | "too_precise" | "too_large";
type ParsedAmount = { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: AmountError };

const MAX_TEXT_LENGTH = 64;
const MAX_DIGIT_COUNT = 15;
const MAX_FRACTION_LENGTH = 2;
const ARABIC_DECIMAL_SEPARATOR = "٫";

/** Splits a text into prefix, number and suffix. A leading "." or "," belongs to the number, as in ".5". */
const AMOUNT_PATTERN = /^(\D*?)(\d[\d.,٫ ]*|[.,٫]\d+)(\D*)$/;
/** Groups of three digits, or the Indian 12,34,567, with one kind of separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d{2})+,\d{3}$/;
/** "1.234" and "1,234" are a thousand in some languages and a fraction in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Converts digits to ASCII, drops direction marks and the dash of "50,-", and reduces separators to ".", ",", "٫" and one space. */
function normalizeAmountText(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, "")
    .replace(/[，、،]/g, ",")
    .replace(/[．。]/g, ".")
    .replace(/＄/g, "$")
    .replace(/(\d)[.,][-–]+(?=\D*$)/, "$1")
    .replace(/[\s'’٬]+/g, " ")
    .trim();
}

const normalizeSymbol = (text: string): string => text.replace(/[\d.,٫ ]/g, "").toLowerCase();

function checkSymbol(affix: string, unit: CurrencyUnit): AmountError | null {
  const symbol = normalizeSymbol(affix);
  if (symbol === "") return affix.trim() === "" ? null : "invalid";

  const displayedSymbol = normalizeSymbol(normalizeAmountText(formatMoney(1, unit)));
  if ([unit.currency.toLowerCase(), displayedSymbol].includes(symbol)) return null;

  const currencies = getSymbolCurrencies(symbol);
  if (currencies.includes(unit.currency)) return null;
  return currencies.length > 0 || /^[A-Z]{3}$/.test(affix.trim()) ? "other_currency" : "invalid";
}

/** Returns the integer and fraction digits of a normalized number. */
function splitNumber(text: string, hasDecimals: boolean): [string, string] | AmountError {
  const groupSeparator = normalizeAmountText(formatNumber(10_000)).charAt(2);
  if (hasDecimals && AMBIGUOUS_PATTERN.test(text) && !text.includes(groupSeparator)) return "ambiguous";
  if (GROUPED_INTEGER_PATTERN.test(text)) return [text.replace(/\D/g, ""), ""];

  const [, integer = text, separator = ARABIC_DECIMAL_SEPARATOR, fraction = ""] = /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  const isGrouped = GROUPED_INTEGER_PATTERN.test(integer) && !integer.includes(separator);
  if (!isGrouped && !/^\d*$/.test(integer)) return "misplaced_separator";

  // "1,2000" and "500,00 ¥" in English are mistyped thousands rather than decimals.
  const canBeGroup = !isGrouped && separator === groupSeparator;
  if (canBeGroup && fraction.length > (hasDecimals ? MAX_FRACTION_LENGTH : 0)) return "misplaced_separator";
  return fraction.length > MAX_FRACTION_LENGTH ? "too_precise" : [integer.replace(/\D/g, ""), fraction];
}

/**
 * Reads a typed amount as an integer in Meta's unit, by joining digits rather than with floating point. A single
 * separator before three digits groups thousands if the currency has no decimals or the active language groups with it.
 * The console's decimal_input.py has the same rule, and both are tested from amount_cases.json.
 */
export function parseAmount(text: string, unit: CurrencyUnit): ParsedAmount {
  if (text.length > MAX_TEXT_LENGTH) return { error: "too_large" };
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === "") return { error: "empty" };

  const match = AMOUNT_PATTERN.exec(normalizedText);
  if (!match || unit.currencyOffset === null) return { error: "invalid" };
  const [, prefix, numberText, suffix] = match;

  const symbolError = checkSymbol(prefix, unit) ?? checkSymbol(suffix, unit);
  if (symbolError) return { error: symbolError };
  // The period in "kr.50" is a decimal point or the end of an abbreviation.
  if (/\p{L}$/u.test(prefix) && numberText.startsWith(".")) return { error: "ambiguous" };

  const fractionDigits = getFractionDigits(unit);
  const digits = splitNumber(numberText.trim(), fractionDigits > 0);
  if (typeof digits === "string") return { error: digits };

  const fraction = digits[1].replace(/0+$/, "");
  if (fraction.length > fractionDigits) return { error: "too_precise" };

  const minorDigits = (digits[0] + fraction.padEnd(fractionDigits, "0")).replace(/^0+/, "");
  return minorDigits.length > MAX_DIGIT_COUNT ? { error: "too_large" } : { amountMinor: Number(minorDigits) };
}
