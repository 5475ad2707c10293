import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { create } from "zustand";

import { useDeviceServices } from "@/device/DeviceServices";
import type { NotificationPermission } from "@/device/NotificationServices";

const usePermissionStore = create<{ permission?: NotificationPermission }>(() => ({}));

const storePermission = (permission: NotificationPermission) => usePermissionStore.setState({ permission });

/** permission is undefined until it is read. It is read again on return from the system settings. */
export function useNotificationPermission() {
  const { notifications, reportError } = useDeviceServices();
  const permission = usePermissionStore((state) => state.permission);

  useEffect(() => {
    const readPermission = () => void notifications.getPermission().then(storePermission, reportError);
    readPermission();
    return focusManager.subscribe(readPermission);
  }, [notifications, reportError]);

  return {
    permission,
    requestPermission: () => void notifications.requestPermission().then(storePermission, reportError),
    openSystemSettings: () => void notifications.openSystemSettings().catch(reportError),
  };
}
