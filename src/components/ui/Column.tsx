import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/theme";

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

const styles = StyleSheet.create({ flexible: { flex: 1, minWidth: 0 } });
