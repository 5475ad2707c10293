import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import * as Device from "expo-device";
import { Platform } from "react-native";

import type { DeviceServices } from "@/device/DeviceServices";
import { setLayoutDirection } from "@/device/layoutDirection";

import { showFakeDeviceCheck } from "./FakeDeviceCheckPrompt";
import { pickDevPhoto } from "./pickDevPhoto";
import { fakeNotificationServices } from "./fakeNotificationServices";
import { setDocumentDirection } from "./setDocumentDirection";

declare global {
  /** Set by the end-to-end tests, whose API listens on a free port. */
  var countersignApiUrl: string | undefined;
}

/** The API runs on the computer that serves the bundle: hostUri names it on a phone, and location in a browser. */
function getDevApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? location.hostname;
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

export function createFakeDeviceServices(): DeviceServices {
  return {
    apiUrl: globalThis.countersignApiUrl ?? getDevApiUrl(),
    deviceName: Device.modelName ?? "Preview phone",
    platform: Platform.OS === "android" ? "android" : "ios",
    secureStorage: AsyncStorage,
    notifications: fakeNotificationServices,
    authenticate: showFakeDeviceCheck,
    pickPhoto: pickDevPhoto,
    setLayoutDirection: Platform.select({ native: setLayoutDirection, default: setDocumentDirection }),
    playHaptic: (kind) => console.debug(`Haptic feedback: kind=${kind}`),
    reportError: (error) => console.error(error),
  };
}
