import { StyleSheet, Text, type TextProps } from "react-native";

import type { Theme, Tone } from "@/constants/theme";
import { MAX_FONT_SCALE, type TextVariant, typography } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export type TextColor = "default" | "secondary" | "onGradient" | "onGradientSecondary" | Tone;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  /** Use digits of equal width, for countdowns and columns of amounts. */
  isTabular?: boolean;
};

const LARGE_FONT_SIZE = 22;

function getTextColor({ colors, tones, isDark }: Theme, color: TextColor): string {
  switch (color) {
    case "default":
      return colors.text;
    case "secondary":
      return colors.textSecondary;
    case "onGradient":
    case "onGradientSecondary":
      return colors[color];
    default:
      return isDark ? tones[color].solid : tones[color].onTint;
  }
}

export function AppText({
  variant = "body",
  color = "default",
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.default}
      {...textProps}
      style={[
        typography[variant],
        { color: getTextColor(theme, color) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
