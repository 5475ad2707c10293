import { Stack } from "expo-router";
import { useEffect } from "react";

import { DeviceConfirmationHost } from "@/components/devices/DeviceConfirmationSheet";
import { StopBanner } from "@/components/emergencyStop/StopBanner";
import { PermissionPrompt } from "@/components/notifications/PermissionPrompt";
import { useNotificationNavigation } from "@/components/notifications/useNotificationNavigation";
import { useSystemNotifications } from "@/components/notifications/useSystemNotifications";
import { useMembershipCleanup } from "@/components/organizations/useMembershipCleanup";
import { ScreenBannerContext } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/toast";
import { useIsMotionReduced } from "@/hooks/useAccessibility";
import { useProfileLanguageSync } from "@/hooks/useLanguage";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { i18n } from "@/locales/i18n";
import { useSessionStore } from "@/stores/sessionStore";

import { ScreenErrorScreen } from "./ErrorScreens";
import { OfflineBanner, useOfflineAnnouncement } from "./OfflineBanner";

/** Explains why sign-in opened after the server rejected the session's token. */
function useSignedOutToast(): void {
  const rejectionReason = useSessionStore((state) => state.rejectionReason);
  useEffect(() => {
    if (rejectionReason === "userDeleted") showToast({ title: i18n.t("user.deletion.done") });
    if (rejectionReason === "sessionEnded") {
      showToast({
        tone: "info",
        title: i18n.t("navigation.signedOut.title"),
        message: i18n.t("navigation.signedOut.message"),
      });
    }
  }, [rejectionReason]);
}

/** Runs live updates and notifications beside the navigator, for as long as the app is open. */
function NotificationHost() {
  const hasOrganization = useSessionStore((state) => state.orgId !== null);
  useLiveUpdates();
  useSystemNotifications();
  useNotificationNavigation();
  return hasOrganization && <PermissionPrompt />;
}

const SCREEN_BANNERS = (
  <>
    <OfflineBanner />
    <StopBanner />
  </>
);

/** When a guard becomes false, its routes leave the stack and the index route redirects. */
export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.accessToken !== null);
  const hasOrganization = useSessionStore((state) => state.orgId !== null);
  const animation = useIsMotionReduced() ? "fade" : "default";
  useOfflineAnnouncement();
  useSignedOutToast();
  useMembershipCleanup();
  useProfileLanguageSync();

  return (
    <ScreenBannerContext value={SCREEN_BANNERS}>
      <Stack screenOptions={{ headerShown: false, animation }} unstable_screenErrorBoundary={ScreenErrorScreen}>
        <Stack.Screen name="index" options={{ animation: "none" }} />
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="scope" />
          <Stack.Screen name="account" />
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={hasOrganization}>
          <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
          <Stack.Screen name="campaigns/[id]" />
          <Stack.Screen name="proposals/[id]" />
          <Stack.Screen name="batches/new" />
          <Stack.Screen name="batches/[id]" />
          <Stack.Screen name="plans/new" />
          <Stack.Screen name="drafts/[id]" />
          <Stack.Screen name="notifications" />
          <Stack.Screen name="notification-preferences" />
          <Stack.Screen name="findings" />
          <Stack.Screen name="external-changes" />
          <Stack.Screen name="monthly-budgets" />
          <Stack.Screen name="account-health" />
          <Stack.Screen name="devices" />
          <Stack.Screen name="emergency-stop" />
        </Stack.Protected>
      </Stack>
      <NotificationHost />
      <DeviceConfirmationHost />
    </ScreenBannerContext>
  );
}
