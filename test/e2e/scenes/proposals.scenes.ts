import { randomUUID } from "node:crypto";

import { type Role, signIn } from "../support/apiSession";
import { confirmDeviceCheck } from "../support/fakes";
import { dropRequests, stubRequests } from "../support/network";
import { findProposal, stopWrites } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen, waitForText } from "../support/screenScenes";
import { expect, type OpenApp } from "../support/test";

async function navigateToProposal(openApp: OpenApp, role: Role, state: string, type?: string) {
  const session = await signIn(role);
  return openApp(session, `/proposals/${(await findProposal(session, state, type)).id}`);
}

async function openProposal(openApp: OpenApp, role: Role, state: string, type?: string) {
  const page = await navigateToProposal(openApp, role, state, type);
  await page.getByRole("heading", { name: "History" }).waitFor();
  return page;
}

defineScreen("approvals", {
  openScreen: (openApp) => openApp("admin", "/approvals"),
  readyText: "Needs your decision",
  dataPath: /^\/proposals/,
  hasStoppedState: true,
});

defineScreen("proposal", {
  openScreen: (openApp) => navigateToProposal(openApp, "admin", "waiting", "set_daily_budget"),
  readyText: "History",
  dataPath: /^\/proposals\/./,
  hasStoppedState: true,
});

defineScene("approvals-no-permission", async (openApp) =>
  waitForText(await openApp("member", "/approvals"), "Waiting for an approver"),
);

defineScene("proposal-no-permission", (openApp) => openProposal(openApp, "applier", "waiting", "pause"));

defineScene("proposal-no-access", async (openApp) =>
  waitForText(await openApp("member", `/proposals/${randomUUID()}`), "This isn’t available"),
);

for (const tab of ["to_apply", "decided"]) {
  defineScene(`approvals-${tab.replace("_", "-")}`, async (openApp) => {
    const page = await openApp("admin", `/approvals?tab=${tab}`);
    await page.getByRole("button", { name: "Proposed by" }).first().waitFor();
    return page;
  });
}

defineScene("approvals-empty", async (openApp) => {
  const page = await openApp("admin", "/approvals", {
    beforeLoad: async (page) => {
      await stubRequests(page, "/proposals", { items: [], nextCursor: null });
      await stubRequests(page, "/proposals/counts", {
        waiting: 0,
        toApply: 0,
        waitingInOtherAccounts: 2,
        toApplyInOtherAccounts: 0,
      });
    },
  });
  await page.getByText("Nothing waiting").waitFor();
  return page;
});

for (const state of ["approved", "applying", "applied", "rejected", "failed", "expired", "out_of_date"]) {
  defineScene(`proposal-${state.replaceAll("_", "-")}`, (openApp) => openProposal(openApp, "applier", state));
}

defineScene("proposal-reject-sheet", async (openApp) => {
  const page = await openProposal(openApp, "approver", "waiting");
  await page.getByRole("button", { name: "Reject" }).click();
  await expect(page.getByRole("button", { name: "Reject proposal" })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("proposal-apply-refused", async (openApp) => {
  await stopWrites();
  const page = await openProposal(openApp, "applier", "approved", "pause");
  await page.getByRole("button", { name: "Apply" }).click();
  await confirmDeviceCheck(page);
  await page.getByText("Nothing was sent to Meta.").waitFor();
  return page;
});

defineScene("proposal-apply-unanswered", async (openApp) => {
  const page = await openProposal(openApp, "applier", "approved", "pause");
  await dropRequests(page, /\/apply$/);
  await page.getByRole("button", { name: "Apply" }).click();
  await confirmDeviceCheck(page);
  return waitForText(page, "may still be spending");
});

defineScene("proposal-rejection-superseded", async (openApp) => {
  const page = await openProposal(openApp, "approver", "waiting", "set_daily_budget");
  const proposalPath = new URL(page.url()).pathname;
  await page.getByRole("button", { name: "Reject" }).click();
  await page.getByLabel("Note", { exact: true }).fill("The client asked us to wait until Monday.");
  await dropRequests(page, /\/reject$/);
  await page.getByRole("button", { name: "Reject proposal" }).click();
  await (await signIn("owner")).api.post(`${proposalPath}/approve`);
  await confirmDeviceCheck(page);
  return waitForText(page, "Your request didn’t go through");
});

defineScene(
  "proposal-apply-too-soon",
  async (openApp) => {
    const page = await openProposal(openApp, "applier", "approved", "pause");
    await stubRequests(
      page,
      /\/apply$/,
      { code: "edit_too_soon", message: "", details: { retryAfterSeconds: 55 } },
      409,
    );
    await page.getByRole("button", { name: "Apply" }).click();
    await confirmDeviceCheck(page);
    return waitForText(page, "The approval still stands");
  },
  { isMain: true },
);
