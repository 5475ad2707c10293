import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";

import type { PickedPhoto } from "./DeviceServices";

/** The system picker runs outside the app, so it needs no photo library permission. */
export async function launchPhotoPicker(): Promise<ImagePickerAsset | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", quality: 0.9 });
  return assets?.[0] ?? null;
}

/** The server detects the format from the content, and the photo's own file name stays on the phone. */
export function convertAssetToPhoto({ uri, mimeType, fileSize }: ImagePickerAsset): PickedPhoto {
  return { file: { uri, name: "photo", type: mimeType ?? "application/octet-stream" }, byteCount: fileSize };
}

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const asset = await launchPhotoPicker();
  return asset && convertAssetToPhoto(asset);
}
