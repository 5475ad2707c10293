import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { MAX_FONT_SCALE } from "@/constants/typography";
import { AppText } from "./AppText";
import { BackButton } from "./BackButton";
import { Row } from "./Row";

type PageHeaderProps = {
  title: string;
  eyebrow?: string;
  hasBackButton?: boolean;
  /** Shows the back button, and replaces its navigation. */
  onBack?: () => void;
  trailing?: ReactNode;
};

export function PageHeader({ title, eyebrow, hasBackButton, onBack, trailing }: PageHeaderProps) {
  return (
    <Row style={styles.header}>
      {(hasBackButton || onBack) && <BackButton onPress={onBack} />}
      <View style={styles.texts}>
        {!!eyebrow && (
          <AppText variant="eyebrow" color="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {eyebrow}
          </AppText>
        )}
        <AppText variant="title" role="heading" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, minWidth: 0 },
});
