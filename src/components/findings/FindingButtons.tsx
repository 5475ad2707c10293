import { router } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { CHANGE_DEFINITIONS } from "@/components/changes/changeDefinitions";
import { buildTargetIds } from "@/components/changes/targets";
import { RevertButton, type RevertPrefill } from "@/components/proposalForm/RevertButton";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import { useRelatedChangesQuery } from "@/hooks/useOversight";
import { useProposalQuery } from "@/hooks/useProposals";
import type { Finding } from "@/services/findings";
import { useIsOffline } from "@/stores/connectivityStore";
import { joinLabels } from "@/utils/text";

import { describeFinding } from "./describeFinding";

type FindingRevertButtonProps = {
  /** The applied proposal that the finding measured. */
  proposalId: string;
  reason: string;
  context: string;
  onPropose: (revert: RevertPrefill) => void;
};

function FindingRevertButton({ proposalId, reason, context, onPropose }: FindingRevertButtonProps) {
  const proposal = useProposalQuery(proposalId).data;
  const status = useRelatedChangesQuery(proposalId).data?.revert;
  if (!proposal?.campaignId || !status) return null;

  return (
    <RevertButton
      status={status}
      original={{ collection: "proposals", id: proposalId }}
      targetIds={buildTargetIds(proposal.campaignId, proposal)}
      revertedValues={proposal.after}
      reason={reason}
      context={context}
      onPropose={onPropose}
    />
  );
}

export interface FindingHandlers {
  onPropose: (finding: Finding) => void;
  onProposeRevert: (revert: RevertPrefill) => void;
  onSuppress: (finding: Finding) => void;
  onUnsuppress: (finding: Finding) => void;
  /** The finding whose unsuppression is in flight. */
  pendingFindingId: string | undefined;
}

type FindingButtonsProps = { finding: Finding; title: string; handlers: FindingHandlers; hasProposalLink: boolean };

export function FindingButtons({ finding, title, handlers, hasProposalLink }: FindingButtonsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { suggestedChange, openProposalId, allowedActions } = finding;
  const context = joinLabels(title, (finding.campaign ?? finding.account).name);
  const buildProps = (label: string) =>
    ({ label, accessibilityLabel: joinLabels(label, context), size: "small" }) as const;

  return (
    <Row isWrapping>
      {suggestedChange && (
        <Button
          {...buildProps(CHANGE_DEFINITIONS[suggestedChange.type].describeSuggestion(suggestedChange, finding.account))}
          variant="outline"
          icon={CHANGE_DEFINITIONS[suggestedChange.type].icon}
          isDisabled={isOffline}
          onPress={() => handlers.onPropose(finding)}
        />
      )}
      {!!finding.proposalId && (
        <FindingRevertButton
          proposalId={finding.proposalId}
          reason={describeFinding(finding).sentence}
          context={context}
          onPropose={handlers.onProposeRevert}
        />
      )}
      {hasProposalLink && !!openProposalId && !finding.proposalId && (
        <Button
          {...buildProps(t("findings.viewProposal"))}
          variant="outline"
          icon={Hourglass}
          onPress={() => router.push(`/proposals/${openProposalId}`)}
        />
      )}
      {allowedActions.includes("suppress") && (
        <Button
          {...buildProps(t("findings.snooze.open"))}
          variant="secondary"
          icon={AlarmClock}
          isDisabled={isOffline}
          onPress={() => handlers.onSuppress(finding)}
        />
      )}
      {allowedActions.includes("unsuppress") && (
        <Button
          {...buildProps(t("findings.unsnooze.action"))}
          variant="secondary"
          icon={AlarmClockOff}
          isDisabled={isOffline}
          isLoading={handlers.pendingFindingId === finding.id}
          onPress={() => handlers.onUnsuppress(finding)}
        />
      )}
    </Row>
  );
}
