import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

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
