import Database from "lucide-react-native/icons/database";
import MessageSquare from "lucide-react-native/icons/message-square";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useGrantConsentMutation } from "@/hooks/useAssistant";
import { getErrorMessage } from "@/services/apiError";

const SHARED_DATA = [
  { key: "assistant.consent.chat", icon: MessageSquare },
  { key: "assistant.consent.data", icon: Database },
] as const;

type ConsentDialogProps = { providerName: string; onGranted: () => void; onClose: () => void };

export function ConsentDialog({ providerName, onGranted, onClose }: ConsentDialogProps) {
  const { t } = useTranslation();
  const mutation = useGrantConsentMutation();

  function handleConsentGranted() {
    onClose();
    onGranted();
  }

  return (
    <ConfirmationDialog
      icon={ShieldCheck}
      title={t("assistant.consent.title")}
      message={t("assistant.consent.message", { provider: providerName })}
      confirmLabel={t("assistant.consent.allow")}
      cancelLabel={t("assistant.consent.decline")}
      isPending={mutation.isPending}
      onConfirm={() => mutation.mutate(providerName, { onSuccess: handleConsentGranted })}
      onCancel={onClose}
    >
      <Column gap="md">
        {SHARED_DATA.map(({ key, icon }) => (
          <Row key={key} gap="md" align="flex-start">
            <TintedIcon icon={icon} size={32} />
            <Column isFlexible>
              <AppText variant="callout">{t(key)}</AppText>
            </Column>
          </Row>
        ))}
        <AppText variant="caption" color="secondary">
          {t("assistant.consent.revocable")}
        </AppText>
        {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
      </Column>
    </ConfirmationDialog>
  );
}
