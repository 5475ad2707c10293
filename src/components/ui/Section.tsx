import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Column, Row } from "./layout";
import { Touchable } from "./Touchable";

type SectionHeadingProps = {
  title: string;
  /** `group` is the small uppercase label above a group of settings or a day's rows. */
  variant?: "section" | "group";
  action?: { label: string; onPress: () => void };
};

export function SectionHeading({ title, variant = "section", action }: SectionHeadingProps) {
  const { tones } = useTheme();
  const isGroup = variant === "group";
  return (
    <Row style={styles.heading}>
      <AppText
        role="heading"
        variant={isGroup ? "overline" : "heading"}
        color={isGroup ? "secondary" : "default"}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="captionStrong" color="primary" style={styles.actionLabel}>
            {action.label}
          </AppText>
          <Icon icon={ChevronRight} size={16} color={tones.primary.icon} isDirectional />
        </Touchable>
      )}
    </Row>
  );
}

export function Section({ children, ...headingProps }: SectionHeadingProps & { children: ReactNode }) {
  return (
    <Column>
      <SectionHeading {...headingProps} />
      {children}
    </Column>
  );
}

export function FormSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  action: { flexDirection: "row", alignItems: "center", maxWidth: "50%", marginVertical: -10 },
  actionLabel: { flexShrink: 1 },
  card: { gap: spacing.lg },
});
