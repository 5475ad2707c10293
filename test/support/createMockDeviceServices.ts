import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DeviceServices } from "@/device/DeviceServices";

/** Every device check succeeds unless a test calls authenticateUser.mockResolvedValue. */
export function createMockDeviceServices() {
  return jest.mocked<DeviceServices>({
    apiUrl: "https://countersign.test",
    deviceName: "Test phone",
    platform: process.env.EXPO_OS === "android" ? "android" : "ios",
    secureStorage: AsyncStorage,
    notifications: {
      getPermission: jest.fn().mockResolvedValue("granted"),
      requestPermission: jest.fn().mockResolvedValue("granted"),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      displayNotification: jest.fn().mockResolvedValue(undefined),
      removeAllExcept: jest.fn().mockResolvedValue(undefined),
      addPressListener: jest.fn(() => jest.fn()),
      definePollingTask: jest.fn(),
      setPollingEnabled: jest.fn().mockResolvedValue(undefined),
    },
    authenticateUser: jest.fn().mockResolvedValue("success"),
    pickPhoto: jest.fn().mockResolvedValue({ file: new Blob(["photo"]), byteCount: 5 }),
    setLayoutDirection: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    reportError: jest.fn(),
  });
}
