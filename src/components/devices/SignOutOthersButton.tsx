import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { showToast } from "@/components/ui/toast";
import { useSignOutOthersMutation } from "@/hooks/useProfile";
import { getErrorMessage } from "@/services/apiError";
import { useIsOffline } from "@/stores/connectivityStore";

export function SignOutOthersButton({ deviceCount }: { deviceCount: number }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const signOutOthers = useSignOutOthersMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  // Success removes this button, and the callbacks of mutate() do not run after an unmount.
  async function confirmSignOut() {
    try {
      await signOutOthers.mutateAsync();
      showToast({ title: t("devices.signedOut") });
    } catch (error) {
      showToast({ tone: "danger", title: t("devices.signOutFailed"), message: getErrorMessage(error) });
    }
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t("devices.signOutOthers")}
        icon={LogOut}
        variant="danger"
        size="large"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon={LogOut}
          tone="danger"
          title={t("devices.confirmTitle", { count: deviceCount })}
          message={t("devices.confirmMessage")}
          confirmLabel={t("settings.signOut.action")}
          isPending={signOutOthers.isPending}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
