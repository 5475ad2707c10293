import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { useSessionStore } from "@/stores/sessionStore";

import { PermissionPrompt } from "./PermissionPrompt";
import { useNotificationNavigation } from "./useNotificationNavigation";
import { useSystemNotifications } from "./useSystemNotifications";

/** Runs live updates and notifications beside the navigator, for as long as the app is open. */
export function NotificationHost() {
  const hasOrganization = useSessionStore((state) => state.orgId !== null);
  useLiveUpdates();
  useSystemNotifications();
  useNotificationNavigation();
  return hasOrganization && <PermissionPrompt />;
}
