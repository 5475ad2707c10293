import { ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { buildNavigationTheme, buildPaperTheme } from "@/constants/libraryThemes";
import { darkTheme, lightTheme } from "@/constants/theme";
import { ReducedMotionContext, useReducedMotionSetting } from "@/hooks/useAccessibility";
import { ThemeContext } from "@/hooks/useTheme";
import { useThemeStore } from "@/stores/themeStore";

import { AccessibilityLayer } from "./AccessibilityLayer";
import { ToastHost } from "./toast";

/** Provides the theme, and hosts sheets and dialogs in the order they open, with toasts above them. */
export function UiProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme();
  const preference = useThemeStore((state) => state.preference);
  const isMotionReduced = useReducedMotionSetting();
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={theme.isDark ? "light" : "dark"} />
          <PaperProvider theme={paperTheme}>
            <AccessibilityLayer>{children}</AccessibilityLayer>
          </PaperProvider>
          <ToastHost />
        </NavigationThemeProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
