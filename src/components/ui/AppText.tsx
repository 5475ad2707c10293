import { StyleSheet, Text, type TextProps } from "react-native";

import type { Theme, Tone } from "@/constants/theme";
import { getMaxFontScale, systemTypography, type TextVariant, typography } from "@/constants/typography";
import { useIsRtl } from "@/hooks/useDisplay";
import { useTheme } from "@/hooks/useTheme";
import { getLanguage } from "@/locales/i18n";
import { LANGUAGES } from "@/locales/languages";

export type TextColor = "default" | "secondary" | "onGradient" | "onGradientSecondary" | Tone;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  /** Use digits of equal width, for countdowns and columns of amounts. */
  isTabular?: boolean;
};

// In a right-to-left layout "left" is the start edge, also for a Latin name. Spacing would break joined Arabic letters.
const RTL_STYLE = { textAlign: "left", letterSpacing: 0 } as const;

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
  const isRtl = useIsRtl();
  // An error screen can render before a language is active.
  const usesSystemFont = LANGUAGES[getLanguage()]?.usesSystemFont;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        usesSystemFont ? systemTypography[variant] : typography[variant],
        { color: getTextColor(theme, color) },
        isRtl && RTL_STYLE,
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
