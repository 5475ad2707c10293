import { useEffect } from "react";
import { AppState } from "react-native";

import { type DeviceServices, useDeviceServices } from "@/device/DeviceServices";
import { ApiError } from "@/services/apiError";
import { subscribeToLiveEvent } from "@/services/liveConnection";
import { useSessionStore } from "@/stores/sessionStore";
import { coalesceCalls } from "@/utils/callScheduling";

import { stopSystemNotifications, syncSystemNotifications } from "./systemNotifications";

function startLiveDelivery({ notifications, reportError }: DeviceServices): () => void {
  // What arrived before the app was opened is counted on the bell, and needs no system notification.
  // iOS also mounts the app to run the background task, when nobody sees the bell.
  let isFirstSync = true;

  const requestSync = coalesceCalls(async () => {
    const options = { isSilent: isFirstSync && AppState.currentState !== "background" };
    isFirstSync = false;
    // After a failed request, the next event, connection or background poll finds the same notifications.
    await syncSystemNotifications(notifications, options).catch((error: unknown) => {
      if (!(error instanceof ApiError)) reportError(error);
    });
  });

  const unsubscribeFunctions = [
    subscribeToLiveEvent("connected", requestSync),
    subscribeToLiveEvent("inbox.changed", requestSync),
    subscribeToLiveEvent("notification.pushed", requestSync),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps the phone's notifications in step with the inbox while a user is signed in. */
export function useSystemNotifications(): void {
  const services = useDeviceServices();
  const accessToken = useSessionStore((state) => state.accessToken);

  useEffect(() => {
    const { notifications, reportError } = services;
    if (!accessToken) return void stopSystemNotifications(notifications).catch(reportError);
    notifications.setPollingEnabled(true).catch(reportError);
    return startLiveDelivery(services);
  }, [services, accessToken]);
}
