import type { Page } from "@playwright/test";

import { signIn } from "../support/apiSession";
import { graphApi } from "../support/fakes";
import { clickButton, getField } from "../support/forms";
import { failRequests } from "../support/network";
import { findProposal } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen, EMPTY_PAGE } from "../support/screenScenes";
import type { OpenApp } from "../support/test";

const FORM_PATH = "/plans/new?copyOf=";

async function scrollToHeading(page: Page, name: string): Promise<Page> {
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
  return page;
}

/** Opens the screen whose path is pathPrefix followed by the id of the seeded plan. */
async function openSeededPlan(openApp: OpenApp, pathPrefix: string): Promise<Page> {
  const session = await signIn("admin");
  return openApp(session, pathPrefix + (await findProposal(session, "waiting", "campaign_plan")).id);
}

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

defineScreen("plan-form", {
  openScreen: (openApp) => openSeededPlan(openApp, FORM_PATH),
  readyText: "Sponsored",
  dataPath: "/accounts",
  empty: { response: EMPTY_PAGE, title: "No ad account to plan for" },
});

defineScreen("plan-waiting", {
  openScreen: (openApp) => openSeededPlan(openApp, "/proposals/"),
  readyText: "Sponsored",
});

defineScene("plan-form-large-budget", async (openApp) => {
  const page = await openSeededPlan(openApp, FORM_PATH);
  await page.getByRole("button", { name: /^Facebook Page, / }).waitFor();
  await getField(page, "Daily budget").fill("75500");
  await clickButton(page, "Send for approval");
  await page.getByRole("button", { name: "Change the amount" }).waitFor();
  return page;
});

defineScene("plan-form-countries", async (openApp) => {
  const page = await openSeededPlan(openApp, FORM_PATH);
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

defineScene("plan-applying", (openApp) =>
  applySeededPlan(openApp, "Step 6 of 8", { path: "*/adsets", error: "server_error" }),
);
defineScene("plan-failed", (openApp) =>
  applySeededPlan(openApp, "What exists in Meta", { path: "*/adsets", error: "budget_too_low" }),
);
defineScene("plan-applied", (openApp) => applySeededPlan(openApp, "Propose resume"));
