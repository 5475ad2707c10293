import { useState } from "react";

import {
  METRIC_DEFINITIONS,
  METRICS_BY_CODE,
  RATIO_METRICS,
  type RatioMetric,
} from "@/components/metrics/metricDefinitions";
import { useScopeAdAccounts } from "@/hooks/useAdAccounts";
import type { AdAccount } from "@/services/adAccounts";
import type { CampaignFilter, CampaignListQuery, CampaignOrder, CampaignSort } from "@/services/campaigns";
import { useReportStore } from "@/stores/reportStore";

// Purchases rank campaigns of every currency, so the default order hides none.
const DEFAULT_ORDER: CampaignOrder = { sort: "purchases", direction: "desc" };

const isMoneySort = (sort: CampaignSort): boolean =>
  sort !== "name" && METRIC_DEFINITIONS[METRICS_BY_CODE[sort]].format === "money";

/** Returns the currency of the most accounts first. */
function countCurrencies(adAccounts: AdAccount[]): { currency: string; accountCount: number }[] {
  return [...new Set(adAccounts.map(({ currency }) => currency))]
    .map((currency) => ({
      currency,
      accountCount: adAccounts.filter((adAccount) => adAccount.currency === currency).length,
    }))
    .sort((first, second) => second.accountCount - first.accountCount);
}

/** The user's choices on the Campaigns tab, and the request that they make. */
export function useCampaignListOptions() {
  const adAccounts = useScopeAdAccounts();
  const { period, currency: chosenCurrency } = useReportStore();
  const [chosenFilter, setFilter] = useState<CampaignFilter>({});
  const [order, setOrder] = useState(DEFAULT_ORDER);
  const [metric, setMetric] = useState<RatioMetric>("roas");

  // The chosen account and currency stop applying when they leave the scope.
  const adAccount = adAccounts.find(({ id }) => id === chosenFilter.accountId);
  const filter = { ...chosenFilter, accountId: adAccount?.id };
  const currencies = isMoneySort(order.sort) ? countCurrencies(adAccount ? [adAccount] : adAccounts) : [];
  const currency = (currencies.find((group) => group.currency === chosenCurrency) ?? currencies.at(0))?.currency;
  const listQuery: CampaignListQuery = { ...filter, ...order, period, currency };

  /** Sorting by a ratio also shows it. */
  function selectOrder(selectedOrder: CampaignOrder) {
    setOrder(selectedOrder);
    setMetric(RATIO_METRICS.find((candidate) => METRIC_DEFINITIONS[candidate].code === selectedOrder.sort) ?? metric);
  }

  /** A list that is sorted by the shown ratio follows it. */
  function selectMetric(selectedMetric: RatioMetric) {
    if (order.sort === METRIC_DEFINITIONS[metric].code)
      setOrder({ ...order, sort: METRIC_DEFINITIONS[selectedMetric].code });
    setMetric(selectedMetric);
  }

  return { adAccounts, currencies, filter, order, metric, listQuery, setFilter, selectOrder, selectMetric };
}

export type CampaignListOptions = ReturnType<typeof useCampaignListOptions>;
