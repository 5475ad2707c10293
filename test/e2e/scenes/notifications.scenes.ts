import type { Page } from "@playwright/test";

import { signIn } from "../support/apiSession";
import { delayRequests, failRequests, setAirplaneMode, stubRequests } from "../support/network";
import { defineScene } from "../support/scene";

const setPermission = (permission: string) => async (page: Page) => {
  await page.addInitScript((value) => localStorage.setItem("fakeNotificationPermission", value), permission);
};

const waitForText = (page: Page, text: string | RegExp) => page.getByText(text).first().waitFor();

defineScene("notifications-inbox", async (openApp) => {
  const page = await openApp("owner", "/notifications");
  await waitForText(page, /asked for approval/);
  return page;
});

defineScene("notifications-inbox-proposer", async (openApp) => {
  const { api, orgId } = await signIn("admin");
  await api.post(`/orgs/${orgId}/stop`, { writeStopped: true });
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

defineScene("notifications-inbox-loading", async (openApp) => {
  const page = await openApp("member", "/notifications", {
    beforeLoad: (loadingPage) => delayRequests(loadingPage, "/notifications"),
  });
  await page.getByLabel("Loading").waitFor();
  return page;
});

defineScene("notifications-inbox-error", async (openApp) => {
  const page = await openApp("member", "/notifications", {
    beforeLoad: (loadingPage) => failRequests(loadingPage, "/notifications"),
  });
  await waitForText(page, "Couldn’t load this");
  return page;
});

defineScene("notifications-inbox-offline", async (openApp) => {
  const page = await openApp("approver", "/notifications");
  await waitForText(page, /asked for approval/);
  await setAirplaneMode(page, true);
  await waitForText(page, "You’re offline");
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

defineScene("notifications-preferences", async (openApp) => {
  const page = await openApp("approver", "/notification-preferences");
  await waitForText(page, "Ready to apply");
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
