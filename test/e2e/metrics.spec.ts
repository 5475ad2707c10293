import type { Schemas } from "../../src/types/schemas";
import { signIn } from "./support/apiSession";
import { clickButton } from "./support/forms";
import { disconnectServer, setAirplaneMode } from "./support/network";
import { CAMPAIGN_NAME } from "./support/proposals";
import { expect, test } from "./support/test";

const CAMPAIGN_ROW_NAME = /Spend: .*Purchases: /;

async function fetchSummary(currency: string): Promise<Schemas["MetricsSummary"]> {
  const { api, orgId } = await signIn("member");
  return (await api.get("/metrics/summary", { params: { orgId, period: "7d", currency } })).data;
}

const formatAmount = (amount: number | null | undefined, currency: string) =>
  new Intl.NumberFormat("en", { style: "currency", currency }).format(amount ?? NaN);

test("acceptance 12: offline, Campaigns shows cached rows and a banner, and proposing is disabled", async ({
  openApp,
}) => {
  const page = await openApp("member", "/campaigns");
  const row = page.getByRole("button", { name: /, Active, Spend: / }).first();
  const pauseButton = page.getByRole("button", { name: "Pause", exact: true });
  await row.click();
  await expect(pauseButton).toBeEnabled();
  await clickButton(page, "Back");

  await setAirplaneMode(page, true);

  await expect(page.getByText("You’re offline").filter({ visible: true })).toBeVisible();
  await row.click();
  await expect(pauseButton).toBeDisabled();
  await expect(page.getByRole("button", { name: /^Set daily budget/ }).first()).toBeDisabled();
});

test("a cold start without a server shows Today's cached figures", async ({ openApp }) => {
  const spendText = formatAmount((await fetchSummary("USD")).totals?.spend, "USD");
  const page = await openApp("member", "/today");
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes("coveredAccountCount")));

  await disconnectServer(page);
  await page.reload();

  await expect(page.getByText(spendText)).toBeVisible();
  await expect(page.getByText(/Showing data as of/)).toBeVisible();
});

test("the currency switch shows the other currency's spend", async ({ openApp }) => {
  const page = await openApp("member", "/today");

  await clickButton(page, "Currency: USD");
  await page.getByRole("radio", { name: "JPY" }).click();

  await expect(page.getByText(formatAmount((await fetchSummary("JPY")).totals?.spend, "JPY"))).toBeVisible();
});

test("a touch on the trend shows the nearest day", async ({ openApp }) => {
  const { trend } = await fetchSummary("USD");
  const page = await openApp("member", "/today");

  await page.getByRole("slider").click({ position: { x: 58, y: 60 } });

  await expect(page.getByRole("heading", { name: formatAmount(trend[0].spend, "USD") })).toBeVisible();
});

test("a sort by spend lists one currency", async ({ openApp }) => {
  const page = await openApp("member", "/campaigns");

  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Spend" }).click();
  await clickButton(page, "Currency: USD");
  await page.getByRole("radio", { name: "EUR" }).click();

  await expect(page.getByRole("button", { name: "Spend: €" }).first()).toBeVisible();
  await expect(page.getByRole("button", { name: /Spend: [^€]/ })).toHaveCount(0);
});

test("search finds a campaign despite a typing error", async ({ openApp }) => {
  const page = await openApp("member", "/campaigns");
  await page.getByRole("button", { name: CAMPAIGN_ROW_NAME }).first().waitFor();

  await page.getByRole("searchbox").fill("down jakets prospecting");
  await page.getByRole("button", { name: CAMPAIGN_NAME }).click();

  await expect(page.getByRole("heading", { name: CAMPAIGN_NAME })).toBeVisible();
});
