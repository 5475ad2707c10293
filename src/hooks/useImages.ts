import { useIsMutating, useMutation } from "@tanstack/react-query";

import { useDeviceServices } from "@/device/DeviceServices";
import { uploadImage } from "@/services/images";
import { useOrgId } from "@/stores/sessionStore";

const PHOTO_UPLOAD_KEY = ["photoUpload"] as const;

/** Opens the photo picker and uploads the choice. The result is null if the user cancels. */
export function usePhotoUploadMutation() {
  const orgId = useOrgId();
  const { pickPhoto } = useDeviceServices();
  return useMutation({
    mutationKey: PHOTO_UPLOAD_KEY,
    mutationFn: async () => {
      const photo = await pickPhoto();
      return photo && uploadImage(orgId, photo);
    },
  });
}

export const useIsUploadingPhoto = () => useIsMutating({ mutationKey: PHOTO_UPLOAD_KEY }) > 0;
