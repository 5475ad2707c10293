import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { radii, shadows, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { Touchable } from "./Touchable";

type PressProps =
  { onPress: () => void; accessibilityLabel: string } | { onPress?: undefined; accessibilityLabel?: undefined };

type CardProps = PressProps & { style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={[styles.card, style]}>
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
