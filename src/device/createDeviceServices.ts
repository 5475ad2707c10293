import Constants from "expo-constants";
import * as Device from "expo-device";
import * as Haptics from "expo-haptics";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import { reportError, startCrashReporting } from "./crashReporting";
import { createNotificationServices } from "./createNotificationServices";
import type { DeviceServices, HapticKind, SecureStorage } from "./DeviceServices";
import { setLayoutDirection } from "./layoutDirection";
import { authenticate } from "./localAuthentication";
import { pickPhoto } from "./photoPicker";

// Readable by background tasks while the phone is locked, and never restored to another device from a backup.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const HAPTIC_FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

function playHaptic(kind: HapticKind): void {
  void (kind === "selection" ? Haptics.selectionAsync() : Haptics.notificationAsync(HAPTIC_FEEDBACK_TYPES[kind]));
}

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

/** Creates the native DeviceServices from the settings in app.config.ts, and starts crash reporting. */
export function createDeviceServices(): DeviceServices {
  const { apiUrl, sentryDsn }: { apiUrl?: string; sentryDsn?: string } = Constants.expoConfig?.extra ?? {};
  startCrashReporting(sentryDsn);
  if (!apiUrl) throw new Error("API_URL was not set when the app was built");

  return {
    apiUrl,
    // Since iOS 16, Device.deviceName is the generic "iPhone", so the model identifies a device better.
    deviceName: Device.modelName ?? Platform.OS,
    platform: Platform.OS === "ios" ? "ios" : "android",
    secureStorage,
    notifications: createNotificationServices(),
    authenticate,
    pickPhoto,
    setLayoutDirection,
    playHaptic,
    reportError,
  };
}
