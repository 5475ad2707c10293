import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";

import { CommandFailureNotice } from "@/components/proposals/CommandFailureNotice";
import { ProposalStateBadge } from "@/components/proposals/proposalBadges";
import { SpendWarning } from "@/components/proposals/SpendWarning";
import { useProposalCommands } from "@/components/proposals/useProposalCommands";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { useProposalQuery } from "@/hooks/useProposals";
import { isTransportError } from "@/services/apiError";
import type { ProposalDetail } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";

import { DraftFrame } from "./DraftFrame";

/** Shows the proposal's values and state, which differ from the draft's after an edit. */
export function SentDraftCard({ proposalId }: { proposalId: string }) {
  const query = useProposalQuery(proposalId);
  if (query.data) return <LoadedProposalCard proposal={query.data} query={query} />;

  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={236} radius="card" />
    </SkeletonGroup>
  );
  return <QueryFallback query={query} skeleton={skeleton} />;
}

function LoadedProposalCard({ proposal, query }: { proposal: ProposalDetail; query: UseQueryResult<ProposalDetail> }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { pendingAction, failure, mayStillSpend, sendCommand } = useProposalCommands(proposal);
  const isOutcomeUnknown = isTransportError(failure?.error) && query.isError;

  return (
    <DraftFrame change={proposal} plan={proposal.plan?.values} badge={<ProposalStateBadge state={proposal.state} />}>
      {failure && (
        <CommandFailureNotice {...failure} isOutcomeUnknown={isOutcomeUnknown} onCheckAgain={query.refetch} />
      )}
      {mayStillSpend && <SpendWarning proposal={proposal} adsManagerUrl={proposal.adsManagerUrl} />}
      <Column>
        <Button
          variant="secondary"
          label={t("assistant.draft.open")}
          onPress={() => router.push(`/proposals/${proposal.id}`)}
        />
        {proposal.allowedActions.includes("allow_assistant_apply") && (
          <Button
            icon={Sparkles}
            label={t("assistant.apply.allow")}
            isLoading={pendingAction !== null}
            isDisabled={isOffline || isOutcomeUnknown}
            onPress={() => void sendCommand({ action: "allow_assistant_apply" })}
          />
        )}
      </Column>
    </DraftFrame>
  );
}
