import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText, type TextColor } from "./AppText";
import { Column, Row } from "./layout";

type LabelValueRowProps = { label: string; value: string; valueColor?: TextColor };

/** A row for `ListCard`. A value too long to fit beside its label moves under it. */
export function LabelValueRow({ label, value, valueColor }: LabelValueRowProps) {
  return (
    <Row accessible justify="space-between" gap="xs" isWrapping style={styles.row}>
      <AppText variant="caption" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <Column style={styles.value}>
        <AppText variant="calloutStrong" color={valueColor}>
          {value}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { maxWidth: "100%", paddingEnd: spacing.md },
  value: { maxWidth: "100%" },
});
