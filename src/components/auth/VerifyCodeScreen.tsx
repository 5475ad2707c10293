import { zodResolver } from "@hookform/resolvers/zod";
import MailCheck from "lucide-react-native/icons/mail-check";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { navigateBack } from "@/components/ui/PageHeader";
import { useResendCodeMutation, useVerifyCodeMutation } from "@/hooks/useAuth";
import { getErrorMessage } from "@/services/apiError";
import type { SignUpAttempt } from "@/stores/signUpStore";

import { AuthFrame } from "./AuthFrame";
import { CodeField } from "./CodeField";
import { CodeFormActions } from "./CodeFormActions";
import { buildCodeSchema, CODE_LENGTH, isCodeRejected } from "./formFields";

export function VerifyCodeScreen({ attempt }: { attempt: SignUpAttempt }) {
  const { t } = useTranslation();
  const verifyCode = useVerifyCodeMutation(attempt.signUpId);
  const resendCode = useResendCodeMutation(attempt.signUpId);
  const { control, clearErrors, handleSubmit, reset, setError, setValue } = useForm({
    resolver: zodResolver(z.object({ code: buildCodeSchema(t) })),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });

  function showFailure(error: Error) {
    if (isCodeRejected(error)) setValue("code", "");
    setError("code", { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(({ code }) => {
    if (!verifyCode.isPending) verifyCode.mutate(code, { onError: showFailure });
  });

  return (
    <AuthFrame
      icon={MailCheck}
      title={t("auth.verify.title")}
      subtitle={t("auth.verify.subtitle")}
      emailAddress={attempt.email}
      onBack={navigateBack}
    >
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChange={(code) => {
              // A seventh digit leaves the code unchanged, and must not use another attempt.
              if (code === field.value) return;
              clearErrors();
              field.onChange(code);
              if (code.length === CODE_LENGTH) void submitForm();
            }}
          />
        )}
      />
      <CodeFormActions
        submitLabel={t("auth.verify.submit")}
        isSubmitting={verifyCode.isPending}
        onSubmit={submitForm}
        resendCode={resendCode}
        resendAvailableAt={attempt.resendAvailableAt}
        onCodeSent={() => reset()}
      />
    </AuthFrame>
  );
}
