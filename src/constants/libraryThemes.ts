import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from "expo-router";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { Theme } from "./theme";
import { fontFamilies } from "./typography";

export function buildPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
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
