import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ProposalDraft, ProposeSheet } from "@/components/proposals/ProposeSheet";
import { DetailSkeleton } from "@/components/ui/DetailSkeleton";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { RefreshErrorNotice } from "@/components/ui/RefreshErrorNotice";
import { Screen } from "@/components/ui/Screen";
import { useCampaignQuery } from "@/hooks/useCampaigns";
import { hasErrorCode } from "@/services/apiError";
import type { ChangeType } from "@/services/proposals";

import { AdSetsSection } from "./AdSetsSection";
import { AdsSection } from "./AdsSection";
import { CampaignFacts } from "./CampaignFacts";
import { CampaignHero } from "./CampaignHero";
import { CampaignNotices } from "./CampaignNotices";
import { ChangeButtons } from "./ChangeButtons";

export function CampaignDetailScreen({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation();
  const query = useCampaignQuery(campaignId);
  const [draft, setDraft] = useState<ProposalDraft | null>(null);
  const campaign = query.data;

  if (!campaign || hasErrorCode(query.error, "not_found")) {
    return (
      <Screen header={<PageHeader hasBackButton title={t("campaigns.detailTitle")} />}>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const openSheet = (type: ChangeType, adSetId?: string) => setDraft({ campaignId, adSetId, type });
  return (
    <>
      <Screen
        header={<PageHeader hasBackButton eyebrow={campaign.account.name} title={campaign.name} />}
        footer={
          campaign.allowedActions.length > 0 && (
            <ChangeButtons changeTypes={campaign.allowedActions} onPress={openSheet} />
          )
        }
        onRefresh={query.refetch}
      >
        <RefreshErrorNotice query={query} />
        <CampaignHero campaign={campaign} />
        <CampaignNotices campaign={campaign} />
        <AdSetsSection campaign={campaign} onPropose={openSheet} />
        <AdsSection campaign={campaign} />
        <CampaignFacts campaign={campaign} />
      </Screen>
      {draft && <ProposeSheet draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
}
