import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/showToast";
import { useDeviceServices } from "@/device/DeviceServicesContext";
import { useCreateProposalMutation } from "@/hooks/useProposals";

import { PlanFormScreen } from "./PlanFormScreen";
import type { InitialPlanDraft } from "./planFormValues";

export function NewPlanScreen({ initialDraft }: { initialDraft?: InitialPlanDraft }) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const mutation = useCreateProposalMutation();
  // One id for every attempt, so that a retry after a lost response cannot create a second proposal.
  const [proposalId] = useState(randomUUID);

  function openProposal() {
    playHaptic("success");
    showToast({ title: t("proposals.propose.sent"), message: t("proposals.propose.sentMessage") });
    router.replace(`/proposals/${proposalId}`);
  }

  return (
    <PlanFormScreen
      initialDraft={initialDraft}
      submitLabel={t("proposals.propose.submit")}
      onSubmit={(draft) => mutation.mutateAsync({ ...draft, id: proposalId, type: "campaign_plan" })}
      onSubmitted={openProposal}
    />
  );
}
