import { fireEvent, screen } from "expo-router/testing-library";

import type { ChangeRequest } from "@/services/proposals";

import { fakeServer } from "../fakeServer/fakeServer";
import { campaignsState } from "../fakeServer/resources/campaigns";
import { addFinding } from "../fakeServer/resources/findings";
import { oversightState } from "../fakeServer/resources/oversight";
import { addProposal } from "../fakeServer/resources/proposals";
import { getSocket } from "../support/fakeSocket";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const getSentBodies = () => fakeServer.getRequests("post", "/proposals").map(({ body }) => body as ChangeRequest);
const buildNoticeText = (before: string, after: string) =>
  `Daily budget: from ${before} to ${after}. Check that your proposal still fits.`;

function setBudget(dailyBudgetMinor: number): void {
  Object.assign(campaignsState.campaigns[0], {
    dailyBudgetMinor,
    budgetLimits: {
      minMinor: 100,
      maxMinor: null,
      confirmAtOrAboveMinor: dailyBudgetMinor * 2,
      confirmAtOrBelowMinor: dailyBudgetMinor / 2,
      spendFloorMinor: null,
    },
  });
}

async function syncBudget(dailyBudgetMinor: number): Promise<void> {
  setBudget(dailyBudgetMinor);
  getSocket().receiveEvent("account.synced");
  await advanceTime(2000);
  await advanceTime(10);
}

describe("a budget that changes from $110 to $50 while the sheet is open", () => {
  beforeEach(async () => {
    setBudget(11_000);
    await renderApp("/campaigns/campaign-1");
    await pressButton("Set daily budget");
    await fillField("Reason", "Stock is low.");
    fireEvent.press(screen.getByRole("radio", { name: "−20%" }));
  });

  test("is named in a notice", async () => {
    await syncBudget(5000);

    expect(screen.getByText(buildNoticeText("$110", "$50"))).toBeOnTheScreen();
  });

  test("makes Send ask first", async () => {
    await syncBudget(5000);

    await pressButton("Send for approval");

    expect(getSentBodies()).toEqual([]);
  });

  test("keeps the chosen percentage", async () => {
    await syncBudget(5000);

    await pressButton("Send for approval");
    await pressButton("Send this proposal");

    expect(getSentBodies()).toMatchObject([{ before: { dailyBudgetMinor: 5000 }, after: { dailyBudgetMinor: 4000 } }]);
  });

  test("keeps a typed amount", async () => {
    await fillField("New daily budget", "90");
    await syncBudget(5000);

    await pressButton("Send for approval");
    await pressButton("Send this proposal");

    expect(getSentBodies()).toMatchObject([{ before: { dailyBudgetMinor: 5000 }, after: { dailyBudgetMinor: 9000 } }]);
  });

  test("asks only once if the typed amount is now a large increase", async () => {
    await fillField("New daily budget", "120");
    await syncBudget(5000);

    await pressButton("Send for approval");
    await pressButton("Propose $120");

    expect(getSentBodies()).toHaveLength(1);
  });

  test("does not alter the values of an open confirmation", async () => {
    await fillField("New daily budget", "30");
    await pressButton("Send for approval");
    await syncBudget(5000);

    await pressButton("Propose $30");

    expect(getSentBodies()).toMatchObject([{ before: { dailyBudgetMinor: 11_000 } }]);
  });
});

describe("a prefilled sheet", () => {
  async function openSuggestion(): Promise<void> {
    addFinding();
    await renderApp("/findings");
    await pressButton(/^Propose \$800 a day/);
    await screen.findByLabelText("New daily budget");
  }

  test("has no notice while the budget is the one that the suggestion was made for", async () => {
    await openSuggestion();

    expect(screen.queryByText("This was changed in Meta in the meantime")).toBeNull();
  });

  test("says that the budget has changed since the suggestion was made", async () => {
    setBudget(50_000);

    await openSuggestion();

    expect(screen.getByText(buildNoticeText("$1,000", "$500"))).toBeOnTheScreen();
  });

  test("asks before it sends a suggestion whose budget changed while it was open", async () => {
    await openSuggestion();
    await syncBudget(50_000);

    await pressButton("Send for approval");

    expect(await screen.findByRole("button", { name: "Send this proposal" })).toBeOnTheScreen();
  });

  test("says that the budget has changed since the change that it reverts", async () => {
    addProposal({ state: "applied", allowedActions: [] });
    oversightState.relatedChanges.revert.suggestedChange = { type: "set_daily_budget", dailyBudgetMinor: 100_000 };
    setBudget(70_000);
    await renderApp("/proposals/proposal-1");

    await pressButton("Propose revert");

    expect(await screen.findByText(buildNoticeText("$1,250", "$700"))).toBeOnTheScreen();
  });

  test("says that the budget has changed since the proposal that it repeats", async () => {
    addProposal({ state: "out_of_date", allowedActions: [], canProposeAgain: true });
    setBudget(70_000);
    await renderApp("/proposals/proposal-1");

    await pressButton("Propose again");

    expect(await screen.findByText(buildNoticeText("$1,000", "$700"))).toBeOnTheScreen();
  });
});
