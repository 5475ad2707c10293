import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { buildPasswordSchema } from "@/components/auth/formFields";
import { AppText } from "@/components/ui/AppText";
import { FormSheet } from "@/components/ui/FormSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { showToast } from "@/components/ui/toast";
import { useDeleteUserMutation } from "@/hooks/useProfile";
import { getErrorMessage } from "@/services/apiError";

import { isPasswordRejected, SheetSubmitFooter } from "./SheetSubmitFooter";

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const deleteUser = useDeleteUserMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ password: buildPasswordSchema(t) })),
    defaultValues: { password: "" },
  });

  // Success removes this sheet, and the callbacks of mutate() do not run after an unmount.
  const submitForm = handleSubmit(async ({ password }) => {
    if (deleteUser.isPending) return;
    try {
      await deleteUser.mutateAsync(password);
      showToast({ title: t("user.deletion.done") });
    } catch (error) {
      if (isPasswordRejected(error)) setError("password", { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return (
    <FormSheet
      title={t("user.deletion.confirmTitle")}
      isSubmitting={deleteUser.isPending}
      onClose={onClose}
      footer={
        <SheetSubmitFooter
          label={t("user.deletion.confirm")}
          variant="danger"
          error={deleteUser.error}
          isPending={deleteUser.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <AppText color="secondary">{t("user.deletion.confirmMessage")}</AppText>
      <FormTextField
        control={control}
        name="password"
        label={t("user.deletion.password")}
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
