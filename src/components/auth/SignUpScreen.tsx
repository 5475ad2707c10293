import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import User from "lucide-react-native/icons/user";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { navigateBack } from "@/components/ui/PageHeader";
import { useSignUpMutation } from "@/hooks/useAuth";
import { getErrorMessage, hasErrorCode } from "@/services/apiError";

import { AuthFrame } from "./AuthFrame";
import {
  buildEmailSchema,
  buildNameSchema,
  buildNewPasswordSchema,
  EMAIL_FIELD_PROPS,
  isPasswordTooCommon,
} from "./formFields";
import { NewPasswordField } from "./NewPasswordField";

function findRefusedField(error: Error): "email" | "password" | null {
  if (hasErrorCode(error, "email_already_used", "email_undeliverable")) return "email";
  return isPasswordTooCommon(error) ? "password" : null;
}

export function SignUpScreen() {
  const { t } = useTranslation();
  const signUp = useSignUpMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(
      z.object({ name: buildNameSchema(t), email: buildEmailSchema(t), password: buildNewPasswordSchema(t) }),
    ),
    defaultValues: { name: "", email: "", password: "" },
  });

  const submitForm = handleSubmit((profile) => {
    if (signUp.isPending) return;
    signUp.mutate(profile, {
      onSuccess: () => router.push("/verify"),
      onError: (error) => {
        const fieldName = findRefusedField(error);
        if (fieldName) setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
      },
    });
  });

  return (
    <AuthFrame title={t("auth.signUp.title")} subtitle={t("auth.signUp.subtitle")} onBack={navigateBack}>
      <FormTextField
        control={control}
        name="name"
        label={t("auth.fields.name")}
        placeholder={t("auth.placeholders.name")}
        variant="inset"
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        label={t("auth.fields.email")}
        placeholder={t("auth.placeholders.email")}
        onSubmitEditing={() => setFocus("password")}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t("auth.fields.password")}
        placeholder={t("auth.placeholders.newPassword")}
        variant="inset"
        icon={Lock}
        onSubmitEditing={() => submitForm()}
      />
      {signUp.error && !findRefusedField(signUp.error) && (
        <Notice tone="danger" message={getErrorMessage(signUp.error)} />
      )}
      <Column>
        <Button label={t("auth.signUp.submit")} size="large" isLoading={signUp.isPending} onPress={submitForm} />
        <Button label={t("auth.signUp.signInInstead")} variant="text" onPress={() => router.dismissTo("/sign-in")} />
      </Column>
    </AuthFrame>
  );
}
