import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type PendingReset = Schemas["PendingPasswordReset"];

export async function postPasswordReset(request: Schemas["PasswordResetRequest"]): Promise<PendingReset> {
  return (await apiClient.post("/auth/password-reset", request)).data;
}

export async function postResetResend(resetId: string): Promise<PendingReset> {
  return (await apiClient.post("/auth/password-reset/resend", { resetId })).data;
}

export async function postResetConfirm(request: Schemas["PasswordResetConfirmRequest"]): Promise<Schemas["Session"]> {
  return (await apiClient.post("/auth/password-reset/confirm", request)).data;
}
