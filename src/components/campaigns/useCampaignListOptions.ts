import { useState } from "react";

import { useScopeAccounts } from "@/hooks/useAccounts";
import type { CampaignFilter, CampaignListQuery, CampaignOrder } from "@/services/campaigns";
import { useReportStore } from "@/stores/reportStore";

import { countCurrencies, isMoneySort, ROW_METRICS, type RowMetric, SORTS_BY_METRIC } from "./campaignListOptions";

// Purchases rank campaigns of every currency, so the default order hides none.
const DEFAULT_ORDER: CampaignOrder = { sort: "purchases", direction: "desc" };

/** The user's choices on the Campaigns tab, and the request that they make. */
export function useCampaignListOptions() {
  const accounts = useScopeAccounts();
  const { period, currency: chosenCurrency } = useReportStore();
  const [chosenFilter, setFilter] = useState<CampaignFilter>({});
  const [order, setOrder] = useState(DEFAULT_ORDER);
  const [metric, setMetric] = useState<RowMetric>("roas");

  // The chosen account and currency stop applying when they leave the scope.
  const account = accounts.find(({ id }) => id === chosenFilter.accountId);
  const filter = { ...chosenFilter, accountId: account?.id };
  const currencies = isMoneySort(order.sort) ? countCurrencies(account ? [account] : accounts) : [];
  const currency = (currencies.find((group) => group.currency === chosenCurrency) ?? currencies.at(0))?.currency;
  const listQuery: CampaignListQuery = { ...filter, ...order, period, currency };

  /** Sorting by a ratio also shows it. */
  function selectOrder(selectedOrder: CampaignOrder) {
    setOrder(selectedOrder);
    setMetric(ROW_METRICS.find((candidate) => SORTS_BY_METRIC[candidate] === selectedOrder.sort) ?? metric);
  }

  /** A list that is sorted by the shown ratio follows it. */
  function selectMetric(selectedMetric: RowMetric) {
    if (order.sort === SORTS_BY_METRIC[metric]) setOrder({ ...order, sort: SORTS_BY_METRIC[selectedMetric] });
    setMetric(selectedMetric);
  }

  return { accounts, currencies, filter, order, metric, listQuery, setFilter, selectOrder, selectMetric };
}

export type CampaignListOptions = ReturnType<typeof useCampaignListOptions>;
