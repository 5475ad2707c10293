import { useTranslation } from "react-i18next";

import { PlanFormScreen } from "@/components/plans/PlanFormScreen";
import { navigateBack, PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { FormSkeleton } from "@/components/ui/skeletons";
import { showToast } from "@/components/ui/toast";
import { useDraftQuery, useInvalidateAssistant } from "@/hooks/useAssistant";
import { useCreateProposalMutation } from "@/hooks/useProposals";
import { sendEditedDraft } from "@/services/assistant";

/** The plan form with the values of a draft. Submitting it sends that draft. */
export function PlanDraftScreen({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const query = useDraftQuery(draftId);
  const mutation = useCreateProposalMutation((request) => sendEditedDraft(draftId, request));
  const invalidateAssistant = useInvalidateAssistant();

  function returnToChat() {
    void invalidateAssistant();
    showToast({ title: t("proposalForm.sent"), message: t("proposalForm.sentMessage") });
    navigateBack();
  }

  if (query.data) {
    const { adAccountId, plan, reason } = query.data;
    return (
      <PlanFormScreen
        prefill={{ adAccountId, after: plan ?? undefined, reason }}
        submitLabel={t("proposalForm.submit")}
        onSubmit={(values) => mutation.mutateAsync({ ...values, id: draftId, type: "campaign_plan" })}
        onSubmitted={returnToChat}
      />
    );
  }
  return (
    <Screen header={<PageHeader hasBackButton eyebrow={t("plans.eyebrow")} title={t("plans.title")} />}>
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
