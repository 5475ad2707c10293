import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

/** Shown while the phone does not display the app's notifications, with the way to change that. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();

  if (permission === "undetermined") {
    return (
      <Notice
        tone="primary"
        icon={BellRing}
        title={t("notifications.permission.title")}
        message={t("notifications.permission.explanation")}
        action={{ label: t("notifications.permission.allow"), onPress: requestPermission }}
      />
    );
  }
  if (permission !== "denied") return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t("notifications.permission.deniedTitle")}
      message={t("notifications.permission.deniedMessage")}
      action={{ label: t("notifications.permission.openSettings"), onPress: openSystemSettings }}
    />
  );
}
