import type { Page } from "@playwright/test";
import { addMinutes } from "date-fns/addMinutes";

import type { Schemas } from "@/types/schemas";

import { signIn } from "../support/apiSession";
import { clickButton } from "../support/forms";
import { delayRequests, failRequests, setAirplaneMode, stubRequests } from "../support/network";
import { defineScene } from "../support/scene";
import { expect, type OpenApp } from "../support/test";

async function scrollToHeading(page: Page, name: string): Promise<Page> {
  await page.waitForLoadState("networkidle");
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
  return page;
}

async function openCampaign(openApp: OpenApp, name: string): Promise<Page> {
  const session = await signIn("member");
  const params = { orgId: session.orgId, limit: 200 };
  const { items } = (await session.api.get<Schemas["CampaignPage"]>("/campaigns", { params })).data;
  return openApp(session, `/campaigns/${items.find((campaign) => campaign.name === name)?.id}`);
}

async function openFindings(openApp: OpenApp): Promise<Page> {
  const page = await openApp("member", "/findings");
  await page.getByText("Spend without purchases").waitFor();
  return page;
}

/** Shows the readable seeded accounts, each changed by the overrides at its index. */
async function openAccountHealth(openApp: OpenApp, overrides: Partial<Schemas["AdAccount"]>[]): Promise<Page> {
  const session = await signIn("member");
  const { data } = await session.api.get<Schemas["AdAccountPage"]>("/accounts", { params: { orgId: session.orgId } });
  const items = data.items.filter(({ readable }) => readable).map((item, index) => ({ ...item, ...overrides[index] }));
  const beforeLoad = (page: Page) => stubRequests(page, "/accounts", { ...data, items });
  const page = await openApp(session, "/account-health", { beforeLoad });
  await page.getByRole("heading", { name: "Up to date" }).waitFor();
  return page;
}

defineScene("findings-today", async (openApp) => scrollToHeading(await openApp("member", "/today"), "Findings"));

defineScene("findings-list", openFindings);

defineScene("findings-list-end", async (openApp) => {
  const page = await openFindings(openApp);
  await page.getByText("Purchases above target cost").first().scrollIntoViewIfNeeded();
  await page.getByText("Active without delivery").evaluate((title) => title.scrollIntoView());
  return page;
});

defineScene("findings-snooze", async (openApp) => {
  const page = await openFindings(openApp);
  await page.getByRole("button", { name: /^Snooze, Spend up/ }).click();
  await expect(page.getByRole("radio", { name: /^30 days/ })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("findings-snoozed", async (openApp) => {
  const page = await openFindings(openApp);
  await page.getByRole("button", { name: /^Snooze, Spend up/ }).click();
  await clickButton(page, "Snooze for 3 days");
  await page.getByRole("tab", { name: "Snoozed, 1" }).click();
  await page.getByRole("button", { name: /^End snooze/ }).waitFor();
  return page;
});

defineScene("findings-empty", async (openApp) => {
  const emptyPage = { items: [], nextCursor: null, activeCount: 0, suppressedCount: 0 };
  const page = await openApp("member", "/findings", {
    beforeLoad: (page) => stubRequests(page, "/findings", emptyPage),
  });
  await page.getByText("Nothing needs attention").waitFor();
  return page;
});

defineScene("findings-offline", async (openApp) => {
  const page = await openFindings(openApp);
  await setAirplaneMode(page, true);
  await expect(page.getByRole("button", { name: /^Snooze, Spend up/ })).toBeDisabled();
  return page;
});

defineScene("findings-campaign", async (openApp) =>
  scrollToHeading(await openCampaign(openApp, "Vitamin C Serum | Prospecting"), "Findings"),
);

defineScene("impact-campaign", async (openApp) =>
  scrollToHeading(await openCampaign(openApp, "Modular Sofa | Launch"), "Impact"),
);

defineScene("impact-proposal", async (openApp) => {
  const page = await openCampaign(openApp, "Hojicha Latte Kit");
  await page
    .getByRole("button", { name: /, Applied / })
    .first()
    .click();
  await page.getByText("Measuring").last().waitFor();
  await page.waitForLoadState("networkidle");
  return page;
});

defineScene("account-health", async (openApp) => {
  const page = await openApp("member", "/account-health");
  await page.getByText("Permission missing").waitFor();
  return page;
});

defineScene("account-health-healthy", (openApp) => openAccountHealth(openApp, []));

defineScene("account-health-restricted", async (openApp) => {
  const syncDeferredUntil = addMinutes(Date.now(), 20).toISOString();
  const page = await openAccountHealth(openApp, [{ accountStatus: "disabled" }, { syncDeferredUntil }]);
  return scrollToHeading(page, "Disabled by Meta");
});

defineScene("account-health-loading", async (openApp) => {
  const page = await openApp("member", "/account-health", { beforeLoad: (page) => delayRequests(page, "/accounts") });
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  return page;
});

defineScene("account-health-error", async (openApp) => {
  const page = await openApp("member", "/account-health", { beforeLoad: (page) => failRequests(page, "/accounts") });
  await page.getByRole("button", { name: "Try again" }).waitFor();
  return page;
});
