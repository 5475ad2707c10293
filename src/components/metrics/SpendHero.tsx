import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { HeroCard } from "@/components/ui/HeroCard";
import { Icon } from "@/components/ui/Icon";
import { Column, Divider, Row } from "@/components/ui/layout";
import { SkeletonGroup } from "@/components/ui/Skeleton";
import { HeroSkeleton } from "@/components/ui/skeletons";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { i18n } from "@/locales/i18n";
import type { PeriodReport } from "@/services/metrics";
import type { CurrencyUnit } from "@/utils/money";

import { MetricChange } from "./MetricChange";
import { computeMetricChange, formatMetric } from "./metricDefinitions";
import { MetricFigures } from "./MetricFigures";
import { formatReportDays } from "./PeriodControl";

const RESULT_METRICS = ["purchases", "purchaseValue", "roas"] as const;

/** Today is a partial day, so it gets yesterday's total for reference instead of a change. */
function describeComparison({ period, totals, comparison, trend }: PeriodReport, unit: CurrencyUnit): string {
  if (!totals) return i18n.t("metrics.comparison.notRead");
  if (period === "today") {
    const yesterday = trend.at(-2);
    if (!yesterday || yesterday.spend === null || yesterday.isPartial) return i18n.t("metrics.comparison.soFar");
    return i18n.t("metrics.comparison.soFarWithYesterday", { amount: formatMetric("spend", yesterday.spend, unit) });
  }
  if (computeMetricChange("spend", comparison) === null) return i18n.t("metrics.comparison.unavailable");
  return i18n.t(period === "7d" ? "metrics.comparison.week" : "metrics.comparison.month");
}

type SpendHeroProps = { report: PeriodReport; unit: CurrencyUnit; label?: string };

export function SpendHero({ report, unit, label }: SpendHeroProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { totals, comparison } = report;

  return (
    <HeroCard>
      <Column accessible gap="xxs">
        <Row justify="space-between" isWrapping>
          <AppText variant="calloutStrong" color="onGradientSecondary" style={styles.label}>
            {label ?? t("metrics.spend")}
          </AppText>
          <Row style={styles.days}>
            <AppText variant="footnoteStrong" color="onGradient">
              {formatReportDays(report)}
            </AppText>
          </Row>
        </Row>
        <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.6}>
          {formatMetric("spend", totals?.spend, unit)}
        </AppText>
        <Row gap="xs" isWrapping>
          <MetricChange metric="spend" comparison={comparison} isOnGradient />
          <AppText variant="caption" color="onGradientSecondary" style={styles.caption}>
            {describeComparison(report, unit)}
          </AppText>
        </Row>
        {report.hasUnreadableRows && (
          <Row gap="xs" align="flex-start" style={styles.warning}>
            <Icon icon={TriangleAlert} size={16} color={colors.onGradient} />
            <AppText variant="captionStrong" color="onGradient" style={styles.caption}>
              {t("metrics.unreadableRows")}
            </AppText>
          </Row>
        )}
      </Column>
      <Divider isOnGradient />
      <MetricFigures metrics={RESULT_METRICS} totals={totals} comparison={comparison} unit={unit} isOnGradient />
    </HeroCard>
  );
}

export function SpendHeroSkeleton() {
  return (
    <SkeletonGroup>
      <HeroSkeleton />
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { flexGrow: 1, flexBasis: "40%" },
  days: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradientFill,
  },
  caption: { flexShrink: 1 },
  warning: { marginTop: spacing.sm },
}));
