import { create } from "zustand";

export interface SignUpAttempt {
  signUpId: string;
  email: string;
  /** Epoch milliseconds on the device's clock. */
  resendAvailableAt: number;
}

interface PendingSignUp {
  signUpId: string;
  email: string;
  resendInSeconds: number;
}

/** The sign-up that waits for its code. It is not stored: after a restart, signing in continues it. */
export const useSignUpStore = create<{ attempt: SignUpAttempt | null }>(() => ({ attempt: null }));

export function setSignUpAttempt({ signUpId, email, resendInSeconds }: PendingSignUp): void {
  useSignUpStore.setState({ attempt: { signUpId, email, resendAvailableAt: Date.now() + resendInSeconds * 1000 } });
}

export function clearSignUpAttempt(): void {
  useSignUpStore.setState({ attempt: null });
}
