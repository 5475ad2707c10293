import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { IconButton } from "@/components/ui/IconButton";
import { showToast } from "@/components/ui/toast";
import { useSignOutDeviceMutation } from "@/hooks/useProfile";
import { getErrorMessage } from "@/services/apiError";
import type { Device } from "@/services/profile";
import { useIsOffline } from "@/stores/connectivityStore";

export function SignOutDeviceButton({ device: { id, deviceName: device } }: { device: Device }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const signOutDevice = useSignOutDeviceMutation(id);
  const [isConfirming, setIsConfirming] = useState(false);

  // Success removes this button, and the callbacks of mutate() do not run after an unmount.
  async function confirmSignOut() {
    try {
      await signOutDevice.mutateAsync();
      showToast({ title: t("devices.signOutDevice.signedOut", { device }) });
    } catch (error) {
      showToast({
        tone: "danger",
        title: t("devices.signOutDevice.failed", { device }),
        message: getErrorMessage(error),
      });
    }
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon={LogOut}
        label={t("devices.signOutDevice.signOutLabel", { device })}
        isDirectional
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon={LogOut}
          tone="danger"
          title={t("devices.signOutDevice.confirmTitle", { device })}
          message={t("devices.signOutDevice.confirmMessage")}
          confirmLabel={t("settings.signOut.action")}
          isPending={signOutDevice.isPending}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
