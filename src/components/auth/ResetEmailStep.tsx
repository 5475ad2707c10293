import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { navigateBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { type ResetAttempt, useStartResetMutation } from "@/hooks/usePasswordReset";
import { getErrorMessage } from "@/services/apiError";

import { AuthFrame } from "./AuthFrame";
import { EMAIL_FIELD_PROPS } from "./emailFieldProps";
import { buildEmailSchema } from "./formSchemas";

type ResetEmailStepProps = { initialEmail: string; onCodeSent: (attempt: ResetAttempt) => void };

export function ResetEmailStep({ initialEmail, onCodeSent }: ResetEmailStepProps) {
  const { t } = useTranslation();
  const startReset = useStartResetMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: buildEmailSchema(t) })),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (!startReset.isPending) startReset.mutate(email, { onSuccess: onCodeSent });
  });

  return (
    <AuthFrame
      icon={KeyRound}
      title={t("account.reset.title")}
      subtitle={t("account.reset.subtitle")}
      onBack={navigateBack}
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        label={t("auth.fields.email")}
        placeholder={t("auth.placeholders.email")}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {startReset.error && <Notice tone="danger" message={getErrorMessage(startReset.error)} />}
      <Column>
        <Button
          label={t("account.reset.sendCode")}
          size="large"
          isLoading={startReset.isPending}
          onPress={submitForm}
        />
        <Button label={t("account.reset.backToSignIn")} variant="text" onPress={() => router.dismissTo("/sign-in")} />
      </Column>
    </AuthFrame>
  );
}
