import type { PickedPhoto } from "@/device/DeviceServices";
import { convertAssetToPhoto, launchPhotoPicker } from "@/device/photoPicker";

/** A browser's FormData takes the File itself, where a phone's takes the photo's URI. */
export async function pickDevPhoto(): Promise<PickedPhoto | null> {
  const asset = await launchPhotoPicker();
  if (!asset) return null;
  return asset.file ? { file: asset.file, byteCount: asset.file.size } : convertAssetToPhoto(asset);
}
