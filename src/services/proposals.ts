import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import { isTransportError } from "./apiError";

export type Proposal = Schemas["Proposal"];
export type ProposalDetail = Schemas["ProposalDetail"];
export type ProposalAction = Proposal["allowedActions"][number];
export type ProposalState = Proposal["state"];
export type ChangeRequest = Schemas["ChangeRequest"];
/** The types that change an existing ad object. ProposalType also includes the campaign plan. */
export type ChangeType = ChangeRequest["type"];
export type ProposalType = Proposal["type"];
export type ChangeValues = Schemas["ChangeValue"];
export type TargetIdField = Extract<keyof ChangeRequest, `${string}Id`>;
/** Identifies the ad object that a change writes to. */
export type TargetIds = Pick<ChangeRequest, TargetIdField>;
export type Change = Pick<ChangeRequest, "type" | "before" | "after">;
export type StateGroup = "waiting" | "to_apply" | "decided";
export type ProposalCommand = { action: Exclude<ProposalAction, "reject"> } | { action: "reject"; note: string };

export interface ProposalFilter {
  stateGroup: StateGroup;
  /** Includes the accessible accounts outside the stored scope. */
  allAccounts: boolean;
  accountId?: string;
  proposedById?: string;
  type?: ProposalType;
  search?: string;
}

export async function fetchProposals(orgId: string, filter: ProposalFilter, cursor?: string) {
  return (await apiClient.get<Schemas["ProposalPage"]>("/proposals", { params: { orgId, ...filter, cursor } })).data;
}

export async function fetchProposers(orgId: string) {
  return (await apiClient.get<Schemas["ProposerPage"]>("/proposals/proposers", { params: { orgId } })).data.items;
}

export async function fetchOpenProposals(campaignId: string) {
  return (await apiClient.get<Schemas["ProposalPage"]>(`/campaigns/${campaignId}/open-proposals`)).data.items;
}

export async function fetchProposalCounts(orgId: string) {
  return (await apiClient.get<Schemas["ProposalCounts"]>("/proposals/counts", { params: { orgId } })).data;
}

export async function fetchProposal(proposalId: string) {
  return (await apiClient.get<ProposalDetail>(`/proposals/${encodeURIComponent(proposalId)}`)).data;
}

function hasRequestedValues(stored: ProposalDetail, request: ChangeRequest | Schemas["PlanRequest"]): boolean {
  const requestedValues = new Map(Object.entries(request.after));
  return (
    stored.reason === request.reason &&
    Object.entries(stored.after).every(([field, value]) => requestedValues.get(field) === value)
  );
}

/** If the response is lost, reads request.id to learn whether the server stored the proposal. */
export async function createProposal(request: ChangeRequest | Schemas["PlanRequest"]) {
  try {
    return (await apiClient.post<ProposalDetail>("/proposals", request)).data;
  } catch (error) {
    if (!isTransportError(error)) throw error;
    const stored = await fetchProposal(request.id).catch(() => null);
    // An earlier attempt with the same id can have stored values that the user has edited since.
    if (!stored || !hasRequestedValues(stored, request)) throw error;
    return stored;
  }
}

export async function sendProposalCommand(proposalId: string, command: ProposalCommand) {
  const body = command.action === "reject" ? { note: command.note } : undefined;
  const path = `/proposals/${proposalId}/${command.action.replaceAll("_", "-")}`;
  return (await apiClient.post<ProposalDetail>(path, body)).data;
}
