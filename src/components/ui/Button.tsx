import { LinearGradient } from "expo-linear-gradient";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { DIAGONAL_GRADIENT, radii, shadows, spacing, type Theme } from "@/constants/theme";
import { useIsNarrowDisplay } from "@/hooks/useDisplay";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "secondary" | "outline" | "text" | "danger" | "dangerOutline" | "success";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  /** Replaces `label` as the accessible name, where several buttons have the same label. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const SIZES = {
  small: { minHeight: 36, paddingHorizontal: spacing.md, iconSize: 16, text: "captionStrong" },
  medium: { minHeight: 48, paddingHorizontal: spacing.lg, iconSize: 18, text: "bodyStrong" },
  large: { minHeight: 54, paddingHorizontal: spacing.xl, iconSize: 20, text: "button" },
} as const;

function getAppearance(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  isDisabled: boolean,
): ViewStyle & { color: string } {
  switch (variant) {
    case "primary":
      return { color: colors.onGradient, boxShadow: shadows.action };
    case "secondary":
      return { color: colors.text, backgroundColor: tones.neutral.tint };
    case "outline":
      return { color: tones.primary.solid, borderColor: tones.primary.solid, borderWidth: 1.5 };
    case "dangerOutline":
      return { color: tones.danger.solid, borderColor: tones.danger.solid, borderWidth: 1.5 };
    case "text":
      return { color: isDisabled ? colors.textSecondary : tones.primary.solid };
    case "danger":
    case "success":
      return { color: tones[variant].onSolid, backgroundColor: tones[variant].solid };
  }
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { color, ...appearance } = getAppearance(theme, variant, isDisabled);
  // On a narrow display a button has no icon and is at most medium, so that two fit on a line.
  const isNarrow = useIsNarrowDisplay();
  const { iconSize, text, ...dimensions } = SIZES[isNarrow && size === "large" ? "medium" : size];
  return (
    <Touchable
      label={accessibilityLabel}
      feedback="scale"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[isDisabled && variant !== "text" && styles.disabled, style]}
    >
      <View style={[styles.pill, dimensions, appearance]}>
        {variant === "primary" && (
          <LinearGradient colors={theme.gradients.action} {...DIAGONAL_GRADIENT} style={styles.gradient} />
        )}
        {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={color} />}
        {!isLoading && !isNarrow && icon && <Icon icon={icon} size={iconSize} color={color} />}
        <AppText variant={text} isCentered style={[styles.label, { color }]}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
