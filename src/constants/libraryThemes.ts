import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from "expo-router";
import { configureFonts, DefaultTheme as PaperDefaultTheme, type MD3Theme } from "react-native-paper";

import type { Theme } from "./theme";
import { fontFamilies } from "./typography";

/** Overrides every colour that the Paper components in use read, so one base theme serves light and dark. */
export function buildPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...PaperDefaultTheme.colors,
      primary: tones.primary.solid,
      onPrimary: tones.primary.onSolid,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.onTint,
      error: tones.danger.solid,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.muted,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.fieldBorder,
      backdrop: colors.backdrop,
    },
  };
}

export function buildNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: tones.primary.solid,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.countBadge,
    },
  };
}
