import { signIn } from "../support/apiSession";
import { stubRequests } from "../support/network";
import { defineScene } from "../support/scene";
import type { OpenApp } from "../support/test";

const EMPTY_PAGE = { items: [], nextCursor: null };

async function openScopePicker(openApp: OpenApp, emptyPath?: string) {
  return openApp({ ...(await signIn("approver")), orgId: null }, "/scope", {
    beforeLoad: emptyPath ? (page) => stubRequests(page, emptyPath, EMPTY_PAGE) : undefined,
  });
}

defineScene("scope-organization", async (openApp) => {
  const page = await openScopePicker(openApp);
  await page.getByRole("radio").waitFor();
  return page;
});

defineScene("scope-accounts", async (openApp) => {
  const page = await openScopePicker(openApp);
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByText("Connected to Meta").waitFor();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("checkbox").nth(2).click();
  return page;
});

defineScene("scope-no-organization", async (openApp) => {
  const page = await openScopePicker(openApp, "/orgs");
  await page.getByText("Check again").waitFor();
  return page;
});

defineScene("scope-no-connection", async (openApp) => {
  const page = await openScopePicker(openApp, "/business-managers");
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByText("Check again").waitFor();
  return page;
});
