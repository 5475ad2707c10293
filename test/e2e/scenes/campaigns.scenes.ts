import { randomUUID } from "node:crypto";

import { signIn } from "../support/apiSession";
import { runSql } from "../support/database";
import { getEnvironment } from "../support/environment";
import { graphApi } from "../support/fakes";
import { CAMPAIGN_NAME, findCampaign } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen, EMPTY_PAGE, waitForText } from "../support/screenScenes";
import { expect, type OpenApp } from "../support/test";

const READY_TEXT = "vs. previous 7 days";

async function navigateToCampaign(openApp: OpenApp, name = CAMPAIGN_NAME) {
  const session = await signIn("member");
  return openApp(session, `/campaigns/${(await findCampaign(session, name)).id}`);
}

async function openCampaign(openApp: OpenApp, name = CAMPAIGN_NAME) {
  return waitForText(await navigateToCampaign(openApp, name), READY_TEXT);
}

async function openBudgetSheet(openApp: OpenApp, amountText: string) {
  const page = await openCampaign(openApp);
  await page.getByRole("button", { name: "Set daily budget" }).click();
  await expect(page.getByRole("button", { name: "Send for approval" })).toBeInViewport({ ratio: 1 });
  await page.getByLabel("New daily budget").fill(amountText);
  await page.getByLabel("Reason").fill("The cold spell is lifting demand, and the budget runs out by 4 pm.");
  return page;
}

defineScreen("campaigns", {
  openScreen: (openApp) => openApp("member", "/campaigns"),
  readyText: /\d purchases/,
  dataPath: "/campaigns",
  empty: { response: EMPTY_PAGE, title: "No campaigns yet" },
});

defineScreen("campaign", {
  openScreen: navigateToCampaign,
  readyText: READY_TEXT,
  dataPath: /^\/campaigns\/./,
  hasStoppedState: true,
});

defineScene("campaign-no-permission", async (openApp) => {
  runSql(getEnvironment().databaseName, "UPDATE memberships SET perms = '{}' WHERE role = 'member'");
  return waitForText(await openCampaign(openApp), "Your role can’t propose changes");
});

defineScene("campaign-no-access", async (openApp) =>
  waitForText(await openApp("member", `/campaigns/${randomUUID()}`), "This isn’t available"),
);

defineScene("campaigns-account-filter", async (openApp) => {
  const page = await openApp("member", "/campaigns");
  await page.getByRole("button", { name: "Filter by account" }).click();
  await expect(page.getByRole("radio").nth(6)).toBeInViewport({ ratio: 1 });
  return page;
});

function reachAccountSpendCaps() {
  runSql(
    getEnvironment().databaseName,
    `UPDATE ad_accounts SET spend_cap_minor = 100, amount_spent_minor = 100;
     UPDATE campaign_deliveries SET expires_at = '2000-01-01'`,
  );
}

defineScene(
  "campaigns-not-delivering",
  async (openApp) => {
    reachAccountSpendCaps();
    return waitForText(await openApp("member", "/campaigns"), "Account spending limit reached");
  },
  { isMain: true },
);

defineScene(
  "campaign-not-delivering",
  (openApp) => {
    reachAccountSpendCaps();
    return openCampaign(openApp);
  },
  { isMain: true },
);

defineScene("campaign-ad-set-budgets", (openApp) => openCampaign(openApp, "Home Office | Prospecting"));
defineScene("campaign-lifetime-budget", (openApp) => openCampaign(openApp, "Indoor Trainers"));

defineScene("propose-pause", async (openApp) => {
  const page = await openCampaign(openApp);
  await page.getByRole("button", { name: "Pause", exact: true }).click();
  await expect(page.getByRole("button", { name: "Send for approval" })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("propose-budget", (openApp) => openBudgetSheet(openApp, "1020"), { isMain: true });

defineScene("propose-ambiguous-amount", async (openApp) => {
  const page = await openBudgetSheet(openApp, "1.020");
  await page.getByRole("button", { name: "Send for approval" }).click();
  await page.getByText("could mean thousands or decimals").waitFor();
  return page;
});

defineScene("propose-large-increase", async (openApp) => {
  const page = await openBudgetSheet(openApp, "2000");
  await page.getByRole("button", { name: "Send for approval" }).click();
  await page.getByRole("alertdialog").hover();
  return page;
});

defineScene("propose-large-cut", async (openApp) => {
  const page = await openBudgetSheet(openApp, "102");
  await page.getByRole("button", { name: "Send for approval" }).click();
  await page.getByRole("alertdialog").hover();
  return page;
});

/** Lowers the budget in Meta while the sheet holds a cut of 20%. */
async function openSheetWithChangedBudget(openApp: OpenApp) {
  const page = await openBudgetSheet(openApp, "");
  await page.getByRole("radio", { name: "−20%" }).click();
  const session = await signIn("admin");
  const { id, externalId } = await findCampaign(session, CAMPAIGN_NAME);
  await graphApi.editObject("campaigns", externalId, { daily_budget: 40_000 });
  // Proposing reads the campaign from Meta, and its live event updates the sheet.
  const pause = { type: "pause", before: { status: "ACTIVE" }, after: { status: "PAUSED" } };
  await session.api.post("/proposals", { ...pause, id: randomUUID(), campaignId: id, reason: "Stock is low." });
  return waitForText(page, "This was changed in Meta in the meantime");
}

defineScene("propose-budget-changed", openSheetWithChangedBudget, { isMain: true });

defineScene("propose-budget-changed-confirmation", async (openApp) => {
  const page = await openSheetWithChangedBudget(openApp);
  await page.getByRole("button", { name: "Send for approval" }).click();
  await page.getByRole("alertdialog").hover();
  return page;
});
