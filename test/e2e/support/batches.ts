import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type { Schemas } from "../../../src/types/schemas";
import { type ApiSession, signIn } from "./apiSession";
import { clickButton } from "./forms";

/** Rejects the seed's open proposals, so that a test's own are the only ones. */
async function rejectOpenProposals({ api, orgId }: ApiSession): Promise<void> {
  for (const stateGroup of ["waiting", "to_apply"]) {
    const { data } = await api.get<Schemas["ProposalPage"]>("/proposals", { params: { orgId, stateGroup } });
    for (const { id } of data.items) await api.post(`/proposals/${id}/reject`, { note: "Replaced." });
  }
}

function buildChange({ dailyBudgetMinor }: Schemas["CampaignListItem"], index: number) {
  if (!dailyBudgetMinor || index % 4 === 1) {
    return {
      type: "pause",
      before: { status: "ACTIVE" },
      after: { status: "PAUSED" },
      reason: "ROAS is below target.",
    };
  }
  const after = { dailyBudgetMinor: dailyBudgetMinor * 1.2 };
  return { type: "set_daily_budget", before: { dailyBudgetMinor }, after, reason: "The budget runs out by noon." };
}

/** Replaces the open proposals with count waiting ones, each on another active campaign. */
export async function replaceOpenProposals(count: number): Promise<Schemas["ProposalDetail"][]> {
  await rejectOpenProposals(await signIn("approver"));
  const { api, orgId } = await signIn("member");
  const params = { orgId, deliveryStatus: "delivering", sort: "name", limit: 200 };
  const { data } = await api.get<Schemas["CampaignPage"]>("/campaigns", { params });
  // The seed leaves a proposal on "Basket Reminders" in applying.
  const campaigns = data.items.filter(({ name, account }) => account.readable && name !== "Basket Reminders");
  const proposals = [];
  for (const [index, campaign] of campaigns.slice(0, count).entries()) {
    const request = { id: randomUUID(), campaignId: campaign.id, ...buildChange(campaign, index) };
    proposals.push((await api.post("/proposals", request)).data);
  }
  return proposals;
}

export async function postBatch({ api, orgId }: ApiSession, action: string, proposals: { id: string }[]) {
  const request = { id: randomUUID(), orgId, action, proposalIds: proposals.map(({ id }) => id) };
  return (await api.post<Schemas["Batch"]>("/batches", request)).data;
}

export async function reviewAll(page: Page, count: number): Promise<void> {
  await clickButton(page, "Select");
  await clickButton(page, "Select all");
  await clickButton(page, `Review ${count} proposals`);
}
