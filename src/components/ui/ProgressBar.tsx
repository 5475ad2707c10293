import { StyleSheet, View } from "react-native";

import { radii, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

type ProgressBarProps = {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
  tone?: Tone;
};

export function ProgressBar({ fraction, label, tone = "primary" }: ProgressBarProps) {
  const { tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tones.neutral.tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
