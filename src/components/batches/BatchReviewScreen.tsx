import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ListChecks from "lucide-react-native/icons/list-checks";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProposalProjection } from "@/components/monthlyBudgets/ProjectionSection";
import { CommandFailureNotice } from "@/components/proposals/CommandFailureNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { navigateBack, PageHeader } from "@/components/ui/PageHeader";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { DetailSkeleton } from "@/components/ui/skeletons";
import { useDeviceCheck } from "@/components/ui/useDeviceCheck";
import { useDeviceServices } from "@/device/DeviceServices";
import { type BatchCommand, useBatchSummaryQuery, useStartBatchMutation } from "@/hooks/useBatches";
import { isTransportError } from "@/services/apiError";
import type { BatchAction } from "@/services/batches";
import { deselectProposal, endSelection } from "@/stores/batchStore";
import { useIsOffline } from "@/stores/connectivityStore";

import { BudgetChangeHero } from "./BudgetChangeHero";
import { SummaryItems } from "./SummaryItems";

const ACTION_APPEARANCES = {
  approve: {
    icon: Check,
    titleKey: "batches.review.approveTitle",
    submitKey: "batches.review.approve",
    promptKey: "batches.review.approvePrompt",
  },
  apply: {
    icon: Send,
    titleKey: "batches.review.applyTitle",
    submitKey: "batches.review.apply",
    promptKey: "batches.review.applyPrompt",
  },
} as const;

export function buildReviewLink(action: BatchAction, proposalIds: string[]) {
  return { pathname: "/batches/new", params: { action, ids: proposalIds.join(",") } } as const;
}

export function BatchReviewScreen({ action, initialIds }: { action: BatchAction; initialIds: string[] }) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const runWithDeviceCheck = useDeviceCheck();
  const isOffline = useIsOffline();
  const [proposalIds, setProposalIds] = useState(initialIds);
  // One id for every attempt, so that a retry after a lost response cannot start a second batch.
  const [batchId] = useState(randomUUID);
  const mutation = useStartBatchMutation(batchId, action, proposalIds);
  const isStarting = mutation.isPending || !!mutation.data?.batch;
  const query = useBatchSummaryQuery(action, proposalIds, { isEnabled: proposalIds.length > 0 && !isStarting });
  const failure = mutation.data?.batch === null ? mutation.data : null;
  const isLocked = isStarting || !!failure?.isOutcomeUnknown;

  const { icon, titleKey, submitKey, promptKey } = ACTION_APPEARANCES[action];
  const items = query.data?.items.filter(({ proposal }) => proposalIds.includes(proposal.id)) ?? [];
  const validItems = items.filter(({ issue }) => issue === null);
  const skippedItems = items.filter(({ issue }) => issue !== null);
  const skippedProposalIds = skippedItems.map(({ proposal }) => proposal.id);
  const count = validItems.length;
  const header = <PageHeader hasBackButton eyebrow={t("batches.review.eyebrow")} title={t(titleKey)} />;

  function sendCommand(command: BatchCommand): void {
    mutation.mutate(command, {
      onSuccess: ({ batch }) => {
        if (!batch) return playHaptic("error");
        endSelection();
        router.replace(`/batches/${batch.id}`);
      },
    });
  }

  function removeProposal(proposalId: string): void {
    setProposalIds(proposalIds.filter((id) => id !== proposalId));
    deselectProposal(proposalId);
  }

  if (proposalIds.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ListChecks}
          title={t("batches.review.empty.title")}
          message={t("batches.review.empty.message")}
          action={{ label: t("batches.backToApprovals"), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const isNotStarted = failure && !failure.isOutcomeUnknown && isTransportError(failure.error);
  const footer = (
    <>
      {isNotStarted && <Notice tone="danger" message={t("batches.review.notStarted")} />}
      {failure && !isNotStarted && (
        <CommandFailureNotice
          error={failure.error}
          isOutcomeUnknown={failure.isOutcomeUnknown}
          onCheckAgain={() => sendCommand({ type: "check", error: failure.error })}
        />
      )}
      <Button
        size="large"
        icon={icon}
        label={t(submitKey, { count })}
        isLoading={isStarting}
        isDisabled={isOffline || failure?.isOutcomeUnknown || query.isPlaceholderData || count === 0}
        onPress={() =>
          void runWithDeviceCheck(t(promptKey, { count }), () => sendCommand({ type: "send", skippedProposalIds }))
        }
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      {!failure && <RefreshErrorNotice query={query} />}
      <BudgetChangeHero summary={query.data} />
      <SummaryItems
        title={t("batches.review.issues")}
        items={skippedItems}
        isDisabled={isLocked}
        onRemove={removeProposal}
      />
      <SummaryItems
        title={t("batches.review.changes", { count })}
        items={validItems}
        isApplyUnanswered={action === "apply" && isTransportError(failure?.error)}
        isDisabled={isLocked}
        onRemove={removeProposal}
      />
      <ProposalProjection proposalIds={validItems.map(({ proposal }) => proposal.id)} hasAdAccountNames />
      <Notice message={action === "apply" ? t("batches.review.applyNote") : t("batches.review.approveNote")} />
    </Screen>
  );
}
