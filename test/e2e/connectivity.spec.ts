import { disconnectServer, setAirplaneMode } from "./support/network";
import { expect, test } from "./support/test";

test("airplane mode shows the banner until the network returns", async ({ openApp }) => {
  const page = await openApp("member", "/devices");
  await expect(page.getByText("iPhone 16")).toBeVisible();

  await setAirplaneMode(page, true);
  await expect(page.getByText("You’re offline")).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(page.getByText("You’re offline")).toBeHidden();
});

test("a cold start without a server shows cached data and when it was read", async ({ openApp }) => {
  const page = await openApp("member", "/devices");
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(([key, value]) => key.startsWith("query-cache") && value.includes("iPhone 16")),
  );

  await disconnectServer(page);
  await page.reload();

  await expect(page.getByText("iPhone 16")).toBeVisible();
  await expect(page.getByText(/Showing data as of/)).toBeVisible();
});
