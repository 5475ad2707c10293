import { useTranslation } from "react-i18next";

import { PROPOSAL_DEFINITIONS } from "@/components/changes/changeDefinitions";
import { Column, Row } from "@/components/ui/layout";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { Section } from "@/components/ui/Section";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { useProposalImpactQuery } from "@/hooks/useMetrics";
import type { Proposal } from "@/services/proposals";

import { ImpactChecks } from "./ImpactChecks";

const CARD_SKELETON = (
  <Column isFlexible>
    <Skeleton height={168} radius="card" />
  </Column>
);

function AppliedChangeImpact({ proposalId }: { proposalId: string }) {
  const { t } = useTranslation();
  const query = useProposalImpactQuery(proposalId);
  if (!query.data && !query.isPending) return <SectionErrorNotice query={query} title={t("impact.loadFailed")} />;

  return (
    <Section title={t("impact.title")}>
      {query.data ? (
        <ImpactChecks impact={query.data} />
      ) : (
        <SkeletonGroup>
          <Row gap="md">
            {CARD_SKELETON}
            {CARD_SKELETON}
          </Row>
        </SkeletonGroup>
      )}
    </Section>
  );
}

export function ProposalImpactSection({ proposal }: { proposal: Pick<Proposal, "id" | "type" | "state"> }) {
  if (proposal.state !== "applied" || !PROPOSAL_DEFINITIONS[proposal.type].hasImpactChecks) return null;
  return <AppliedChangeImpact proposalId={proposal.id} />;
}
