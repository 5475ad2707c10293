import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While the caller is mounted, the Android back button calls `onBack` instead of navigating. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
