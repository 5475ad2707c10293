import { useEffect, useState } from "react";

import { useDeviceServices } from "@/device/DeviceServices";
import { apiClient } from "@/services/apiClient";
import { startConnectivityMonitor } from "@/services/connectivity";
import { startFocusTracking } from "@/services/queryClient";
import { startResetPersistence } from "@/services/resetPersistence";
import { startSessionPersistence } from "@/services/sessionPersistence";
import { startSignOutRetries } from "@/services/signOut";

/** Starts the app-wide services. Returns true once the stored state is restored, which waits for no request. */
export function useAppStartup(): boolean {
  const services = useDeviceServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = services.apiUrl;
    const persistence = Promise.all([startSessionPersistence(services), startResetPersistence(services)]);
    void persistence.then(() => setIsRestored(true));
    return () => void persistence.then((stopFunctions) => stopFunctions.forEach((stop) => stop()));
  }, [services]);
  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => startFocusTracking(), []);
  useEffect(() => startSignOutRetries(services), [services]);

  return isRestored;
}
