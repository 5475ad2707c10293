import { useTranslation } from "react-i18next";

import { type DeviceCheckResult, useDeviceServices } from "@/device/DeviceServices";
import { useDeviceCheckStore } from "@/stores/overlayStore";

import { showToast } from "./toast";

const FAILURE_TEXT_KEYS = {
  failed: { title: "errors.deviceCheck.failedTitle", message: "errors.deviceCheck.failed" },
  lockout: { title: "errors.deviceCheck.lockoutTitle", message: "errors.deviceCheck.lockout" },
  no_passcode: { title: "errors.deviceCheck.noPasscodeTitle", message: "errors.deviceCheck.noPasscode" },
} as const;

/**
 * Returns a function that runs action only after the biometric or passcode check succeeds, and resolves to whether it
 * ran. A cancelled check is silent, any other failure shows a toast, and a call while a prompt is open is ignored.
 */
export function useDeviceCheck(): (promptMessage: string, action: () => unknown) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useDeviceServices();

  async function showPrompt(message: string): Promise<DeviceCheckResult> {
    if (useDeviceCheckStore.getState().isPromptOpen) return "cancelled";
    useDeviceCheckStore.setState({ isPromptOpen: true });
    try {
      return await services.authenticateUser({ message, cancelLabel: t("common.cancel") });
    } catch (error) {
      services.reportError(error);
      return "failed";
    } finally {
      useDeviceCheckStore.setState({ isPromptOpen: false });
    }
  }

  return async function runWithDeviceCheck(promptMessage, action) {
    const result = await showPrompt(promptMessage);
    if (result === "success") {
      await action();
    } else if (result !== "cancelled") {
      const { title, message } = FAILURE_TEXT_KEYS[result];
      showToast({ tone: "warning", title: t(title), message: t(message) });
    }
    return result === "success";
  };
}
