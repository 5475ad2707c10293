import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { authenticateUser } from "@/device/localAuthentication";

jest.mock("expo-local-authentication");

const PROMPT = { message: "Approve this change", cancelLabel: "Cancel" };

/** Simulates a phone with securityLevel whose user passes every check that the phone can show. */
function setScreenLock(securityLevel: SecurityLevel): void {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(securityLevel);
  jest.mocked(authenticateAsync).mockImplementation(async (options) => {
    const needsPasscode = securityLevel === SecurityLevel.SECRET;
    return needsPasscode && options?.disableDeviceFallback
      ? { success: false, error: "not_enrolled" }
      : { success: true };
  });
}

beforeEach(() => setScreenLock(SecurityLevel.BIOMETRIC_STRONG));

test("succeeds when the biometric check passes", async () => {
  expect(await authenticateUser(PROMPT)).toBe("success");
});

test("falls back to the passcode on a phone without biometrics", async () => {
  setScreenLock(SecurityLevel.SECRET);

  expect(await authenticateUser(PROMPT)).toBe("success");
});

test("shows the app's texts in the prompt", async () => {
  await authenticateUser(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: "Approve this change", cancelLabel: "Cancel" }),
  );
});

test("opens no prompt on a phone without a screen lock", async () => {
  setScreenLock(SecurityLevel.NONE);

  expect(await authenticateUser(PROMPT)).toBe("no_passcode");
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
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await authenticateUser(PROMPT)).toBe(expectedResult);
});
