import type { Page } from "@playwright/test";

import { signIn } from "../support/apiSession";
import { graphApi } from "../support/fakes";
import { clickButton } from "../support/forms";
import { failRequests, setAirplaneMode } from "../support/network";
import { findProposal } from "../support/proposals";
import { defineScene } from "../support/scene";
import type { OpenApp } from "../support/test";

async function scrollToHeading(page: Page, name: string): Promise<Page> {
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
  return page;
}

/** Opens the screen whose path is pathPrefix followed by the id of the seeded plan. */
async function openSeededPlan(openApp: OpenApp, pathPrefix: string): Promise<Page> {
  const session = await signIn("admin");
  const page = await openApp(session, pathPrefix + (await findProposal(session, "waiting", "campaign_plan")).id);
  await page.getByText("Alder & Pine Outdoor").nth(2).waitFor();
  await page.getByRole("img", { name: "The ad’s photo" }).first().waitFor();
  return page;
}

const openFilledForm = (openApp: OpenApp) => openSeededPlan(openApp, "/plans/new?copyOf=");

async function applySeededPlan(openApp: OpenApp, expectedText: string, fault?: object): Promise<Page> {
  const session = await signIn("admin");
  const { id } = await findProposal(session, "waiting", "campaign_plan");
  if (fault) await graphApi.addFault({ method: "POST", ...fault });
  await session.api.post(`/proposals/${id}/approve`);
  await session.api.post(`/proposals/${id}/apply`);
  const page = await openApp(session, `/proposals/${id}`);
  await page.getByText(expectedText).waitFor();
  return page;
}

defineScene("plan-form", openFilledForm);
defineScene("plan-form-audience", async (openApp) => scrollToHeading(await openFilledForm(openApp), "Audience"));
defineScene("plan-form-ad", async (openApp) => scrollToHeading(await openFilledForm(openApp), "Ads"));

defineScene("plan-form-countries", async (openApp) => {
  const page = await openFilledForm(openApp);
  await page.getByRole("button", { name: "Countries" }).click();
  await page.getByLabel("Search countries").fill("united");
  await page.getByRole("checkbox", { name: "United Kingdom" }).click();
  return page;
});

defineScene("plan-form-errors", async (openApp) => {
  const page = await openApp("member", "/plans/new");
  await clickButton(page, "Send for approval");
  await page.getByText("fields need attention").waitFor();
  return scrollToHeading(page, "Ads");
});

defineScene("plan-form-options-error", async (openApp) => {
  const page = await openApp("member", "/plans/new", { beforeLoad: (page) => failRequests(page, /plan-options$/) });
  await clickButton(page, "Ad account, Choose");
  await page.getByRole("radio").filter({ hasText: "Lumeva Skincare" }).click();
  await page.getByText("Couldn’t load this account’s Pages").waitFor();
  return scrollToHeading(page, "Identity and tracking");
});

defineScene("plan-form-offline", async (openApp) => {
  const page = await openFilledForm(openApp);
  await setAirplaneMode(page, true);
  await page.getByText("You can send this once you’re back online.").waitFor();
  return page;
});

defineScene("plan-waiting", (openApp) => openSeededPlan(openApp, "/proposals/"));
defineScene("plan-waiting-values", async (openApp) =>
  scrollToHeading(await openSeededPlan(openApp, "/proposals/"), "Campaign"),
);
defineScene("plan-waiting-ads", async (openApp) =>
  scrollToHeading(await openSeededPlan(openApp, "/proposals/"), "Ads"),
);
defineScene("plan-applying", (openApp) =>
  applySeededPlan(openApp, "Step 6 of 8", { path: "*/adsets", error: "server_error" }),
);
defineScene("plan-failed", (openApp) =>
  applySeededPlan(openApp, "What exists in Meta", { path: "*/adsets", error: "budget_too_low" }),
);
defineScene("plan-applied", (openApp) => applySeededPlan(openApp, "Propose resume"));
