import { screen } from "expo-router/testing-library";

import type { MonthlyBudget } from "@/services/oversight";

import { fakeServer } from "../fakeServer/fakeServer";
import { addFinding } from "../fakeServer/resources/findings";
import { ACCOUNT, oversightState } from "../fakeServer/resources/oversight";
import { addProposal } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const SHARED_FIELDS = { adAccountId: "account-1", account: ACCOUNT, amount: 30_000, isOverrun: true };
const OVERRUN_TEXT = "That’s $2,500 over the monthly budget of $30,000.";

function addBudget(overrides: Partial<MonthlyBudget> = {}): void {
  oversightState.budgets.push({
    ...SHARED_FIELDS,
    lastDay: `${new Date().getFullYear()}-01-31`,
    spend: 12_000,
    spendReadAt: new Date().toISOString(),
    projectedSpend: 32_500,
    ...overrides,
  });
}

function addProjection(): void {
  oversightState.projections.push({ ...SHARED_FIELDS, before: 29_000, after: 32_500, approvedCount: 2 });
}

test("Today shows spend against the budget", async () => {
  addBudget();
  await renderApp("/today");

  expect(await screen.findByText("$12,000 of $30,000 spent")).toBeOnTheScreen();
});

test("Today shows the projection with its overrun", async () => {
  addBudget();
  await renderApp("/today");
  await screen.findByText("$12,000 of $30,000 spent");

  expect(screen.getByText("$32,500 projected by Jan 31")).toBeOnTheScreen();
  expect(screen.getByText("$2,500 over")).toBeOnTheScreen();
});

test("a month that is not imported is not shown as on track", async () => {
  addBudget({ spend: null, projectedSpend: null, isOverrun: false });
  await renderApp("/monthly-budgets");

  expect(await screen.findByText(/isn’t imported yet/)).toBeOnTheScreen();
  expect(screen.queryByText("On track")).toBeNull();
});

test("the method is explained on request", async () => {
  addBudget();
  await renderApp("/monthly-budgets");

  await pressButton("How it’s projected");

  expect(screen.getByText(/lifetime budget is spread evenly/)).toBeOnTheScreen();
});

test("an overrun finding opens the monthly budgets", async () => {
  addBudget();
  addFinding({ code: "budget_overrun", campaignId: null, campaign: null, suggestedChange: null });
  await renderApp("/findings");

  await pressButton(/^Heading over the monthly budget, Northpeak Outdoor/);

  expect(await screen.findByText("$12,000 of $30,000 spent")).toBeOnTheScreen();
});

test.each(["/proposals/proposal-1", "/batches/new?action=approve&ids=proposal-1"])(
  "%s says that the change would pass the budget",
  async (path) => {
    addProposal({ id: "proposal-1", batchAction: "approve" });
    addProjection();
    await renderApp(path);

    expect(await screen.findByLabelText("Projected spend goes from $29,000 to $32,500")).toBeOnTheScreen();
    expect(screen.getByText(OVERRUN_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/count 2 other approved changes/)).toBeOnTheScreen();
  },
);

test("the Propose sheet projects the typed amount", async () => {
  addProjection();
  await renderApp("/campaigns/campaign-1");
  await pressButton("Set daily budget");

  await fillField(/^New daily budget/, "1200");
  await advanceTime(400);

  expect(await screen.findByText(OVERRUN_TEXT)).toBeOnTheScreen();
  const request = fakeServer.getRequests("get", "/campaigns/{campaign_id}/budget-projection").pop();
  expect(request).toMatchObject({ query: { dailyBudgetMinor: 120_000 } });
});

test("a failed projection is reported on the proposal", async () => {
  fakeServer.failRoute("get", "/budget-projections", new FakeApiError(403, "permission_denied"));
  await renderApp(`/proposals/${addProposal().id}`);

  expect(await screen.findByText("Couldn’t load the month-end projection")).toBeOnTheScreen();
});
