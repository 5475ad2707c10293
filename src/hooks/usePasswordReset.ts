import { useMutation } from "@tanstack/react-query";

import { useDeviceServices } from "@/device/DeviceServicesContext";
import { getLanguage } from "@/locales/i18n";
import { type PendingReset, postPasswordReset, postResetConfirm, postResetResend } from "@/services/passwordReset";
import { startSession } from "@/stores/sessionStore";

import { PASSWORD_GC_TIME_MS } from "./useAuth";

export interface ResetAttempt {
  resetId: string;
  email: string;
  /** Epoch milliseconds on the device's clock. */
  resendAvailableAt: number;
}

function convertToAttempt({ resetId, email, resendInSeconds }: PendingReset): ResetAttempt {
  return { resetId, email, resendAvailableAt: Date.now() + resendInSeconds * 1000 };
}

export function useStartResetMutation() {
  return useMutation({
    mutationFn: (email: string) => postPasswordReset({ email, locale: getLanguage() }).then(convertToAttempt),
  });
}

export function useResendResetCodeMutation(resetId: string) {
  return useMutation({ mutationFn: () => postResetResend(resetId).then(convertToAttempt) });
}

export function useConfirmResetMutation(resetId: string) {
  const { deviceName, platform } = useDeviceServices();
  return useMutation({
    mutationFn: (values: { code: string; newPassword: string }) =>
      postResetConfirm({ ...values, resetId, deviceName, platform }),
    onSuccess: startSession,
    gcTime: PASSWORD_GC_TIME_MS,
  });
}
