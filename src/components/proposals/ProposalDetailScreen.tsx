import { useTranslation } from "react-i18next";

import { DetailSkeleton } from "@/components/ui/DetailSkeleton";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { useProposalQuery } from "@/hooks/useProposals";
import { hasErrorCode } from "@/services/apiError";

import { ProposalDetailView } from "./ProposalDetailView";

export function ProposalDetailScreen({ proposalId }: { proposalId: string }) {
  const { t } = useTranslation();
  const query = useProposalQuery(proposalId);

  if (query.data && !hasErrorCode(query.error, "not_found")) {
    return <ProposalDetailView key={proposalId} proposal={query.data} query={query} />;
  }
  return (
    <Screen header={<PageHeader hasBackButton title={t("proposals.detail.title")} />}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}
