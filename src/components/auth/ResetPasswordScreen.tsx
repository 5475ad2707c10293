import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { navigateBack } from "@/components/ui/PageHeader";
import { useStartResetMutation } from "@/hooks/useAuth";
import { getErrorMessage } from "@/services/apiError";
import { clearResetAttempt, useResetStore } from "@/stores/resetStore";

import { AuthFrame } from "./AuthFrame";
import { buildEmailSchema, EMAIL_FIELD_PROPS } from "./formFields";
import { ResetCodeStep } from "./ResetCodeStep";

function ResetEmailStep({ initialEmail }: { initialEmail: string }) {
  const { t } = useTranslation();
  const startReset = useStartResetMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: buildEmailSchema(t) })),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (!startReset.isPending) startReset.mutate(email);
  });

  return (
    <AuthFrame icon={KeyRound} title={t("auth.reset.title")} subtitle={t("auth.reset.subtitle")} onBack={navigateBack}>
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
        <Button label={t("auth.reset.sendCode")} size="large" isLoading={startReset.isPending} onPress={submitForm} />
        <Button label={t("auth.reset.backToSignIn")} variant="text" onPress={() => router.dismissTo("/sign-in")} />
      </Column>
    </AuthFrame>
  );
}

export function ResetPasswordScreen({ initialEmail = "" }: { initialEmail?: string }) {
  const [email, setEmail] = useState(initialEmail);
  const attempt = useResetStore((state) => state.attempt);

  function returnToEmailStep(lastEmail: string) {
    setEmail(lastEmail);
    clearResetAttempt();
  }

  if (!attempt) return <ResetEmailStep initialEmail={email} />;
  return <ResetCodeStep attempt={attempt} onBack={() => returnToEmailStep(attempt.email)} />;
}
