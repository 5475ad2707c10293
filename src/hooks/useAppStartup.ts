import { useEffect, useState } from "react";

import { useDeviceServices } from "@/device/DeviceServices";
import { apiClient } from "@/services/apiClient";
import { startConnectivityMonitor } from "@/services/connectivity";
import { startFocusTracking } from "@/services/queryClient";
import { startSessionPersistence } from "@/services/sessionPersistence";

/** Starts the app-wide services. Returns true once the session and cached queries are restored, without any request. */
export function useAppStartup(): boolean {
  const services = useDeviceServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = services.apiUrl;
    const persistence = startSessionPersistence(services);
    void persistence.then(() => setIsRestored(true));
    return () => void persistence.then((stopPersistence) => stopPersistence());
  }, [services]);
  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => startFocusTracking(), []);

  return isRestored;
}
