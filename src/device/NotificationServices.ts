export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface DeviceNotification {
  /** A notification with the same id replaces the displayed one. */
  id: string;
  title: string;
  body: string;
  /** The name of the category in Android's notification settings. */
  channelName: string;
  /** Passed to the press listener. */
  data: Record<string, string>;
}

/** System notifications, and the task that polls for them while the app is closed. */
export interface NotificationServices {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  displayNotification(notification: DeviceNotification): Promise<void>;
  /** Removes every displayed notification whose id is not in retainedIds. */
  removeAllExcept(retainedIds: string[]): Promise<void>;
  /** Also reports a press that happened before the call, such as the one that launched the app. */
  addPressListener(listener: (data: unknown) => void): () => void;
  /** Must be called while the bundle loads, because the system can run the task without mounting any component. */
  definePollingTask(poll: () => Promise<void>): void;
  setPollingEnabled(isEnabled: boolean): Promise<void>;
}
