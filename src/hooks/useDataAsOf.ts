import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

/** Returns when the oldest data on a mounted screen was read, in epoch milliseconds, or null when there is none. */
export function useDataAsOf(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );

  return useSyncExternalStore(subscribe, () => {
    const queries = queryCache.findAll({ type: "active", predicate: (query) => query.state.data !== undefined });
    return queries.length > 0 ? Math.min(...queries.map((query) => query.state.dataUpdatedAt)) : null;
  });
}
