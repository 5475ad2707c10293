import type { Batch, BatchItem, BatchSummary } from "@/services/batches";
import type { Schemas } from "@/types/schemas";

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
    skippedCount: items.filter(({ refusalCode }) => refusalCode === "batch_item_skipped").length,
  };
  batchesState.batches = [batch, ...batchesState.batches.filter((stored) => stored.id !== id)];
  return batch;
}

export function runBatch({ id, action, proposalIds, skippedProposalIds = [] }: Schemas["BatchRequest"]): Batch {
  const items = proposalIds.map((proposalId) => {
    if (skippedProposalIds.includes(proposalId)) {
      return buildBatchItem(proposalId, { status: "refused", refusalCode: "batch_item_skipped" });
    }
    if (action === "apply") setProposalState(proposalId, "applied");
    else setProposalState(proposalId, "approved", { allowedActions: ["apply"], batchAction: "apply" });
    return buildBatchItem(proposalId);
  });
  return putBatch(id, action, items);
}

function buildSummaryItem(proposalId: string): BatchSummary["items"][number] {
  const proposal = findById(proposalsState.proposals, proposalId);
  const { adsManagerUrl, maySpendUntilApplied } = proposal;
  return { proposal, adsManagerUrl, maySpendUntilApplied, issue: batchesState.issues[proposalId] ?? null };
}

export const routes = [
  defineRoute("post", "/batches/summary", ({ body }) => ({
    items: body.proposalIds.map(buildSummaryItem),
    budgetChanges: batchesState.budgetChanges,
    planCount: 0,
  })),
  defineRoute("post", "/batches", ({ body }) => runBatch(body)),
  defineRoute("get", "/batches", () => selectPage(batchesState.batches)),
  defineRoute("get", "/batches/{batch_id}", ({ pathParams }) => findById(batchesState.batches, pathParams.batch_id)),
];
