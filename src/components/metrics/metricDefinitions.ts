import { i18n } from "@/locales/i18n";
import type { Totals } from "@/services/metrics";
import { type CurrencyUnit, formatCompactMoney, formatMoney } from "@/utils/money";
import { computeChangeRatio, formatCompactNumber, formatDecimal, formatNumber, MISSING_VALUE } from "@/utils/numbers";

/** betterSign is the sign of a change that is an improvement, or 0 if neither is. */
export const METRICS = {
  spend: { labelKey: "metrics.spend", kind: "money", betterSign: 0 },
  purchases: { labelKey: "metrics.purchases", kind: "count", betterSign: 1 },
  purchaseValue: { labelKey: "metrics.purchaseValue", kind: "money", betterSign: 1 },
  roas: { labelKey: "metrics.roas", kind: "multiple", betterSign: 1 },
  costPerPurchase: { labelKey: "metrics.costPerPurchase", kind: "money", betterSign: -1 },
  ctr: { labelKey: "metrics.ctr", kind: "percent", betterSign: 1 },
} as const satisfies Partial<Record<keyof Totals, object>>;

export type Metric = keyof typeof METRICS;
type MetricValue = number | null | undefined;
export type MetricComparison = Record<"current" | "previous", Partial<Record<Metric, MetricValue>>> | null | undefined;

export const getMetricLabel = (metric: Metric): string => i18n.t(METRICS[metric].labelKey);

/** A missing value, such as a ratio with a zero denominator, is "–". */
export function formatMetric(metric: Metric, value: MetricValue, unit: CurrencyUnit): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  switch (METRICS[metric].kind) {
    case "money":
      return formatMoney(value, unit);
    case "count":
      return formatNumber(value);
    case "multiple":
      return i18n.t("metrics.roasValue", { value: formatDecimal(value, 2) });
    case "percent":
      return formatDecimal(value / 100, 2, { style: "percent" });
  }
}

/** Like formatMetric, but without the decimals of a large amount, and as "$1.2M" from a million. */
export function formatShortMetric(metric: Metric, value: MetricValue, unit: CurrencyUnit): string {
  if (METRICS[metric].kind !== "money" || !value || value < 1000) return formatMetric(metric, value, unit);
  return value < 1_000_000 ? formatMoney(value, unit, 0) : formatCompactMoney(value, unit);
}

export function formatAxisValue(metric: Metric, value: number, unit: CurrencyUnit): string {
  return METRICS[metric].kind === "money" ? formatCompactMoney(value, unit) : formatCompactNumber(value);
}

/** Returns the relative change against the previous period, or null if there is nothing to compare. */
export function computeMetricChange(metric: Metric, comparison: MetricComparison): number | null {
  const previous = comparison?.previous[metric] ?? null;
  const current = comparison?.current[metric] ?? null;
  return previous === null || current === null ? null : computeChangeRatio(previous, current);
}

/** "ROAS: 2.40×", for a screen reader. */
export function describeMetric(metric: Metric, value: MetricValue, unit: CurrencyUnit): string {
  return i18n.t("common.titleAndValue", { title: getMetricLabel(metric), value: formatMetric(metric, value, unit) });
}
