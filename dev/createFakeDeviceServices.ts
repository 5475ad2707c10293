import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import * as Device from "expo-device";
import { Platform } from "react-native";

import type { DeviceServices, PickedPhoto } from "@/device/DeviceServices";
import { setLayoutDirection } from "@/device/layoutDirection";
import type { NotificationPermission, NotificationServices } from "@/device/NotificationServices";
import { convertAssetToPhoto, launchPhotoPicker } from "@/device/photoPicker";
import type { TextDirection } from "@/locales/languages";

import { showFakeDeviceCheck } from "./FakeDeviceCheckPrompt";

/** Store "undetermined" or "denied" under this key to see those states. */
const NOTIFICATION_PERMISSION_KEY = "fakeNotificationPermission";

/** On a phone, textAlign="left" means the start edge. react-native-web does not swap it. */
const TEXT_ALIGNMENT_RULE = '[dir="rtl"] [style*="text-align: left"] { text-align: right !important; }';

/** A browser's FormData takes the File itself, where a phone's takes the photo's URI. */
async function pickDevPhoto(): Promise<PickedPhoto | null> {
  const asset = await launchPhotoPicker();
  if (!asset) return null;
  return asset.file ? { file: asset.file, byteCount: asset.file.size } : convertAssetToPhoto(asset);
}

/** The browser's stand-in for I18nManager, which does nothing in react-native-web. */
async function setDocumentDirection(direction: TextDirection): Promise<void> {
  const styleSheet = new CSSStyleSheet();
  await styleSheet.replace(TEXT_ALIGNMENT_RULE);
  document.adoptedStyleSheets = [styleSheet];
  document.documentElement.dir = direction;
}

async function getPermission(): Promise<NotificationPermission> {
  return ((await AsyncStorage.getItem(NOTIFICATION_PERMISSION_KEY)) as NotificationPermission | null) ?? "granted";
}

/** Logs each notification to the console, and does not poll in the background. */
const fakeNotificationServices: NotificationServices = {
  getPermission,
  requestPermission: () => AsyncStorage.removeItem(NOTIFICATION_PERMISSION_KEY).then(getPermission),
  openSystemSettings: () => AsyncStorage.removeItem(NOTIFICATION_PERMISSION_KEY),
  displayNotification: async ({ title, body }) => console.info(`Notification: ${title} | ${body}`),
  removeAllExcept: async () => {},
  addPressListener: () => () => {},
  definePollingTask: () => {},
  setPollingEnabled: async () => {},
};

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
    authenticateUser: showFakeDeviceCheck,
    pickPhoto: pickDevPhoto,
    setLayoutDirection: Platform.select({ native: setLayoutDirection, default: setDocumentDirection }),
    playHaptic: (kind) => console.debug(`Haptic feedback: kind=${kind}`),
    reportError: (error) => console.error(error),
  };
}
