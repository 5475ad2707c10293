import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type Campaign = Schemas["CampaignListItem"];
export type CampaignDetail = Schemas["CampaignDetail"];
export type AdSet = Schemas["AdSet"];

export interface CampaignFilter {
  accountId?: string;
  /** Without it, the server lists active and paused campaigns. */
  status?: "ACTIVE" | "PAUSED" | "ARCHIVED";
}

export async function fetchCampaigns(orgId: string, filter: CampaignFilter, cursor?: string) {
  return (await apiClient.get<Schemas["CampaignPage"]>("/campaigns", { params: { orgId, ...filter, cursor } })).data;
}

export async function fetchCampaign(campaignId: string) {
  return (await apiClient.get<CampaignDetail>(`/campaigns/${encodeURIComponent(campaignId)}`)).data;
}
