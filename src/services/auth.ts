import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

type PendingReset = Schemas["PendingPasswordReset"];

export async function postSignUp(request: Schemas["SignUpRequest"]): Promise<Schemas["PendingSignUp"]> {
  return (await apiClient.post("/auth/signup", request)).data;
}

export async function postResend(signUpId: string): Promise<Schemas["PendingSignUp"]> {
  return (await apiClient.post("/auth/resend", { signUpId })).data;
}

export async function postVerify(request: Schemas["VerifyRequest"]): Promise<Schemas["Session"]> {
  return (await apiClient.post("/auth/verify", request)).data;
}

export async function postLogin(request: Schemas["LoginRequest"]): Promise<Schemas["Session"]> {
  return (await apiClient.post("/auth/login", request)).data;
}

export async function postLogout(token: string): Promise<void> {
  await apiClient.post("/auth/logout", undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function postDeviceConfirmation(): Promise<Schemas["PendingCode"]> {
  return (await apiClient.post("/me/device-confirmation")).data;
}

export async function postDeviceConfirmationCode(code: string): Promise<void> {
  await apiClient.post("/me/device-confirmation/confirm", { code });
}

export async function postPasswordReset(request: Schemas["PasswordResetRequest"]): Promise<PendingReset> {
  return (await apiClient.post("/auth/password-reset", request)).data;
}

export async function postResetResend(resetId: string): Promise<PendingReset> {
  return (await apiClient.post("/auth/password-reset/resend", { resetId })).data;
}

export async function postResetConfirm(request: Schemas["PasswordResetConfirmRequest"]): Promise<Schemas["Session"]> {
  return (await apiClient.post("/auth/password-reset/confirm", request)).data;
}
