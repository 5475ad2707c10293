import { AxiosError } from "axios";
import { fireEvent, screen } from "expo-router/testing-library";

import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import type { ChangeRequest } from "@/services/proposals";

import { fakeServer } from "../fakeServer/fakeServer";
import { buildAdSet, campaignsState } from "../fakeServer/resources/campaigns";
import { storeChangeRequest } from "../fakeServer/resources/proposals";
import { defineRoute, FakeApiError } from "../fakeServer/route";
import { fillField, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const getSentBodies = () => fakeServer.getRequests("post", "/proposals").map(({ body }) => body as ChangeRequest);
const submitSheet = () => pressButton("Send for approval");

async function openSheet(buttonName: string | RegExp, reason = "Stock is low.") {
  await renderApp("/campaigns/campaign-1");
  await pressButton(buttonName);
  await fillField("Reason", reason);
}

async function openBudgetSheet(amountText: string) {
  await openSheet("Set daily budget");
  await fillField("New daily budget", amountText);
}

test("sends a pause that expires in 24 hours", async () => {
  await openSheet("Pause", "  Stock is low. ");

  await submitSheet();

  expect(getSentBodies()).toEqual([
    {
      id: expect.any(String),
      type: "pause",
      campaignId: "campaign-1",
      before: { status: "ACTIVE" },
      after: { status: "PAUSED" },
      reason: "Stock is low.",
      expiresInHours: 24,
    },
  ]);
  expect(await screen.findByText("Sent for approval")).toBeOnTheScreen();
});

test.each([
  ["   ", "Give a reason, so the approver can decide."],
  ["x".repeat(2001), "Use at most 2,000 characters."],
])("refuses an empty or oversized reason (%#)", async (reason, message) => {
  await openSheet("Pause", reason);

  await submitSheet();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([]);
});

test("shows how it read the amount", async () => {
  await openBudgetSheet("1.234,50");

  expect(screen.getByText("Read as $1,234.50 per day.")).toBeOnTheScreen();
});

test("shows the change in percent", async () => {
  await openBudgetSheet("1.234,50");

  expect(screen.getByText("+23.5%")).toBeOnTheScreen();
});

test("an amount that cannot be read has no change in percent", async () => {
  await openBudgetSheet("1.234");

  expect(screen.getByLabelText("Daily budget: from $1,000 to –")).toBeOnTheScreen();
});

test("sends the amount in Meta's unit", async () => {
  await openBudgetSheet("1.234,50");

  await submitSheet();

  expect(getSentBodies()).toMatchObject([
    { before: { dailyBudgetMinor: 100_000 }, after: { dailyBudgetMinor: 123_450 } },
  ]);
});

test("an ad set's budget targets the ad set", async () => {
  campaignsState.campaigns[0].adSets = [buildAdSet({ dailyBudgetMinor: 4000, allowedActions: ["set_daily_budget"] })];
  await openSheet("Set daily budget, Broad US");

  fireEvent.press(screen.getByRole("radio", { name: "+20%" }));
  await submitSheet();

  expect(getSentBodies()).toMatchObject([
    { adSetId: "ad-set-1", before: { dailyBudgetMinor: 4000 }, after: { dailyBudgetMinor: 4800 } },
  ]);
});

test.each([
  ["1.234", /could mean thousands or decimals/],
  ["1,2000", /thousands separator needs exactly three digits/],
  ["12.3456", /at most two decimals/],
  ["€50", /budgets are in USD/],
  ["1000", /the current budget/],
  ["0.50", /minimum for this account is \$1 per day/],
  ["10000.01", /up to \$10,000 per day/],
])("refuses the amount %s with its cause", async (amountText, message) => {
  await openBudgetSheet(amountText);

  await submitSheet();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([]);
});

test("the server's threshold decides which budget needs a confirmation", async () => {
  campaignsState.campaigns[0].budgetLimits = {
    minMinor: 100,
    maxMinor: null,
    confirmAtOrAboveMinor: 150_000,
    confirmAtOrBelowMinor: 50_000,
    spendFloorMinor: null,
  };
  await openBudgetSheet("1500");

  await submitSheet();

  expect(await screen.findByText("That’s 1.5× the current budget")).toBeOnTheScreen();
});

test("a doubled budget is sent only after a confirmation", async () => {
  await openBudgetSheet("2000");

  await submitSheet();
  expect(getSentBodies()).toEqual([]);
  await pressButton("Propose $2,000");

  expect(getSentBodies()).toHaveLength(1);
});

test("a halved budget is sent only after a confirmation", async () => {
  await openBudgetSheet("500");

  await submitSheet();
  expect(await screen.findByText("That cuts the budget by 50%")).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([]);
  await pressButton("Propose $500");

  expect(getSentBodies()).toHaveLength(1);
});

test("a cut of less than half needs no confirmation", async () => {
  await openBudgetSheet("500.01");

  await submitSheet();

  expect(getSentBodies()).toHaveLength(1);
});

test.each([
  ["1", [1]],
  [" １６８ ", [168]],
  ["0", []],
  ["169", []],
  ["1.5", []],
])("a custom expiry of %j sends %j", async (hoursText, expected) => {
  await openSheet("Pause");
  fireEvent.press(screen.getByRole("radio", { name: "Custom" }));
  await fillField("Hours until it expires", hoursText);

  await submitSheet();

  expect(getSentBodies().map(({ expiresInHours }) => expiresInHours)).toEqual(expected);
});

test("a retry after a timeout repeats the same id and body", async () => {
  const restoreRoute = fakeServer.failRoute("post", "/proposals", "timeout");
  await openSheet("Pause");
  await submitSheet();
  await screen.findByText(/took too long/);

  restoreRoute();
  await submitSheet();

  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody).toEqual(firstBody);
});

test("a timeout after the server stored the proposal ends as sent", async () => {
  fakeServer.overrideRoute(
    defineRoute("post", "/proposals", ({ body }) => {
      storeChangeRequest(body as ChangeRequest);
      throw new AxiosError("timeout", AxiosError.ETIMEDOUT);
    }),
  );
  await openSheet("Pause");

  await submitSheet();

  expect(await screen.findByText("Sent for approval")).toBeOnTheScreen();
});

describe("after campaign_changed", () => {
  beforeEach(async () => {
    await openBudgetSheet("1200");
    campaignsState.campaigns[0].dailyBudgetMinor = 90_000;
    const error = new FakeApiError(409, "campaign_changed", { dailyBudgetMinor: 90_000 });
    const restoreRoute = fakeServer.failRoute("post", "/proposals", error);
    await submitSheet();
    restoreRoute();
  });

  test("the sheet shows the current budget", async () => {
    expect(await screen.findByText(/is now \$900/)).toBeOnTheScreen();
  });

  test("the next attempt starts from the current budget", async () => {
    await screen.findByText(/is now \$900/);

    await submitSheet();

    expect(getSentBodies()[1]).toMatchObject({ before: { dailyBudgetMinor: 90_000 }, reason: "Stock is low." });
  });
});

test("closing over typed text asks first and can keep it", async () => {
  await openSheet("Pause");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Stock is low.");
});

test("another screen can open it with a prefilled change and reason", async () => {
  const prefill = {
    type: "set_daily_budget",
    targetIds: { campaignId: "campaign-1" },
    after: { dailyBudgetMinor: 80_050 },
    reason: "ROAS fell.",
  } as const;
  await renderApp("/devices", { routes: { devices: () => <ProposeSheet prefill={prefill} onClose={jest.fn()} /> } });

  await submitSheet();

  expect(getSentBodies()).toMatchObject([{ after: { dailyBudgetMinor: 80_050 }, reason: "ROAS fell." }]);
});
