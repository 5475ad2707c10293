import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { RadialHighlight } from "./RadialHighlight";

/** The dark theme's gradient and highlights. The light page is a flat colour. */
export function PageBackground() {
  const { isDark, colors, gradients } = useTheme();
  if (!isDark) return null;
  return (
    <LinearGradient colors={gradients.page} style={styles.background}>
      <RadialHighlight size={520} color={colors.highlightStart} opacity={0.12} position={{ top: -240, start: -220 }} />
      <RadialHighlight size={520} color={colors.highlightEnd} opacity={0.12} position={{ top: -240, end: -220 }} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
});
