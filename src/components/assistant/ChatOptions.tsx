import Eraser from "lucide-react-native/icons/eraser";
import ShieldOff from "lucide-react-native/icons/shield-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/toast";
import { useClearChatMutation, useRevokeConsentMutation } from "@/hooks/useAssistant";
import { getErrorMessage } from "@/services/apiError";
import { useIsOffline } from "@/stores/connectivityStore";

type ChatOptionsProps = { providerName: string; hasConsent: boolean; hasMessages: boolean; onClose: () => void };

export function ChatOptions({ providerName, hasConsent, hasMessages, onClose }: ChatOptionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const clearMutation = useClearChatMutation();
  const revokeMutation = useRevokeConsentMutation();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function announceRevocation() {
    showToast({ title: t("assistant.revoked.title"), message: t("assistant.revoked.message") });
    onClose();
  }

  if (isConfirmingClear) {
    return (
      <ConfirmationDialog
        icon={Eraser}
        tone="danger"
        title={t("assistant.clear.title")}
        message={t("assistant.clear.message")}
        confirmLabel={t("assistant.clear.confirm")}
        isPending={clearMutation.isPending}
        onConfirm={() => clearMutation.mutate(undefined, { onSuccess: onClose })}
        onCancel={onClose}
      >
        {clearMutation.error && <Notice tone="danger" message={getErrorMessage(clearMutation.error)} />}
      </ConfirmationDialog>
    );
  }
  return (
    <Sheet
      title={t("assistant.options.title")}
      subtitle={t("assistant.options.provider", { provider: providerName })}
      onClose={onClose}
    >
      {isOffline && <Notice tone="warning" icon={WifiOff} message={t("assistant.composer.offlinePlaceholder")} />}
      {!hasConsent && <Notice tone="neutral" icon={ShieldOff} message={t("assistant.options.notSharing")} />}
      {revokeMutation.error && <Notice tone="danger" message={getErrorMessage(revokeMutation.error)} />}
      {(hasMessages || hasConsent) && (
        <ListCard>
          {hasMessages && (
            <ListRow
              icon={Eraser}
              title={t("assistant.options.clear")}
              subtitle={t("assistant.options.clearHint")}
              onPress={isOffline ? undefined : () => setIsConfirmingClear(true)}
            />
          )}
          {hasConsent && (
            <ListRow
              icon={ShieldOff}
              tone="warning"
              title={t("assistant.options.revoke")}
              subtitle={t("assistant.options.revokeHint")}
              hasChevron={false}
              onPress={
                isOffline ? undefined : () => revokeMutation.mutate(undefined, { onSuccess: announceRevocation })
              }
            />
          )}
        </ListCard>
      )}
    </Sheet>
  );
}
