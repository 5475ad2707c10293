import { useRelatedChangesQuery } from "@/hooks/useOversight";
import { useProposalQuery } from "@/hooks/useProposals";

import { RevertButton } from "./RevertButton";
import type { RevertDraft } from "./useRevertSheet";

type FindingRevertButtonProps = {
  /** The applied proposal that the finding measured. */
  proposalId: string;
  reason: string;
  context: string;
  onPropose: (revert: RevertDraft) => void;
};

export function FindingRevertButton({ proposalId, reason, context, onPropose }: FindingRevertButtonProps) {
  const proposal = useProposalQuery(proposalId).data;
  const status = useRelatedChangesQuery(proposalId).data?.revert;
  if (!proposal?.campaignId || !status) return null;

  return (
    <RevertButton
      status={status}
      original={{ collection: "proposals", id: proposalId }}
      target={{ campaignId: proposal.campaignId, adSetId: proposal.adSetId, reason }}
      context={context}
      onPropose={onPropose}
    />
  );
}
