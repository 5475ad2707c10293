import type { Page } from "@playwright/test";

import { signIn } from "../support/apiSession";
import { stubRequests } from "../support/network";
import { stopWrites } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen, waitForText } from "../support/screenScenes";

const setPermission = (permission: string) => async (page: Page) => {
  await page.addInitScript((value) => localStorage.setItem("fakeNotificationPermission", value), permission);
};

defineScreen("notifications-inbox", {
  openScreen: (openApp) => openApp("owner", "/notifications"),
  readyText: "asked for approval",
  dataPath: "/notifications",
});

defineScreen("notifications-preferences", {
  openScreen: (openApp) => openApp("approver", "/notification-preferences"),
  readyText: "Ready to apply",
  dataPath: "/me/notification-preferences",
});

defineScene("notifications-inbox-proposer", async (openApp) => {
  await stopWrites();
  const page = await openApp("member", "/notifications");
  await waitForText(page, /stopped all writes/);
  return page;
});

defineScene("notifications-inbox-empty", async (openApp) => {
  const page = await openApp("member", "/notifications", {
    beforeLoad: async (loadingPage) => {
      await stubRequests(loadingPage, "/notifications", { items: [], nextCursor: null });
      await stubRequests(loadingPage, "/notifications/unread-counts", { total: 0, organizations: [] });
    },
  });
  await waitForText(page, "No notifications yet");
  return page;
});

defineScene("notifications-permission-prompt", async (openApp) => {
  const page = await openApp("approver", "/approvals", { beforeLoad: setPermission("undetermined") });
  await page.getByRole("button", { name: "Not now" }).click({ trial: true });
  await page.getByRole("button", { name: /^Notifications, \d+ unread/, includeHidden: true }).waitFor();
  return page;
});

defineScene("notifications-permission-denied", async (openApp) => {
  const page = await openApp("approver", "/notifications", { beforeLoad: setPermission("denied") });
  await waitForText(page, /asked for approval/);
  return page;
});

defineScene("notifications-preferences-mail", async (openApp) => {
  const session = await signIn("approver");
  await session.api.patch("/me/notification-preferences", { kind: "proposal_approved", isMailEnabled: false });
  const page = await openApp(session, "/notification-preferences");
  await page.getByRole("tab", { name: "Email" }).click();
  await waitForText(page, "Ready to apply");
  return page;
});
