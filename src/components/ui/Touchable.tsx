import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { MIN_TOUCH_TARGET } from "@/constants/theme";
import { useIsMotionReduced } from "@/hooks/useAccessibility";

type TouchableProps = Omit<PressableProps, "style" | "children" | "aria-label"> & {
  /** The accessible name. */
  label: string;
  feedback?: "dim" | "scale";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a name, a role, a 44-point target and a pressed state. */
export function Touchable({ label, feedback = "dim", style, ...pressableProps }: TouchableProps) {
  const isMotionReduced = useIsMotionReduced();
  const pressedStyle = feedback === "scale" && !isMotionReduced ? styles.scaled : styles.dimmed;
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: "center" },
  dimmed: { opacity: 0.6 },
  scaled: { transform: [{ scale: 0.97 }] },
});
