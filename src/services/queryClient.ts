import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { selectIsOffline, useConnectivityStore } from "@/stores/connectivityStore";
import { useDeviceCheckStore } from "@/stores/overlayStore";

import { ApiError, hasErrorCode } from "./apiError";

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

/** Retries a read once after a dropped connection or a 5xx. A timeout is shown at once, since it already took 15 s. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount >= 1 || selectIsOffline(useConnectivityStore.getState())) return false;
  return hasErrorCode(error, "network_error") || (error instanceof ApiError && (error.status ?? 0) >= 500);
}

// networkMode "always" makes an offline call fail immediately. The default would pause it: a read would show its
// skeleton indefinitely, and a decision would be sent after reconnection.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: "always",
      retry: shouldRetryQuery,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_MAX_AGE_MS,
    },
    mutations: { networkMode: "always", retry: false },
  },
});

/**
 * Refetches stale queries when the app returns from the background. The biometric prompt also changes AppState
 * ("inactive" on iOS, "background" for Android's passcode screen), and is ignored so that cancelling it makes no call.
 */
export function startFocusTracking(): () => void {
  focusManager.setEventListener((setFocused) => {
    setFocused(true);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") setFocused(true);
      if (appState === "background" && !useDeviceCheckStore.getState().isPromptOpen) setFocused(false);
    });
    return () => subscription.remove();
  });
  return () => focusManager.setEventListener(() => undefined);
}
