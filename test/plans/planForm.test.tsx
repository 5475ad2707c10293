import { fireEvent, screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { updateOrganization } from "../fakeServer/resources/organizations";
import { PLAN, plansState } from "../fakeServer/resources/plans";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";
import { getSentBodies, openEmptyForm, openFilledForm, selectOption, submitForm, toggleCountry } from "./planFormSteps";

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
