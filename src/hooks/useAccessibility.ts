import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Have the screen reader speak `message` whenever it changes. iOS has no live regions, and Text ignores aria-live. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    // Without queue, VoiceOver speaks only the last of a form's errors.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}

export const ReducedMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}

/** Subscribe to the system setting. `UiProvider` calls this once and shares the value. */
export function useReducedMotionSetting(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setIsReduced(true);
    });
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
