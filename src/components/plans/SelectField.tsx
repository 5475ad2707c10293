import { useState } from "react";
import { type FieldPathByValue, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/layout";
import { PickerField } from "@/components/ui/PickerField";
import { SearchField } from "@/components/ui/SearchField";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { Sheet } from "@/components/ui/Sheet";
import { filterByName } from "@/utils/search";

import type { PlanFormValues } from "./planSchema";
import type { PlanControl } from "./usePlanForm";

const MAX_CHOICES_WITHOUT_SEARCH = 8;

export type Choice = { value: string; name: string; caption?: string };

type SelectFieldProps = {
  control: PlanControl;
  name: FieldPathByValue<PlanFormValues, string>;
  label: string;
  choices: Choice[];
  hint?: string;
  onChange?: () => void;
};

/** One of choices, selected in a sheet. */
export function SelectField({ control, name, label, choices, hint, onChange }: SelectFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const matches = filterByName(choices, searchText);

  function closeSheet() {
    setIsOpen(false);
    setSearchText("");
  }

  function selectValue(value: string) {
    closeSheet();
    if (value === field.value) return;
    field.onChange(value);
    onChange?.();
  }

  return (
    <>
      <PickerField
        label={label}
        value={choices.find(({ value }) => value === field.value)?.name}
        placeholder={t("plans.form.choose")}
        error={fieldState.error?.message}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {choices.length > MAX_CHOICES_WITHOUT_SEARCH && (
            <SearchField label={t("plans.form.search")} value={searchText} onChangeText={setSearchText} />
          )}
          <Column role="radiogroup" aria-label={label}>
            {matches.map(({ value, name: title, caption }) => (
              <SelectableRow
                key={value}
                title={title}
                subtitle={caption}
                isSelected={value === field.value}
                onPress={() => selectValue(value)}
              />
            ))}
          </Column>
          {matches.length === 0 && <AppText color="secondary">{t("plans.form.noMatches")}</AppText>}
        </Sheet>
      )}
    </>
  );
}
