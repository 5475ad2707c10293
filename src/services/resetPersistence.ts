import type { DeviceServices } from "@/device/DeviceServices";
import { type ResetAttempt, useResetStore } from "@/stores/resetStore";

const STORAGE_KEY = "passwordReset";
const MAX_AGE_MS = 60 * 60 * 1000;

/**
 * Restores a recent password reset and keeps it stored, because the system can close the app while the user reads the
 * mail. Returns a function that stops storing.
 */
export async function startResetPersistence({ secureStorage, reportError }: DeviceServices): Promise<() => void> {
  async function restoreAttempt(): Promise<void> {
    const storedAttempt = await secureStorage.getItem(STORAGE_KEY);
    if (!storedAttempt) return;
    const attempt = JSON.parse(storedAttempt) as ResetAttempt;
    if (Date.now() - attempt.resendAvailableAt < MAX_AGE_MS) useResetStore.setState({ attempt });
    else await secureStorage.removeItem(STORAGE_KEY);
  }

  await restoreAttempt().catch(reportError);
  return useResetStore.subscribe(({ attempt }) => {
    const write = attempt
      ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(attempt))
      : secureStorage.removeItem(STORAGE_KEY);
    write.catch(reportError);
  });
}
