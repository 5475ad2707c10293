import { type CurrencyUnit, formatMoney } from "@/utils/money";

/** Whole units, because a projection is not precise enough for decimals. */
export const formatMonthlyAmount = (amount: number, unit: CurrencyUnit): string => formatMoney(amount, unit, 0);

/** At least one unit, so that an overrun is never shown as zero. */
export const formatOverrun = (projectedSpend: number, budget: number, unit: CurrencyUnit): string =>
  formatMonthlyAmount(Math.max(projectedSpend - budget, 1), unit);
