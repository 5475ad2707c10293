import type { Page } from "@playwright/test";

import type { Schemas } from "../../../src/types/schemas";
import { signIn } from "../support/apiSession";
import { clickButton } from "../support/forms";
import { rewriteResponses, stubRequests } from "../support/network";
import { findProposal } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen } from "../support/screenScenes";
import { expect, type OpenApp } from "../support/test";

type Summary = Schemas["MetricsSummary"];
const SUMMARY_PATH = "/metrics/summary";

const scrollToTop = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView({ block: "start" }));

async function openToday(openApp: OpenApp) {
  const page = await openApp("approver", "/today");
  await page.getByRole("slider").waitFor();
  return page;
}

async function openChangedSummary(openApp: OpenApp, changeSummary: (summary: Summary) => Summary) {
  const session = await signIn("approver");
  const { data } = await session.api.get<Summary>(SUMMARY_PATH, { params: { orgId: session.orgId } });
  return openApp(session, "/today", { beforeLoad: (page) => stubRequests(page, SUMMARY_PATH, changeSummary(data)) });
}

async function openChangedCampaign(openApp: OpenApp) {
  const session = await signIn("member");
  const page = await openApp(session, `/campaigns/${(await findProposal(session, "applied")).campaignId}`);
  await page.getByRole("slider").waitFor();
  return page;
}

defineScreen("today", {
  openScreen: (openApp) => openApp("approver", "/today"),
  readyText: "Daily trend",
  dataPath: SUMMARY_PATH,
  hasStoppedState: true,
});

defineScene("today-so-far", async (openApp) => {
  const page = await openToday(openApp);
  await page.getByRole("radio", { name: "Today" }).click();
  await page.getByText("So far today").waitFor();
  return page;
});

defineScene("today-trend", async (openApp) => {
  const page = await openToday(openApp);
  await page.getByRole("radio", { name: "30 days" }).click();
  await page.getByText("vs. previous 30 days").waitFor();
  await scrollToTop(page, "Waiting");
  await page.getByRole("slider").click();
  return page;
});

defineScene("today-currency", async (openApp) => {
  const page = await openToday(openApp);
  await clickButton(page, "Currency: USD");
  await expect(page.getByRole("radio", { name: "JPY" })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("today-backfill", async (openApp) => {
  const page = await openChangedSummary(openApp, (summary) => ({
    ...summary,
    comparison: null,
    coverage: { ...summary.coverage, isSyncing: true, backfillProgress: 0.36 },
  }));
  await page.getByText("36%").waitFor();
  return page;
});

defineScene("today-missing-days", async (openApp) => {
  const missingValues = { spend: null, purchases: null, purchaseValue: null };
  const page = await openChangedSummary(openApp, (summary) => ({
    ...summary,
    trend: summary.trend.map((point, index) => (index !== 0 && index !== 4 ? point : { ...point, ...missingValues })),
  }));
  await page.getByText("2 days haven’t been read").waitFor();
  await scrollToTop(page, "Waiting");
  return page;
});

defineScene("today-no-delivery", async (openApp) => {
  const page = await openChangedSummary(openApp, (summary) => ({
    ...summary,
    currency: "HUF",
    comparison: null,
    totals: {
      spend: 0,
      purchases: 0,
      purchaseValue: 0,
      impressions: 0,
      clicks: 0,
      roas: null,
      costPerPurchase: null,
      ctr: null,
    },
    trend: summary.trend.map((point) => ({ ...point, spend: 0, purchases: 0, purchaseValue: 0 })),
  }));
  await clickButton(page, "Trend metric: Spend");
  await page.getByRole("radio", { name: "ROAS" }).click();
  await page.getByText("No full day with a value yet").waitFor();
  return page;
});

defineScene("today-empty", async (openApp) => {
  const page = await openChangedSummary(openApp, (summary) => ({ ...summary, currency: null, currencies: [] }));
  await page.getByText("No ad accounts yet").waitFor();
  return page;
});

const markRowsUnreadable = (page: Page) => rewriteResponses(page, (key, value) => key === "hasUnreadableRows" || value);

defineScene("today-unreadable-rows", async (openApp) => {
  const page = await openApp("approver", "/today", { beforeLoad: markRowsUnreadable });
  await page.getByText("these figures may be too low").waitFor();
  return page;
});

defineScene("campaigns-unreadable-rows", async (openApp) => {
  const page = await openApp("member", "/campaigns", { beforeLoad: markRowsUnreadable });
  await page.getByText("Incomplete figures").first().waitFor();
  return page;
});

for (const state of ["missing", "old"] as const) {
  defineScene(`campaign-ad-figures-${state}`, async (openApp) => {
    const session = await signIn("member");
    const changedFields: Record<string, unknown> =
      state === "old"
        ? { adFigures: { state, readAt: new Date().toISOString() } }
        : { adFigures: { state, readAt: null }, spendByAdId: {} };
    const page = await openApp(session, `/campaigns/${(await findProposal(session, "applied")).campaignId}`, {
      beforeLoad: (page) => rewriteResponses(page, (key, value) => changedFields[key] ?? value),
    });
    await page.getByText("ads’ figures").waitFor();
    await scrollToTop(page, "Ads");
    return page;
  });
}

defineScene("campaigns-sort", async (openApp) => {
  const page = await openApp("member", "/campaigns");
  await page.getByRole("button", { name: "Sort by" }).click();
  await expect(page.getByRole("radio", { name: "Name" })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("campaigns-search", async (openApp) => {
  const page = await openApp("member", "/campaigns");
  await page.getByRole("searchbox").fill("prospecting");
  await page.getByRole("button", { name: /^Down Jackets.*Active$/ }).waitFor();
  return page;
});

defineScene("campaign-trend", async (openApp) => {
  const page = await openChangedCampaign(openApp);
  await page.getByRole("slider").evaluate((element) => element.scrollIntoView({ block: "center" }));
  return page;
});

defineScene("campaign-history", async (openApp) => {
  const page = await openChangedCampaign(openApp);
  await page.getByRole("button", { name: "Applied" }).first().waitFor();
  await scrollToTop(page, "Ads");
  return page;
});

defineScene("proposal-campaign-week", async (openApp) => {
  const session = await signIn("approver");
  const page = await openApp(session, `/proposals/${(await findProposal(session, "waiting", "pause")).id}`);
  await page.getByRole("slider").waitFor();
  await scrollToTop(page, "Campaign’s last 7 days");
  return page;
});
