import { type Role, signIn } from "../support/apiSession";
import { confirmDeviceCheck } from "../support/fakes";
import { delayRequests, failRequests, setAirplaneMode, stubRequests } from "../support/network";
import { findProposal } from "../support/proposals";
import { defineScene } from "../support/scene";
import { expect, type OpenApp } from "../support/test";

async function openProposal(openApp: OpenApp, role: Role, state: string, type?: string) {
  const session = await signIn(role);
  const page = await openApp(session, `/proposals/${(await findProposal(session, state, type)).id}`);
  await page.getByRole("heading", { name: "History" }).waitFor();
  return page;
}

for (const tab of ["waiting", "to_apply", "decided"]) {
  defineScene(`approvals-${tab.replace("_", "-")}`, async (openApp) => {
    const page = await openApp("admin", `/approvals?tab=${tab}`);
    await page.getByRole("button", { name: "Proposed by" }).first().waitFor();
    return page;
  });
}

defineScene("approvals-loading", async (openApp) => {
  const page = await openApp("admin", "/approvals", { beforeLoad: (page) => delayRequests(page, /^\/proposals/) });
  await page.getByRole("progressbar").waitFor();
  return page;
});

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

defineScene("approvals-error", async (openApp) => {
  const page = await openApp("admin", "/approvals", { beforeLoad: (page) => failRequests(page, /^\/proposals/) });
  await page.getByText("Couldn’t load this").waitFor();
  return page;
});

defineScene("proposal-waiting", (openApp) => openProposal(openApp, "admin", "waiting", "set_daily_budget"));

for (const state of ["approved", "applying", "applied", "rejected", "failed", "expired", "out_of_date"]) {
  defineScene(`proposal-${state.replaceAll("_", "-")}`, (openApp) => openProposal(openApp, "applier", state));
}

defineScene("proposal-reject-sheet", async (openApp) => {
  const page = await openProposal(openApp, "approver", "waiting");
  await page.getByRole("button", { name: "Reject" }).click();
  await expect(page.getByRole("button", { name: "Reject proposal" })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("proposal-writes-stopped", async (openApp) => {
  const { api, orgId } = await signIn("admin");
  await api.post(`/orgs/${orgId}/stop`, { writeStopped: true });
  const page = await openProposal(openApp, "applier", "approved", "pause");
  await page.getByRole("button", { name: "Apply" }).click();
  await confirmDeviceCheck(page);
  await page.getByText("Nothing was sent to Meta.").waitFor();
  return page;
});

defineScene("proposal-offline", async (openApp) => {
  const page = await openProposal(openApp, "approver", "waiting");
  await setAirplaneMode(page, true);
  await page.getByText("You’re offline").waitFor();
  return page;
});
