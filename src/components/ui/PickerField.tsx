import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Keyboard, StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { joinLabels } from "@/utils/text";

import { AppText } from "./AppText";
import { FieldMessage } from "./FieldMessage";
import { Icon } from "./Icon";
import { Column } from "./layout";
import { useFieldStyles } from "./TextField";
import { Touchable } from "./Touchable";

type PickerFieldProps = {
  label: string;
  value: string | undefined;
  placeholder: string;
  error?: string;
  hint?: string;
  onPress: () => void;
};

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, value, placeholder, error, hint, onPress }: PickerFieldProps) {
  const fieldStyles = useFieldStyles();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Column gap="xs">
      <AppText aria-hidden variant="captionStrong" style={fieldStyles.label}>
        {label}
      </AppText>
      <Touchable
        label={joinLabels(label, value || placeholder)}
        accessibilityHint={error ?? hint}
        onPress={openPicker}
        style={[fieldStyles.frame, styles.frame, !!error && fieldStyles.invalidFrame]}
      >
        <AppText variant="input" color={value ? "default" : "secondary"} style={styles.value}>
          {value || placeholder}
        </AppText>
        <Icon icon={ChevronDown} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 52, paddingVertical: spacing.md },
  value: { flex: 1 },
});
