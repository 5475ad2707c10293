import { type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import MaskInput from "react-native-mask-input";

import { AppText } from "@/components/ui/AppText";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Column } from "@/components/ui/layout";
import { radii, spacing } from "@/constants/theme";
import { typography } from "@/constants/typography";
import { useIsRtl } from "@/hooks/useDisplay";
import { createThemedStyles } from "@/hooks/useTheme";
import { normalizeDigits } from "@/utils/numbers";

import { CODE_LENGTH } from "./formFields";

const DIGIT_IN_ANY_SCRIPT = /\p{Nd}/u;
const CODE_MASK = Array.from({ length: CODE_LENGTH }, () => DIGIT_IN_ANY_SCRIPT);

interface CodeFieldProps {
  value: string;
  /** Receives only the digits, as 0 to 9. */
  onChange: (code: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** One invisible input covers the cells, so that paste and one-time-code autofill fill them all. */
export function CodeField({ value, onChange, error, ref }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  return (
    <Column>
      <View>
        <View aria-hidden style={[styles.cells, isRtl && styles.leftToRightCells]}>
          {CODE_MASK.map((_, index) => (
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
          ))}
        </View>
        <MaskInput
          ref={ref}
          aria-label={t("auth.fields.code")}
          accessibilityHint={error}
          mask={CODE_MASK}
          value={value}
          onChangeText={(code) => onChange(normalizeDigits(code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder=""
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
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
  input: { ...StyleSheet.absoluteFill, ...typography.input, color: "transparent", opacity: 0.02 },
}));
