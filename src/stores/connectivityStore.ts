import { create } from "zustand";

interface ConnectivityState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
}));

export const selectIsOffline = (state: ConnectivityState): boolean => !state.isDeviceOnline || !state.isServerReachable;

/** True when the phone has no network, or has one but the server does not answer. */
export const useIsOffline = (): boolean => useConnectivityStore(selectIsOffline);
