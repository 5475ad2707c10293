import { screen } from "expo-router/testing-library";

import type { Finding } from "@/services/findings";

import { fakeServer } from "../fakeServer/fakeServer";
import { addFinding, findingsState } from "../fakeServer/resources/findings";
import { FakeApiError } from "../fakeServer/route";
import { getSocket } from "../support/fakeSocket";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const ROAS_SENTENCE = "ROAS was 1.20× from Jan 7 to Jan 9, against 3.00× the week before.";
const SERVER_ERROR = new FakeApiError(500, "server_error");
const SUPPRESSED: Partial<Finding> = { suppressedUntil: "2099-01-01T12:00:00Z", allowedActions: ["unsuppress"] };

test.each<[string, string, Partial<Finding>]>([
  ["ROAS down 60%", ROAS_SENTENCE, {}],
  [
    "Spend without purchases",
    "Spent ¥48,000 from Jan 7 to Jan 9 without a single purchase.",
    { code: "spend_without_purchases", value: 48_000, account: { name: "Kissa", currency: "JPY", currencyOffset: 1 } },
  ],
  [
    "Spend up 150%",
    "Spent $250.00 on Jan 9, against $100.00 on an average day the week before.",
    { code: "spend_spike", value: 250, referenceValue: 100, firstDay: `${new Date().getFullYear()}-01-09` },
  ],
  [
    "Cost per purchase up 80%",
    "A purchase cost $18.00 from Jan 7 to Jan 9, against $10.00 the week before.",
    { code: "cost_per_purchase_spike", value: 18, referenceValue: 10 },
  ],
  [
    "Active without delivery",
    "No impressions since Jan 7. Until then it spent $90.00 a day.",
    { code: "no_delivery", value: 0, referenceValue: 90 },
  ],
  [
    "2 ads rejected",
    "Meta rejected “Snow video”. Misleading claim.",
    { code: "rejected_ads", value: 2, adName: "Snow video", reviewFeedback: "Misleading claim." },
  ],
  [
    "Low return",
    "ROAS: 1.20× from Jan 7 to Jan 9, below the rule’s 3.00×.",
    {
      kind: "alert",
      code: "alert_rule",
      rule: { name: "Low return", metric: "roas", comparison: "below", window: "3d" },
    },
  ],
])("states the numbers of “%s”", async (title, sentence, overrides) => {
  addFinding(overrides);

  await renderApp("/findings");

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

describe("Today without findings", () => {
  beforeEach(async () => {
    await renderApp("/today");
    await advanceTime(200);
  });

  test("has no Findings card", () => {
    expect(screen.queryByText("Findings")).not.toBeOnTheScreen();
  });

  test("shows a new finding after its event", async () => {
    addFinding();
    getSocket().receiveEvent("finding.changed", {});
    await advanceTime(200);

    expect(await screen.findByText(ROAS_SENTENCE)).toBeOnTheScreen();
  });
});

describe("Today with four findings", () => {
  beforeEach(async () => {
    for (let index = 0; index < 4; index += 1) addFinding();
    await renderApp("/today");
  });

  test("shows three", async () => {
    expect(await screen.findAllByText(ROAS_SENTENCE)).toHaveLength(3);
  });

  test("links to all of them", async () => {
    await screen.findAllByText(ROAS_SENTENCE);

    await pressButton("See all (4)");

    expect(screen).toHavePathname("/findings");
  });
});

test("Today reports a failed load instead of appearing to have no findings", async () => {
  fakeServer.failRoute("get", "/findings", SERVER_ERROR);

  await renderApp("/today");
  await advanceTime(10_000);

  expect(await screen.findByText("Couldn’t load the findings")).toBeOnTheScreen();
});

test("a finding opens its campaign", async () => {
  addFinding();
  await renderApp("/findings");

  await pressButton(/^ROAS down 60%, Winter Boots/);

  expect(screen).toHavePathname("/campaigns/campaign-1");
});

test("Propose prefills the budget and the reason", async () => {
  addFinding();
  await renderApp("/findings");

  await pressButton(/^Propose \$800 a day/);
  await screen.findByDisplayValue("800");
  await pressButton("Send for approval");

  expect(fakeServer.getRequests("post", "/proposals")[0].body).toMatchObject({
    campaignId: "campaign-1",
    after: { dailyBudgetMinor: 80_000 },
    reason: ROAS_SENTENCE,
  });
});

test("a finding with an open proposal links to it", async () => {
  addFinding({ openProposalId: "proposal-1", suggestedChange: null });
  await renderApp("/findings");

  await pressButton(/^View proposal/);

  expect(screen).toHavePathname("/proposals/proposal-1");
});

describe("Snooze", () => {
  beforeEach(async () => {
    addFinding();
    await renderApp("/findings");
    await pressButton(/^Snooze, /);
    await pressButton("Snooze for 3 days");
  });

  test("removes the finding from the list", async () => {
    expect(await screen.findByText("Nothing needs attention")).toBeOnTheScreen();
  });

  test("sends the period", async () => {
    await screen.findByText("Nothing needs attention");

    expect(fakeServer.getRequests("post", "/findings/{finding_id}/suppress")[0].body).toEqual({ dayCount: 3 });
  });
});

test("a failed snooze keeps the sheet open with the error", async () => {
  addFinding();
  fakeServer.failRoute("post", "/findings/{finding_id}/suppress", SERVER_ERROR);
  await renderApp("/findings");

  await pressButton(/^Snooze, /);
  await pressButton("Snooze for 3 days");

  expect(await screen.findByRole("button", { name: "Snooze for 3 days" })).toBeEnabled();
  expect(screen.getByText(/went wrong/)).toBeOnTheScreen();
});

describe("Campaign detail with a snoozed finding", () => {
  beforeEach(async () => {
    addFinding(SUPPRESSED);
    await renderApp("/campaigns/campaign-1");
  });

  test("shows the end of the snooze", async () => {
    expect(await screen.findByText(/^Snoozed until/)).toBeOnTheScreen();
  });

  test("can end the snooze", async () => {
    await screen.findByText(/^Snoozed until/);

    await pressButton(/^End snooze/);

    expect(await screen.findByRole("button", { name: /^Snooze, / })).toBeOnTheScreen();
    expect(findingsState.findings[0].suppressedUntil).toBeNull();
  });
});

test("offline, a finding's actions are disabled", async () => {
  addFinding();
  await renderApp("/findings");
  await screen.findByText(ROAS_SENTENCE);

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: /^Propose/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: /^Snooze, / })).toBeDisabled();
});
