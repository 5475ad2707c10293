import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/layout";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { i18n } from "@/locales/i18n";
import type { Totals } from "@/services/metrics";
import type { CurrencyUnit } from "@/utils/money";
import { joinLabels } from "@/utils/text";

import { describeMetric, formatShortMetric, getMetricLabel } from "./metricDefinitions";

export const WEEK_METRICS = ["spend", "purchases", "roas"] as const;

export function describeCampaignWeek(totals: Totals, unit: CurrencyUnit): string {
  const figures = WEEK_METRICS.map((metric) => describeMetric(metric, totals[metric], unit));
  return joinLabels(i18n.t("metrics.campaignLastWeek"), ...figures);
}

/** The campaign's last 7 days in one line of a proposal card. */
export function CampaignWeekStrip({ totals, unit }: { totals: Totals; unit: CurrencyUnit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.strip}>
      <AppText variant="overline" color="secondary">
        {t("metrics.campaignLastWeek")}
      </AppText>
      <Row gap="xs" justify="space-between" isWrapping>
        {WEEK_METRICS.map((metric) => (
          <Row key={metric} gap="xs" align="baseline">
            <AppText variant="footnote" color="secondary">
              {getMetricLabel(metric)}
            </AppText>
            <AppText variant="calloutStrong">{formatShortMetric(metric, totals[metric], unit)}</AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { paddingVertical: spacing.md, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
}));
