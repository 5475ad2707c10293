import type { ComponentProps } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/ui/FormTextField";
import { Column } from "@/components/ui/layout";

import { MIN_PASSWORD_LENGTH } from "./formFields";
import { PasswordStrengthMeter } from "./PasswordStrengthMeter";

/** The last field of a form that sets a password, with the length rule and a strength meter. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const { t } = useTranslation();
  const password: string = useWatch({ control: props.control, name: props.name });
  return (
    <Column gap="xs">
      <FormTextField
        {...props}
        hint={password === "" ? t("auth.strength.hint", { limit: MIN_PASSWORD_LENGTH }) : undefined}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
      />
      <PasswordStrengthMeter password={password} />
    </Column>
  );
}
