import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import type { ChangeValues, createProposal, ProposalDetail, TargetIds } from "./proposals";

export type ExternalChange = Schemas["ExternalChange"];
export type RevertStatus = Schemas["RevertStatus"];
export type MonthlyBudget = Schemas["MonthlyBudget"];
export type ChangeProjection = Schemas["ChangeProjection"];

export interface ExternalChangeFilter {
  state: "open" | "all";
  /** Lists one campaign, whatever the scope. */
  campaignId?: string;
  /** Includes the accessible accounts outside the stored scope. */
  allAccounts?: boolean;
  limit?: number;
}

/** The change that a revert undoes. */
export interface RevertOriginal {
  collection: "proposals" | "external-changes";
  id: string;
}

export async function fetchExternalChanges(orgId: string, filter: ExternalChangeFilter, cursor?: string) {
  const params = { orgId, ...filter, cursor };
  return (await apiClient.get<Schemas["ExternalChangePage"]>("/external-changes", { params })).data;
}

export async function acknowledgeExternalChange(changeId: string) {
  await apiClient.post(`/external-changes/${changeId}/acknowledge`);
}

export async function createRevert({ collection, id }: RevertOriginal, request: Parameters<typeof createProposal>[0]) {
  return (await apiClient.post<ProposalDetail>(`/${collection}/${id}/revert`, request)).data;
}

export async function fetchRelatedChanges(proposalId: string) {
  return (await apiClient.get<Schemas["RelatedChanges"]>(`/proposals/${proposalId}/related-changes`)).data;
}

export async function fetchMonthlyBudgets(orgId: string, limit?: number, cursor?: string) {
  const params = { orgId, limit, cursor };
  return (await apiClient.get<Schemas["MonthlyBudgetPage"]>("/monthly-budgets", { params })).data;
}

export async function fetchProposalProjections(orgId: string, proposalIds: string[]) {
  const params = { orgId, proposalIds: proposalIds.join(",") };
  return (await apiClient.get<Schemas["ChangeProjectionPage"]>("/budget-projections", { params })).data.items;
}

export async function fetchPreviewProjections({ campaignId, ...nestedIds }: TargetIds, after: ChangeValues) {
  const params = { ...nestedIds, ...after };
  const path = `/campaigns/${campaignId}/budget-projection`;
  return (await apiClient.get<Schemas["ChangeProjectionPage"]>(path, { params })).data.items;
}
