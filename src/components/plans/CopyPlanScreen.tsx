import { useTranslation } from "react-i18next";

import { FormSkeleton } from "@/components/ui/FormSkeleton";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { useProposalQuery } from "@/hooks/useProposals";

import { NewPlanScreen } from "./NewPlanScreen";

/** A new plan that starts from the values of the plan proposalId. */
export function CopyPlanScreen({ proposalId }: { proposalId: string }) {
  const { t } = useTranslation();
  const query = useProposalQuery(proposalId);

  if (query.data) {
    const { adAccountId, plan, reason } = query.data;
    return <NewPlanScreen initialDraft={{ adAccountId, after: plan?.values, reason }} />;
  }
  return (
    <Screen header={<PageHeader hasBackButton eyebrow={t("plans.eyebrow")} title={t("plans.title")} />}>
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
