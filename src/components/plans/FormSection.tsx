import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/constants/theme";

export function FormSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
