import type { ReactNode } from "react";
import { type Role, ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

type ChipRowProps = { label: string; role?: Role; children: ReactNode };

/** A horizontally scrolling row that extends over the screen's gutter. */
export function ChipRow({ label, role = "radiogroup", children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
