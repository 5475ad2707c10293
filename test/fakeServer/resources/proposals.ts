import { addHours } from "date-fns/addHours";

import type { ChangeRequest, ProposalDetail, ProposalState, StateGroup } from "@/services/proposals";
import type { Schemas } from "@/types/schemas";

import { CURRENT_USER, ORG_ID } from "../../support/identity";
import { findById, selectPage } from "../lookups";
import { defineRoute } from "../route";
import { defineState } from "../state";
import { buildCampaign } from "./campaigns";
import { organizationsState } from "./organizations";
import { buildPlanFields } from "./plans";

const maySpendUntilApplied = ({ type, state }: Partial<ProposalDetail>) => type === "pause" && state !== "applied";

function mayStillSpend({ type, state }: Partial<ProposalDetail>): boolean {
  return type === "pause" && (state === "failed" || state === "out_of_date" || state === "expired");
}

export function buildProposal(overrides: Partial<ProposalDetail> = {}): ProposalDetail {
  const campaign = buildCampaign();
  const proposedBy = overrides.proposedBy ?? { id: "user-2", name: "Milo Reyes" };
  const createdAt = new Date().toISOString();
  return {
    id: "proposal-1",
    orgId: ORG_ID,
    adAccountId: campaign.adAccountId,
    campaignId: campaign.id,
    adSetId: null,
    account: campaign.account,
    campaign: { name: campaign.name, externalId: campaign.externalId },
    adSet: null,
    type: "set_daily_budget",
    before: { dailyBudgetMinor: 100_000 },
    after: { dailyBudgetMinor: 125_000 },
    reason: "Sells out by noon.",
    proposedBy,
    source: "user",
    createdAt,
    expiresAt: addHours(createdAt, 24).toISOString(),
    state: "waiting",
    stateChangedAt: createdAt,
    decidedBy: null,
    decidedAt: null,
    decisionNote: null,
    isSelfApproved: false,
    appliedBy: null,
    appliedAt: null,
    assistantApplyAllowed: false,
    failureCode: null,
    failureMessage: null,
    allowedActions: ["approve", "reject"],
    batchAction: null,
    canProposeAgain: false,
    mayStillSpend: mayStillSpend(overrides),
    maySpendUntilApplied: maySpendUntilApplied(overrides),
    waitingFor: "approval",
    campaignWeek: null,
    adsManagerUrl: campaign.adsManagerUrl,
    plan: null,
    baselineDifferences: [],
    timeline: [{ kind: "created", actor: proposedBy, cause: null, createdAt }],
    ...overrides,
  };
}

export const proposalsState = defineState(() => ({ proposals: [] as ProposalDetail[] }));

export function addProposal(overrides: Partial<ProposalDetail> = {}): ProposalDetail {
  const proposal = buildProposal(overrides);
  proposalsState.proposals.push(proposal);
  return proposal;
}

export function storeChangeRequest({ id, type, before, after, reason, campaignId }: ChangeRequest): ProposalDetail {
  return addProposal({
    id,
    type,
    before,
    after,
    reason,
    campaignId,
    proposedBy: CURRENT_USER,
    allowedActions: ["withdraw"],
  });
}

function storePlanRequest({ id, reason, after }: Schemas["PlanRequest"]): ProposalDetail {
  return addProposal({ id, reason, ...buildPlanFields(after), proposedBy: CURRENT_USER, allowedActions: ["withdraw"] });
}

/** Moves a stored proposal to state. It then allows no action, unless changes lists some. */
export function setProposalState(id: string, state: ProposalState, changes: Partial<ProposalDetail> = {}) {
  const proposal = findById(proposalsState.proposals, id);
  return Object.assign(proposal, {
    state,
    allowedActions: [],
    batchAction: null,
    waitingFor: null,
    mayStillSpend: mayStillSpend({ type: proposal.type, state }),
    maySpendUntilApplied: maySpendUntilApplied({ type: proposal.type, state }),
    ...changes,
  });
}

function getStateGroup({ state }: ProposalDetail): StateGroup {
  if (state === "waiting") return "waiting";
  return state === "approved" ? "to_apply" : "decided";
}

function listProposals(stateGroup: StateGroup, allAccounts = false): ProposalDetail[] {
  const scopeAccountIds = allAccounts ? null : organizationsState.organizations[0]?.scopeAccountIds;
  return proposalsState.proposals.filter(
    (proposal) => getStateGroup(proposal) === stateGroup && (scopeAccountIds?.includes(proposal.adAccountId) ?? true),
  );
}

const countOutsideScope = (stateGroup: StateGroup) =>
  listProposals(stateGroup, true).length - listProposals(stateGroup).length;

export const routes = [
  defineRoute("get", "/proposals", ({ query }) =>
    selectPage(
      listProposals(query.stateGroup, query.allAccounts).filter(
        ({ type, reason }) => type === (query.type ?? type) && reason.includes(query.search ?? ""),
      ),
      query.cursor,
    ),
  ),
  defineRoute("get", "/campaigns/{campaign_id}/history", ({ pathParams, query }) =>
    selectPage(
      listProposals("decided", true).filter(({ campaignId }) => campaignId === pathParams.campaign_id),
      query.cursor,
    ),
  ),
  defineRoute("get", "/campaigns/{campaign_id}/open-proposals", ({ pathParams }) =>
    selectPage(
      proposalsState.proposals.filter(
        (proposal) => proposal.campaignId === pathParams.campaign_id && getStateGroup(proposal) !== "decided",
      ),
    ),
  ),
  defineRoute("get", "/proposals/proposers", () =>
    selectPage([...new Map(proposalsState.proposals.map(({ proposedBy }) => [proposedBy.id, proposedBy])).values()]),
  ),
  defineRoute("get", "/proposals/counts", () => ({
    waiting: listProposals("waiting").length,
    toApply: listProposals("to_apply").length,
    waitingInOtherAccounts: countOutsideScope("waiting"),
    toApplyInOtherAccounts: countOutsideScope("to_apply"),
  })),
  defineRoute("post", "/proposals", ({ body }) =>
    body.type === "campaign_plan" ? storePlanRequest(body) : storeChangeRequest(body),
  ),
  defineRoute("get", "/proposals/{proposal_id}", ({ pathParams }) =>
    findById(proposalsState.proposals, pathParams.proposal_id),
  ),
  defineRoute("post", "/proposals/{proposal_id}/approve", ({ pathParams }) =>
    setProposalState(pathParams.proposal_id, "approved", {
      decidedBy: CURRENT_USER,
      allowedActions: ["reject", "apply"],
      waitingFor: "apply",
    }),
  ),
  defineRoute("post", "/proposals/{proposal_id}/reject", ({ pathParams, body }) =>
    setProposalState(pathParams.proposal_id, "rejected", { decidedBy: CURRENT_USER, decisionNote: body.note }),
  ),
  defineRoute("post", "/proposals/{proposal_id}/withdraw", ({ pathParams }) =>
    setProposalState(pathParams.proposal_id, "withdrawn"),
  ),
  defineRoute("post", "/proposals/{proposal_id}/apply", ({ pathParams }) =>
    setProposalState(pathParams.proposal_id, "applied"),
  ),
];
