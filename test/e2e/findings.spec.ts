import { graphApi } from "./support/fakes";
import { clickButton, getField } from "./support/forms";
import { expect, test } from "./support/test";

test("a finding opens a prefilled proposal, which waits for approval and writes nothing", async ({ openApp }) => {
  const page = await openApp("member", "/today");
  const writesBefore = await graphApi.getWrites();

  await page.getByRole("button", { name: /^Propose \$576 a day, ROAS down/ }).click();
  await expect(getField(page, "Reason")).toHaveValue(/^ROAS was .* the week before\.$/);
  await clickButton(page, "Send for approval");
  await page.getByRole("button", { name: /^View proposal, ROAS down/ }).click();

  await expect(page.getByRole("heading", { name: "Vitamin C Serum | Prospecting" })).toBeVisible();
  await expect(page.getByText("$576", { exact: true })).toBeVisible();
  expect(await graphApi.getWrites()).toEqual(writesBefore);
});
