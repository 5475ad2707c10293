import { zodResolver } from "@hookform/resolvers/zod";
import Lock from "lucide-react-native/icons/lock";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { Notice } from "@/components/ui/Notice";
import { showToast } from "@/components/ui/toast";
import { type ResetAttempt, useConfirmResetMutation, useResendResetCodeMutation } from "@/hooks/useAuth";
import { useAndroidBack } from "@/hooks/useGestures";
import { getErrorMessage } from "@/services/apiError";

import { AuthFrame } from "./AuthFrame";
import { CodeField } from "./CodeField";
import { CodeFormActions } from "./CodeFormActions";
import { buildCodeSchema, buildNewPasswordSchema, CODE_LENGTH, isCodeRejected } from "./formFields";
import { NewPasswordField } from "./NewPasswordField";

type ResetCodeStepProps = { attempt: ResetAttempt; onCodeSent: (attempt: ResetAttempt) => void; onBack: () => void };

export function ResetCodeStep({ attempt, onCodeSent, onBack }: ResetCodeStepProps) {
  const { t } = useTranslation();
  const confirmReset = useConfirmResetMutation(attempt.resetId);
  const resendCode = useResendResetCodeMutation(attempt.resetId);
  const { control, handleSubmit, resetField, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(z.object({ code: buildCodeSchema(t), newPassword: buildNewPasswordSchema(t) })),
    defaultValues: { code: "", newPassword: "" },
  });
  useAndroidBack(onBack);

  const submitForm = handleSubmit(async (values) => {
    if (confirmReset.isPending) return;
    try {
      await confirmReset.mutateAsync(values);
      showToast({ title: t("user.password.changed"), message: t("user.password.othersSignedOut") });
    } catch (error) {
      if (!isCodeRejected(error)) return;
      setValue("code", "");
      setError("code", { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return (
    <AuthFrame
      title={t("auth.verify.title")}
      subtitle={t("auth.reset.codeSubtitle")}
      emailAddress={attempt.email}
      onBack={onBack}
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
              field.onChange(code);
              if (code.length === CODE_LENGTH) setFocus("newPassword");
            }}
          />
        )}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t("user.password.new")}
        placeholder={t("auth.placeholders.newPassword")}
        variant="inset"
        icon={Lock}
        onSubmitEditing={() => submitForm()}
      />
      {confirmReset.error && !isCodeRejected(confirmReset.error) && (
        <Notice tone="danger" message={getErrorMessage(confirmReset.error)} />
      )}
      <CodeFormActions
        submitLabel={t("auth.reset.submit")}
        isSubmitting={confirmReset.isPending}
        onSubmit={submitForm}
        resendCode={resendCode}
        resendAvailableAt={attempt.resendAvailableAt}
        onCodeSent={(newAttempt) => {
          onCodeSent(newAttempt);
          resetField("code");
        }}
      />
    </AuthFrame>
  );
}
