import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type MetricsSummary = Schemas["MetricsSummary"];
export type CampaignReport = Schemas["CampaignReport"];
export type Totals = Schemas["Totals"];
export type TrendPoint = Schemas["TrendPoint"];
export type Period = MetricsSummary["period"];
export type PeriodReport = Pick<
  MetricsSummary,
  "period" | "firstDay" | "lastDay" | "totals" | "comparison" | "trend" | "hasUnreadableRows"
>;
export type ChangeImpact = Schemas["ChangeImpact"];
export type ImpactCheck = Schemas["ImpactCheck"];
const IMPACT_PAGE_SIZE = 2;

/** The server chooses the currency if currency is undefined or not in scope. */
export async function fetchSummary(orgId: string, period: Period, currency: string | undefined) {
  return (await apiClient.get<MetricsSummary>("/metrics/summary", { params: { orgId, period, currency } })).data;
}

export async function fetchCampaignReport(campaignId: string, period: Period) {
  const path = `/campaigns/${encodeURIComponent(campaignId)}/metrics`;
  return (await apiClient.get<CampaignReport>(path, { params: { period } })).data;
}

export async function postSyncRequest(orgId: string): Promise<void> {
  await apiClient.post(`/orgs/${orgId}/sync`);
}

export async function fetchCampaignImpacts(campaignId: string, cursor?: string) {
  const path = `/campaigns/${encodeURIComponent(campaignId)}/impact`;
  const params = { cursor, limit: IMPACT_PAGE_SIZE };
  return (await apiClient.get<Schemas["ChangeImpactPage"]>(path, { params })).data;
}

/** Returns null for a plan, and for a change that is not applied. */
export async function fetchProposalImpact(proposalId: string): Promise<ChangeImpact | null> {
  return (await apiClient.get<Schemas["ChangeImpactPage"]>(`/proposals/${proposalId}/impact`)).data.items[0] ?? null;
}
