import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  size?: "small" | "medium";
  isSolid?: boolean;
};

/** A status pill. Place it in a `Row`, so that it keeps its own width. */
export function Badge({ label, tone = "neutral", icon, size = "small", isSolid }: BadgeProps) {
  const { solid, onSolid, tint, onTint } = useTheme().tones[tone];
  const color = isSolid ? onSolid : onTint;
  const isSmall = size === "small";
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: isSolid ? solid : tint }]}>
      {icon && <Icon icon={icon} size={isSmall ? 12 : 14} color={color} />}
      <AppText variant={isSmall ? "micro" : "footnoteStrong"} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    borderRadius: radii.pill,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  medium: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
