import { usePathname } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "@/components/auth/CodeForm";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { showToast } from "@/components/ui/toast";
import { useConfirmDeviceMutation, useSendDeviceCodeMutation } from "@/hooks/useAuth";
import { getErrorMessage, hasErrorCode } from "@/services/apiError";
import { closeDeviceConfirmation, useDeviceConfirmationStore } from "@/stores/deviceConfirmationStore";
import { useSessionStore } from "@/stores/sessionStore";

const dismissSheet = () => closeDeviceConfirmation(false);

function DeviceConfirmationSheet({ email, isRequired }: { email: string; isRequired: boolean }) {
  const { t } = useTranslation();
  const sendCode = useSendDeviceCodeMutation();
  const confirmDevice = useConfirmDeviceMutation();
  const [resendAvailableAt, setResendAvailableAt] = useState<number | null>(null);
  const isCodeSent = resendAvailableAt !== null;

  function completeConfirmation() {
    closeDeviceConfirmation(true);
    showToast({ title: t("devices.confirmation.done") });
  }

  return (
    <Sheet title={t("devices.confirmation.title")} onClose={dismissSheet}>
      <Row gap="md">
        <TintedIcon icon={isCodeSent ? MailCheck : ShieldCheck} size={52} shape="circle" />
        <Column gap="xxs" isFlexible>
          <AppText variant="callout" color="secondary">
            {t(isCodeSent ? "auth.verify.subtitle" : "devices.confirmation.recipient")}
          </AppText>
          <AppText variant="bodyStrong">{email}</AppText>
        </Column>
      </Row>
      {isCodeSent ? (
        <CodeForm
          submitLabel={t(isRequired ? "devices.confirmation.confirmAndContinue" : "devices.confirmation.confirm")}
          isAutoSubmitted={!isRequired}
          checkCode={confirmDevice}
          resendCode={sendCode}
          resendAvailableAt={resendAvailableAt}
          onCodeAccepted={completeConfirmation}
          onCodeSent={setResendAvailableAt}
        />
      ) : (
        <>
          <AppText color="secondary">{t("devices.confirmation.explanation")}</AppText>
          {sendCode.error && <SendFailureNotice error={sendCode.error} />}
          <Column>
            <Button
              label={t("auth.reset.sendCode")}
              size="large"
              isLoading={sendCode.isPending}
              onPress={() => sendCode.mutate(undefined, { onSuccess: setResendAvailableAt })}
            />
            <Button
              label={t(isRequired ? "common.cancel" : "devices.confirmation.skip")}
              variant="text"
              onPress={dismissSheet}
            />
          </Column>
        </>
      )}
    </Sheet>
  );
}

function SendFailureNotice({ error }: { error: Error }) {
  const { t } = useTranslation();
  if (!hasErrorCode(error, "mail_unavailable", "email_undeliverable")) {
    return <Notice tone="danger" message={getErrorMessage(error)} />;
  }
  return <Notice tone="danger" title={getErrorMessage(error)} message={t("devices.confirmation.askOperator")} />;
}

/** Shows the sheet above the current screen, which keeps its state. */
export function DeviceConfirmationHost() {
  const reason = useDeviceConfirmationStore((state) => state.reason);
  const email = useSessionStore((state) => state.user?.email);
  const pathname = usePathname();

  useEffect(() => {
    if (!email) dismissSheet();
  }, [email]);
  // A notification can open another screen. A decision whose screen is no longer visible must not be continued.
  useEffect(() => {
    if (useDeviceConfirmationStore.getState().reason === "required") dismissSheet();
  }, [pathname]);

  if (!reason || !email) return null;
  return <DeviceConfirmationSheet email={email} isRequired={reason === "required"} />;
}
