import { fireEvent, screen } from "expo-router/testing-library";

import type { PlanRequest } from "@/services/plans";

import { fakeServer } from "../fakeServer/fakeServer";
import { adAccountsState } from "../fakeServer/resources/adAccounts";
import { updateOrganization } from "../fakeServer/resources/organizations";
import { buildPlanFields, PLAN, plansState } from "../fakeServer/resources/plans";
import { addProposal } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const EU_PLAN = { ...PLAN, countries: ["AT"], dsaBeneficiary: "First client", dsaPayor: "First payer" };

const getSentBodies = () => fakeServer.getRequests("post", "/proposals").map(({ body }) => body as PlanRequest);
const submitForm = () => pressButton("Send for approval");

async function selectOption(role: "radio" | "checkbox", name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

async function toggleCountry(name: string) {
  await pressButton(/^Countries/);
  await selectOption("checkbox", name);
  await pressButton("Done");
}

function refusePlan(...issues: { field: string; code: string }[]) {
  fakeServer.failRoute("post", "/proposals", new FakeApiError(422, "plan_invalid", { issues }));
}

async function openEmptyForm() {
  const app = await renderApp("/campaigns");
  await pressButton("New campaign");
  await pressButton(/^Ad account/);
  await selectOption("radio", new RegExp(adAccountsState.accounts[0].name));
  return app;
}

async function selectOtherAdAccount(currency: string) {
  await pressButton(/^Ad account/);
  await selectOption("radio", new RegExp(`Client in ${currency}`));
  await advanceTime(100);
}

function addOtherAdAccount(currency: string) {
  const [first] = adAccountsState.accounts;
  adAccountsState.accounts.push({ ...first, id: "other-account", name: `Client in ${currency}`, currency });
}

async function openFilledForm(plan = PLAN) {
  addProposal(buildPlanFields(plan));
  const app = await renderApp("/proposals/proposal-1");
  await pressButton("Copy to a new plan");
  await screen.findByRole("button", { name: "Facebook Page, Brand page" });
  return app;
}

test("sends a plan from input as people type it", async () => {
  await openEmptyForm();
  await fillField("Campaign name", " Winter launch ");
  await fillField("Daily budget", "50,00");
  await toggleCountry("United States");
  await fillField("Minimum age", "١٨");
  await pressButton("Add a photo");
  await fillField("Primary text", "Warm, light and packable.");
  await fillField("Headline", "Down jackets");
  await fillField("Website link", "example.com/jackets ");
  await fillField("Reason", "New season");

  await submitForm();

  const [body] = getSentBodies();
  expect(body).toMatchObject({ type: "campaign_plan", after: PLAN, reason: "New season", expiresInHours: 24 });
});

test("a sent plan opens its proposal", async () => {
  await openFilledForm();

  await submitForm();

  expect(screen).toHavePathname(`/proposals/${getSentBodies()[0].id}`);
});

test("a member without the propose permission has no New campaign button", async () => {
  updateOrganization({ perms: [] });
  await renderApp("/campaigns");
  await advanceTime(100);

  expect(screen.queryByRole("button", { name: "New campaign" })).toBeNull();
});

test("an incomplete form names its missing fields and sends nothing", async () => {
  await openEmptyForm();

  await submitForm();

  expect(screen.getByText("8 fields need attention")).toBeOnTheScreen();
  expect(screen.getByText("Add a photo to the ad.")).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([]);
});

test("the notice beside the button repeats the error of the first field", async () => {
  await renderApp("/plans/new");

  await submitForm();

  expect(screen.getAllByText("Choose an ad account.")).toHaveLength(2);
});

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

test("twice the largest budget is not sent before a confirmation", async () => {
  await openFilledForm({ ...PLAN, dailyBudgetMinor: 10_000 });

  await submitForm();

  expect(screen.getByText(/2× this ad account’s largest daily budget/)).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([]);
});

test("a confirmed budget is sent", async () => {
  await openFilledForm({ ...PLAN, dailyBudgetMinor: 10_000 });
  await submitForm();

  await pressButton(/^Propose .*100/);

  expect(getSentBodies()[0].after.dailyBudgetMinor).toBe(10_000);
});

test("an ad account without a budget always asks", async () => {
  plansState.options.budgetLimits = { largestMinor: null, maxMinor: null, confirmAtOrAboveMinor: 0 };
  await openFilledForm();

  await submitForm();

  expect(screen.getByText("There is no other daily budget to compare it with.")).toBeOnTheScreen();
});

test("a budget above the member's limit is refused at its field", async () => {
  await openFilledForm({ ...PLAN, dailyBudgetMinor: 50_001 });

  await submitForm();

  expect(screen.getByLabelText("Daily budget")).toHaveProp("accessibilityHint", expect.stringMatching(/up to .*500/));
  expect(getSentBodies()).toEqual([]);
});

test("a traffic plan sends no pixel", async () => {
  await openFilledForm();
  await selectOption("radio", /^Traffic/);

  await submitForm();

  expect(getSentBodies()[0].after).toMatchObject({ objective: "OUTCOME_TRAFFIC", pixelId: null });
});

test("an EU country shows the disclosure with the account's default", async () => {
  plansState.options.defaultDsaPayor = "Harbor Agency";
  await openEmptyForm();

  await toggleCountry("Austria");

  expect(screen.getByLabelText("Paid for by (EU disclosure)")).toHaveDisplayValue("Harbor Agency");
});

test("the country search ignores case and accents", async () => {
  await openEmptyForm();
  await pressButton(/^Countries/);

  await fillField("Search countries", "COTE");

  expect(screen.getByRole("checkbox", { name: "Côte d’Ivoire" })).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: "Austria" })).toBeNull();
});

test("the preview follows the typed headline", async () => {
  await openEmptyForm();

  await fillField("Headline", "Half price");

  expect(screen.getByText("Half price")).toBeOnTheScreen();
});

test("a rule that the server names is shown at its field", async () => {
  const issues = [{ field: "ads.0.link", code: "link_invalid", limit: null }];
  fakeServer.failRoute("post", "/proposals", new FakeApiError(422, "plan_invalid", { issues }));
  await openFilledForm();

  await submitForm();

  const message = "Enter a public link that starts with https://.";
  expect(screen.getByLabelText("Website link")).toHaveProp("accessibilityHint", message);
});

test("a photo that is too small for an ad is refused with the minimum size", async () => {
  const issues = [{ field: "ads.0.imageId", code: "image_too_small", limit: null }];
  fakeServer.failRoute("post", "/proposals", new FakeApiError(422, "plan_invalid", { issues }));
  await openFilledForm();

  await submitForm();

  expect(screen.getAllByText(/at least 600 pixels wide and 315 high/)[0]).toBeOnTheScreen();
});

test("a country that needs a regional declaration is refused with the reason", async () => {
  const issues = [{ field: "countries", code: "regional_declaration_required", limit: null }];
  fakeServer.failRoute("post", "/proposals", new FakeApiError(422, "plan_invalid", { issues }));
  await openFilledForm();

  await submitForm();

  expect(screen.getAllByText(/^Meta requires a regional declaration/)[0]).toBeOnTheScreen();
});

test("correcting the minimum age clears the error of the maximum age", async () => {
  refusePlan({ field: "ageMax", code: "age_range_reversed" });
  await openFilledForm({ ...PLAN, ageMin: 50, ageMax: 40 });
  await submitForm();
  expect(screen.getByText(/needs? attention/)).toBeOnTheScreen();

  await fillField("Minimum age", "30");
  await advanceTime(10);

  expect(screen.queryByText(/needs? attention/)).toBeNull();
});

test("removing the EU country clears only the errors of the hidden disclosure", async () => {
  refusePlan({ field: "dsaPayor", code: "disclosure_required" }, { field: "ads.0.link", code: "link_invalid" });
  await openFilledForm({ ...PLAN, countries: ["AT", "US"] });
  await submitForm();

  await toggleCountry("Austria");

  expect(screen.getByText("1 field needs attention")).toBeOnTheScreen();
});

test("a hidden EU name that is too long does not block the plan", async () => {
  await openFilledForm({ ...PLAN, dsaPayor: "x".repeat(201) });

  await submitForm();

  expect(getSentBodies()[0].after.dsaPayor).toBeNull();
});

test("the Page is not counted as an error before an ad account is chosen", async () => {
  await renderApp("/plans/new");

  await submitForm();

  expect(screen.getByText("8 fields need attention")).toBeOnTheScreen();
});

test("a retry after a timeout repeats the same id", async () => {
  const restoreRoute = fakeServer.failRoute("post", "/proposals", "timeout");
  await openFilledForm();
  await submitForm();
  restoreRoute();

  await submitForm();

  const [first, second] = getSentBodies();
  expect(second).toEqual(first);
});

test("a photo above 10 MB is refused without an upload", async () => {
  const { services } = await openEmptyForm();
  services.pickPhoto.mockResolvedValue({ file: new Blob(), byteCount: 11 * 1024 * 1024 });

  await pressButton("Add a photo");

  expect(screen.getByText("This photo is larger than 10 MB. Choose a smaller one.")).toBeOnTheScreen();
  expect(fakeServer.getRequests("post", "/images")).toEqual([]);
});

test("a cancelled photo picker keeps the current photo", async () => {
  const { services } = await openFilledForm();
  services.pickPhoto.mockResolvedValue(null);
  await pressButton("Change photo");

  await submitForm();

  expect(getSentBodies()[0].after.ads).toEqual(PLAN.ads);
});

test("a plan has at most five ads", async () => {
  await openFilledForm();

  for (let adCount = 1; adCount < 5; adCount++) await pressButton("Add another ad");

  expect(screen.queryByRole("button", { name: "Add another ad" })).toBeNull();
});

test("removing an ad keeps the other ad's text", async () => {
  await openFilledForm();
  await pressButton("Add another ad");
  fireEvent.changeText(screen.getAllByLabelText("Headline")[1], "Second");

  await pressButton("Remove Ad 1");
  await pressButton("Remove ad");

  expect(screen.getByLabelText("Headline")).toHaveDisplayValue("Second");
});

test("going back asks first, and Keep editing keeps the input", async () => {
  await openEmptyForm();
  await fillField("Campaign name", "Draft");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Campaign name")).toHaveDisplayValue("Draft");
});

test("Discard leaves the form", async () => {
  await openEmptyForm();
  await fillField("Campaign name", "Draft");

  await pressButton("Back");
  await pressButton("Discard");

  expect(screen).toHavePathname("/campaigns");
});

test("a failed read of the account's Pages can be retried", async () => {
  const restoreRoute = fakeServer.failRoute("get", "/accounts/{account_id}/plan-options", "timeout");
  await openEmptyForm();
  await screen.findByText("Couldn’t load this account’s Pages");
  restoreRoute();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Facebook Page, Brand page" })).toBeOnTheScreen();
});

test("the form cannot be sent offline", async () => {
  await openFilledForm();

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Send for approval" })).toBeDisabled();
});
