import type { Proposal } from "@/services/proposals";

type NamedReference = { id: string; name: string };

/** The filters of Approvals. They hold the names, so that their chips need no request. */
export interface QueueFilters {
  account?: NamedReference;
  proposer?: NamedReference;
  type?: Proposal["type"];
}

export const TYPE_LABEL_KEYS = {
  pause: "batch.filters.types.pause",
  resume: "batch.filters.types.resume",
  set_daily_budget: "batch.filters.types.budget",
  campaign_plan: "batch.filters.types.plan",
} as const;

export const hasFilters = (filters: QueueFilters): boolean => Object.values(filters).some(Boolean);
