import type { Schemas } from "@/types/schemas";

import { ORG_ID } from "../../support/identity";
import { findById, selectPage } from "../lookups";
import { defineRoute } from "../route";
import { defineState } from "../state";

type Notification = Schemas["Notification"];

export const notificationsState = defineState(() => ({
  notifications: [] as Notification[],
  preferences: [
    { kind: "proposal_waiting", isPushEnabled: true, isMailEnabled: true },
    { kind: "proposal_outcome", isPushEnabled: true, isMailEnabled: null },
  ] as Schemas["NotificationPreference"][],
}));

/** Adds the newest notification, by default of a waiting proposal. */
export function addNotification(overrides: Partial<Notification> = {}): Notification {
  const notification: Notification = {
    id: `notification-${notificationsState.notifications.length + 1}`,
    kind: "proposal_waiting",
    orgId: ORG_ID,
    orgName: "Harborlight Media",
    subjectId: "proposal-1",
    actor: { id: "user-2", name: "Mika Chen" },
    parameters: { accountName: "Northwind", campaignName: "Spring Sale", proposalType: "set_daily_budget" },
    createdAt: new Date().toISOString(),
    readAt: null,
    isResolved: false,
    ...overrides,
  };
  notificationsState.notifications.unshift(notification);
  return notification;
}

const listUnread = () => notificationsState.notifications.filter(({ readAt }) => readAt === null);

function markRead(notification: Notification): void {
  notification.readAt ??= new Date().toISOString();
}

export const routes = [
  defineRoute("get", "/notifications", ({ query }) =>
    selectPage(query.isUnread ? listUnread() : notificationsState.notifications, query.cursor),
  ),
  defineRoute("get", "/notifications/unread-counts", () => {
    const total = listUnread().length;
    return { total, organizations: total > 0 ? [{ orgId: ORG_ID, count: total }] : [] };
  }),
  defineRoute("get", "/notifications/pushable", () => ({
    items: listUnread().filter(({ isResolved }) => !isResolved),
    nextCursor: null,
  })),
  defineRoute("post", "/notifications/{notification_id}/read", ({ pathParams }) =>
    markRead(findById(notificationsState.notifications, pathParams.notification_id)),
  ),
  defineRoute("post", "/notifications/read", ({ body }) =>
    listUnread()
      .filter(({ createdAt }) => createdAt <= body.createdUntil)
      .forEach(markRead),
  ),
  defineRoute("get", "/me/notification-preferences", () => ({
    items: notificationsState.preferences,
    nextCursor: null,
  })),
  defineRoute("patch", "/me/notification-preferences", ({ body }) => {
    const items = notificationsState.preferences.map((item) => (item.kind === body.kind ? { ...item, ...body } : item));
    notificationsState.preferences = items;
    return { items, nextCursor: null };
  }),
];
