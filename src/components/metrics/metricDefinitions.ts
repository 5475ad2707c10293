import { i18n, type TranslationKey } from "@/locales/i18n";
import type { CampaignSort } from "@/services/campaigns";
import type { Totals, TrendPoint } from "@/services/metrics";
import type { Schemas } from "@/types/schemas";
import { type CurrencyUnit, formatCompactMoney, formatMoney } from "@/utils/money";
import { computeChangeRatio, formatCompactNumber, formatDecimal, formatNumber, MISSING_VALUE } from "@/utils/numbers";

/** Every total of the API, except the two that only serve to compute the CTR. */
export type Metric = Exclude<keyof Totals, "clicks" | "impressions">;

/** A metric's name as a campaign sort and in an alert rule. */
type MetricCode = Exclude<CampaignSort, "name"> | Schemas["FindingRule"]["metric"];

interface MetricDefinition {
  labelKey: TranslationKey;
  format: "money" | "count" | "multiple" | "percent";
  /** The sign of a change that is an improvement, or 0 if neither is. */
  betterSign: -1 | 0 | 1;
  /** Null if campaigns cannot be sorted by the metric. */
  code: MetricCode | null;
  /** Explains a ratio, which a campaign's row can then show. Null for a sum. */
  formulaKey: TranslationKey | null;
  /** Returns the value of one day. Null if the trend chart does not offer the metric. */
  getTrendValue: ((point: TrendPoint) => number | null) | null;
}

/** In the order in which pickers list them. */
export const METRIC_DEFINITIONS = {
  spend: {
    labelKey: "metrics.spend",
    format: "money",
    betterSign: 0,
    code: "spend",
    formulaKey: null,
    getTrendValue: ({ spend }) => spend,
  },
  purchases: {
    labelKey: "metrics.purchases",
    format: "count",
    betterSign: 1,
    code: "purchases",
    formulaKey: null,
    getTrendValue: ({ purchases }) => purchases,
  },
  purchaseValue: {
    labelKey: "metrics.purchaseValue",
    format: "money",
    betterSign: 1,
    code: null,
    formulaKey: null,
    getTrendValue: null,
  },
  roas: {
    labelKey: "metrics.roas",
    format: "multiple",
    betterSign: 1,
    code: "roas",
    formulaKey: "metrics.roasFormula",
    getTrendValue: ({ spend, purchaseValue }) => (spend ? (purchaseValue ?? 0) / spend : null),
  },
  costPerPurchase: {
    labelKey: "metrics.costPerPurchase",
    format: "money",
    betterSign: -1,
    code: "cost_per_purchase",
    formulaKey: "metrics.costPerPurchaseFormula",
    getTrendValue: null,
  },
  ctr: {
    labelKey: "metrics.ctr",
    format: "percent",
    betterSign: 1,
    code: "ctr",
    formulaKey: "metrics.ctrFormula",
    getTrendValue: null,
  },
} as const satisfies Record<Metric, MetricDefinition>;

type Definitions = typeof METRIC_DEFINITIONS;

/** The metrics whose definition sets Field. */
type MetricWith<Field extends keyof MetricDefinition> = {
  [Name in Metric]: Definitions[Name][Field] extends null ? never : Name;
}[Metric];

function listMetricsWith<Field extends keyof MetricDefinition>(field: Field): MetricWith<Field>[] {
  const metrics = Object.keys(METRIC_DEFINITIONS) as Metric[];
  return metrics.filter((metric) => METRIC_DEFINITIONS[metric][field] !== null) as MetricWith<Field>[];
}

export type RatioMetric = MetricWith<"formulaKey">;
export type TrendMetric = MetricWith<"getTrendValue">;

export const SORTABLE_METRICS = listMetricsWith("code");
export const RATIO_METRICS = listMetricsWith("formulaKey");
export const TREND_METRICS = listMetricsWith("getTrendValue");

/** Indexing it with a sort or an alert metric that no definition has as its code is a type error. */
export const METRICS_BY_CODE = Object.fromEntries(
  SORTABLE_METRICS.map((metric) => [METRIC_DEFINITIONS[metric].code, metric]),
) as Record<NonNullable<Definitions[Metric]["code"]>, Metric>;

type MetricValue = number | null | undefined;
export type MetricComparison = Record<"current" | "previous", Partial<Record<Metric, MetricValue>>> | null | undefined;

export const getMetricLabel = (metric: Metric): string => i18n.t(METRIC_DEFINITIONS[metric].labelKey);

/** A missing value, such as a ratio with a zero denominator, is "–". */
export function formatMetric(metric: Metric, value: MetricValue, unit: CurrencyUnit): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  switch (METRIC_DEFINITIONS[metric].format) {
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
  if (METRIC_DEFINITIONS[metric].format !== "money" || !value || value < 1000) return formatMetric(metric, value, unit);
  return value < 1_000_000 ? formatMoney(value, unit, 0) : formatCompactMoney(value, unit);
}

export function formatAxisValue(metric: Metric, value: number, unit: CurrencyUnit): string {
  return METRIC_DEFINITIONS[metric].format === "money" ? formatCompactMoney(value, unit) : formatCompactNumber(value);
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
