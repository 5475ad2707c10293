import { useState } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { FormTextField } from "@/components/ui/FormTextField";
import { Column, Row } from "@/components/ui/layout";
import { formatHourCount } from "@/utils/dates";

import { DEFAULT_EXPIRY_HOURS, EXPIRY_HOUR_LIMITS } from "./proposeSchema";

const PRESET_HOURS = [4, DEFAULT_EXPIRY_HOURS, 72];

type ExpiryFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

export function ExpiryField<Values extends FieldValues, Output>({ control, name }: ExpiryFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isCustom, setIsCustom] = useState(!PRESET_HOURS.includes(Number(field.value)));

  function selectPreset(hours: number) {
    setIsCustom(false);
    field.onChange(String(hours));
  }

  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{t("proposalForm.expiry")}</AppText>
      <Row role="radiogroup" aria-label={t("proposalForm.expiry")} isWrapping>
        {PRESET_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={formatHourCount(hours)}
            isSelected={!isCustom && field.value === String(hours)}
            onPress={() => selectPreset(hours)}
          />
        ))}
        <Chip label={t("proposalForm.customExpiry")} isSelected={isCustom} onPress={() => setIsCustom(true)} />
      </Row>
      {isCustom && (
        <FormTextField
          control={control}
          name={name}
          label={t("proposalForm.expiryHours")}
          hint={t("proposalForm.expiryRange", EXPIRY_HOUR_LIMITS)}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
        />
      )}
    </Column>
  );
}
