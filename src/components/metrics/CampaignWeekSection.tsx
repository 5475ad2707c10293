import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { useCampaignReportQuery } from "@/hooks/useMetrics";
import type { Totals } from "@/services/metrics";
import type { CurrencyUnit } from "@/utils/money";

import { WEEK_METRICS } from "./CampaignWeekStrip";
import { MetricFigures } from "./MetricFigures";
import { TrendCard, TrendCardSkeleton } from "./TrendCard";

type CampaignWeekSectionProps = { campaignId: string; totals: Totals; unit: CurrencyUnit };

/** The totals come with the proposal. The changes and the trend are added when the campaign's report arrives. */
export function CampaignWeekSection({ campaignId, totals, unit }: CampaignWeekSectionProps) {
  const { t } = useTranslation();
  const { data: report, isPending } = useCampaignReportQuery(campaignId, "7d");
  return (
    <Section title={t("metrics.campaignLastWeek")}>
      <Column gap="md">
        <Card>
          <MetricFigures metrics={WEEK_METRICS} totals={totals} comparison={report?.comparison} unit={unit} />
        </Card>
        {report?.hasUnreadableRows && <Notice tone="warning" message={t("metrics.unreadableRows")} />}
        {isPending && <TrendCardSkeleton />}
        {report && <TrendCard trend={report.trend} appliedChanges={report.appliedChanges} unit={unit} />}
      </Column>
    </Section>
  );
}
