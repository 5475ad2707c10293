import { type StyleProp, View, type ViewStyle } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { AppText } from "./AppText";

const MAX_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

/** A red count on an icon, absent at zero. The control's accessible name must state the count. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="micro" color="onGradient" isTabular maxFontSizeMultiplier={1}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 21,
    minHeight: 21,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.countBadge,
  },
}));
