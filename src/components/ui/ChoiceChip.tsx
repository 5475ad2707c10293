import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "./Chip";
import { Column } from "./layout";
import { SelectableRow } from "./SelectableRow";
import { Sheet } from "./Sheet";

type ChoiceChipProps<Value extends string> = {
  title: string;
  subtitle?: string;
  choices: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A chip that shows the chosen value, and opens a sheet with the other choices. */
export function ChoiceChip<Value extends string>({
  title,
  subtitle,
  choices,
  value,
  onChange,
}: ChoiceChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = choices.find((choice) => choice.value === value)?.label ?? value;

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={t("common.titleAndValue", { title, value: label })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={subtitle} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={title}>
            {choices.map((choice) => (
              <SelectableRow
                key={choice.value}
                title={choice.label}
                subtitle={choice.description}
                isSelected={choice.value === value}
                onPress={() => selectValue(choice.value)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
