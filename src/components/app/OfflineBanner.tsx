import { isToday } from "date-fns/isToday";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useDataAsOf } from "@/hooks/useDataAsOf";
import { useIsOffline } from "@/stores/connectivityStore";
import { formatDateTime, formatTime } from "@/utils/dates";

import { useOfflineMessage } from "./useOfflineAnnouncement";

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
