import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { fontFamilies, typography } from "@/constants/typography";
import { createThemedStyles } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { BareTextInput, type BareTextInputProps } from "./BareTextInput";
import { FieldMessage } from "./FieldMessage";
import { Icon, type IconComponent } from "./Icon";
import { IconButton } from "./IconButton";
import { Column } from "./layout";

export type TextFieldProps = Omit<BareTextInputProps, "style" | "secureTextEntry"> & {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconComponent;
  /** Shown at the end of the frame, for example a currency code. */
  trailing?: ReactNode;
  /** `inset` has the label inside the frame; `amount` has large digits. */
  variant?: "standard" | "inset" | "amount";
  /** Mask the text, and add a button that reveals it. */
  isPassword?: boolean;
};

export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  variant = "standard",
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isInset = variant === "inset";
  return (
    <Column gap="xs">
      {!isInset && (
        <AppText aria-hidden variant="captionStrong" style={fieldStyles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          fieldStyles.frame,
          isInset && styles.insetFrame,
          isPassword && styles.passwordFrame,
          isFocused && styles.focusedFrame,
          !!error && fieldStyles.invalidFrame,
          !!error && isFocused && styles.invalidRing,
        ]}
      >
        {icon && <Icon icon={icon} size={20} />}
        <View style={styles.body}>
          {isInset && (
            <AppText aria-hidden variant="footnoteStrong" color="secondary" style={styles.inset}>
              {label}
            </AppText>
          )}
          <BareTextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            secureTextEntry={isPassword && !isRevealed}
            {...(isPassword && { autoCapitalize: "none", autoCorrect: false })}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              inputProps.value === "" && styles.emptyInput,
              styles[`${variant}Input`],
              inputProps.multiline && styles.lines,
            ]}
          />
        </View>
        {trailing}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t("common.hidePassword") : t("common.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

/** The label and frame that every field has. */
export const useFieldStyles = createThemedStyles(({ colors, tones }) => ({
  label: { marginBottom: spacing.xxs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.muted,
  },
  invalidFrame: { borderColor: tones.danger.solid },
}));

const useStyles = createThemedStyles(({ colors, tones }) => ({
  insetFrame: { backgroundColor: colors.elevated },
  passwordFrame: { paddingEnd: spacing.xs },
  focusedFrame: { borderColor: tones.primary.solid, boxShadow: `0 0 0 4px ${colors.focusRing}` },
  invalidRing: { boxShadow: `0 0 0 4px ${colors.invalidRing}` },
  body: { flex: 1, minWidth: 0 },
  // The input extends under the inset label, so that a tap on the label focuses it.
  inset: { marginTop: 10, marginBottom: -26, pointerEvents: "none" },
  input: { flexGrow: 0, flexBasis: "auto" },
  emptyInput: { fontFamily: fontFamilies.regular },
  standardInput: { minHeight: 50 },
  insetInput: { minHeight: 60, paddingTop: 26, paddingBottom: spacing.sm },
  amountInput: {
    minHeight: 64,
    fontFamily: typography.headline.fontFamily,
    fontSize: typography.headline.fontSize,
  },
  lines: { minHeight: 96, maxHeight: 180, paddingVertical: spacing.md, verticalAlign: "top" },
}));
