import type { BatchAction } from "@/services/batches";

export function buildReviewLink(action: BatchAction, proposalIds: string[]) {
  return { pathname: "/batches/new", params: { action, ids: proposalIds.join(",") } } as const;
}
