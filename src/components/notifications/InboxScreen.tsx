import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/layout";
import { PageHeader } from "@/components/ui/PageHeader";
import { Screen } from "@/components/ui/Screen";
import { StatusTabs } from "@/components/ui/StatusTabs";
import { showToast } from "@/components/ui/toast";
import { useMarkInboxReadMutation, useNotificationsQuery, useUnreadCountsQuery } from "@/hooks/useNotifications";
import { getErrorMessage } from "@/services/apiError";
import { useIsOffline } from "@/stores/connectivityStore";

import { type InboxTab, NotificationList } from "./NotificationList";

export function InboxScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [tab, setTab] = useState<InboxTab>("all");
  const query = useNotificationsQuery(tab === "unread");
  const unreadCount = useUnreadCountsQuery().data?.total ?? 0;
  const markInboxRead = useMarkInboxReadMutation();
  const newestCreatedAt = query.items?.[0]?.createdAt;

  function markAllRead(): void {
    if (!newestCreatedAt) return;
    markInboxRead.mutate(newestCreatedAt, {
      onError: (error) =>
        showToast({ tone: "danger", title: t("notifications.markAllReadFailed"), message: getErrorMessage(error) }),
    });
  }

  const tabs = [
    { value: "all", label: t("notifications.tabs.all") },
    { value: "unread", label: t("notifications.tabs.unread"), count: unreadCount },
  ] as const;

  const actions = (
    <Row gap="xxs">
      <IconButton
        icon={CheckCheck}
        label={t("notifications.markAllRead")}
        isDisabled={isOffline || unreadCount === 0 || !newestCreatedAt || markInboxRead.isPending}
        onPress={markAllRead}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t("notifications.preferences.open")}
        onPress={() => router.push("/notification-preferences")}
      />
    </Row>
  );

  return (
    <Screen
      isScrollable={false}
      header={<PageHeader hasBackButton title={t("notifications.title")} trailing={actions} />}
      toolbar={<StatusTabs label={t("notifications.title")} tabs={tabs} value={tab} onChange={setTab} />}
    >
      <NotificationList key={tab} tab={tab} query={query} />
    </Screen>
  );
}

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
