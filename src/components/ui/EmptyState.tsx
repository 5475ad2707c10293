import { StyleSheet } from "react-native";

import { spacing, type Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconComponent } from "./Icon";
import { Column } from "./layout";
import { TintedIcon } from "./TintedIcon";

type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  /** Use less padding, inside a card. */
  isCompact?: boolean;
};

export function EmptyState({ icon, title, message, tone, action, isCompact }: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={isCompact ? styles.compact : styles.regular}>
      <TintedIcon icon={icon} tone={tone} size={isCompact ? 52 : 72} shape="circle" />
      <Column align="center" gap="xs" style={styles.texts}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="secondary" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} variant="outline" style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { paddingVertical: 48 },
  compact: { paddingVertical: spacing.xl },
  texts: { maxWidth: 280 },
  action: { minWidth: 140, maxWidth: "100%" },
});
