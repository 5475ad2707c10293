import { isToday } from "date-fns/isToday";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useDataAsOf } from "@/hooks/useDataAsOf";
import { useConnectivityStore, useIsOffline } from "@/stores/connectivityStore";

function formatAsOf(timestamp: number, language: string): string {
  const dateOptions = isToday(timestamp) ? {} : ({ month: "short", day: "numeric" } as const);
  return new Intl.DateTimeFormat(language, { ...dateOptions, hour: "numeric", minute: "2-digit" }).format(timestamp);
}

function OfflineStatus() {
  const { t, i18n } = useTranslation();
  const isDeviceOnline = useConnectivityStore((state) => state.isDeviceOnline);
  const asOf = useDataAsOf();
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={isDeviceOnline ? t("navigation.serverUnreachable") : t("navigation.offline")}
      detail={asOf === null ? undefined : t("navigation.dataAsOf", { time: formatAsOf(asOf, i18n.language) })}
    />
  );
}

export function OfflineBanner() {
  return useIsOffline() ? <OfflineStatus /> : null;
}
