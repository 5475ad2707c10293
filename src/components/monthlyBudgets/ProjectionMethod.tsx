import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/layout";
import { NumberedSteps } from "@/components/ui/NumberedSteps";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";

/** A row for ListCard that expands in place, so that it also works inside a sheet. */
export function ProjectionMethod() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t("monthlyBudgets.method.toggle");

  return (
    <View style={styles.container}>
      <Touchable label={label} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row justify="space-between">
          <AppText variant="captionStrong" color="primary" style={styles.label}>
            {label}
          </AppText>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.explanation}>
          <NumberedSteps
            steps={[
              t("monthlyBudgets.method.spend"),
              t("monthlyBudgets.method.daily"),
              t("monthlyBudgets.method.lifetime"),
            ]}
          />
          <AppText variant="caption" color="secondary">
            {t("monthlyBudgets.method.caveat")}
          </AppText>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  explanation: { paddingBottom: spacing.lg },
});
