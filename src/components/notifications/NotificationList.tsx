import { FlashList } from "@shopify/flash-list";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/layout";
import { ListCardItem } from "@/components/ui/ListCard";
import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useEdgeToEdgePadding } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/Section";
import { ListSkeleton } from "@/components/ui/skeletons";
import { spacing } from "@/constants/theme";
import { usePullToRefresh } from "@/hooks/useGestures";
import { useInvalidateNotifications, type useNotificationsQuery } from "@/hooks/useNotifications";
import { useOrganizationsQuery } from "@/hooks/useOrganizations";
import type { Notification } from "@/services/notifications";
import { formatDay } from "@/utils/dates";

import { NotificationRow } from "./NotificationRow";
import { PermissionNotice } from "./PermissionNotice";

const EMPTY_STATES = {
  all: { icon: Bell, title: "notifications.empty.all.title", message: "notifications.empty.all.message" },
  unread: {
    icon: CheckCheck,
    title: "notifications.empty.unread.title",
    message: "notifications.empty.unread.message",
  },
} as const;

export type InboxTab = keyof typeof EMPTY_STATES;

type NotificationListProps = { tab: InboxTab; query: ReturnType<typeof useNotificationsQuery> };
type DayItem = { notification: Notification; day: string; isFirstOfDay: boolean; isLastOfDay: boolean };

function groupByDay(notifications: Notification[]): DayItem[] {
  const days = notifications.map(({ createdAt }) => formatDay(createdAt));
  return notifications.map((notification, index) => ({
    notification,
    day: days[index],
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}

export function NotificationList({ tab, query }: NotificationListProps) {
  const { t } = useTranslation();
  const contentPadding = useEdgeToEdgePadding();
  const refreshProps = usePullToRefresh(useInvalidateNotifications());
  const hasSeveralOrganizations = (useOrganizationsQuery().data?.length ?? 0) > 1;
  const items = useMemo(() => groupByDay(query.items ?? []), [query.items]);
  const emptyState = EMPTY_STATES[tab];

  return (
    <FlashList<DayItem>
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.notification.id}
      renderItem={({ item }) => (
        <View>
          {item.isFirstOfDay && (
            <View style={styles.heading}>
              <SectionHeading variant="group" title={item.day} />
            </View>
          )}
          <ListCardItem isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
            <NotificationRow notification={item.notification} hasOrganizationName={hasSeveralOrganizations} />
          </ListCardItem>
        </View>
      )}
      onEndReached={query.loadMore}
      // The default would scroll to keep the first row in place, and hide a notification that arrives above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <Column gap="md">
          <RefreshErrorNotice query={query} />
          <PermissionNotice />
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.heading}>
          {query.items ? (
            <EmptyState icon={emptyState.icon} title={t(emptyState.title)} message={t(emptyState.message)} />
          ) : (
            <QueryFallback query={query} skeleton={<ListSkeleton rowCount={7} />} />
          )}
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
