import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { FormSkeleton } from "@/components/ui/skeletons";
import { showToast } from "@/components/ui/toast";
import { useDeviceServices } from "@/device/DeviceServices";
import { useCreateProposalMutation, useProposalQuery } from "@/hooks/useProposals";

import { PlanFormScreen } from "./PlanFormScreen";
import type { PlanPrefill } from "./planFormValues";

export function NewPlanScreen({ prefill }: { prefill?: PlanPrefill }) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const mutation = useCreateProposalMutation();
  // One id for every attempt, so that a retry after a lost response cannot create a second proposal.
  const [proposalId] = useState(randomUUID);

  function openProposal() {
    playHaptic("success");
    showToast({ title: t("proposalForm.sent"), message: t("proposalForm.sentMessage") });
    router.replace(`/proposals/${proposalId}`);
  }

  return (
    <PlanFormScreen
      prefill={prefill}
      submitLabel={t("proposalForm.submit")}
      onSubmit={(input) => mutation.mutateAsync({ ...input, id: proposalId, type: "campaign_plan" })}
      onSubmitted={openProposal}
    />
  );
}

/** A new plan that starts from the values of the plan proposalId. */
export function CopyPlanScreen({ proposalId }: { proposalId: string }) {
  const { t } = useTranslation();
  const query = useProposalQuery(proposalId);

  if (query.data) {
    const { adAccountId, plan, reason } = query.data;
    return <NewPlanScreen prefill={{ adAccountId, after: plan?.values, reason }} />;
  }
  return (
    <Screen header={<PageHeader hasBackButton eyebrow={t("plans.eyebrow")} title={t("plans.title")} />}>
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
