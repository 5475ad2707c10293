import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useConnectivityStore, useIsOffline } from "@/stores/connectivityStore";

export function useOfflineMessage(): string {
  const { t } = useTranslation();
  const isDeviceOnline = useConnectivityStore((state) => state.isDeviceOnline);
  return isDeviceOnline ? t("navigation.serverUnreachable") : t("navigation.offline");
}

/** Announces a lost connection once. The banner cannot, because every mounted screen has its own. */
export function useOfflineAnnouncement(): void {
  const message = useOfflineMessage();
  useAnnouncement(useIsOffline() ? message : undefined);
}
