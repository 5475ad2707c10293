import { screen } from "expo-router/testing-library";

import { buildAdSet, buildCampaign, campaignsState } from "../fakeServer/resources/campaigns";
import { renderApp, setAirplaneMode } from "../support/renderApp";

const CAMPAIGN_PATH = "/campaigns/campaign-1";

test("shows the budget", async () => {
  await renderApp(CAMPAIGN_PATH);

  expect(await screen.findByText("$1,000")).toBeOnTheScreen();
});

test("lists an ad set with its action", async () => {
  await renderApp(CAMPAIGN_PATH);
  await screen.findByText("$1,000");

  expect(screen.getByRole("button", { name: "Pause, Broad US" })).toBeOnTheScreen();
});

test("lists the ads", async () => {
  await renderApp(CAMPAIGN_PATH);
  await screen.findByText("$1,000");

  expect(screen.getByText("Snow video")).toBeOnTheScreen();
});

test("an unknown status is not shown as a known one", async () => {
  campaignsState.campaigns = [buildCampaign({ deliveryStatus: "not_delivering", deliveryCause: "unknown" })];

  await renderApp(CAMPAIGN_PATH);

  expect(await screen.findByText("Unknown status")).toBeOnTheScreen();
});

test("an ad set that is not delivering shows the cause", async () => {
  const adSet = buildAdSet({ deliveryStatus: "not_delivering", deliveryCause: "no_active_ad" });
  campaignsState.campaigns = [buildCampaign({ adSets: [adSet] })];

  await renderApp(CAMPAIGN_PATH);

  expect(await screen.findByText("No active ad")).toBeOnTheScreen();
});

test("offers only the actions that the server allows", async () => {
  campaignsState.campaigns = [buildCampaign({ status: "PAUSED", allowedActions: ["resume"], adSets: [] })];

  await renderApp(CAMPAIGN_PATH);

  expect(await screen.findByRole("button", { name: "Resume" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Pause|Set daily budget)$/ })).toBeNull();
});

test("says why a lifetime budget is read-only", async () => {
  campaignsState.campaigns = [
    buildCampaign({ dailyBudgetMinor: null, lifetimeBudgetMinor: 500_000, budgetReadOnlyReason: "lifetime_budget" }),
  ];

  await renderApp(CAMPAIGN_PATH);

  expect(await screen.findByText("A lifetime budget can only be changed in Ads Manager.")).toBeOnTheScreen();
});

test("offline, the propose buttons are disabled", async () => {
  await renderApp(CAMPAIGN_PATH);
  await screen.findByText("Snow video");

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Set daily budget" })).toBeDisabled();
});

test("an inaccessible campaign says that it is not available", async () => {
  await renderApp("/campaigns/other-tenant");

  expect(await screen.findByText("This isn’t available")).toBeOnTheScreen();
});
