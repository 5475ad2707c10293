import AsyncStorage from "@react-native-async-storage/async-storage";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { useDeviceServices } from "@/device/DeviceServices";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

const HAS_ANSWERED_KEY = "hasAnsweredNotificationPrompt";

/** Explains notifications once per installation, before the system's own prompt, which iOS shows only once. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const { reportError } = useDeviceServices();
  const { permission, requestPermission } = useNotificationPermission();
  const [hasAnswered, setHasAnswered] = useState(true);

  useEffect(() => {
    AsyncStorage.getItem(HAS_ANSWERED_KEY).then((value) => setHasAnswered(value !== null), reportError);
  }, [reportError]);

  function closePrompt(): void {
    setHasAnswered(true);
    AsyncStorage.setItem(HAS_ANSWERED_KEY, "true").catch(reportError);
  }

  if (hasAnswered || permission !== "undetermined") return null;
  return (
    <ConfirmationDialog
      icon={BellRing}
      tone="primary"
      title={t("notifications.permission.title")}
      message={t("notifications.permission.explanation")}
      confirmLabel={t("notifications.permission.allow")}
      cancelLabel={t("notifications.permission.notNow")}
      onCancel={closePrompt}
      onConfirm={() => {
        closePrompt();
        requestPermission();
      }}
    />
  );
}
