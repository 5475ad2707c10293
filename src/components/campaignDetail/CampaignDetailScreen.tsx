import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AdAccountNotice } from "@/components/adAccountHealth/AdAccountNotice";
import type { ChangePrefill } from "@/components/changes/changeDefinitions";
import { ExternalChangesSection } from "@/components/externalChanges/ExternalChangesSection";
import { FindingsSection } from "@/components/findings/FindingsSection";
import { CampaignImpactSection } from "@/components/impact/CampaignImpactSection";
import { EfficiencyTiles } from "@/components/metrics/EfficiencyTiles";
import { PeriodControl } from "@/components/metrics/PeriodControl";
import { SpendHero, SpendHeroSkeleton } from "@/components/metrics/SpendHero";
import { TrendCard } from "@/components/metrics/TrendCard";
import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import { PageHeader } from "@/components/ui/PageHeader";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { DetailSkeleton } from "@/components/ui/skeletons";
import { useCampaignQuery } from "@/hooks/useCampaigns";
import { useCampaignReportQuery, useSyncMutation } from "@/hooks/useMetrics";
import { hasErrorCode } from "@/services/apiError";
import { useReportStore } from "@/stores/reportStore";

import { AdSetsSection } from "./AdSetsSection";
import { AdsSection } from "./AdsSection";
import { CampaignBudgetCard } from "./CampaignBudgetCard";
import { CampaignFacts } from "./CampaignFacts";
import { CampaignHistory } from "./CampaignHistory";
import { CampaignNotices } from "./CampaignNotices";
import { ChangeButtons } from "./ChangeButtons";

export function CampaignDetailScreen({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation();
  const query = useCampaignQuery(campaignId);
  const reportQuery = useCampaignReportQuery(
    campaignId,
    useReportStore((state) => state.period),
  );
  const syncMutation = useSyncMutation();
  const [prefill, setPrefill] = useState<ChangePrefill | null>(null);
  const campaign = query.data;
  const report = reportQuery.data;

  if (!campaign || hasErrorCode(query.error, "not_found")) {
    return (
      <Screen
        header={<PageHeader hasBackButton title={t("campaignDetail.title")} />}
        toolbar={query.isPending && <PeriodControl />}
      >
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  return (
    <>
      <Screen
        header={<PageHeader hasBackButton eyebrow={campaign.account.name} title={campaign.name} />}
        toolbar={<PeriodControl />}
        footer={
          campaign.allowedActions.length > 0 && (
            <ChangeButtons
              changeTypes={campaign.allowedActions}
              onPress={(type) => setPrefill({ type, targetIds: { campaignId } })}
            />
          )
        }
        onRefresh={syncMutation.mutateAsync}
      >
        <RefreshErrorNotice query={query.isError ? query : reportQuery} />
        <AdAccountNotice orgId={campaign.orgId} adAccountId={campaign.adAccountId} />
        {report ? (
          <SpendHero report={report} unit={campaign.account} />
        ) : (
          <QueryFallback query={reportQuery} skeleton={<SpendHeroSkeleton />} />
        )}
        <CampaignBudgetCard campaign={campaign} />
        <CampaignNotices campaign={campaign} />
        <ExternalChangesSection campaignId={campaignId} />
        <FindingsSection campaignId={campaignId} />
        {report && (
          <>
            <TrendCard trend={report.trend} appliedChanges={report.appliedChanges} unit={campaign.account} />
            <EfficiencyTiles report={report} unit={campaign.account} />
          </>
        )}
        <CampaignImpactSection campaignId={campaignId} />
        <AdSetsSection campaign={campaign} onPropose={setPrefill} />
        <AdsSection campaign={campaign} report={report} />
        <CampaignHistory campaignId={campaignId} />
        <CampaignFacts campaign={campaign} />
      </Screen>
      {prefill && <ProposeSheet prefill={prefill} onClose={() => setPrefill(null)} />}
    </>
  );
}
