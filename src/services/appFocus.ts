import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { useDeviceCheckStore } from "@/stores/deviceCheckStore";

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
