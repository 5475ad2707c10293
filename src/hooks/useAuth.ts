import { useMutation } from "@tanstack/react-query";

import { useDeviceServices } from "@/device/DeviceServices";
import { getLanguage } from "@/locales/i18n";
import { hasErrorCode } from "@/services/apiError";
import {
  postDeviceConfirmation,
  postDeviceConfirmationCode,
  postLogin,
  postPasswordReset,
  postResend,
  postResetConfirm,
  postResetResend,
  postSignUp,
  postVerify,
} from "@/services/auth";
import { signOut } from "@/services/signOut";
import { offerDeviceConfirmation } from "@/stores/deviceConfirmationStore";
import { clearResetAttempt, setResetAttempt } from "@/stores/resetStore";
import { startSession } from "@/stores/sessionStore";
import { clearSignUpAttempt, setSignUpAttempt } from "@/stores/signUpStore";
import type { Schemas } from "@/types/schemas";

type SignUpRequest = Schemas["SignUpRequest"];

/** Removes a mutation's variables, which hold the password, from memory once its screen closes. */
export const PASSWORD_GC_TIME_MS = 0;

function completeSignIn(session: Schemas["Session"]): void {
  startSession(session);
  clearSignUpAttempt();
  clearResetAttempt();
  if (session.shouldConfirmDevice) offerDeviceConfirmation();
}

export function useSignInMutation() {
  const { deviceName, platform } = useDeviceServices();
  return useMutation({
    mutationFn: (credentials: { email: string; password: string }) =>
      postLogin({ ...credentials, deviceName, platform }),
    onSuccess: completeSignIn,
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
    onSuccess: completeSignIn,
  });
}

export function useResendCodeMutation(signUpId: string) {
  return useMutation({ mutationFn: () => postResend(signUpId), onSuccess: setSignUpAttempt });
}

export function useSignOutMutation() {
  const services = useDeviceServices();
  return useMutation({ mutationFn: () => signOut(services) });
}

export function useStartResetMutation() {
  return useMutation({
    mutationFn: (email: string) => postPasswordReset({ email, locale: getLanguage() }),
    onSuccess: setResetAttempt,
  });
}

export function useResendResetCodeMutation(resetId: string) {
  return useMutation({ mutationFn: () => postResetResend(resetId), onSuccess: setResetAttempt });
}

export function useConfirmResetMutation(resetId: string) {
  const { deviceName, platform } = useDeviceServices();
  return useMutation({
    mutationFn: (values: { code: string; newPassword: string }) =>
      postResetConfirm({ ...values, resetId, deviceName, platform }),
    onSuccess: completeSignIn,
    gcTime: PASSWORD_GC_TIME_MS,
  });
}

/** Resolves to the time, in epoch milliseconds, from which another code can be requested. */
async function requestDeviceCode(): Promise<number> {
  try {
    return Date.now() + (await postDeviceConfirmation()).resendInSeconds * 1000;
  } catch (error) {
    // The code of the last minute is still valid, and the user may have closed the sheet to read it.
    if (hasErrorCode(error, "resend_too_soon")) return Date.now() + Number(error.details.retryAfterSeconds) * 1000;
    throw error;
  }
}

export function useSendDeviceCodeMutation() {
  return useMutation({ mutationFn: requestDeviceCode });
}

export function useConfirmDeviceMutation() {
  return useMutation({ mutationFn: postDeviceConfirmationCode });
}
