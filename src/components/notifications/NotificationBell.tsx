import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useUnreadCountsQuery } from "@/hooks/useNotifications";

/** Opens the inbox. Its count includes every organization of the user. */
export function NotificationBell() {
  const { t } = useTranslation();
  const count = useUnreadCountsQuery().data?.total ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t("notifications.bellLabel", { count }) : t("notifications.title")}
      badgeCount={count}
      onPress={() => router.push("/notifications")}
    />
  );
}
