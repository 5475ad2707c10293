import type { Page } from "@playwright/test";

import { FAILING_SYNCS_SQL } from "../support/adAccounts";
import { runSql } from "../support/database";
import { getEnvironment } from "../support/environment";
import { clickButton } from "../support/forms";
import { createBudgetProposal } from "../support/proposals";
import { defineScene } from "../support/scene";

const updateDatabase = (sql: string) => runSql(getEnvironment().databaseName, sql);

function holdForPayment(condition: string): void {
  updateDatabase(
    `UPDATE ad_accounts SET account_status = 'unsettled', next_sync_at = now() + interval '1 hour' WHERE ${condition}`,
  );
}

async function waitForText(page: Page, text: string): Promise<Page> {
  await page.getByText(text).last().waitFor();
  await page.waitForLoadState("networkidle");
  return page;
}

defineScene(
  "account-warning-today",
  async (openApp) => {
    updateDatabase(FAILING_SYNCS_SQL);
    holdForPayment("id = (SELECT id FROM ad_accounts WHERE readable ORDER BY name DESC LIMIT 1)");
    return waitForText(await openApp("admin", "/today"), "Payment overdue");
  },
  { isMain: true },
);

defineScene("account-warning-health", async (openApp) => {
  updateDatabase(FAILING_SYNCS_SQL);
  const page = await waitForText(await openApp("member", "/account-health"), "Updates keep failing");
  await page.getByRole("heading", { name: "Updates keep failing" }).evaluate((heading) => heading.scrollIntoView());
  return page;
});

for (const hasSheet of [false, true]) {
  defineScene(hasSheet ? "account-warning-sheet" : "account-warning-campaign", async (openApp) => {
    const { campaignId, adAccountId } = await createBudgetProposal();
    holdForPayment(`id = '${adAccountId}'`);
    const page = await waitForText(await openApp("member", `/campaigns/${campaignId}`), "Payment overdue");
    if (hasSheet) {
      await clickButton(page, "Pause");
      await page.getByLabel("Reason").waitFor();
    }
    return page;
  });
}

defineScene("account-warning-proposal", async (openApp) => {
  const { id, adAccountId } = await createBudgetProposal();
  holdForPayment(`id = '${adAccountId}'`);
  return waitForText(await openApp("approver", `/proposals/${id}`), "Payment overdue");
});
