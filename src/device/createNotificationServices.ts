import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Linking, Platform } from "react-native";

import { reportError } from "./crashReporting";
import type { DeviceNotification, NotificationPermission, NotificationServices } from "./NotificationServices";

const HAS_REQUESTED_KEY = "hasRequestedNotificationPermission";
/** The drawable that plugins/withNotificationIcon.js adds. */
const ANDROID_ICON = "notification_icon";

const POLLING_TASK_NAME = "poll-notifications";
/** The shortest interval that Android allows. Both systems treat it as a minimum. */
const POLLING_INTERVAL_MINUTES = 15;

function definePollingTask(poll: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(POLLING_TASK_NAME, () =>
    poll().then(
      () => Success,
      () => Failed,
    ),
  );
}

function setPollingEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(POLLING_TASK_NAME, { minimumInterval: POLLING_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(POLLING_TASK_NAME);
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  if (authorizationStatus !== AuthorizationStatus.DENIED) return "granted";
  // Android also reports DENIED before the first request.
  return Platform.OS === "android" && !(await AsyncStorage.getItem(HAS_REQUESTED_KEY)) ? "undetermined" : "denied";
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, "true");
  return getPermission();
}

/** The notification has no action buttons: a decision is made only in the app, after the device check. */
async function displayWithNotifee({ channelName, ...content }: DeviceNotification): Promise<void> {
  const visibility = AndroidVisibility.PRIVATE;
  const channel = { id: "activity", name: channelName, importance: AndroidImportance.HIGH, visibility };
  const channelId = await notifee.createChannel(channel);
  // notifee parses the texts as HTML on Android.
  const escapeText = (text: string) =>
    Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
  await notifee.displayNotification({
    ...content,
    title: escapeText(content.title),
    body: escapeText(content.body),
    android: { channelId, visibility, smallIcon: ANDROID_ICON, showTimestamp: true, pressAction: { id: "default" } },
    ios: { sound: "default" },
  });
}

async function removeAllExcept(retainedIds: string[]): Promise<void> {
  for (const { id } of await notifee.getDisplayedNotifications()) {
    if (id && !retainedIds.includes(id)) await notifee.cancelDisplayedNotification(id);
  }
}

/** Registers notifee's event handlers, so it must be called while the bundle loads. */
export function createNotificationServices(): NotificationServices {
  let pressListener: ((data: unknown) => void) | undefined;
  let unreportedPress: Notification | undefined;
  let lastPressedId: string | undefined;

  function reportPress(notification: Notification | undefined): void {
    // On a cold start, Android reports one press both as an event and as the initial notification.
    if (!notification || notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    if (pressListener) pressListener(notification.data);
    else unreportedPress = notification;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    openSystemSettings: () => (Platform.OS === "android" ? notifee.openNotificationSettings() : Linking.openSettings()),
    displayNotification(notification) {
      if (notification.id === lastPressedId) lastPressedId = undefined;
      return displayWithNotifee(notification);
    },
    removeAllExcept,
    addPressListener(listener) {
      pressListener = listener;
      if (unreportedPress) listener(unreportedPress.data);
      unreportedPress = undefined;
      notifee.getInitialNotification().then((initial) => reportPress(initial?.notification), reportError);
      return () => (pressListener = undefined);
    },
    definePollingTask,
    setPollingEnabled,
  };
}
