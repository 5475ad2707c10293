import { isolateText } from "@/locales/formatting";
import { getLanguage } from "@/locales/i18n";

import { formatCompactNumber, formatDecimal, formatSigned, MISSING_VALUE } from "./numbers";

/** An ad account's currency. A budget integer is the major amount multiplied by currencyOffset. */
export interface CurrencyUnit {
  currency: string;
  /** null for a currency that Meta's offset table does not list. Its budgets can be neither shown nor changed. */
  currencyOffset: number | null;
}

/** Returns the number of decimals in Meta's unit, which differs from ISO 4217 for currencies such as HUF. */
export function getFractionDigits({ currencyOffset }: CurrencyUnit): number {
  return Math.round(Math.log10(currencyOffset ?? 100));
}

/** Formats an amount in major units, such as spend. */
export function formatMoney(amount: number, unit: CurrencyUnit, fractionDigits = getFractionDigits(unit)): string {
  const text = formatDecimal(amount, fractionDigits, { style: "currency", currency: unit.currency });
  return isolateText(text, getLanguage());
}

/** Formats an amount in major units as "$1.2K". */
export function formatCompactMoney(amount: number, { currency }: Pick<CurrencyUnit, "currency">): string {
  return formatCompactNumber(amount, { style: "currency", currency });
}

/** Formats a budget in Meta's unit. A whole amount has no decimals. */
export function formatBudget(amountMinor: number, unit: CurrencyUnit): string {
  if (unit.currencyOffset === null) return MISSING_VALUE;
  const isWhole = amountMinor % unit.currencyOffset === 0;
  return formatMoney(amountMinor / unit.currencyOffset, unit, isWhole ? 0 : getFractionDigits(unit));
}

export function formatSignedBudget(amountMinor: number, unit: CurrencyUnit): string {
  return formatSigned(amountMinor, (magnitude) => formatBudget(magnitude, unit));
}

/** Formats a budget for a text field: without symbol or grouping, so that parseAmount reads it back exactly. */
export function formatBudgetInput(amountMinor: number, unit: CurrencyUnit): string {
  if (unit.currencyOffset === null) return "";
  const fractionDigits = amountMinor % unit.currencyOffset === 0 ? 0 : getFractionDigits(unit);
  return formatDecimal(amountMinor / unit.currencyOffset, fractionDigits, { useGrouping: false });
}

/** Whole units, because a projection is not precise enough for decimals. */
export const formatMonthlyAmount = (amount: number, unit: CurrencyUnit): string => formatMoney(amount, unit, 0);

/** At least one unit, so that an overrun is never shown as zero. */
export const formatOverrun = (projectedSpend: number, budget: number, unit: CurrencyUnit): string =>
  formatMonthlyAmount(Math.max(projectedSpend - budget, 1), unit);
