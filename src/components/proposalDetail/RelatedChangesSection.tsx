import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/changes/changeDefinitions";
import { buildTargetIds } from "@/components/changes/targets";
import { ExternalChangeHistoryRow } from "@/components/externalChanges/ExternalChangeHistoryRow";
import { RevertButton, useRevertSheet } from "@/components/proposalForm/RevertButton";
import { ProposalRow } from "@/components/proposals/ProposalRow";
import { ListCard } from "@/components/ui/ListCard";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { Section } from "@/components/ui/Section";
import { useRelatedChangesQuery } from "@/hooks/useOversight";
import type { Proposal } from "@/services/proposals";
import type { Schemas } from "@/types/schemas";

function ChangeGroupSection({ title, group }: { title: string; group: Schemas["ChangeGroup"] }) {
  if (group.proposals.length + group.externalChanges.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {group.externalChanges.map((change) => (
          <ExternalChangeHistoryRow key={change.id} change={change} />
        ))}
        {group.proposals.map((proposal) => (
          <ProposalRow
            key={proposal.id}
            proposal={proposal}
            isCampaignKnown
            hasReason
            onPress={() => router.push(`/proposals/${proposal.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** The changes that made proposal out of date, the change that it reverts, and its own revert. */
export function RelatedChangesSection({ proposal, campaignId }: { proposal: Proposal; campaignId: string }) {
  const { t } = useTranslation();
  const query = useRelatedChangesQuery(proposal.id);
  const { openRevertSheet, revertSheet } = useRevertSheet();
  if (!query.data) return <SectionErrorNotice query={query} title={t("proposalDetail.revert.loadFailed")} />;

  const { invalidatedBy, reverted, revert } = query.data;
  const reason = t("proposalDetail.revert.proposalReason", {
    change: describeChange(proposal, proposal.account).sentence,
  });
  return (
    <>
      <RevertButton
        status={revert}
        original={{ collection: "proposals", id: proposal.id }}
        targetIds={buildTargetIds(campaignId, proposal)}
        revertedValues={proposal.after}
        reason={reason}
        size="medium"
        onPropose={openRevertSheet}
      />
      <ChangeGroupSection title={t("proposalDetail.revert.causeTitle")} group={invalidatedBy} />
      <ChangeGroupSection title={t("proposalDetail.revert.originalTitle")} group={reverted} />
      {revertSheet}
    </>
  );
}
