import { disconnectServer } from "../support/network";
import { defineScene } from "../support/scene";

defineScene("app-not-cached", async (openApp) => {
  const page = await openApp("member", "/campaigns", { beforeLoad: disconnectServer });
  await page.getByText("Not available offline").waitFor();
  return page;
});

defineScene(
  "app-not-found",
  async (openApp) => {
    const page = await openApp("member", "/missing");
    await page.getByText("This page doesn’t exist").waitFor();
    return page;
  },
  { isMain: true },
);
