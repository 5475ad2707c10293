import type { Page } from "@playwright/test";

import { signIn } from "./support/apiSession";
import { cancelDeviceCheck, confirmDeviceCheck, graphApi } from "./support/fakes";
import { recordApiRequests } from "./support/network";
import {
  CAMPAIGN_NAME,
  createApprovedProposal,
  createBudgetProposal,
  fetchProposalState,
  findCampaign,
  getProposalCard,
  moveExpiryToPast,
  NEW_BUDGET_MINOR,
} from "./support/proposals";
import { expect, test } from "./support/test";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function returnToApprovals(page: Page, tabName: string): Promise<void> {
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Approvals" }).click();
  await page.getByRole("tab", { name: tabName }).click();
}

async function pressApply(page: Page): Promise<void> {
  await getButton(page, "Apply").click();
  await confirmDeviceCheck(page);
}

test("acceptance 2: a member's pause appears under Waiting with its countdown", async ({ openApp }) => {
  const campaign = await findCampaign(await signIn("member"));
  const page = await openApp("member", `/campaigns/${campaign.id}`);

  await getButton(page, "Pause").click();
  await page.getByLabel("Reason").fill("The jackets are out of stock.");
  await page.getByRole("radio", { name: "4 hours", exact: true }).click();
  await getButton(page, "Send for approval").click();
  await expect(page.getByText("Sent for approval")).toBeVisible();
  await returnToApprovals(page, "Waiting");

  await expect(getProposalCard(page)).toContainText("The jackets are out of stock.");
  await expect(getProposalCard(page)).toContainText(/3h 5\dm left/);
  expect(await graphApi.getWrites()).toEqual([]);
});

test("acceptance 3: an approver cannot approve their own proposal", async ({ openApp }) => {
  const proposal = await createBudgetProposal("approver");

  const page = await openApp("approver", `/proposals/${proposal.id}`);

  await expect(getButton(page, "Withdraw")).toBeVisible();
  await expect(getButton(page, "Approve")).toBeHidden();
});

test("acceptance 4: an approval moves the proposal to To apply", async ({ openApp }) => {
  const proposal = await createBudgetProposal();
  const page = await openApp("approver", "/approvals");

  await getProposalCard(page).click();
  await getButton(page, "Approve").click();
  await confirmDeviceCheck(page);
  await expect(page.getByText("Approved and ready to apply")).toBeVisible();
  await returnToApprovals(page, "To apply");

  await expect(getProposalCard(page)).toContainText("Waiting to be applied");
  expect(await fetchProposalState(proposal.id)).toBe("approved");
});

test("acceptance 5: a cancelled device check makes no call", async ({ openApp }) => {
  const proposal = await createBudgetProposal();
  const page = await openApp("approver", `/proposals/${proposal.id}`);
  await getButton(page, "Approve").waitFor();
  const requests = recordApiRequests(page);

  await getButton(page, "Approve").click();
  await cancelDeviceCheck(page);

  expect(await fetchProposalState(proposal.id)).toBe("waiting");
  expect(requests.filter((request) => request.startsWith("POST /proposals"))).toEqual([]);
});

test("acceptance 6: Apply after the expiry shows Expired, and the proposal is in Decided", async ({ openApp }) => {
  const proposal = await createApprovedProposal();
  const page = await openApp("applier", `/proposals/${proposal.id}`);
  await getButton(page, "Apply").click();

  moveExpiryToPast(proposal.id);
  await confirmDeviceCheck(page);

  await expect(page.getByText("Expired", { exact: true })).toBeVisible();
  await returnToApprovals(page, "Decided");
  await expect(getProposalCard(page)).toContainText("Expired");
  expect(await graphApi.getWrites()).toEqual([]);
});

test("acceptance 7: an edit in Meta makes the proposal out of date, without a write", async ({ openApp }) => {
  const proposal = await createApprovedProposal();
  const campaign = await findCampaign(await signIn("member"));
  const page = await openApp("applier", `/proposals/${proposal.id}`);
  await getButton(page, "Apply").click();

  await graphApi.editObject("campaigns", campaign.externalId, { daily_budget: 90_000 });
  await confirmDeviceCheck(page);

  await expect(page.getByText("Out of date", { exact: true })).toBeVisible();
  await expect(page.getByText("From $850 to $900")).toBeVisible();
  expect(await graphApi.getWrites()).toEqual([]);
});

test("acceptance 8: Apply writes the approved budget once", async ({ openApp }) => {
  const proposal = await createApprovedProposal();
  const page = await openApp("applier", `/proposals/${proposal.id}`);

  await pressApply(page);

  await expect(page.getByText("Applied", { exact: true })).toBeVisible();
  expect(await graphApi.getWrites()).toMatchObject([
    { objectId: proposal.campaign.externalId, parameters: { daily_budget: String(NEW_BUDGET_MINOR) } },
  ]);
});

test("acceptance 9: the emergency stop refuses Apply while Today still loads", async ({ openApp }) => {
  const proposal = await createApprovedProposal();
  const adminPage = await openApp("admin", "/emergency-stop");
  await adminPage.getByRole("switch", { name: "Stop all writes" }).click();
  await getButton(adminPage, "Stop writes").click();
  await confirmDeviceCheck(adminPage);
  await adminPage.getByRole("heading", { name: "Writes stopped by admin" }).waitFor();
  const page = await openApp("applier", `/proposals/${proposal.id}`);

  await pressApply(page);

  await expect(page.getByText("Writes stopped by admin. Nothing was sent to Meta.")).toBeVisible();
  expect(await graphApi.getWrites()).toEqual([]);
  const summaryResponse = page.waitForResponse(/\/metrics\/summary/);
  await page.goto("/today");
  expect((await summaryResponse).ok()).toBe(true);
  await expect(page.getByText("vs. previous 7 days")).toBeVisible();
});

test("a budget edited in Meta is shown before the proposal can be sent", async ({ openApp }) => {
  const campaign = await findCampaign(await signIn("member"));
  const page = await openApp("member", `/campaigns/${campaign.id}`);
  await getButton(page, "Set daily budget").click();
  await page.getByLabel("New daily budget").fill("1.000,50");
  await page.getByLabel("Reason").fill("Demand is up.");
  await graphApi.editObject("campaigns", campaign.externalId, { daily_budget: 90_000 });

  await getButton(page, "Send for approval").click();
  await expect(page.getByText("The budget was changed in Meta and is now $900.")).toBeVisible();
  await getButton(page, "Send for approval").click();

  await page.getByRole("button", { name: "1 open proposal" }).click();
  await expect(page.getByLabel("Daily budget: from $900 to $1,000.50")).toBeVisible();
});

test("closing the propose sheet over a typed reason asks first", async ({ openApp }) => {
  const campaign = await findCampaign(await signIn("member"));
  const page = await openApp("member", `/campaigns/${campaign.id}`);
  await getButton(page, "Pause").click();
  await page.getByLabel("Reason").fill("Half a thought");

  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();
  await expect(page.getByLabel("Reason")).toHaveValue("Half a thought");

  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await expect(page.getByLabel("Reason")).toBeHidden();
});

test("the scope chosen after sign-in limits Approvals, which offers the other accounts", async ({ openApp }) => {
  const { account } = await createBudgetProposal();
  const page = await openApp({ ...(await signIn("approver")), orgId: null });
  await getButton(page, "Continue").click();
  await page.getByText("Connected to Meta").waitFor();
  await getButton(page, "Continue").click();
  await page.getByRole("checkbox", { name: account.name }).click();
  await page.getByRole("button", { name: /^Work on \d+ accounts/ }).click();
  await page.getByRole("tab", { name: "Approvals" }).click();

  await expect(page.getByText(/more proposals are in accounts you haven’t selected/)).toBeVisible();
  await expect(getProposalCard(page, CAMPAIGN_NAME)).toBeHidden();
  await getButton(page, "Show all accounts").click();
  await expect(getProposalCard(page, CAMPAIGN_NAME)).toBeVisible();
});
