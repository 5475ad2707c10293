import type { Page } from "@playwright/test";
import { addMinutes } from "date-fns/addMinutes";

import type { Schemas } from "@/types/schemas";

import { signIn } from "../support/apiSession";
import { clickButton } from "../support/forms";
import { stubRequests } from "../support/network";
import { defineScene } from "../support/scene";
import { defineScreen, EMPTY_PAGE } from "../support/screenScenes";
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

defineScreen("findings", {
  openScreen: (openApp) => openApp("member", "/findings"),
  readyText: "Spend without purchases",
  dataPath: "/findings",
  empty: { response: { ...EMPTY_PAGE, activeCount: 0, suppressedCount: 0 }, title: "Nothing needs attention" },
});

defineScreen("account-health", {
  openScreen: (openApp) => openApp("member", "/account-health"),
  readyText: "Permission missing",
  dataPath: "/accounts",
  empty: { response: EMPTY_PAGE, title: "No ad accounts yet" },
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

defineScene("findings-campaign", async (openApp) =>
  scrollToHeading(await openCampaign(openApp, "Vitamin C Serum | Prospecting"), "Findings"),
);

defineScene(
  "impact-campaign",
  async (openApp) => scrollToHeading(await openCampaign(openApp, "Modular Sofa | Launch"), "Impact"),
  { isMain: true },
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

defineScene("account-health-healthy", (openApp) => openAccountHealth(openApp, []));

defineScene("account-health-restricted", async (openApp) => {
  const syncDeferredUntil = addMinutes(Date.now(), 20).toISOString();
  const page = await openAccountHealth(openApp, [{ accountStatus: "disabled" }, { syncDeferredUntil }]);
  return scrollToHeading(page, "Disabled by Meta");
});
