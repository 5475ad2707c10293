import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconComponent;
  /** The accessible name. It should state `badgeCount`, if there is one. */
  label: string;
  onPress: () => void;
  variant?: "muted" | "plain" | "primary" | "onGradient";
  badgeCount?: number;
  isDirectional?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "muted",
  badgeCount = 0,
  isDirectional,
  isDisabled,
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const { color, backgroundColor } = {
    muted: { color: colors.text, backgroundColor: tones.neutral.tint },
    plain: { color: colors.textSecondary, backgroundColor: undefined },
    primary: { color: tones.primary.onSolid, backgroundColor: tones.primary.solid },
    onGradient: { color: colors.onGradient, backgroundColor: colors.onGradientFill },
  }[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon icon={icon} size={20} color={color} isDirectional={isDirectional} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center" },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: -2, end: -4 },
  disabled: { opacity: 0.5 },
});
