import * as LocalAuthentication from "expo-local-authentication";

import type { DeviceCheckPrompt, DeviceCheckResult } from "./DeviceServices";

const RESULT_BY_ERROR: Partial<Record<LocalAuthentication.LocalAuthenticationError, DeviceCheckResult>> = {
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  user_cancel: "cancelled",
  lockout: "lockout",
  not_enrolled: "no_passcode",
  passcode_not_set: "no_passcode",
};

export async function authenticateUser({ message, cancelLabel }: DeviceCheckPrompt): Promise<DeviceCheckResult> {
  const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
  if (securityLevel === LocalAuthentication.SecurityLevel.NONE) return "no_passcode";

  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: message,
    cancelLabel,
    disableDeviceFallback: false,
  });
  return result.success ? "success" : (RESULT_BY_ERROR[result.error] ?? "failed");
}
