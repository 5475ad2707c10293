import { createContext, use } from "react";

import type { TextDirection } from "@/locales/languages";

import type { NotificationServices } from "./NotificationServices";

export type DeviceCheckResult = "success" | "cancelled" | "lockout" | "no_passcode" | "failed";

export interface DeviceCheckPrompt {
  message: string;
  cancelLabel: string;
}

export type HapticKind = "success" | "warning" | "error" | "selection";

export interface PickedPhoto {
  /** The value that FormData sends as the file. */
  file: Blob | { uri: string; name: string; type: string };
  byteCount: number | undefined;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The native capabilities and build settings that an entry point passes to the root component. */
export interface DeviceServices {
  apiUrl: string;
  deviceName: string;
  platform: "ios" | "android";
  secureStorage: SecureStorage;
  notifications: NotificationServices;
  /** Shows the system's biometric prompt, which falls back to the device passcode. */
  authenticateUser(prompt: DeviceCheckPrompt): Promise<DeviceCheckResult>;
  /** Shows the system's photo picker. Resolves to null if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Reloads the app if it is laid out in the other direction. */
  setLayoutDirection(direction: TextDirection): Promise<void>;
  playHaptic(kind: HapticKind): void;
  reportError(error: unknown): void;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error("useDeviceServices requires a DeviceServicesContext provider");
  return services;
}
