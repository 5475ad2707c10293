import type { AdAccount } from "@/services/accounts";
import type { CampaignSort } from "@/services/campaigns";
import type { Metric } from "@/components/metrics/metricDefinitions";

export const ROW_METRICS = ["roas", "costPerPurchase", "ctr"] as const;
export type RowMetric = (typeof ROW_METRICS)[number];

export const SORTS_BY_METRIC = {
  spend: "spend",
  purchases: "purchases",
  roas: "roas",
  costPerPurchase: "cost_per_purchase",
  ctr: "ctr",
} as const satisfies Partial<Record<Metric, CampaignSort>>;

export const isMoneySort = (sort: CampaignSort): boolean => sort === "spend" || sort === "cost_per_purchase";

/** Returns the currency of the most accounts first. */
export function countCurrencies(accounts: AdAccount[]): { currency: string; accountCount: number }[] {
  return [...new Set(accounts.map(({ currency }) => currency))]
    .map((currency) => ({ currency, accountCount: accounts.filter((account) => account.currency === currency).length }))
    .sort((first, second) => second.accountCount - first.accountCount);
}
