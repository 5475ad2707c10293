import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { isToday } from "date-fns/isToday";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useCallback, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { useConnectivityStore, useIsOffline } from "@/stores/connectivityStore";
import { formatDateTime, formatTime } from "@/utils/dates";

/** Returns when the oldest data on a mounted screen was read, in epoch milliseconds, or null when there is none. */
function useDataAsOf(): number | null {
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

function useOfflineMessage(): string {
  const { t } = useTranslation();
  const isDeviceOnline = useConnectivityStore((state) => state.isDeviceOnline);
  return isDeviceOnline ? t("navigation.serverUnreachable") : t("navigation.offline");
}

/** Announces a lost connection once. The banner cannot, because every mounted screen has its own. */
export function useOfflineAnnouncement(): void {
  const message = useOfflineMessage();
  useAnnouncement(useIsOffline() ? message : undefined);
}

const formatAsOf = (timestamp: number): string =>
  isToday(timestamp) ? formatTime(timestamp) : formatDateTime(timestamp);

function OfflineStatus() {
  const { t } = useTranslation();
  const message = useOfflineMessage();
  const asOf = useDataAsOf();
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={message}
      detail={asOf === null ? undefined : t("navigation.dataAsOf", { time: formatAsOf(asOf) })}
    />
  );
}

export function OfflineBanner() {
  return useIsOffline() ? <OfflineStatus /> : null;
}
