import { screen } from "expo-router/testing-library";

import { buildAdSet, campaignsState } from "../fakeServer/resources/campaigns";
import { fillField, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const SPEND_WARNING = /Meta refuses a cut to less than \$44 until tomorrow/;

async function typeAdSetBudget(amountText: string, dailyBudgetMinor = 5000) {
  const budgetLimits = {
    minMinor: 100,
    maxMinor: null,
    confirmAtOrAboveMinor: 10_000,
    confirmAtOrBelowMinor: 2500,
    spendFloorMinor: 4400,
  };
  campaignsState.campaigns[0].adSets = [
    buildAdSet({ dailyBudgetMinor, budgetLimits, allowedActions: ["set_daily_budget"] }),
  ];
  await renderApp("/campaigns/campaign-1");
  await pressButton("Set daily budget, Broad US");
  await fillField("New daily budget", amountText);
}

test("warns of a cut below the spend floor", async () => {
  await typeAdSetBudget("43");

  expect(screen.getByText(SPEND_WARNING)).toBeOnTheScreen();
});

test("does not warn of a cut to the spend floor", async () => {
  await typeAdSetBudget("44");

  expect(screen.queryByText(SPEND_WARNING)).not.toBeOnTheScreen();
});

test("does not warn of an increase that stays below the spend floor", async () => {
  await typeAdSetBudget("35", 3000);

  expect(screen.queryByText(SPEND_WARNING)).not.toBeOnTheScreen();
});

test("warns before the pause of a legacy Advantage+ campaign is proposed", async () => {
  Object.assign(campaignsState.campaigns[0], {
    allowedActions: ["pause"],
    budgetLimits: null,
    budgetReadOnlyReason: "legacy_advantage_plus",
  });
  await renderApp("/campaigns/campaign-1");

  await pressButton("Pause");

  // Once on the campaign's screen, and once in the sheet.
  expect(screen.getAllByText(/older Advantage\+ campaigns/, { includeHiddenElements: true })).toHaveLength(2);
});
