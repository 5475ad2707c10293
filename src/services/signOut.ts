import { focusManager, onlineManager } from "@tanstack/react-query";

import type { DeviceServices, SecureStorage } from "@/device/DeviceServices";
import { endSession, useSessionStore } from "@/stores/sessionStore";

import { hasErrorCode } from "./apiError";
import { postLogout } from "./auth";

/** The tokens of the sessions that have ended on this device, but not yet on the server. */
const STORAGE_KEY = "pendingSignOuts";

async function readPendingTokens(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "[]") as string[];
}

async function updatePendingTokens(storage: SecureStorage, update: (tokens: string[]) => string[]): Promise<void> {
  const tokens = update(await readPendingTokens(storage));
  await (tokens.length > 0 ? storage.setItem(STORAGE_KEY, JSON.stringify(tokens)) : storage.removeItem(STORAGE_KEY));
}

async function revokeSession(storage: SecureStorage, token: string): Promise<void> {
  try {
    await postLogout(token);
  } catch (error) {
    // "unauthorized" means that the session has already ended.
    if (!hasErrorCode(error, "unauthorized")) return;
  }
  await updatePendingTokens(storage, (tokens) => tokens.filter((other) => other !== token));
}

/** Ends the session on this device without waiting for the server, which is told now or at the next connection. */
export async function signOut({ secureStorage, reportError }: DeviceServices): Promise<void> {
  const { signOutToken, accessToken } = useSessionStore.getState();
  const token = signOutToken ?? accessToken;
  if (!token) return;
  await updatePendingTokens(secureStorage, (tokens) => [...tokens, token]).catch(reportError);
  endSession();
  revokeSession(secureStorage, token).catch(reportError);
}

/** Sends the pending sign-outs now, after a reconnection and on a return to the app. Returns a function that stops. */
export function startSignOutRetries({ secureStorage, reportError }: DeviceServices): () => void {
  let isSending = false;

  async function revokePendingSessions(): Promise<void> {
    for (const token of await readPendingTokens(secureStorage)) await revokeSession(secureStorage, token);
  }

  function retryIfAvailable(isAvailable: boolean): void {
    if (!isAvailable || isSending) return;
    isSending = true;
    revokePendingSessions()
      .catch(reportError)
      .finally(() => (isSending = false));
  }

  retryIfAvailable(true);
  const unsubscribers = [onlineManager.subscribe(retryIfAvailable), focusManager.subscribe(retryIfAvailable)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
