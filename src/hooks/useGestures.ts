import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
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

type PullToRefresh = { refreshing: boolean; onRefresh: () => void };

/** Props for a list or `RefreshControl`. The spinner shows for a pull, not a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  const stopSpinner = () => setRefreshing(false);

  function onRefresh() {
    if (!refresh) return;
    setRefreshing(true);
    refresh().then(stopSpinner, stopSpinner);
  }

  return { refreshing, onRefresh };
}
