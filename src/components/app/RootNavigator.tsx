import { Stack } from "expo-router";

import { useMembershipCleanup } from "@/components/account/useMembershipCleanup";
import { NotificationHost } from "@/components/notifications/NotificationHost";
import { StopBanner } from "@/components/settings/StopBanner";
import { ScreenBannerContext } from "@/components/ui/ScreenBannerContext";
import { useIsMotionReduced } from "@/hooks/useIsMotionReduced";
import { useProfileLanguageSync } from "@/hooks/useLanguage";
import { useSessionStore } from "@/stores/sessionStore";

import { ScreenErrorScreen } from "./ErrorScreens";
import { OfflineBanner } from "./OfflineBanner";
import { useOfflineAnnouncement } from "./useOfflineAnnouncement";
import { useSignedOutToast } from "./useSignedOutToast";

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
    </ScreenBannerContext>
  );
}
