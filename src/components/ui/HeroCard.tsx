import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DIAGONAL_GRADIENT, radii, shadows, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

/** The gradient card at the top of a screen. Text inside uses the `onGradient` colours. */
export function HeroCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <View style={styles.card}>
      {/* Only the background clips: on iOS, overflow "hidden" also clips the view's shadow. */}
      <LinearGradient colors={gradients.hero} {...DIAGONAL_GRADIENT} style={styles.background}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </LinearGradient>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.hero,
    boxShadow: shadows.raised,
  },
  background: { ...StyleSheet.absoluteFill, borderRadius: radii.hero, overflow: "hidden" },
  circle: { position: "absolute", aspectRatio: 1, borderRadius: radii.pill },
  largeCircle: { width: 200, top: -80, end: -60, backgroundColor: colors.heroCircleLarge },
  smallCircle: { width: 140, bottom: -40, start: -30, backgroundColor: colors.heroCircleSmall },
}));
