import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SectionErrorNotice } from "@/components/ui/SectionErrorNotice";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { useProposalImpactQuery } from "@/hooks/useImpact";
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

/** A plan has no earlier week to compare with, and so no impact checks. */
export function ProposalImpactSection({ proposal }: { proposal: Pick<Proposal, "id" | "type" | "state"> }) {
  if (proposal.state !== "applied" || proposal.type === "campaign_plan") return null;
  return <AppliedChangeImpact proposalId={proposal.id} />;
}
