import type { ReactNode } from "react";
import { type PressableProps, type StyleProp, View, type ViewStyle } from "react-native";

import { radii, shadows, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { Touchable } from "./Touchable";

type PressProps =
  { onPress: () => void; accessibilityLabel: string } | { onPress?: undefined; accessibilityLabel?: undefined };

type ControlProps = Pick<PressableProps, "onLongPress" | "role" | "aria-checked" | "disabled">;

type CardProps = PressProps & ControlProps & { style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ onPress, accessibilityLabel, style, children, ...controlProps }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable {...controlProps} label={accessibilityLabel} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    justifyContent: "flex-start",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
