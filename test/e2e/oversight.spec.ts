import { type ApiSession, signIn } from "./support/apiSession";
import { runSql } from "./support/database";
import { getEnvironment } from "./support/environment";
import { confirmDeviceCheck, graphApi } from "./support/fakes";
import { clickButton } from "./support/forms";
import { CAMPAIGN_NAME, findCampaign } from "./support/proposals";
import { expect, test } from "./support/test";

const SYNC_TIMEOUT_MS = 45_000;
const META_EDIT_INTERVAL_MS = 30_000;

/** The seed's own sync is moved into the past, because a refresh waits for a minute after the last one. */
async function requestSync({ api, orgId }: ApiSession): Promise<void> {
  const sql = "UPDATE ad_accounts SET last_sync_started_at = now() - interval '5 minutes'";
  runSql(getEnvironment().databaseName, sql);
  await api.post(`/orgs/${orgId}/sync`);
}

test("a budget edited in Meta is reported after the next sync, and its approved revert restores it", async ({
  openApp,
}) => {
  test.slow();
  const session = await signIn("member");
  const campaign = await findCampaign(session);
  await graphApi.editObject("campaigns", campaign.externalId, { daily_budget: 150_000 });
  await requestSync(session);
  const page = await openApp(session, "/today");

  await expect(page.getByLabel("Daily budget changed: from $850 to $1,500", { exact: true })).toBeVisible({
    timeout: SYNC_TIMEOUT_MS,
  });
  const editSeenAt = Date.now();
  await page.getByRole("button", { name: `Propose revert, Daily budget changed, ${CAMPAIGN_NAME}` }).click();
  await clickButton(page, "Send for approval");
  await page.getByRole("button", { name: /^View proposed revert/ }).click();
  await expect(page.getByRole("heading", { name: "The change it reverts" })).toBeVisible();
  expect(await graphApi.getWrites()).toEqual([]);

  await page.waitForTimeout(Math.max(0, editSeenAt + META_EDIT_INTERVAL_MS - Date.now()));
  const adminPage = await openApp("admin", new URL(page.url()).pathname);
  for (const action of ["Approve", "Apply"]) {
    await adminPage.getByRole("button", { name: action, exact: true }).click();
    await confirmDeviceCheck(adminPage);
  }

  await expect.poll(async () => (await findCampaign(session)).dailyBudgetMinor).toBe(85_000);
  expect(await graphApi.getWrites()).toMatchObject([{ parameters: { daily_budget: "85000" } }]);
});
