import type { Schemas } from "@/types/schemas";

import { apiClient, fetchAllPages } from "./apiClient";

export type Profile = Schemas["User"];
export type Device = Schemas["Device"];

export async function fetchProfile(): Promise<Profile> {
  return (await apiClient.get("/me")).data;
}

export async function patchProfile(changes: Schemas["UserUpdate"]): Promise<Profile> {
  return (await apiClient.patch("/me", changes)).data;
}

export async function postPassword(request: Schemas["PasswordChangeRequest"]): Promise<void> {
  await apiClient.post("/me/password", request);
}

export async function fetchDeletionCheck(): Promise<Schemas["AccountDeletionCheck"]> {
  return (await apiClient.get("/me/deletion")).data;
}

export async function postDeletion(password: string): Promise<void> {
  await apiClient.post("/me/deletion", { password });
}

export function fetchDevices(): Promise<Device[]> {
  return fetchAllPages("/me/devices");
}

export async function postSignOutOthers(): Promise<void> {
  await apiClient.post("/me/devices/sign-out-others");
}

export async function deleteDevice(deviceId: string): Promise<void> {
  await apiClient.delete(`/me/devices/${deviceId}`);
}
