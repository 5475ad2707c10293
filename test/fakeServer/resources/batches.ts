import type { Batch, BatchItem, BatchSelection, BatchSummary } from "@/services/batches";

import { findById, selectPage } from "../lookups";
import { defineRoute } from "../route";
import { defineState } from "../state";
import { proposalsState, setProposalState } from "./proposals";

export const batchesState = defineState(() => ({
  batches: [] as Batch[],
  budgetChanges: [] as BatchSummary["budgetChanges"],
  /** By proposal id. */
  issues: {} as Record<string, BatchSummary["items"][number]["issue"]>,
}));

export function buildBatchItem(proposalId: string, overrides: Partial<BatchItem> = {}): BatchItem {
  const proposal = findById(proposalsState.proposals, proposalId);
  const { adsManagerUrl, mayStillSpend } = proposal;
  return {
    proposal,
    adsManagerUrl,
    mayStillSpend,
    status: "succeeded",
    refusalCode: null,
    waitReason: null,
    waitUntil: null,
    ...overrides,
  };
}

/** Stores a batch, or replaces the one with the same id. It is finished unless an item is pending. */
export function putBatch(id: string, action: Batch["action"], items: BatchItem[]): Batch {
  const now = new Date().toISOString();
  const finishedCount = items.filter(({ status }) => status !== "pending").length;
  const batch = {
    id,
    action,
    items,
    createdAt: now,
    finishedAt: finishedCount === items.length ? now : null,
    itemCount: items.length,
    finishedCount,
    succeededCount: items.filter(({ status }) => status === "succeeded").length,
  };
  batchesState.batches = [batch, ...batchesState.batches.filter((stored) => stored.id !== id)];
  return batch;
}

export function runBatch({ id, action, proposalIds }: BatchSelection & { id: string }): Batch {
  for (const proposalId of proposalIds) {
    if (action === "apply") setProposalState(proposalId, "applied");
    else setProposalState(proposalId, "approved", { allowedActions: ["apply"], batchAction: "apply" });
  }
  return putBatch(
    id,
    action,
    proposalIds.map((proposalId) => buildBatchItem(proposalId)),
  );
}

export const routes = [
  defineRoute("post", "/batches/summary", ({ body }) => ({
    items: body.proposalIds.map((id) => ({
      proposal: findById(proposalsState.proposals, id),
      issue: batchesState.issues[id] ?? null,
    })),
    budgetChanges: batchesState.budgetChanges,
    planCount: 0,
  })),
  defineRoute("post", "/batches", ({ body }) => runBatch(body)),
  defineRoute("get", "/batches", () => selectPage(batchesState.batches)),
  defineRoute("get", "/batches/{batch_id}", ({ pathParams }) => findById(batchesState.batches, pathParams.batch_id)),
];
