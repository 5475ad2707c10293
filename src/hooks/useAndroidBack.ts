import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While the caller's screen is focused, the Android back button calls `onBack` instead of navigating. */
export function useAndroidBack(onBack: () => void, { isEnabled = true } = {}): void {
  const handleBack = useEffectEvent(onBack);
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
