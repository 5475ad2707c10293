import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "@/device/DeviceServicesContext";
import { queryClient } from "@/services/queryClient";

import { MessageScreen } from "./MessageScreen";
import { navigateToStart } from "./navigateToStart";

/** Replaces the app when the root layout or one of its providers throws. */
export function RootErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useDeviceServices();
  useEffect(() => reportError(error), [error, reportError]);

  function recoverFromError() {
    // Cached data may have caused the error, and would cause it again.
    queryClient.removeQueries({ type: "inactive" });
    void retry();
  }

  return (
    <MessageScreen
      icon={TriangleAlert}
      tone="danger"
      title={t("navigation.crash.title")}
      message={t("navigation.crash.message")}
      action={{ label: t("navigation.goHome"), onPress: recoverFromError }}
    />
  );
}

/** Replaces one screen that throws. The navigator still works, so the user can leave that screen. */
export function ScreenErrorScreen({ error, retry }: ErrorBoundaryProps) {
  function leaveScreen() {
    navigateToStart();
    return retry();
  }
  return <RootErrorScreen error={error} retry={leaveScreen} />;
}
