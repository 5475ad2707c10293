import { useMutation } from "@tanstack/react-query";

import { useDeviceServices } from "@/device/DeviceServices";
import { getLanguage } from "@/locales/i18n";
import {
  type PendingReset,
  postLogin,
  postLogout,
  postPasswordReset,
  postResend,
  postResetConfirm,
  postResetResend,
  postSignUp,
  postVerify,
} from "@/services/auth";
import { endSession, startSession } from "@/stores/sessionStore";
import { clearSignUpAttempt, setSignUpAttempt } from "@/stores/signUpStore";
import type { Schemas } from "@/types/schemas";

type SignUpRequest = Schemas["SignUpRequest"];

/** Removes a mutation's variables, which hold the password, from memory once its screen closes. */
export const PASSWORD_GC_TIME_MS = 0;

export function useSignInMutation() {
  const { deviceName, platform } = useDeviceServices();
  return useMutation({
    mutationFn: (credentials: { email: string; password: string }) =>
      postLogin({ ...credentials, deviceName, platform }),
    onSuccess: startSession,
    gcTime: PASSWORD_GC_TIME_MS,
  });
}

export function useSignUpMutation() {
  return useMutation({
    mutationFn: (profile: Omit<SignUpRequest, "locale">) => postSignUp({ ...profile, locale: getLanguage() }),
    onSuccess: setSignUpAttempt,
    gcTime: PASSWORD_GC_TIME_MS,
  });
}

export function useVerifyCodeMutation(signUpId: string) {
  const { deviceName, platform } = useDeviceServices();
  return useMutation({
    mutationFn: (code: string) => postVerify({ signUpId, code, deviceName, platform }),
    onSuccess: (session) => {
      startSession(session);
      clearSignUpAttempt();
    },
  });
}

export function useResendCodeMutation(signUpId: string) {
  return useMutation({ mutationFn: () => postResend(signUpId), onSuccess: setSignUpAttempt });
}

/** The token leaves this device even if the server is unreachable; that session then ends when it is idle. */
export function useSignOutMutation() {
  return useMutation({ mutationFn: postLogout, onSettled: endSession });
}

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
