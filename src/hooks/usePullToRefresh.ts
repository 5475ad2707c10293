import { useState } from "react";

type PullToRefresh = { refreshing: boolean; onRefresh: () => void };

/** Props for a list or `RefreshControl`. The spinner shows for a pull, not a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  const stopSpinner = () => setRefreshing(false);

  function onRefresh() {
    if (!refresh) return;
    setRefreshing(true);
    refresh().then(stopSpinner, stopSpinner);
  }

  return { refreshing, onRefresh };
}
