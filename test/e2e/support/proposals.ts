import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type { Schemas } from "../../../src/types/schemas";
import { type ApiSession, type Role, signIn } from "./apiSession";
import { runSql } from "./database";
import { getEnvironment } from "./environment";

/** An active campaign with a daily budget of $850 and no seeded proposal. */
export const CAMPAIGN_NAME = "Down Jackets | Prospecting";
export const NEW_BUDGET_MINOR = 100_000;

export async function findCampaign(
  { api, orgId }: ApiSession,
  name = CAMPAIGN_NAME,
): Promise<Schemas["CampaignListItem"]> {
  const { data } = await api.get<Schemas["CampaignPage"]>("/campaigns", { params: { orgId, limit: 200 } });
  const campaign = data.items.find((candidate) => candidate.name === name);
  if (!campaign) throw new Error(`The seed has no campaign with name=${name}`);
  return campaign;
}

export async function findProposal(
  { api, orgId }: ApiSession,
  state: string,
  type?: string,
): Promise<Schemas["Proposal"]> {
  const stateGroup = { waiting: "waiting", approved: "to_apply" }[state] ?? "decided";
  const { data } = await api.get<Schemas["ProposalPage"]>("/proposals", { params: { orgId, stateGroup, limit: 200 } });
  const proposal = data.items.find((candidate) => candidate.state === state && (!type || candidate.type === type));
  if (!proposal) throw new Error(`The seed has no proposal with state=${state} type=${type}`);
  return proposal;
}

export async function createBudgetProposal(proposer: Role = "member"): Promise<Schemas["ProposalDetail"]> {
  const session = await signIn(proposer);
  const campaign = await findCampaign(session);
  const { data } = await session.api.post("/proposals", {
    id: randomUUID(),
    type: "set_daily_budget",
    campaignId: campaign.id,
    before: { dailyBudgetMinor: campaign.dailyBudgetMinor },
    after: { dailyBudgetMinor: NEW_BUDGET_MINOR },
    reason: "The cold spell is lifting demand.",
  });
  return data;
}

export async function createApprovedProposal(): Promise<Schemas["ProposalDetail"]> {
  const { id } = await createBudgetProposal();
  return (await (await signIn("approver")).api.post(`/proposals/${id}/approve`)).data;
}

export async function fetchProposalState(proposalId: string): Promise<string> {
  return (await (await signIn("admin")).api.get(`/proposals/${proposalId}`)).data.state;
}

export async function stopWrites(): Promise<void> {
  const { api, orgId } = await signIn("admin");
  await api.post(`/orgs/${orgId}/stop`, { writeStopped: true });
}

/** Stands in for the passing of time. expires_at is immutable, so its trigger is off for this one transaction. */
export function moveExpiryToPast(proposalId: string): void {
  runSql(
    getEnvironment().databaseName,
    `ALTER TABLE proposals DISABLE TRIGGER proposals_immutable_change;
     UPDATE proposals SET expires_at = now() - interval '1 second' WHERE id = '${proposalId}';
     ALTER TABLE proposals ENABLE TRIGGER proposals_immutable_change`,
  );
}

/** Returns the cards in Approvals whose accessible name starts with campaignName. */
export const getProposalCard = (page: Page, campaignName = CAMPAIGN_NAME) =>
  page.getByRole("button", { name: `${campaignName}, ` }).filter({ visible: true });
