import { screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { PLAN, plansState } from "../fakeServer/resources/plans";
import { FakeApiError } from "../fakeServer/route";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";
import { getSentBodies, openFilledForm, refusePlan, submitForm, toggleCountry } from "./planFormSteps";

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
