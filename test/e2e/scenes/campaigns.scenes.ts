import { signIn } from "../support/apiSession";
import { delayRequests, failRequests, stubRequests } from "../support/network";
import { CAMPAIGN_NAME, findCampaign } from "../support/proposals";
import { defineScene } from "../support/scene";
import { expect, type OpenApp } from "../support/test";

async function openCampaign(openApp: OpenApp, name = CAMPAIGN_NAME) {
  const session = await signIn("member");
  const page = await openApp(session, `/campaigns/${(await findCampaign(session, name)).id}`);
  await page.getByText("vs. previous 7 days").waitFor();
  return page;
}

async function openBudgetSheet(openApp: OpenApp, amountText: string) {
  const page = await openCampaign(openApp);
  await page.getByRole("button", { name: "Set daily budget" }).click();
  await expect(page.getByRole("button", { name: "Send for approval" })).toBeInViewport({ ratio: 1 });
  await page.getByLabel("New daily budget").fill(amountText);
  await page.getByLabel("Reason").fill("The cold spell is lifting demand, and the budget runs out by 4 pm.");
  return page;
}

defineScene("campaigns-list", async (openApp) => {
  const page = await openApp("member", "/campaigns");
  await page.getByText(/\d purchases/).first().waitFor();
  return page;
});

defineScene("campaigns-account-filter", async (openApp) => {
  const page = await openApp("member", "/campaigns");
  await page.getByRole("button", { name: "Filter by account" }).click();
  await expect(page.getByRole("radio").nth(6)).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("campaigns-loading", async (openApp) => {
  const page = await openApp("member", "/campaigns", { beforeLoad: (page) => delayRequests(page, "/campaigns") });
  await page.getByRole("progressbar").waitFor();
  return page;
});

defineScene("campaigns-empty", async (openApp) => {
  const page = await openApp("member", "/campaigns", {
    beforeLoad: (page) => stubRequests(page, "/campaigns", { items: [], nextCursor: null }),
  });
  await page.getByText("No campaigns yet").waitFor();
  return page;
});

defineScene("campaigns-error", async (openApp) => {
  const page = await openApp("member", "/campaigns", { beforeLoad: (page) => failRequests(page, "/campaigns") });
  await page.getByText("Couldn’t load this").waitFor();
  return page;
});

defineScene("campaign-detail", (openApp) => openCampaign(openApp));
defineScene("campaign-detail-ad-set-budgets", (openApp) => openCampaign(openApp, "Home Office | Prospecting"));
defineScene("campaign-detail-lifetime-budget", (openApp) => openCampaign(openApp, "Indoor Trainers"));

defineScene("propose-pause", async (openApp) => {
  const page = await openCampaign(openApp);
  await page.getByRole("button", { name: "Pause", exact: true }).click();
  await expect(page.getByRole("button", { name: "Send for approval" })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("propose-budget", (openApp) => openBudgetSheet(openApp, "1.020,50"));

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
