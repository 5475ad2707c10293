import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";

import { selectIsOffline, useConnectivityStore } from "@/stores/connectivityStore";

import { apiClient } from "./apiClient";
import { isTransportError } from "./apiError";

const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 4000;

/**
 * Keeps the connectivity store current. One failed request can be a slow route, so the server counts as unreachable
 * only when a probe of /health fails too. Probes repeat until one succeeds. Returns a function that stops monitoring.
 */
export function startConnectivityMonitor(): () => void {
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    const wasDeviceOffline = !useConnectivityStore.getState().isDeviceOnline;
    try {
      await apiClient.get("/health", { timeout: PROBE_TIMEOUT_MS });
      // Only this corrects NetInfo: any other response may have been in flight when the device went offline.
      if (wasDeviceOffline) useConnectivityStore.setState({ isDeviceOnline: true });
    } catch (error) {
      useConnectivityStore.setState({ isServerReachable: !isTransportError(error) });
    }
    isProbing = false;
  }

  function probeWhileOffline(): void {
    if (focusManager.isFocused() && selectIsOffline(useConnectivityStore.getState())) void probeServer();
  }

  const interceptorId = apiClient.interceptors.response.use(
    (response) => {
      useConnectivityStore.setState({ isServerReachable: true });
      return response;
    },
    (error: unknown) => {
      if (isTransportError(error)) void probeServer();
      throw error;
    },
  );
  const unsubscribeFromStore = useConnectivityStore.subscribe((state) =>
    onlineManager.setOnline(!selectIsOffline(state)),
  );

  // NetInfo's own reachability test would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    useConnectivityStore.setState({ isDeviceOnline: isConnected !== false });
    if (isConnected) probeWhileOffline();
  });
  const probeTimer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
    apiClient.interceptors.response.eject(interceptorId);
  };
}
