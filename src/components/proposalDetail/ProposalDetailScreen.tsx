import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProposalImpactSection } from "@/components/impact/ProposalImpactSection";
import { CampaignWeekSection } from "@/components/metrics/CampaignWeekSection";
import { ProposalProjection } from "@/components/monthlyBudgets/ProjectionSection";
import { PlanDetails } from "@/components/plans/PlanDetails";
import { PlanOutcome } from "@/components/plans/PlanOutcome";
import { CommandFailureNotice } from "@/components/proposals/CommandFailureNotice";
import { OtherOpenProposals } from "@/components/proposals/OtherOpenProposals";
import { isOpenState, isRejectedBy } from "@/components/proposals/proposalStates";
import { useProposalCommands } from "@/components/proposals/useProposalCommands";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { PageHeader } from "@/components/ui/PageHeader";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { DetailSkeleton } from "@/components/ui/skeletons";
import { useProposalQuery } from "@/hooks/useProposals";
import { hasErrorCode, isTransportError } from "@/services/apiError";
import type { ProposalAction, ProposalDetail } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";
import { useCurrentUser } from "@/stores/sessionStore";

import { BaselineDifferences } from "./BaselineDifferences";
import { ProposalActionButtons } from "./ProposalActionButtons";
import { ProposalFacts } from "./ProposalFacts";
import { ProposalHero } from "./ProposalHero";
import { ProposalNotices } from "./ProposalNotices";
import { ProposalTimeline } from "./ProposalTimeline";
import { ProposeAgainButton } from "./ProposeAgainButton";
import { RejectSheet } from "./RejectSheet";
import { RelatedChangesSection } from "./RelatedChangesSection";

export function ProposalDetailScreen({ proposalId }: { proposalId: string }) {
  const { t } = useTranslation();
  const query = useProposalQuery(proposalId);

  if (query.data && !hasErrorCode(query.error, "not_found")) {
    return <ProposalDetailView key={proposalId} proposal={query.data} query={query} />;
  }
  return (
    <Screen header={<PageHeader hasBackButton title={t("proposalDetail.title")} />}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}

type ProposalDetailViewProps = { proposal: ProposalDetail; query: UseQueryResult<ProposalDetail> };

function ProposalDetailView({ proposal, query }: ProposalDetailViewProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { pendingAction, failure, mayStillSpend, sendCommand } = useProposalCommands(proposal);
  const [openOverlay, setOpenOverlay] = useState<"reject" | "withdraw" | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  // Only the user's own rejection closes its sheet, so that someone else's decision cannot discard the note.
  const isRejecting = openOverlay === "reject" && !isRejectedBy(proposal, userId);
  const isOutcomeUnknown = isTransportError(failure?.error) && query.isError;
  const isDisabled = useIsOffline() || isOutcomeUnknown;

  function handleAction(action: ProposalAction) {
    if (action === "reject" || action === "withdraw") setOpenOverlay(action);
    else void sendCommand({ action });
  }

  const failureNotice = failure && (
    <CommandFailureNotice {...failure} isOutcomeUnknown={isOutcomeUnknown} onCheckAgain={query.refetch} />
  );
  const footer = proposal.allowedActions.length > 0 && (
    <>
      {!isRejecting && failureNotice}
      <ProposalActionButtons
        actions={proposal.allowedActions}
        pendingAction={pendingAction}
        isDisabled={isDisabled}
        onPress={handleAction}
      />
    </>
  );

  return (
    <>
      <Screen
        header={<PageHeader hasBackButton eyebrow={proposal.account.name} title={proposal.campaign.name} />}
        footer={proposal.canProposeAgain ? <ProposeAgainButton proposal={proposal} /> : footer}
        onRefresh={query.refetch}
      >
        {!isOutcomeUnknown && <RefreshErrorNotice query={query} />}
        <ProposalHero proposal={proposal} />
        <ProposalNotices proposal={proposal} mayStillSpend={mayStillSpend} />
        {proposal.plan && <PlanOutcome proposal={proposal} plan={proposal.plan} />}
        <BaselineDifferences proposal={proposal} />
        <ProposalImpactSection proposal={proposal} />
        {!!proposal.campaignId && <RelatedChangesSection proposal={proposal} campaignId={proposal.campaignId} />}
        {!!proposal.campaignId && isOpenState(proposal.state) && <ProposalProjection proposalIds={[proposal.id]} />}
        <ProposalFacts proposal={proposal} />
        {!!proposal.campaignId && (
          <OtherOpenProposals
            campaignId={proposal.campaignId}
            excludedId={proposal.id}
            onOpen={(proposalId) => router.push(`/proposals/${proposalId}`)}
          />
        )}
        {!!proposal.campaignId && proposal.campaignWeek && (
          <CampaignWeekSection
            campaignId={proposal.campaignId}
            totals={proposal.campaignWeek}
            unit={proposal.account}
          />
        )}
        {proposal.plan && <PlanDetails proposal={proposal} plan={proposal.plan} />}
        <ProposalTimeline proposal={proposal} />
      </Screen>
      {isRejecting && (
        <RejectSheet
          proposal={proposal}
          notice={failure?.action === "reject" && failureNotice}
          isDisabled={isDisabled}
          onReject={(note) => sendCommand({ action: "reject", note })}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === "withdraw" && (
        <ConfirmationDialog
          icon={Undo2}
          title={t("proposalDetail.withdraw.title")}
          message={t("proposalDetail.withdraw.message")}
          confirmLabel={t("proposalDetail.withdraw.confirm")}
          isPending={pendingAction === "withdraw"}
          onConfirm={() => void sendCommand({ action: "withdraw" }).then(closeOverlay)}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
