import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { FormTextField } from "@/components/ui/FormTextField";
import { Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { PickerField } from "@/components/ui/PickerField";
import { FormSection } from "@/components/ui/Section";
import { useCountriesQuery, useCountryNames } from "@/hooks/usePlans";

import { CountryPicker } from "./CountryPicker";
import { toggleValue } from "./planFormValues";
import { AGE_LIMITS, CATEGORIES, CATEGORY_KEYS } from "./planLabels";
import { requiresDisclosure } from "./planSchema";
import type { PlanControl } from "./usePlanForm";

export function AudienceSection({ control }: { control: PlanControl }) {
  const { t } = useTranslation();
  const { field: countriesField, fieldState } = useController({ control, name: "countries" });
  const { field: categoriesField } = useController({ control, name: "specialAdCategories" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countryNames = useCountryNames(countriesField.value);
  const hasDisclosure = requiresDisclosure(countriesField.value, useCountriesQuery().data);

  return (
    <FormSection title={t("plans.sections.audience")}>
      <PickerField
        label={t("plans.fields.countries")}
        value={countryNames}
        placeholder={t("plans.form.choose")}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CountryPicker
          codes={countriesField.value}
          onChange={countriesField.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {hasDisclosure && (
        <>
          <Notice tone="info" message={t("plans.form.disclosureHint")} />
          <FormTextField control={control} name="dsaBeneficiary" label={t("plans.fields.beneficiary")} />
          <FormTextField control={control} name="dsaPayor" label={t("plans.fields.payer")} />
        </>
      )}
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField control={control} name="ageMin" label={t("plans.fields.ageMin")} inputMode="numeric" />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="ageMax"
            label={t("plans.fields.ageMax")}
            hint={t("plans.form.ageMaxHint", AGE_LIMITS)}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <Column gap="xs">
        <AppText variant="captionStrong">{t("plans.fields.categories")}</AppText>
        <Row role="group" aria-label={t("plans.fields.categories")} isWrapping>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="checkbox"
              label={t(CATEGORY_KEYS[category])}
              isSelected={categoriesField.value.includes(category)}
              onPress={() => categoriesField.onChange(toggleValue(categoriesField.value, category))}
            />
          ))}
        </Row>
        <FieldMessage hint={t("plans.form.categoriesHint")} />
      </Column>
    </FormSection>
  );
}
