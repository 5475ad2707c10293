import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { buildNewPasswordSchema, buildPasswordSchema, isPasswordTooCommon } from "@/components/auth/formFields";
import { NewPasswordField } from "@/components/auth/NewPasswordField";
import { FormSheet } from "@/components/ui/FormSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { showToast } from "@/components/ui/toast";
import { usePasswordChangeMutation } from "@/hooks/useProfile";
import { getErrorMessage } from "@/services/apiError";

import { isPasswordRejected, SheetSubmitFooter } from "./SheetSubmitFooter";

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const changePassword = usePasswordChangeMutation();
  const { control, handleSubmit, formState, setError, setFocus } = useForm({
    resolver: zodResolver(
      z.object({ currentPassword: buildPasswordSchema(t), newPassword: buildNewPasswordSchema(t) }),
    ),
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  const submitForm = handleSubmit((passwords) => {
    if (changePassword.isPending) return;
    changePassword.mutate(passwords, {
      onSuccess: () => {
        showToast({ title: t("user.password.changed"), message: t("user.password.othersSignedOut") });
        onClose();
      },
      onError: (error) => {
        const fieldError = { message: getErrorMessage(error) };
        if (isPasswordRejected(error)) setError("currentPassword", fieldError, { shouldFocus: true });
        if (isPasswordTooCommon(error)) setError("newPassword", fieldError, { shouldFocus: true });
      },
    });
  });

  return (
    <FormSheet
      title={t("user.password.title")}
      subtitle={t("user.password.summary")}
      hasUnsavedInput={formState.isDirty}
      isSubmitting={changePassword.isPending}
      onClose={onClose}
      footer={
        <SheetSubmitFooter
          label={t("user.password.title")}
          error={changePassword.error}
          isPending={changePassword.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label={t("user.password.current")}
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t("user.password.new")}
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
