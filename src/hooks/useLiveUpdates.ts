import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useDeviceServices } from "@/device/DeviceServices";
import {
  type LiveEvent,
  type LiveEventName,
  openLiveConnection,
  subscribeToLiveEvent,
} from "@/services/liveConnection";
import { useSessionStore } from "@/stores/sessionStore";

import { startLiveInvalidation } from "./liveInvalidations";

/** Holds the socket of the current session. Only NotificationHost calls it. */
export function useLiveUpdates(): void {
  const { apiUrl } = useDeviceServices();
  const queryClient = useQueryClient();
  const accessToken = useSessionStore((state) => state.accessToken);

  useEffect(() => startLiveInvalidation(queryClient), [queryClient]);
  useEffect(() => (accessToken ? openLiveConnection(apiUrl, accessToken) : undefined), [apiUrl, accessToken]);
}

/** Calls listener for each event while the component is mounted. To refetch a query, use liveInvalidations instead. */
export function useLiveEvent<Data extends LiveEvent>(eventName: LiveEventName, listener: (event: Data) => void): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToLiveEvent(eventName, (event) => handleEvent(event as Data)), [eventName]);
}
