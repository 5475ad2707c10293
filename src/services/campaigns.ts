import type { paths } from "@/types/api";
import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import type { Period } from "./metrics";

const HISTORY_PAGE_SIZE = 5;

export type Campaign = Schemas["CampaignListItem"];
export type CampaignIndexEntry = Schemas["CampaignIndexEntry"];
export type CampaignDetail = Schemas["CampaignDetail"];
export type AdSet = Schemas["AdSet"];
export type DeliveryStatus = Campaign["deliveryStatus"];
export type Delivery = Pick<Campaign, "deliveryStatus" | "deliveryCause">;

export interface CampaignFilter {
  accountId?: string;
  /** Without it, the server omits archived and deleted campaigns. */
  deliveryStatus?: DeliveryStatus;
}

export type CampaignSort = NonNullable<paths["/campaigns"]["get"]["parameters"]["query"]["sort"]>;

export interface CampaignOrder {
  sort: CampaignSort;
  direction: "asc" | "desc";
}

export interface CampaignListQuery extends CampaignFilter, CampaignOrder {
  period: Period;
  /** A sort by an amount lists one currency. */
  currency?: string;
}

export async function fetchCampaigns(orgId: string, query: CampaignListQuery, cursor?: string) {
  return (await apiClient.get<Schemas["CampaignPage"]>("/campaigns", { params: { orgId, ...query, cursor } })).data;
}

export async function fetchCampaign(campaignId: string) {
  return (await apiClient.get<CampaignDetail>(`/campaigns/${encodeURIComponent(campaignId)}`)).data;
}

export async function fetchCampaignIndex(orgId: string) {
  return (await apiClient.get<Schemas["CampaignIndex"]>("/campaigns/index", { params: { orgId } })).data.items;
}

export async function fetchCampaignHistory(campaignId: string, cursor?: string) {
  const path = `/campaigns/${encodeURIComponent(campaignId)}/history`;
  return (await apiClient.get<Schemas["ProposalPage"]>(path, { params: { cursor, limit: HISTORY_PAGE_SIZE } })).data;
}
