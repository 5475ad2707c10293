import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { showToast } from "@/components/ui/toast";
import { useDeviceServices } from "@/device/DeviceServices";
import { useMarkReadMutation } from "@/hooks/useNotifications";
import { useOrganizationsQuery } from "@/hooks/useOrganizations";
import type { Notification } from "@/services/notifications";
import { selectOrganization, useSessionStore } from "@/stores/sessionStore";

import { isKnownKind, NOTIFICATION_KINDS } from "./notificationKinds";

const INBOX_PATH = "/notifications";

type NotificationLink = Pick<Notification, "id" | "kind" | "orgId" | "subjectId">;

const isId = (value: unknown): value is string => typeof value === "string" && /^[\w-]+$/.test(value);

/** The destination that useNotificationNavigation opens as soon as the navigator is ready. */
const usePendingLinkStore = create<{ link: NotificationLink | "inbox" | null }>(() => ({ link: null }));

/** data is never used as an address. Unless it names a known kind and plain ids, the inbox opens. */
export function openNotificationLink(data: unknown): void {
  const { id, kind, orgId, subjectId }: Record<string, unknown> = Object(data);
  const isValid = isKnownKind(kind) && isId(id) && isId(orgId) && isId(subjectId);
  usePendingLinkStore.setState({ link: isValid ? { id, kind, orgId, subjectId } : "inbox" });
}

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
