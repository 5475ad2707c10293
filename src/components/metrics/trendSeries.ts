import { i18n } from "@/locales/i18n";
import type { TrendPoint } from "@/services/metrics";
import { formatDate } from "@/utils/dates";

export const TREND_METRICS = ["spend", "purchases", "roas"] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export interface SeriesPoint {
  day: string;
  /** null for an unsynced day, or a ratio with a zero denominator. */
  value: number | null;
  isMissing: boolean;
  isPartial: boolean;
  hasChange: boolean;
}

function getPointValue(point: TrendPoint, metric: TrendMetric): number | null {
  if (metric !== "roas") return point[metric];
  return point.spend ? (point.purchaseValue ?? 0) / point.spend : null;
}

export function buildSeries(trend: TrendPoint[], metric: TrendMetric, changeDays: string[]): SeriesPoint[] {
  return trend.map((point) => ({
    day: point.day,
    value: getPointValue(point, metric),
    isMissing: point.spend === null,
    isPartial: point.isPartial,
    hasChange: changeDays.includes(point.day),
  }));
}

/** Names the highest and lowest day. A partial day is not ranked against whole ones. */
export function summarizeSeries(series: SeriesPoint[], formatValue: (value: number) => string): string {
  const rankedPoints = series
    .flatMap(({ day, value, isPartial }) => (value === null || isPartial ? [] : [{ day, value }]))
    .sort((first, second) => first.value - second.value);
  const lowest = rankedPoints.at(0);
  const highest = rankedPoints.at(-1);
  if (!lowest || !highest) return i18n.t("today.trend.noSummary");
  if (lowest.value === highest.value)
    return i18n.t("today.trend.constantSummary", { value: formatValue(lowest.value) });
  return i18n.t("today.trend.summary", {
    highest: formatValue(highest.value),
    highestDay: formatDate(highest.day),
    lowest: formatValue(lowest.value),
    lowestDay: formatDate(lowest.day),
  });
}

const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round step that reaches the highest value within sectionCount steps. */
export function computeAxisStep(series: SeriesPoint[], sectionCount: number): number {
  const minStep = Math.max(sectionCount, ...series.map(({ value }) => value ?? 0)) / sectionCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude);
  return Math.min(...steps.filter((step) => step >= minStep && Number.isInteger(step)));
}
