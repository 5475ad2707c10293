import { zodResolver } from "@hookform/resolvers/zod";
import Lock from "lucide-react-native/icons/lock";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { Notice } from "@/components/ui/Notice";
import { showToast } from "@/components/ui/toast";
import { useConfirmResetMutation, useResendResetCodeMutation } from "@/hooks/useAuth";
import { useAndroidBack } from "@/hooks/useGestures";
import { getErrorMessage } from "@/services/apiError";
import type { ResetAttempt } from "@/stores/resetStore";

import { AuthFrame } from "./AuthFrame";
import { CodeField } from "./CodeField";
import { CodeFormActions } from "./CodeFormActions";
import { buildCodeSchema, buildNewPasswordSchema, isCodeRejected, isPasswordTooCommon } from "./formFields";
import { NewPasswordField } from "./NewPasswordField";

export function ResetCodeStep({ attempt, onBack }: { attempt: ResetAttempt; onBack: () => void }) {
  const { t } = useTranslation();
  const confirmReset = useConfirmResetMutation(attempt.resetId);
  const resendCode = useResendResetCodeMutation(attempt.resetId);
  const { control, handleSubmit, resetField, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(
      z.object({ code: buildCodeSchema(t, attempt.codeLength), newPassword: buildNewPasswordSchema(t) }),
    ),
    defaultValues: { code: "", newPassword: "" },
  });
  useAndroidBack(onBack);

  const submitForm = handleSubmit(async (values) => {
    if (confirmReset.isPending) return;
    try {
      await confirmReset.mutateAsync(values);
      showToast({ title: t("user.password.changed"), message: t("user.password.othersSignedOut") });
    } catch (error) {
      const fieldError = { message: getErrorMessage(error) };
      if (isPasswordTooCommon(error)) setError("newPassword", fieldError, { shouldFocus: true });
      if (isCodeRejected(error)) {
        setValue("code", "");
        setError("code", fieldError, { shouldFocus: true });
      }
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
            length={attempt.codeLength}
            error={fieldState.error?.message}
            onChange={(code) => {
              field.onChange(code);
              if (code.length === attempt.codeLength) setFocus("newPassword");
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
      {confirmReset.error && !isCodeRejected(confirmReset.error) && !isPasswordTooCommon(confirmReset.error) && (
        <Notice tone="danger" message={getErrorMessage(confirmReset.error)} />
      )}
      <CodeFormActions
        submitLabel={t("auth.reset.submit")}
        isSubmitting={confirmReset.isPending}
        onSubmit={submitForm}
        resendCode={resendCode}
        resendAvailableAt={attempt.resendAvailableAt}
        onCodeSent={() => resetField("code")}
      />
    </AuthFrame>
  );
}
