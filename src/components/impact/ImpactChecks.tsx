import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getTargetDefinition } from "@/components/changes/targets";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/layout";
import { spacing } from "@/constants/theme";
import type { ChangeImpact } from "@/services/metrics";

import { ImpactCheckCard } from "./ImpactCheckCard";

/** The paired 24 h and 72 h cards of one applied change, and how to read them. */
export function ImpactChecks({ impact }: { impact: ChangeImpact }) {
  const { t } = useTranslation();
  const { checks } = impact;
  const { impactNoteKey } = getTargetDefinition(impact);
  const notes = [
    t("impact.note"),
    impactNoteKey && t(impactNoteKey),
    checks.some(({ method }) => method === "whole_days") && t("impact.wholeDays.note"),
    checks.some(({ state }) => state === "insufficient_data") && t("impact.insufficientData.note"),
  ];

  return (
    <Column>
      <Row gap="md" align="stretch" isWrapping>
        {checks.map((check) => (
          <ImpactCheckCard key={check.horizonHours} impact={impact} check={check} />
        ))}
      </Row>
      <AppText variant="footnote" color="secondary" style={styles.notes}>
        {notes.filter(Boolean).join(" ")}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: spacing.xs } });
