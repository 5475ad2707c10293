import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import * as LocalAuthentication from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";

import { createDeviceServices } from "@/device/createDeviceServices";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-background-task", () => ({}));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock("expo-haptics");
jest.mock("expo-local-authentication");
jest.mock("expo-secure-store");

const { SecurityLevel } = LocalAuthentication;
const authenticateAsync = jest.mocked(LocalAuthentication.authenticateAsync);
const getEnrolledLevelAsync = jest.mocked(LocalAuthentication.getEnrolledLevelAsync);
const PROMPT = { message: "Approve this change", cancelLabel: "Cancel" };

function createServices(extra: object = { apiUrl: "https://api.example.com", sentryDsn: "https://key@example.com/1" }) {
  Object.assign(Constants, { expoConfig: { extra } });
  return createDeviceServices();
}

const getSentryOptions = () => jest.mocked(Sentry.init).mock.calls[0][0];

describe("settings", () => {
  test("the API address comes from the app config", () => {
    expect(createServices().apiUrl).toBe("https://api.example.com");
  });

  test("a build without an API address names the missing setting", () => {
    expect(() => createServices({})).toThrow("API_URL");
  });
});

describe("authenticate", () => {
  beforeEach(() => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: true });
  });

  test("succeeds when the biometric check passes", async () => {
    expect(await createServices().authenticate(PROMPT)).toBe("success");
  });

  test("falls back to the passcode on a phone without biometrics", async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    expect(await createServices().authenticate(PROMPT)).toBe("success");
    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: "Approve this change",
      cancelLabel: "Cancel",
      disableDeviceFallback: false,
    });
  });

  test("opens no prompt on a phone without a screen lock", async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    expect(await createServices().authenticate(PROMPT)).toBe("no_passcode");
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  test.each([
    ["user_cancel", "cancelled"],
    ["system_cancel", "cancelled"],
    ["app_cancel", "cancelled"],
    ["lockout", "lockout"],
    ["passcode_not_set", "no_passcode"],
    ["not_enrolled", "no_passcode"],
    ["authentication_failed", "failed"],
    ["unknown", "failed"],
  ] as const)("maps the error %s to %s", async (error, expectedResult) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await createServices().authenticate(PROMPT)).toBe(expectedResult);
  });
});

test("secure storage keeps values out of backups", async () => {
  await createServices().secureStorage.setItem("session", "token");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("a success haptic uses the system's success feedback", () => {
  createServices().playHaptic("success");
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

describe("crash reports", () => {
  const stacktrace = { frames: [{ filename: "app:///index.bundle", function: "applyProposal", lineno: 1 }] };
  const event: Sentry.ErrorEvent = {
    type: undefined,
    release: "app.countersign@0.1.0",
    message: "PERSONAL message",
    user: { email: "PERSONAL@example.com" },
    request: { headers: { Authorization: "Bearer PERSONAL" } },
    breadcrumbs: [{ message: "PERSONAL campaign" }],
    extra: { reason: "PERSONAL reason" },
    tags: { route: "/verify?email=PERSONAL" },
    contexts: { device: { name: "PERSONAL's iPhone", model: "iPhone16,1" }, os: { name: "iOS", version: "26.1" } },
    exception: { values: [{ type: "TypeError", value: "Cannot parse PERSONAL", stacktrace }] },
  };

  test("contain no personal data", async () => {
    createServices();
    expect(JSON.stringify(await getSentryOptions().beforeSend?.(event, {}))).not.toContain("PERSONAL");
  });

  test("keep the release, device model and stack trace", async () => {
    createServices();
    expect(await getSentryOptions().beforeSend?.(event, {})).toMatchObject({
      release: "app.countersign@0.1.0",
      contexts: { device: { model: "iPhone16,1" } },
      exception: { values: [{ type: "TypeError", stacktrace }] },
    });
  });

  test("record no breadcrumbs or default personal data", () => {
    createServices();
    expect(getSentryOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
  });

  test("are disabled without a DSN", () => {
    createServices({ apiUrl: "https://api.example.com" });
    expect(getSentryOptions().enabled).toBe(false);
  });
});
