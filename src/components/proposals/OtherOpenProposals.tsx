import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { useOpenProposalsQuery } from "@/hooks/useProposals";

import { ProposalRow } from "./ProposalRow";
import { describeNextStep } from "./proposalStates";

type OtherOpenProposalsProps = { campaignId: string; excludedId: string; onOpen?: (proposalId: string) => void };

/** The waiting and approved proposals on a campaign, apart from excludedId. Renders nothing if there are none. */
export function OtherOpenProposals({ campaignId, excludedId, onOpen }: OtherOpenProposalsProps) {
  const { t } = useTranslation();
  const proposals = useOpenProposalsQuery(campaignId).data?.filter(({ id }) => id !== excludedId) ?? [];
  if (proposals.length === 0) return null;

  return (
    <Section variant="group" title={t("proposals.otherOpen.title")}>
      <ListCard>
        {proposals.map((proposal) => {
          const nextStep = describeNextStep(proposal);
          return (
            <ProposalRow
              key={proposal.id}
              proposal={proposal}
              isCampaignKnown
              hasReason
              note={nextStep ? { text: nextStep.label, tone: nextStep.tone ?? "neutral" } : undefined}
              onPress={onOpen && (() => onOpen(proposal.id))}
            />
          );
        })}
      </ListCard>
      <AppText variant="footnote" color="secondary">
        {t("proposals.otherOpen.note")}
      </AppText>
    </Section>
  );
}
