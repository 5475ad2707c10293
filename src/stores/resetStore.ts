import { create } from "zustand";

import type { Schemas } from "@/types/schemas";

export interface ResetAttempt {
  resetId: string;
  email: string;
  codeLength: number;
  /** Epoch milliseconds on the device's clock. */
  resendAvailableAt: number;
}

/** The password reset that waits for its code. */
export const useResetStore = create<{ attempt: ResetAttempt | null }>(() => ({ attempt: null }));

export function setResetAttempt({
  resetId,
  email,
  codeLength,
  resendInSeconds,
}: Schemas["PendingPasswordReset"]): void {
  const resendAvailableAt = Date.now() + resendInSeconds * 1000;
  useResetStore.setState({ attempt: { resetId, email, codeLength, resendAvailableAt } });
}

export function clearResetAttempt(): void {
  useResetStore.setState({ attempt: null });
}
