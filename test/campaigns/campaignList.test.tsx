import { fireEvent, screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { adAccountsState } from "../fakeServer/resources/adAccounts";
import { buildCampaign, campaignsState } from "../fakeServer/resources/campaigns";
import { buildTotals } from "../fakeServer/resources/metrics";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const getLastQuery = () => fakeServer.getRequests("get", "/campaigns").at(-1)?.query;

test("shows each spend in its account's currency", async () => {
  campaignsState.campaigns.push(buildCampaign({ id: "campaign-2", account: adAccountsState.accounts[1] }));
  campaignsState.totalsById["campaign-2"] = buildTotals({ spend: 5000 });

  await renderApp("/campaigns");

  expect(await screen.findByText("$840.50")).toBeOnTheScreen();
  expect(screen.getByText("¥5,000")).toBeOnTheScreen();
});

test("marks a campaign that has an open proposal", async () => {
  campaignsState.campaigns = [buildCampaign({ openProposalIds: ["proposal-1"] })];

  await renderApp("/campaigns");

  expect(await screen.findByText("1 proposal")).toBeOnTheScreen();
});

test("a row opens its campaign", async () => {
  await renderApp("/campaigns");

  await pressButton(/Winter Boots/);

  expect(screen).toHavePathname("/campaigns/campaign-1");
});

test("filters by account", async () => {
  await renderApp("/campaigns");

  await pressButton(/Filter by account/);
  fireEvent.press(screen.getByRole("radio", { name: /Kissa Coffee/ }));
  await advanceTime(10);

  expect(getLastQuery()).toMatchObject({ accountId: "account-2" });
});

test("a status without campaigns offers to clear the filter", async () => {
  await renderApp("/campaigns");

  fireEvent.press(await screen.findByRole("checkbox", { name: "Paused" }));
  await pressButton("Clear filters");

  expect(await screen.findByText("Winter Boots")).toBeOnTheScreen();
});

test("a campaign that has ended is shown as completed", async () => {
  campaignsState.campaigns = [buildCampaign({ deliveryStatus: "completed" })];

  await renderApp("/campaigns");

  expect(await screen.findByRole("button", { name: /Winter Boots.*, Completed,/ })).toBeOnTheScreen();
});

test("the Active filter omits a campaign that has ended", async () => {
  campaignsState.campaigns = [buildCampaign({ deliveryStatus: "completed" })];
  await renderApp("/campaigns");

  fireEvent.press(await screen.findByRole("checkbox", { name: "Active" }));

  expect(await screen.findByText("No matching campaigns")).toBeOnTheScreen();
});

test("a campaign that is not delivering shows the cause", async () => {
  campaignsState.campaigns = [buildCampaign({ deliveryStatus: "not_delivering", deliveryCause: "account_unpaid" })];

  await renderApp("/campaigns");

  expect(await screen.findByText("The ad account needs a payment")).toBeOnTheScreen();
});

test("a search result shows the delivery status", async () => {
  campaignsState.campaigns = [buildCampaign({ deliveryStatus: "not_delivering", deliveryCause: "no_active_ad" })];
  await renderApp("/campaigns");

  fireEvent.changeText(await screen.findByLabelText("Search campaigns"), "boots");

  expect(
    await screen.findByRole("button", { name: /Winter Boots.*, Not delivering, No active ad$/ }),
  ).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  campaignsState.campaigns = Array.from({ length: 21 }, (_, index) => buildCampaign({ id: `campaign-${index}` }));
  await renderApp("/campaigns");

  fireEvent((await screen.findAllByText("Winter Boots"))[0], "endReached");
  await advanceTime(10);

  expect(getLastQuery()).toMatchObject({ cursor: "20" });
});

test("a timeout offers a retry", async () => {
  const restoreRoute = fakeServer.failRoute("get", "/campaigns", "timeout");
  await renderApp("/campaigns");
  await screen.findByText("Couldn’t load this");

  restoreRoute();
  await pressButton("Try again");

  expect(await screen.findByText("Winter Boots")).toBeOnTheScreen();
});

test("offline, a list that was never loaded says so", async () => {
  await renderApp("/campaigns");
  await screen.findByText("Winter Boots");
  await setAirplaneMode(true);

  fireEvent.press(screen.getByRole("checkbox", { name: "Archived" }));

  expect(await screen.findByText("Not available offline")).toBeOnTheScreen();
});
