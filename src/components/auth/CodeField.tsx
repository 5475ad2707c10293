import { type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { useMaskedInputProps } from "react-native-mask-input";

import { AppText } from "@/components/ui/AppText";
import { BareTextInput } from "@/components/ui/BareTextInput";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Column } from "@/components/ui/layout";
import { radii, spacing } from "@/constants/theme";
import { useIsRtl } from "@/hooks/useDisplay";
import { createThemedStyles } from "@/hooks/useTheme";
import { normalizeDigits } from "@/utils/numbers";

import { CODE_LENGTH } from "./formFields";

const DIGIT_IN_ANY_SCRIPT = /\p{Nd}/u;

interface CodeFieldProps {
  value: string;
  /** Receives only the digits, as 0 to 9. */
  onChange: (code: string) => void;
  /** A multiple of CODE_LENGTH, which is the number of cells in a row. */
  length?: number;
  error?: string;
  ref?: Ref<TextInput>;
}

/** One invisible input covers the cells, so that paste and one-time-code autofill fill them all. */
export function CodeField({ value, onChange, length = CODE_LENGTH, error, ref }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const [isFocused, setIsFocused] = useState(false);
  const { onChangeText } = useMaskedInputProps({
    value,
    mask: Array.from({ length }, () => DIGIT_IN_ANY_SCRIPT),
    onChangeText: (code) => onChange(normalizeDigits(code)),
  });
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;
  const rowOffsets = Array.from({ length: length / CODE_LENGTH }, (_, rowIndex) => rowIndex * CODE_LENGTH);

  function renderCell(index: number) {
    return (
      <View
        key={index}
        style={[
          styles.cell,
          index < value.length && styles.filledCell,
          !!error && styles.invalidCell,
          index === activeIndex && styles.activeCell,
        ]}
      >
        <AppText variant="digit">{value.charAt(index)}</AppText>
        {index === activeIndex && index === value.length && <View style={styles.caret} />}
      </View>
    );
  }

  return (
    <Column>
      <Column>
        {rowOffsets.map((offset) => (
          <View key={offset} aria-hidden style={[styles.cells, isRtl && styles.leftToRightCells]}>
            {Array.from({ length: CODE_LENGTH }, (_, index) => renderCell(offset + index))}
          </View>
        ))}
        <BareTextInput
          ref={ref}
          aria-label={t(length === CODE_LENGTH ? "auth.fields.code" : "auth.fields.longCode")}
          accessibilityHint={error}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={styles.input}
        />
      </Column>
      <FieldMessage error={error} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cells: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  leftToRightCells: { flexDirection: "row-reverse" },
  cell: {
    flex: 1,
    maxWidth: 56,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.elevated,
  },
  filledCell: { backgroundColor: tones.primary.iconFill },
  invalidCell: { borderColor: tones.danger.solid },
  activeCell: { borderColor: tones.primary.solid, boxShadow: `0 0 0 4px ${colors.focusRing}` },
  caret: { position: "absolute", width: 2, height: 26, backgroundColor: tones.primary.solid },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: "transparent", opacity: 0.02 },
}));
