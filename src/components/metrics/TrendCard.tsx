import CircleDot from "lucide-react-native/icons/circle-dot";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { Column, Row } from "@/components/ui/layout";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { CampaignReport, TrendPoint } from "@/services/metrics";
import { formatDate } from "@/utils/dates";
import type { CurrencyUnit } from "@/utils/money";
import { joinLabels } from "@/utils/text";

import {
  formatAxisValue,
  formatMetric,
  formatShortMetric,
  getMetricLabel,
  TREND_METRICS,
  type TrendMetric,
} from "./metricDefinitions";
import { TrendChart } from "./TrendChart";
import { buildSeries, summarizeSeries } from "./trendSeries";

type TrendCardProps = { trend: TrendPoint[]; unit: CurrencyUnit; appliedChanges?: CampaignReport["appliedChanges"] };

/** Renders nothing while no day is synced. */
export function TrendCard({ trend, unit, appliedChanges = [] }: TrendCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [metric, setMetric] = useState<TrendMetric>("spend");
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const changeDays = [...new Set(appliedChanges.map(({ day }) => day))];
  const series = buildSeries(trend, metric, changeDays);
  if (series.every(({ isMissing }) => isMissing)) return null;

  const selected = series.find(({ day }) => day === selectedDay);
  const summaryLines = summarizeSeries(series, (value) => formatShortMetric(metric, value, unit));
  const selectedValue = formatMetric(metric, selected?.value, unit);
  const selectedCaption =
    selected &&
    joinLabels(
      formatDate(selected.day),
      selected.isMissing && t("metrics.comparison.notRead"),
      selected.isPartial && t("metrics.trend.partial"),
      selected.hasChange && t("metrics.trend.changeApplied"),
    );

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="heading" isTabular>
            {selected ? selectedValue : t("metrics.trend.title")}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {selectedCaption ?? t("metrics.trend.hint")}
          </AppText>
        </Column>
        <ChoiceChip
          title={t("metrics.trend.metricLabel")}
          choices={TREND_METRICS.map((value) => ({ value, label: getMetricLabel(value) }))}
          value={metric}
          onChange={setMetric}
        />
      </Row>
      <TrendChart
        series={series}
        selectedIndex={selected ? series.indexOf(selected) : null}
        onSelect={(index) => setSelectedDay(series[index].day)}
        formatAxisValue={(value) => formatAxisValue(metric, value, unit)}
        label={joinLabels(t("metrics.trend.title"), getMetricLabel(metric))}
        valueText={selected ? joinLabels(selectedCaption, selectedValue) : joinLabels(...summaryLines)}
      />
      {changeDays.length > 0 && (
        <Row>
          <Badge
            tone="warning"
            icon={CircleDot}
            label={t("common.titleAndValue", {
              title: t("metrics.trend.changeApplied"),
              value: joinLabels(...changeDays.map(formatDate)),
            })}
          />
        </Row>
      )}
      <Column accessible gap="xxs" style={styles.summary}>
        {summaryLines.map((line) => (
          <AppText key={line} variant="caption" color="secondary">
            {line}
          </AppText>
        ))}
      </Column>
    </Card>
  );
}

export function TrendCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="35%" height={18} />
        <Skeleton width="55%" height={12} />
        <Skeleton height={176} />
        <Skeleton height={56} radius="field" />
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.muted },
}));
