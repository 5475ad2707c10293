import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type Notification = Schemas["Notification"];
export type NotificationKind = Notification["kind"];
export type NotificationPreference = Schemas["NotificationPreference"];
export type NotificationPreferenceUpdate = Schemas["NotificationPreferenceUpdate"];

const PREFERENCES_PATH = "/me/notification-preferences";

export async function fetchNotifications(isUnread: boolean, cursor?: string): Promise<Schemas["NotificationPage"]> {
  return (await apiClient.get("/notifications", { params: { isUnread, cursor } })).data;
}

export async function fetchUnreadCounts(): Promise<Schemas["UnreadCounts"]> {
  return (await apiClient.get("/notifications/unread-counts")).data;
}

export async function fetchPushableNotifications(): Promise<Notification[]> {
  return (await apiClient.get<Schemas["NotificationPage"]>("/notifications/pushable")).data.items;
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await apiClient.post(`/notifications/${notificationId}/read`);
}

export async function markInboxRead(createdUntil: string): Promise<void> {
  await apiClient.post("/notifications/read", { createdUntil });
}

export async function fetchPreferences(): Promise<NotificationPreference[]> {
  return (await apiClient.get<Schemas["NotificationPreferencePage"]>(PREFERENCES_PATH)).data.items;
}

export async function updatePreference(update: NotificationPreferenceUpdate): Promise<NotificationPreference[]> {
  return (await apiClient.patch<Schemas["NotificationPreferencePage"]>(PREFERENCES_PATH, update)).data.items;
}
