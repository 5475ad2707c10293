import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { MetricChange } from "@/components/metrics/MetricChange";
import { formatShortMetric, getMetricLabel } from "@/components/metrics/metricDefinitions";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Divider, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useRemainingTime } from "@/hooks/useTimers";
import type { ChangeImpact, ImpactCheck } from "@/services/metrics";
import { formatDateTime } from "@/utils/dates";
import type { CurrencyUnit } from "@/utils/money";

const MIN_CARD_WIDTH = 136;

type ImpactFigureProps = {
  metric: "spend" | "roas";
  after: number | null;
  baseline: number | null;
  unit: CurrencyUnit;
};

function ImpactFigure({ metric, after, baseline, unit }: ImpactFigureProps) {
  const { t } = useTranslation();
  return (
    <Column accessible gap="xxs">
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="footnoteStrong" color="secondary">
          {getMetricLabel(metric)}
        </AppText>
        <MetricChange metric={metric} comparison={{ current: { [metric]: after }, previous: { [metric]: baseline } }} />
      </Row>
      <AppText variant="figure" isTabular>
        {formatShortMetric(metric, after, unit)}
      </AppText>
      {baseline !== null && (
        <AppText variant="footnote" color="secondary">
          {t("impact.baseline", { value: formatShortMetric(metric, baseline, unit) })}
        </AppText>
      )}
    </Column>
  );
}

function PendingCheck({ appliedAt, dueAt }: { appliedAt: string; dueAt: string }) {
  const { t } = useTranslation();
  const remainingMs = useRemainingTime(dueAt);
  return (
    <Column gap="md" style={styles.pending}>
      <TintedIcon icon={Hourglass} size={36} />
      <Column gap="xxs">
        <AppText variant="bodyStrong">{t("impact.pending.title")}</AppText>
        <AppText variant="footnote" color="secondary">
          {remainingMs > 0 ? t("impact.pending.dueAt", { time: formatDateTime(dueAt) }) : t("impact.pending.overdue")}
        </AppText>
      </Column>
      <ProgressBar fraction={1 - remainingMs / (Date.parse(dueAt) - Date.parse(appliedAt))} />
    </Column>
  );
}

export function ImpactCheckCard({ impact, check }: { impact: ChangeImpact; check: ImpactCheck }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isComparable = check.state === "computed";
  const unit = impact.account;

  return (
    <Card style={{ flexGrow: 1, flexBasis: MIN_CARD_WIDTH * fontScale }}>
      <AppText variant="overline" color="primary" role="heading">
        {t("impact.horizon", { hours: check.horizonHours })}
      </AppText>
      {check.state === "pending" && <PendingCheck appliedAt={impact.appliedAt} dueAt={check.dueAt} />}
      {check.spendAfter !== null && (
        <>
          <ImpactFigure
            metric="spend"
            after={check.spendAfter}
            baseline={isComparable ? check.spendBaseline : null}
            unit={unit}
          />
          <Divider />
          <ImpactFigure metric="roas" after={check.roasAfter} baseline={check.roasBaseline} unit={unit} />
        </>
      )}
      {(check.state === "insufficient_data" || check.method === "whole_days") && (
        <Row gap="xs" isWrapping>
          {check.state === "insufficient_data" && <Badge tone="warning" label={t("impact.insufficientData.badge")} />}
          {check.method === "whole_days" && <Badge label={t("impact.wholeDays.badge")} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ pending: { flexGrow: 1, justifyContent: "center" } });
