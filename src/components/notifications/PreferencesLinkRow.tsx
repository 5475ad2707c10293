import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

/** The row in Settings. */
export function PreferencesLinkRow() {
  const { t } = useTranslation();
  const { permission = "granted" } = useNotificationPermission();
  return (
    <ListRow
      icon={Bell}
      tone="warning"
      title={t("notifications.title")}
      subtitle={permission === "granted" ? t("notifications.preferences.summary") : t("notifications.permission.off")}
      onPress={() => router.push("/notification-preferences")}
    />
  );
}
