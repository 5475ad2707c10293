import { useWindowDimensions, View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` is one of a set, `checkbox` toggles, and `button` opens a picker. */
  role?: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = "radio",
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? tones.primary.onSolid : tones.neutral.onTint;
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      feedback="scale"
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <AppText variant="captionStrong" numberOfLines={fontScale > 1 ? 2 : 1} style={[styles.label, { color }]}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.tint,
  },
  selected: { backgroundColor: tones.primary.solid },
  label: { flexShrink: 1 },
}));
