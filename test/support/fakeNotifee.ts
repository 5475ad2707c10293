import type { Event, InitialNotification, Notification } from "@notifee/react-native";
import { Platform } from "react-native";

import { defineState } from "../fakeServer/state";

const notifeeMock = jest.requireActual<typeof import("@notifee/react-native")>("@notifee/react-native/jest-mock");
const { AUTHORIZED, DENIED, NOT_DETERMINED } = notifeeMock.AuthorizationStatus;

type EventHandler = (event: Event) => unknown;

/** The operating system's side of notifee. */
export const notifeeState = defineState(() => ({
  // Android has no status for a permission that was never requested.
  authorizationStatus: Platform.OS === "android" ? DENIED : NOT_DETERMINED,
  isPromptAccepted: true,
  displayedNotifications: [] as Notification[],
  displayCount: 0,
  initialNotification: null as InitialNotification | null,
  foregroundHandler: undefined as EventHandler | undefined,
  backgroundHandler: undefined as EventHandler | undefined,
}));

export function grantPermission(): void {
  notifeeState.authorizationStatus = AUTHORIZED;
}

function removeNotification(notificationId: string | undefined): void {
  notifeeState.displayedNotifications = notifeeState.displayedNotifications.filter(({ id }) => id !== notificationId);
}

/** Replaces @notifee/react-native: the library's own mock, with methods that read and write notifeeState. */
export const fakeNotifee = {
  ...notifeeMock,
  __esModule: true,
  default: {
    ...notifeeMock.default,
    getNotificationSettings: async () => ({ authorizationStatus: notifeeState.authorizationStatus }),
    async requestPermission() {
      notifeeState.authorizationStatus = notifeeState.isPromptAccepted ? AUTHORIZED : DENIED;
    },
    async displayNotification(notification: Notification) {
      removeNotification(notification.id);
      notifeeState.displayedNotifications.push(notification);
      notifeeState.displayCount += 1;
    },
    getDisplayedNotifications: async () => notifeeState.displayedNotifications.map(({ id }) => ({ id })),
    cancelDisplayedNotification: async (id: string) => removeNotification(id),
    getInitialNotification: async () => notifeeState.initialNotification,
    onForegroundEvent: (handler: EventHandler) => (notifeeState.foregroundHandler = handler),
    onBackgroundEvent: (handler: EventHandler) => (notifeeState.backgroundHandler = handler),
  },
};
