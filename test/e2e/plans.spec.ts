import { join } from "node:path";

import { createHttpClient } from "./support/apiSession";
import { getEnvironment } from "./support/environment";
import { confirmDeviceCheck, graphApi } from "./support/fakes";
import { clickButton, getField } from "./support/forms";
import { ROOT_DIRECTORY } from "./support/paths";
import { expect, test } from "./support/test";

test("a plan with a photo goes from the form to a paused campaign in Meta", async ({ openApp }) => {
  const page = await openApp("owner", "/campaigns");
  await clickButton(page, "New campaign");
  await clickButton(page, "Ad account, Choose");
  await page.getByRole("radio", { name: "Alder & Pine Outdoor" }).click();
  await getField(page, "Campaign name").fill("Rain Shells | Launch");
  await getField(page, "Daily budget").fill("75,50");
  await clickButton(page, "Countries, Choose");
  await page.getByLabel("Search countries").fill("germ");
  await page.getByRole("checkbox", { name: "Germany" }).click();
  await clickButton(page, "Done");
  await getField(page, "Advertiser (EU disclosure)").fill("Alder & Pine");
  await getField(page, "Paid for by (EU disclosure)").fill("Harborlight Media");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Add a photo");
  await (await fileChooser).setFiles(join(ROOT_DIRECTORY, "assets/icon.png"));
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await getField(page, "Primary text").fill("Dry on the wettest trail.");
  await getField(page, "Headline").fill("New rain shells");
  await getField(page, "Website link").fill("example.com/shells");
  await getField(page, "Reason").fill("The shells are in stock.");
  await clickButton(page, "Send for approval");

  await clickButton(page, "Approve");
  await confirmDeviceCheck(page);
  await expect(page.getByRole("button", { name: "Apply", exact: true })).toBeVisible();
  expect(await graphApi.getWrites()).toEqual([]);
  await clickButton(page, "Apply");
  await confirmDeviceCheck(page);
  await expect(page.getByRole("button", { name: "Propose resume" })).toBeVisible({ timeout: 30_000 });

  const writes = (await graphApi.getWrites()) as { path: string; parameters: Record<string, string> }[];
  expect(writes.map(({ path }) => path.split("/")[1])).toEqual([
    "adimages",
    "adcreatives",
    "campaigns",
    "adsets",
    "ads",
  ]);
  const control = createHttpClient(`${getEnvironment().graphApiUrl}/control`);
  const { data: campaign } = await control.get(`/campaigns/${writes[3].parameters.campaign_id}`);
  expect(campaign).toMatchObject({ name: "Rain Shells | Launch", status: "PAUSED", daily_budget: "7550" });
});
