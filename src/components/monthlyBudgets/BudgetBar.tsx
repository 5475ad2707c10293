import { View } from "react-native";

import { radii, type Tone } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

type BudgetBarProps = { budget: number; solidAmount: number; faintAmount: number; tone: Tone };

/** Two amounts against a budget, which a marker shows once an amount exceeds it. Decorative. */
export function BudgetBar({ budget, solidAmount, faintAmount, tone }: BudgetBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  const maxAmount = Math.max(budget, solidAmount, faintAmount);
  const getPercent = (amount: number) => `${(100 * amount) / maxAmount}%` as const;

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, styles.faint, { width: getPercent(faintAmount), backgroundColor }]} />
      <View style={[styles.fill, { width: getPercent(solidAmount), backgroundColor }]} />
      {maxAmount > budget && <View style={[styles.marker, { start: getPercent(budget) }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: { height: 8, marginVertical: 3, borderRadius: radii.pill, backgroundColor: tones.neutral.tint },
  fill: { position: "absolute", top: 0, bottom: 0, start: 0, borderRadius: radii.pill },
  faint: { opacity: 0.35 },
  marker: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
