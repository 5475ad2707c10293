import { screen } from "expo-router/testing-library";

import { adAccountsState } from "../fakeServer/resources/adAccounts";
import { buildPlanFields, PLAN, plansState } from "../fakeServer/resources/plans";
import { addProposal } from "../fakeServer/resources/proposals";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";
import { EU_PLAN, getSentBodies, openFilledForm, selectOption, submitForm } from "./planFormSteps";

async function selectOtherAdAccount(currency: string) {
  await pressButton(/^Ad account/);
  await selectOption("radio", new RegExp(`Client in ${currency}`));
  await advanceTime(100);
}

function addOtherAdAccount(currency: string) {
  const [first] = adAccountsState.accounts;
  adAccountsState.accounts.push({ ...first, id: "other-account", name: `Client in ${currency}`, currency });
}

test("a copy sends the same values", async () => {
  await openFilledForm();

  await submitForm();

  expect(getSentBodies()[0].after).toEqual(PLAN);
});

test("a copy has a new id", async () => {
  await openFilledForm();

  await submitForm();

  expect(getSentBodies()[0].id).not.toBe("proposal-1");
});

test("a copy to another ad account replaces the EU names with that account's defaults", async () => {
  addOtherAdAccount("USD");
  await openFilledForm(EU_PLAN);
  plansState.options = { ...plansState.options, defaultDsaPayor: "Second payer" };

  await selectOtherAdAccount("USD");

  expect(screen.getByLabelText("Advertiser (EU disclosure)")).toHaveDisplayValue("");
  expect(screen.getByLabelText("Paid for by (EU disclosure)")).toHaveDisplayValue("Second payer");
});

test("another ad account clears an EU name that was typed for the previous one", async () => {
  addOtherAdAccount("USD");
  await openFilledForm(EU_PLAN);
  await fillField("Advertiser (EU disclosure)", "First client Ltd");

  await selectOtherAdAccount("USD");

  expect(screen.getByLabelText("Advertiser (EU disclosure)")).toHaveDisplayValue("");
});

test("a copy to an ad account with another currency clears the budget", async () => {
  addOtherAdAccount("CHF");
  await openFilledForm();

  await selectOtherAdAccount("CHF");

  expect(screen.getByLabelText("Daily budget")).toHaveDisplayValue("");
});

test("Propose again sends the values and the reason of an expired plan", async () => {
  addProposal({ ...buildPlanFields(), state: "expired", allowedActions: [], canProposeAgain: true, reason: "Autumn" });
  await renderApp("/proposals/proposal-1");
  await pressButton("Propose again");
  await screen.findByRole("button", { name: "Facebook Page, Brand page" });

  await submitForm();

  expect(getSentBodies()).toMatchObject([{ type: "campaign_plan", after: PLAN, reason: "Autumn" }]);
});
