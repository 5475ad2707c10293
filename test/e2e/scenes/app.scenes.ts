import { setAirplaneMode } from "../support/network";
import { defineScene } from "../support/scene";

defineScene("app-not-found", async (openApp) => {
  const page = await openApp("member", "/missing");
  await page.getByText("This page doesn’t exist").waitFor();
  return page;
});

defineScene("app-offline", async (openApp) => {
  const page = await openApp("member", "/devices");
  await page.getByText("iPhone 16").waitFor();
  await setAirplaneMode(page, true);
  await page.getByText("You’re offline").waitFor();
  return page;
});
