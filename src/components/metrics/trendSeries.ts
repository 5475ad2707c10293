import { i18n } from "@/locales/i18n";
import type { TrendPoint } from "@/services/metrics";
import { formatDate } from "@/utils/dates";

import { METRIC_DEFINITIONS, type TrendMetric } from "./metricDefinitions";

export interface SeriesPoint {
  day: string;
  /** null for an unsynced day, or a ratio with a zero denominator. */
  value: number | null;
  isMissing: boolean;
  isPartial: boolean;
  hasChange: boolean;
}

export function buildSeries(trend: TrendPoint[], metric: TrendMetric, changeDays: string[]): SeriesPoint[] {
  return trend.map((point) => ({
    day: point.day,
    value: METRIC_DEFINITIONS[metric].getTrendValue(point),
    isMissing: point.spend === null,
    isPartial: point.isPartial,
    hasChange: changeDays.includes(point.day),
  }));
}

/** A partial day is not ranked against whole ones. */
function describeExtremes(series: SeriesPoint[], formatValue: (value: number) => string): string[] {
  const rankedPoints = series
    .flatMap(({ day, value, isPartial }) => (value === null || isPartial ? [] : [{ day, value }]))
    .sort((first, second) => first.value - second.value)
    .map(({ day, value }) => ({ day: formatDate(day), value: formatValue(value) }));
  const lowest = rankedPoints.at(0);
  const highest = rankedPoints.at(-1);
  if (!lowest || !highest) return [i18n.t("metrics.trend.noSummary")];
  if (lowest.value === highest.value) return [i18n.t("metrics.trend.constantSummary", lowest)];
  return [i18n.t("metrics.trend.highest", highest), i18n.t("metrics.trend.lowest", lowest)];
}

/** Returns lines of text: the highest and lowest day, and the number of partial and missing days. */
export function summarizeSeries(series: SeriesPoint[], formatValue: (value: number) => string): string[] {
  const partialCount = series.filter(({ isPartial }) => isPartial).length;
  const missingCount = series.filter(({ isMissing }) => isMissing).length;
  const lines = describeExtremes(series, formatValue);
  if (partialCount > 0) lines.push(i18n.t("metrics.trend.partialDays", { count: partialCount }));
  if (missingCount > 0) lines.push(i18n.t("metrics.trend.missingDays", { count: missingCount }));
  return lines;
}

const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round step that reaches the highest value within sectionCount steps. */
export function computeAxisStep(series: SeriesPoint[], sectionCount: number): number {
  const minStep = Math.max(sectionCount, ...series.map(({ value }) => value ?? 0)) / sectionCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude);
  return Math.min(...steps.filter((step) => step >= minStep && Number.isInteger(step)));
}
