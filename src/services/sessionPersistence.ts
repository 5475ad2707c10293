import type { DeviceServices } from "@/device/DeviceServices";
import { type SessionState, useSessionStore } from "@/stores/sessionStore";

import { queryClient } from "./queryClient";
import { deletePersistedQueries, persistQueries } from "./queryPersistence";
import { deleteUnsentTexts } from "./unsentText";

export const SESSION_STORAGE_KEY = "session";

export async function restoreSession({ secureStorage }: DeviceServices): Promise<void> {
  const storedSession = await secureStorage.getItem(SESSION_STORAGE_KEY);
  if (storedSession) useSessionStore.setState(JSON.parse(storedSession) as SessionState);
}

/**
 * Restores the session and its user's cached queries, then keeps both stored until the session ends.
 * Returns a function that stops storing.
 */
export async function startSessionPersistence(services: DeviceServices): Promise<() => void> {
  const { secureStorage, reportError } = services;
  let stopPersistingQueries: (() => void) | undefined;

  async function openUserCache(userId: string): Promise<void> {
    const [stop, restoration] = persistQueries(userId);
    stopPersistingQueries = stop;
    await restoration.catch(reportError);
  }

  function deleteUserCache(userId: string): void {
    // Cleared while still subscribed, so that a throttled write that is pending stores an empty cache.
    queryClient.clear();
    stopPersistingQueries?.();
    deletePersistedQueries(userId).catch(reportError);
    deleteUnsentTexts(userId).catch(reportError);
  }

  await restoreSession(services).catch(reportError);
  const restoredUser = useSessionStore.getState().user;
  if (restoredUser) await openUserCache(restoredUser.id);

  const unsubscribe = useSessionStore.subscribe((session, previousSession) => {
    const write = session.accessToken
      ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
      : secureStorage.removeItem(SESSION_STORAGE_KEY);
    write.catch(reportError);

    if (session.user?.id === previousSession.user?.id) return;
    if (previousSession.user) deleteUserCache(previousSession.user.id);
    if (session.user) void openUserCache(session.user.id);
  });

  return () => {
    unsubscribe();
    stopPersistingQueries?.();
  };
}
