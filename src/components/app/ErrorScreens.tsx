import { type ErrorBoundaryProps, router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unlink from "lucide-react-native/icons/unlink";
import { type ComponentProps, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenBannerContext } from "@/components/ui/Screen";
import { useDeviceServices } from "@/device/DeviceServices";
import { queryClient } from "@/services/queryClient";

/** Empties the stack and opens the first screen for the current session. */
function navigateToStart(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

/** A screen with one centred message. It omits the banners, which need providers that may have failed. */
function MessageScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScreenBannerContext value={null}>
      <Screen>
        <View style={styles.content}>
          <EmptyState {...props} />
        </View>
      </Screen>
    </ScreenBannerContext>
  );
}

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

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Unlink}
      title={t("navigation.notFound.title")}
      message={t("navigation.notFound.message")}
      action={{ label: t("navigation.goHome"), onPress: navigateToStart }}
    />
  );
}

const styles = StyleSheet.create({ content: { flex: 1, justifyContent: "center" } });
