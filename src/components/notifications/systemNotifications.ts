import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DeviceServices } from "@/device/DeviceServices";
import type { DeviceNotification, NotificationServices } from "@/device/NotificationServices";
import { i18n } from "@/locales/i18n";
import { apiClient } from "@/services/apiClient";
import { fetchPushableNotifications, type Notification } from "@/services/notifications";
import { deletePersistedQueries } from "@/services/queryPersistence";
import { restoreSession, SESSION_STORAGE_KEY } from "@/services/sessionPersistence";
import { deleteUnsentTexts } from "@/services/unsentText";
import { restoreLanguage } from "@/stores/languageStore";
import { useSessionStore } from "@/stores/sessionStore";
import { formatNumber } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { describeNotification } from "./describeNotification";

const HANDLED_IDS_KEY = "handledNotificationIds";
const MAX_HANDLED_ID_COUNT = 500;
const MAX_SEPARATE_COUNT = 3;
const SUMMARY_ID = "summary";

/** Counts the notifications of each title. Problems come first, because a lock screen truncates the text. */
function summarizeTitles(notifications: Notification[]): string {
  const descriptions = notifications.map(describeNotification);
  const problems = descriptions.filter(({ tone }) => tone === "danger" || tone === "warning");
  const titles = new Set([...problems, ...descriptions].map(({ title }) => title));
  const countTitle = (title: string) => descriptions.filter((description) => description.title === title).length;
  return joinDetails(...Array.from(titles, (title) => `${title} (${formatNumber(countTitle(title))})`));
}

function buildSystemNotifications(notifications: Notification[]): DeviceNotification[] {
  const channelName = i18n.t("notifications.channelName");
  if (notifications.length > MAX_SEPARATE_COUNT) {
    const title = i18n.t("notifications.summary.title", { count: notifications.length });
    return [{ id: SUMMARY_ID, title, body: summarizeTitles(notifications), channelName, data: {} }];
  }
  return [...notifications].reverse().map((notification) => {
    const { id, kind, orgId, subjectId } = notification;
    const { title, body } = describeNotification(notification);
    return { id, title, body, channelName, data: { id, kind, orgId, subjectId } };
  });
}

/**
 * Displays each notification that this phone has not handled yet, and removes those that are read or resolved.
 * With isSilent, new ones are recorded as handled without being displayed.
 */
export async function syncSystemNotifications(device: NotificationServices, { isSilent = false } = {}): Promise<void> {
  const { accessToken } = useSessionStore.getState();
  if (!accessToken) return;
  const pushable = await fetchPushableNotifications();
  const handledIds: string[] = JSON.parse((await AsyncStorage.getItem(HANDLED_IDS_KEY)) ?? "[]");
  const canDisplay = !isSilent && (await device.getPermission()) === "granted";
  if (useSessionStore.getState().accessToken !== accessToken) return;

  await device.removeAllExcept(pushable.length > 0 ? [SUMMARY_ID, ...pushable.map(({ id }) => id)] : []);
  const unhandled = pushable.filter(({ id }) => !handledIds.includes(id));
  for (const notification of canDisplay ? buildSystemNotifications(unhandled) : [])
    await device.displayNotification(notification);
  const ids = [...unhandled.map(({ id }) => id), ...handledIds].slice(0, MAX_HANDLED_ID_COUNT);
  await AsyncStorage.setItem(HANDLED_IDS_KEY, JSON.stringify(ids));
}

/** Leaves nothing of a session that has ended. */
export async function stopSystemNotifications(device: NotificationServices): Promise<void> {
  await Promise.all([
    device.removeAllExcept([]),
    device.setPollingEnabled(false),
    AsyncStorage.removeItem(HANDLED_IDS_KEY),
  ]);
}

/** The background task. The system can start the app for it with no component to restore the session and language. */
export async function pollNotifications(services: DeviceServices): Promise<void> {
  apiClient.defaults.baseURL = services.apiUrl;
  await restoreLanguage(services.reportError);
  if (!useSessionStore.getState().accessToken) await restoreSession(services);
  const { user } = useSessionStore.getState();
  try {
    await syncSystemNotifications(services.notifications);
  } finally {
    // A 401 ends the session in memory only, because session persistence starts with the root component.
    if (user && !useSessionStore.getState().accessToken) {
      await services.secureStorage.removeItem(SESSION_STORAGE_KEY);
      await deletePersistedQueries(user.id);
      await deleteUnsentTexts(user.id);
      await stopSystemNotifications(services.notifications);
    }
  }
}
