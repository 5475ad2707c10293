import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { buildNameSchema } from "@/components/auth/formFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { showToast } from "@/components/ui/toast";
import { useRenameMutation } from "@/hooks/useProfile";

import { SheetSubmitFooter } from "./SheetSubmitFooter";

export function NameSheet({ currentName, onClose }: { currentName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const renameMutation = useRenameMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: buildNameSchema(t) })),
    defaultValues: { name: currentName },
  });

  const submitForm = handleSubmit(({ name }) => {
    if (renameMutation.isPending) return;
    renameMutation.mutate(name, {
      onSuccess: () => {
        showToast({ title: t("user.name.saved") });
        onClose();
      },
    });
  });

  return (
    <FormSheet
      title={t("user.name.title")}
      hasUnsavedInput={formState.isDirty}
      isSubmitting={renameMutation.isPending}
      onClose={onClose}
      footer={
        <SheetSubmitFooter
          label={t("user.name.save")}
          error={renameMutation.error}
          isPending={renameMutation.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("auth.fields.name")}
        hint={t("user.name.hint")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
