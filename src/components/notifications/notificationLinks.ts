import { create } from "zustand";

import type { Notification } from "@/services/notifications";

import { isKnownKind } from "./notificationKinds";

export type NotificationLink = Pick<Notification, "id" | "kind" | "orgId" | "subjectId">;

const isId = (value: unknown): value is string => typeof value === "string" && /^[\w-]+$/.test(value);

/** The destination that useNotificationNavigation opens as soon as the navigator is ready. */
export const usePendingLinkStore = create<{ link: NotificationLink | "inbox" | null }>(() => ({ link: null }));

/** data is never used as an address. Unless it names a known kind and plain ids, the inbox opens. */
export function openNotificationLink(data: unknown): void {
  const { id, kind, orgId, subjectId }: Record<string, unknown> = Object(data);
  const isValid = isKnownKind(kind) && isId(id) && isId(orgId) && isId(subjectId);
  usePendingLinkStore.setState({ link: isValid ? { id, kind, orgId, subjectId } : "inbox" });
}
