import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

type RowProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: "center" | "flex-start" | "stretch" | "baseline";
  justify?: "flex-start" | "center" | "space-between" | "flex-end";
  isWrapping?: boolean;
};

export function Row({ gap = "sm", align = "center", justify, isWrapping, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

type ColumnProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: "center" | "flex-start" | "flex-end";
  /** Take the remaining width of the parent row, and let text inside wrap. */
  isFlexible?: boolean;
};

export function Column({ gap = "sm", align, isFlexible, style, ...viewProps }: ColumnProps) {
  return (
    <View {...viewProps} style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]} />
  );
}

export function Divider({ isOnGradient }: { isOnGradient?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isOnGradient && styles.onGradient]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
  flexible: { flex: 1, minWidth: 0 },
});

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, alignSelf: "stretch", backgroundColor: colors.divider },
  onGradient: { backgroundColor: colors.onGradientFill },
}));
