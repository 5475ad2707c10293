import AsyncStorage from "@react-native-async-storage/async-storage";

import type { NotificationPermission, NotificationServices } from "@/device/NotificationServices";

/** Store "undetermined" or "denied" under this key to see those states. */
const PERMISSION_KEY = "fakeNotificationPermission";

async function getPermission(): Promise<NotificationPermission> {
  return ((await AsyncStorage.getItem(PERMISSION_KEY)) as NotificationPermission | null) ?? "granted";
}

/** Logs each notification to the console, and does not poll in the background. */
export const fakeNotificationServices: NotificationServices = {
  getPermission,
  requestPermission: () => AsyncStorage.removeItem(PERMISSION_KEY).then(getPermission),
  openSystemSettings: () => AsyncStorage.removeItem(PERMISSION_KEY),
  display: async ({ title, body }) => console.info(`Notification: ${title} | ${body}`),
  removeAllExcept: async () => {},
  addPressListener: () => () => {},
  definePollingTask: () => {},
  setPollingEnabled: async () => {},
};
