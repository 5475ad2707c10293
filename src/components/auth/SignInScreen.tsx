import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod/v3";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/constants/theme";
import { useSignInMutation } from "@/hooks/useAuth";
import { getErrorMessage, hasErrorCode } from "@/services/apiError";
import { setSignUpAttempt } from "@/stores/signUpStore";

import { AuthFrame } from "./AuthFrame";
import { buildEmailSchema, buildPasswordSchema, EMAIL_FIELD_PROPS } from "./formFields";

const pendingSignUpSchema = z.object({ signUpId: z.string(), email: z.string(), resendInSeconds: z.number() });

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useSignInMutation();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ email: buildEmailSchema(t), password: buildPasswordSchema(t) })),
    defaultValues: { email: "", password: "" },
  });

  function continueUnverifiedSignUp(error: Error) {
    if (!hasErrorCode(error, "email_not_verified")) return;
    setSignUpAttempt(pendingSignUpSchema.parse(error.details));
    signIn.reset();
    router.push("/verify");
  }

  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials, { onError: continueUnverifiedSignUp });
  });

  return (
    <AuthFrame title={t("auth.signIn.title")} subtitle={t("auth.signIn.subtitle")}>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        label={t("auth.fields.email")}
        placeholder={t("auth.placeholders.email")}
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        label={t("auth.fields.password")}
        placeholder={t("auth.placeholders.password")}
        variant="inset"
        icon={Lock}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t("auth.reset.link")}
        variant="text"
        size="small"
        onPress={() => router.push({ pathname: "/reset-password", params: { email: getValues("email") } })}
        style={styles.resetLink}
      />
      {signIn.error && (
        <Notice
          tone="danger"
          message={
            hasErrorCode(signIn.error, "rate_limited") ? t("auth.signIn.rateLimited") : getErrorMessage(signIn.error)
          }
        />
      )}
      <Button label={t("auth.signIn.submit")} size="large" isLoading={signIn.isPending} onPress={submitForm} />
      <Column gap="md" style={styles.signUp}>
        <AppText variant="callout" color="secondary" isCentered>
          {t("auth.signIn.signUpPrompt")}
        </AppText>
        <Button
          label={t("auth.signIn.signUp")}
          variant="outline"
          size="large"
          onPress={() => router.navigate("/sign-up")}
        />
      </Column>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: "flex-end", marginVertical: -spacing.sm, marginEnd: -spacing.md },
  signUp: { marginTop: spacing.lg },
});
