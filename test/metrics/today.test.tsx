import { fireEvent, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { fakeServer } from "../fakeServer/fakeServer";
import { buildTotals, buildTrend, metricsState } from "../fakeServer/resources/metrics";
import { addProposal } from "../fakeServer/resources/proposals";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const getSummaryRequests = () => fakeServer.getRequests("get", "/metrics/summary");

test("the app starts on Today", async () => {
  await renderApp("/");

  expect(await screen.findByText("$840.50")).toBeOnTheScreen();
});

test("shows the change against the previous period", async () => {
  await renderApp("/today");

  expect(await screen.findByText("+25%")).toBeOnTheScreen();
  expect(screen.getByText("−20%")).toBeOnTheScreen();
});

test("today shows yesterday's total instead of a change", async () => {
  metricsState.summary.comparison = null;
  await renderApp("/today");

  fireEvent.press(await screen.findByRole("radio", { name: "Today" }));

  expect(await screen.findByText("So far today. All of yesterday: $130.00")).toBeOnTheScreen();
});

test("a ratio with a zero denominator is a dash", async () => {
  metricsState.summary.totals = buildTotals({ purchases: 0, costPerPurchase: null });
  await renderApp("/today");
  await screen.findByText("$840.50");

  expect(screen.getByText("–")).toBeOnTheScreen();
});

test("a period that was not read shows no amount", async () => {
  Object.assign(metricsState.summary, { totals: null, comparison: null, trend: buildTrend([null, null]) });

  await renderApp("/today");

  expect(await screen.findByText("Not read from Meta yet")).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
});

test("the currency switch requests that currency", async () => {
  await renderApp("/today");

  await pressButton("Currency: USD");
  fireEvent.press(screen.getByRole("radio", { name: /JPY/ }));
  await advanceTime(10);

  expect(getSummaryRequests().at(-1)?.query).toMatchObject({ currency: "JPY" });
});

test("the trend's summary does not rank missing or partial days", async () => {
  metricsState.summary.trend = buildTrend([null, 110, 90, 5]);
  metricsState.summary.trend[3].isPartial = true;

  await renderApp("/today");

  expect(await screen.findByText(/^Lowest: \$90.00 on Jan 5/)).toBeOnTheScreen();
});

test("a screen reader steps through the trend's days", async () => {
  await renderApp("/today");
  const chart = await screen.findByRole("adjustable");

  for (const actionName of ["decrement", "decrement", "decrement"]) {
    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName } });
  }

  expect(chart).toHaveAccessibilityValue({ text: /^Jan 7.*\$120.00$/ });
});

test("the To apply shortcut opens that tab", async () => {
  addProposal({ state: "approved" });
  await renderApp("/today");

  await pressButton("To apply, 1");

  expect(await screen.findByText("Sells out by noon.")).toBeOnTheScreen();
});

test("the coverage line counts the covered accounts", async () => {
  Object.assign(metricsState.summary.coverage, { accountCount: 8, coveredAccountCount: 7 });

  await renderApp("/today");

  expect(await screen.findByRole("link", { name: /^7 of 8 accounts, as of / })).toBeOnTheScreen();
});

test("pull to refresh asks for a sync", async () => {
  await renderApp("/today");
  await screen.findByText("$840.50");

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime(10);

  expect(fakeServer.getRequests("post", "/orgs/{org_id}/sync")).toHaveLength(1);
});

test("the import's progress disappears when it is complete", async () => {
  const { coverage } = metricsState.summary;
  metricsState.summary.coverage = { ...coverage, isSyncing: true, backfillProgress: 0.4 };
  await renderApp("/today");
  await screen.findByText("40%");

  metricsState.summary.coverage = coverage;
  await advanceTime(5100);

  expect(screen.queryByText("Importing 90 days from Meta")).toBeNull();
});

test("a routine sync causes no polling", async () => {
  metricsState.summary.coverage.isSyncing = true;
  await renderApp("/today");
  await screen.findByText("$840.50");

  await advanceTime(11_000);

  expect(getSummaryRequests()).toHaveLength(1);
});

test("a scope without accounts offers to choose some", async () => {
  Object.assign(metricsState.summary, { currency: null, currencies: [] });

  await renderApp("/today");

  expect(await screen.findByRole("button", { name: "Choose ad accounts" })).toBeOnTheScreen();
});

test("a timeout offers a retry", async () => {
  const restoreRoute = fakeServer.failRoute("get", "/metrics/summary", "timeout");
  await renderApp("/today");
  await screen.findByText("Couldn’t load this");

  restoreRoute();
  await pressButton("Try again");

  expect(await screen.findByText("$840.50")).toBeOnTheScreen();
});

test("offline, an uncached period does not show another period's figures", async () => {
  await renderApp("/today");
  await screen.findByText("$840.50");
  await setAirplaneMode(true);

  fireEvent.press(screen.getByRole("radio", { name: "30 days" }));

  expect(await screen.findByText("Not available offline")).toBeOnTheScreen();
  expect(screen.queryByText("$840.50")).toBeNull();
});
