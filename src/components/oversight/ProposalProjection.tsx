import { useProposalProjectionsQuery } from "@/hooks/useOversight";

import { ProjectionSection } from "./ProjectionSection";

type ProposalProjectionProps = { proposalIds: string[]; hasAccountNames?: boolean };

export function ProposalProjection({ proposalIds, hasAccountNames }: ProposalProjectionProps) {
  return <ProjectionSection query={useProposalProjectionsQuery(proposalIds)} hasAccountNames={hasAccountNames} />;
}
