import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "@/device/DeviceServicesContext";
import { type PendingReset, postPasswordReset, postResetConfirm, postResetResend } from "@/services/passwordReset";
import { startSession } from "@/stores/sessionStore";
import type { Schemas } from "@/types/schemas";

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
  const locale = useTranslation().i18n.language as Schemas["PasswordResetRequest"]["locale"];
  return useMutation({ mutationFn: (email: string) => postPasswordReset({ email, locale }).then(convertToAttempt) });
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
