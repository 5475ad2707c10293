import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/showToast";
import { useDeviceServices } from "@/device/DeviceServicesContext";
import { useMarkReadMutation } from "@/hooks/useNotifications";
import { useOrganizationsQuery } from "@/hooks/useOrganizations";
import { selectOrganization, useSessionStore } from "@/stores/sessionStore";

import { NOTIFICATION_KINDS } from "./notificationKinds";
import { type NotificationLink, openNotificationLink, usePendingLinkStore } from "./notificationLinks";

const INBOX_PATH = "/notifications";

const clearPendingLink = () => usePendingLinkStore.setState({ link: null });

/** Opens the screen of a pressed notification, in the notification's organization. */
export function useNotificationNavigation(): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const link = usePendingLinkStore((state) => state.link);
  const isSignedIn = useSessionStore((state) => state.accessToken !== null);
  const orgId = useSessionStore((state) => state.orgId);
  const pathname = usePathname();
  const organizationsQuery = useOrganizationsQuery();
  const markRead = useMarkReadMutation();
  // The index route redirects at launch, which would replace a screen that was opened before it.
  const isNavigatorReady = pathname !== "/";

  async function switchOrganization(target: NotificationLink): Promise<void> {
    const { data: organizations } = await organizationsQuery.refetch({ cancelRefetch: false });
    if (usePendingLinkStore.getState().link !== target) return;
    const organization = organizations?.find(({ id }) => id === target.orgId);
    if (!organization) {
      clearPendingLink();
      return showToast({ tone: "warning", title: t("notifications.organizationUnavailable") });
    }
    // Screens above the tabs show objects of the previous organization. The inbox spans all of them.
    if (pathname !== INBOX_PATH && router.canDismiss()) router.dismissAll();
    selectOrganization(organization.id);
    showToast({ tone: "info", title: t("notifications.switchedOrganization", { orgName: organization.name }) });
  }

  const followLink = useEffectEvent((target: NotificationLink | "inbox") => {
    if (!isSignedIn) return clearPendingLink();
    // The switch changes orgId, which runs this function again once the guarded routes exist.
    if (target !== "inbox" && target.orgId !== orgId) return void switchOrganization(target);

    clearPendingLink();
    if (target === "inbox") return router.navigate(INBOX_PATH);
    markRead.mutate(target.id);
    const href = NOTIFICATION_KINDS[target.kind].buildHref(target.subjectId);
    if (href !== pathname) router.push(href);
  });

  useEffect(() => notifications.addPressListener(openNotificationLink), [notifications]);
  useEffect(() => {
    if (link && isNavigatorReady) followLink(link);
  }, [link, orgId, isNavigatorReady]);
}
