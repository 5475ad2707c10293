import { signIn } from "../support/apiSession";
import { stubRequests } from "../support/network";
import { defineScene } from "../support/scene";
import { defineScreen, EMPTY_PAGE, waitForText } from "../support/screenScenes";
import type { OpenApp } from "../support/test";

async function openScopePicker(openApp: OpenApp, emptyPath?: string) {
  return openApp({ ...(await signIn("approver")), orgId: null }, "/scope", {
    beforeLoad: emptyPath ? (page) => stubRequests(page, emptyPath, EMPTY_PAGE) : undefined,
  });
}

async function openBusinessManagerStep(openApp: OpenApp) {
  const page = await openScopePicker(openApp);
  await page.getByRole("button", { name: "Continue" }).click();
  return waitForText(page, "Connected to Meta");
}

defineScreen("scope-organization", {
  openScreen: openScopePicker,
  readyText: "Choose the team you work with",
  dataPath: "/orgs",
  empty: { response: EMPTY_PAGE, title: "Check again" },
});

defineScene("scope-business-manager", openBusinessManagerStep);

defineScene(
  "scope-accounts",
  async (openApp) => {
    const page = await openBusinessManagerStep(openApp);
    await page.getByRole("button", { name: "Continue" }).click();
    await page.getByRole("checkbox").nth(2).click();
    return page;
  },
  { isMain: true },
);

defineScene("scope-no-connection", async (openApp) => {
  const page = await openScopePicker(openApp, "/business-managers");
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByText("Check again").waitFor();
  return page;
});
