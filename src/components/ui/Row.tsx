import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/theme";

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

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
