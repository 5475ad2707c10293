import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Keyboard } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinLabels } from "@/utils/text";

import { AppText } from "./AppText";
import { FieldMessage } from "./FieldMessage";
import { Icon } from "./Icon";
import { Column } from "./layout";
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
  const styles = useStyles();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Column gap="xs">
      <AppText aria-hidden variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      <Touchable
        label={joinLabels(label, value || placeholder)}
        accessibilityHint={error ?? hint}
        onPress={openPicker}
        style={[styles.frame, !!error && styles.invalidFrame]}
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

const useStyles = createThemedStyles(({ colors, tones }) => ({
  label: { marginBottom: spacing.xxs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.muted,
  },
  invalidFrame: { borderColor: tones.danger.solid },
  value: { flex: 1 },
}));
