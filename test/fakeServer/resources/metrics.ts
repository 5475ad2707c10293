import type { CampaignReport, MetricsSummary, PeriodReport, Totals, TrendPoint } from "@/services/metrics";

import { defineRoute } from "../route";
import { defineState } from "../state";

export function buildTotals(overrides: Partial<Totals> = {}): Totals {
  return {
    spend: 840.5,
    purchases: 41,
    purchaseValue: 2017.2,
    impressions: 50_000,
    clicks: 900,
    roas: 2.4,
    costPerPurchase: 20.5,
    ctr: 1.8,
    ...overrides,
  };
}

/** One point per value, from January 3, 2027. */
export function buildTrend(spendValues: (number | null)[]): TrendPoint[] {
  return spendValues.map((spend, index) => ({
    day: `2027-01-${String(index + 3).padStart(2, "0")}`,
    spend,
    purchases: spend === null ? null : index,
    purchaseValue: spend === null ? null : spend * 2,
    isPartial: false,
  }));
}

function buildReport(): PeriodReport {
  return {
    period: "7d",
    firstDay: "2027-01-03",
    lastDay: "2027-01-09",
    totals: buildTotals(),
    comparison: { current: buildTotals(), previous: buildTotals({ spend: 672.4, roas: 3 }) },
    trend: buildTrend([100, 110, 90, 160.5, 120, 130, 130]),
    hasUnreadableRows: false,
  };
}

export const metricsState = defineState<{ summary: MetricsSummary; report: CampaignReport }>(() => ({
  summary: {
    ...buildReport(),
    currency: "USD",
    currencies: [
      { currency: "USD", currencyOffset: 100, accountCount: 1 },
      { currency: "JPY", currencyOffset: 1, accountCount: 1 },
    ],
    coverage: {
      accountCount: 2,
      coveredAccountCount: 2,
      asOf: new Date().toISOString(),
      isSyncing: false,
      backfillProgress: null,
    },
  },
  report: {
    ...buildReport(),
    readAt: new Date().toISOString(),
    spendByAdId: { "ad-1": 512.25 },
    adFigures: { state: "current", readAt: new Date().toISOString() },
    appliedChanges: [],
  },
}));

export const routes = [
  defineRoute("get", "/metrics/summary", ({ query }) => ({
    ...metricsState.summary,
    period: query.period ?? "7d",
    currency: query.currency ?? metricsState.summary.currency,
  })),
  defineRoute("get", "/campaigns/{campaign_id}/metrics", ({ query }) => ({
    ...metricsState.report,
    period: query.period ?? "7d",
  })),
  defineRoute("post", "/orgs/{org_id}/sync", () => ({ accountIds: [] })),
];
