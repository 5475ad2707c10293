import type { Page } from "@playwright/test";

import { getLogin, signIn } from "../support/apiSession";
import { clickButton, getField } from "../support/forms";
import { stubRequests } from "../support/network";
import { defineScene } from "../support/scene";
import { defineScreen } from "../support/screenScenes";

const INVITATION = {
  id: "invitation-1",
  organization: { id: "organization-2", name: "Northwind Studio" },
  invitedBy: { id: "inviter-1", name: "Imani Brooks" },
  role: "approver",
  expiresAt: new Date(Date.now() + 6 * 24 * 60 * 60 * 1000).toISOString(),
};

const stubInvitations = (page: Page) => stubRequests(page, "/me/invitations", { items: [INVITATION] });

defineScreen("account", { openScreen: (openApp) => openApp("approver", "/account"), readyText: "Display name" });

defineScreen("account-deletion", {
  openScreen: (openApp) => openApp("approver", "/delete-account"),
  readyText: "This can’t be undone",
  dataPath: "/me/deletion",
});

defineScene(
  "account-reset-email",
  async (openApp) => {
    const page = await openApp(null, "/reset-password");
    await page.getByText("Send code").waitFor();
    return page;
  },
  { isMain: true },
);

defineScene(
  "account-reset-code",
  async (openApp) => {
    const page = await openApp(null, "/reset-password");
    await getField(page, "Email").fill(getLogin("member").email);
    await clickButton(page, "Send code");
    await getField(page, "6-digit code").fill("482915");
    await getField(page, "New password").fill("lamp river october");
    return page;
  },
  { isMain: true },
);

defineScene("account-password-incorrect", async (openApp) => {
  const page = await openApp("approver", "/account");
  await page.getByRole("button", { name: "Change password" }).click();
  await getField(page, "Current password").fill("not my password");
  await getField(page, "New password").fill("lamp river october");
  await clickButton(page, "Change password");
  await page.getByText("That password isn’t right.").waitFor();
  return page;
});

defineScene("account-deletion-password", async (openApp) => {
  const page = await openApp("approver", "/delete-account");
  await clickButton(page, "Delete account");
  await getField(page, "Your password").fill("lamp river october");
  return page;
});

defineScene("account-deletion-sole-owner", async (openApp) => {
  const page = await openApp("owner", "/delete-account");
  await page.getByText("Web console", { exact: true }).waitFor();
  return page;
});

defineScene("account-invitation-settings", async (openApp) => {
  const page = await openApp("approver", "/settings", { beforeLoad: stubInvitations });
  await page.getByText("Northwind Studio").waitFor();
  return page;
});

defineScene("account-invitation-picker", async (openApp) => {
  const page = await openApp({ ...(await signIn("approver")), orgId: null }, "/scope", {
    beforeLoad: async (newPage) => {
      await stubInvitations(newPage);
      await stubRequests(newPage, "/orgs", { items: [], nextCursor: null });
    },
  });
  await page.getByText("Northwind Studio").waitFor();
  return page;
});
