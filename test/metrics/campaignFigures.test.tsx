import { fireEvent, screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { buildCampaign, campaignsState } from "../fakeServer/resources/campaigns";
import { buildTotals, metricsState } from "../fakeServer/resources/metrics";
import { addProposal } from "../fakeServer/resources/proposals";
import { defineRoute } from "../fakeServer/route";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const getLastQuery = () => fakeServer.getRequests("get", "/campaigns").at(-1)?.query;

async function selectChoice(chipName: RegExp, choiceName: RegExp) {
  await pressButton(chipName);
  fireEvent.press(screen.getByRole("radio", { name: choiceName }));
  await advanceTime(10);
}

describe("Campaigns", () => {
  test("the metric is switchable", async () => {
    await renderApp("/campaigns");

    await selectChoice(/^Show metric/, /^CTR/);

    expect(await screen.findByText("1.80%")).toBeOnTheScreen();
  });

  test("a campaign with unreadable rows is marked as incomplete", async () => {
    const items = [{ ...buildCampaign(), metrics: buildTotals(), hasUnreadableRows: true }];
    fakeServer.overrideRoute(defineRoute("get", "/campaigns", () => ({ items, nextCursor: null })));

    await renderApp("/campaigns");

    expect(await screen.findByRole("button", { name: /Incomplete figures/ })).toBeOnTheScreen();
  });

  test("a zero denominator shows a dash", async () => {
    campaignsState.totalsById["campaign-1"] = buildTotals({ spend: 0, roas: null });

    await renderApp("/campaigns");

    expect(await screen.findByRole("button", { name: /ROAS: –/ })).toBeOnTheScreen();
  });

  test("a sort by spend requests one currency", async () => {
    await renderApp("/campaigns");

    await selectChoice(/^Sort by/, /^Spend/);

    expect(getLastQuery()).toMatchObject({ sort: "spend", direction: "desc", currency: "USD" });
  });

  test("a sort by spend uses the filtered account's currency", async () => {
    await renderApp("/campaigns");

    await selectChoice(/^Sort by/, /^Spend/);
    await selectChoice(/^Filter by account/, /Kissa Coffee/);

    expect(getLastQuery()).toMatchObject({ currency: "JPY" });
  });

  test("a sort by a ratio shows that ratio", async () => {
    await renderApp("/campaigns");

    await selectChoice(/^Sort by/, /^Cost per purchase/);

    expect(await screen.findByText("$20.50")).toBeOnTheScreen();
  });

  test("the search index is not loaded until search opens", async () => {
    await renderApp("/campaigns");
    await screen.findByText("Winter Boots");
    expect(fakeServer.getRequests("get", "/campaigns/index")).toHaveLength(0);

    fireEvent(screen.getByLabelText("Search campaigns"), "focus");
    await advanceTime(10);

    expect(fakeServer.getRequests("get", "/campaigns/index")).toHaveLength(1);
  });

  test("search finds a campaign beyond the first page, whatever its case and accents", async () => {
    campaignsState.campaigns = Array.from({ length: 30 }, (_, index) => buildCampaign({ id: `campaign-${index}` }));
    campaignsState.campaigns.push(buildCampaign({ id: "last", name: "Showroom München" }));
    await renderApp("/campaigns");

    await fillField("Search campaigns", " MUNCHEN ");

    expect(await screen.findByText("Showroom München")).toBeOnTheScreen();
  });

  test("a search without results says so", async () => {
    await renderApp("/campaigns");

    await fillField("Search campaigns", "zzzz");

    expect(await screen.findByText("No matching campaigns")).toBeOnTheScreen();
  });
});

describe("Campaign detail", () => {
  test("shows each ad's spend", async () => {
    await renderApp("/campaigns/campaign-1");

    expect(await screen.findByText("$512.25")).toBeOnTheScreen();
  });

  test.each([
    ["missing", /^Meta hasn’t sent the ads’ figures/],
    ["partial", /^The ads’ figures cover only part/],
    ["old", /^The ads’ figures are from Jan 5/],
  ] as const)("says that the ads' figures are %s", async (state, message) => {
    metricsState.report.adFigures = { state, readAt: state === "missing" ? null : "2027-01-05T12:00:00Z" };

    await renderApp("/campaigns/campaign-1");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("has no note on current ad figures", async () => {
    await renderApp("/campaigns/campaign-1");
    await screen.findByText("$512.25");

    expect(screen.queryByText(/ads’ figures/)).toBeNull();
  });

  test("does not show missing ad figures as zero", async () => {
    metricsState.report.adFigures = { state: "missing", readAt: null };
    metricsState.report.spendByAdId = {};

    await renderApp("/campaigns/campaign-1");
    await screen.findByText(/^Meta hasn’t sent/);

    expect(screen.queryByText(/^\$0(\.00)?$/)).toBeNull();
  });

  test("names the days of applied changes", async () => {
    metricsState.report.appliedChanges = [{ proposalId: "proposal-1", day: "2027-01-05" }];

    await renderApp("/campaigns/campaign-1");

    expect(await screen.findByText(/^Change applied: Jan 5/)).toBeOnTheScreen();
  });

  test("a history row opens its proposal", async () => {
    addProposal({ state: "applied", allowedActions: [] });
    await renderApp("/campaigns/campaign-1");

    await pressButton(/\$1,250.*Applied/);

    expect(screen).toHavePathname("/proposals/proposal-1");
  });

  test("a change can be proposed although the figures failed to load", async () => {
    fakeServer.failRoute("get", "/campaigns/{campaign_id}/metrics", "timeout");

    await renderApp("/campaigns/campaign-1");
    await screen.findByText("Couldn’t load this");

    expect(screen.getByRole("button", { name: "Set daily budget" })).toBeEnabled();
  });
});

test.each(["/approvals", "/proposals/proposal-1"])("%s shows the campaign's last 7 days", async (path) => {
  addProposal({ campaignWeek: buildTotals({ roas: 3.25 }) });

  await renderApp(path);

  expect(await screen.findByText("3.25×")).toBeOnTheScreen();
});

test.each(["/today", "/campaigns/campaign-1", "/proposals/proposal-1"])("%s warns of unreadable rows", async (path) => {
  addProposal({ campaignWeek: buildTotals() });
  metricsState.summary.hasUnreadableRows = true;
  metricsState.report.hasUnreadableRows = true;

  await renderApp(path);

  expect(await screen.findByText(/these figures may be too low/)).toBeOnTheScreen();
});
