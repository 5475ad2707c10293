import type { PickedPhoto } from "@/device/DeviceServices";
import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import { ApiError } from "./apiError";

const MAX_MEGABYTES = 10;
const UPLOAD_TIMEOUT_MS = 120_000;

export async function uploadImage(orgId: string, { file, byteCount = 0 }: PickedPhoto) {
  // The server's refusal would arrive only after the phone has sent the whole file.
  if (byteCount > MAX_MEGABYTES * 1024 * 1024) {
    const message = `byteCount=${byteCount} exceeds ${MAX_MEGABYTES} MB`;
    throw new ApiError({ code: "image_too_large", message, details: { maxMegabytes: MAX_MEGABYTES } }, null);
  }
  const body = new FormData();
  // The DOM types lack the file reference that React Native's FormData accepts.
  body.append("file", file as Blob);
  const config = { params: { orgId }, timeout: UPLOAD_TIMEOUT_MS };
  return (await apiClient.postForm<Schemas["Image"]>("/images", body, config)).data;
}

export const getImageUrl = (imageId: string) => apiClient.getUri({ url: `/images/${imageId}` });
