import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import { fetchAllPages } from "./fetchAllPages";

export type Device = Schemas["Device"];

export function fetchDevices(): Promise<Device[]> {
  return fetchAllPages("/me/devices");
}

export async function postSignOutOthers(): Promise<void> {
  await apiClient.post("/me/devices/sign-out-others");
}

export async function deleteDevice(deviceId: string): Promise<void> {
  await apiClient.delete(`/me/devices/${deviceId}`);
}
