import Constants from "expo-constants";
import * as Device from "expo-device";
import { Platform } from "react-native";

import { reportError, startCrashReporting } from "./crashReporting";
import { createNotificationServices } from "./createNotificationServices";
import type { DeviceServices } from "./DeviceServices";
import { playHaptic } from "./haptics";
import { setLayoutDirection } from "./layoutDirection";
import { authenticateUser } from "./localAuthentication";
import { pickPhoto } from "./photoPicker";
import { secureStorage } from "./secureStorage";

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
    authenticateUser,
    pickPhoto,
    setLayoutDirection,
    playHaptic,
    reportError,
  };
}
