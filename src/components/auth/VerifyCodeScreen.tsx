import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/components/ui/PageHeader";
import { useResendCodeMutation, useVerifyCodeMutation } from "@/hooks/useAuth";
import type { SignUpAttempt } from "@/stores/signUpStore";

import { AuthFrame } from "./AuthFrame";
import { CodeForm } from "./CodeForm";

export function VerifyCodeScreen({ attempt }: { attempt: SignUpAttempt }) {
  const { t } = useTranslation();
  const verifyCode = useVerifyCodeMutation(attempt.signUpId);
  const resendCode = useResendCodeMutation(attempt.signUpId);
  return (
    <AuthFrame
      icon={MailCheck}
      title={t("auth.verify.title")}
      subtitle={t("auth.verify.subtitle")}
      emailAddress={attempt.email}
      onBack={navigateBack}
    >
      <CodeForm
        submitLabel={t("auth.verify.submit")}
        isAutoSubmitted
        checkCode={verifyCode}
        resendCode={resendCode}
        resendAvailableAt={attempt.resendAvailableAt}
      />
    </AuthFrame>
  );
}
