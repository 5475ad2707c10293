import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { deleteDevice, fetchDevices, postSignOutOthers } from "@/services/devices";

export const DEVICES_KEY = ["devices"] as const;

export function useDevicesQuery() {
  return useQuery({ queryKey: DEVICES_KEY, queryFn: fetchDevices, staleTime: 0 });
}

export function useSignOutOthersMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postSignOutOthers,
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}

export function useSignOutDeviceMutation(deviceId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteDevice(deviceId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}
