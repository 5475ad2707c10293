import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type ChangeImpact = Schemas["ChangeImpact"];
export type ImpactCheck = Schemas["ImpactCheck"];

const CAMPAIGN_PAGE_SIZE = 2;

export async function fetchCampaignImpacts(campaignId: string, cursor?: string) {
  const path = `/campaigns/${encodeURIComponent(campaignId)}/impact`;
  const params = { cursor, limit: CAMPAIGN_PAGE_SIZE };
  return (await apiClient.get<Schemas["ChangeImpactPage"]>(path, { params })).data;
}

/** Returns null for a plan, and for a change that is not applied. */
export async function fetchProposalImpact(proposalId: string): Promise<ChangeImpact | null> {
  return (await apiClient.get<Schemas["ChangeImpactPage"]>(`/proposals/${proposalId}/impact`)).data.items[0] ?? null;
}
