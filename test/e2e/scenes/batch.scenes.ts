import { randomUUID } from "node:crypto";

import { signIn } from "../support/apiSession";
import { postBatch, replaceOpenProposals } from "../support/batches";
import { confirmDeviceCheck, graphApi } from "../support/fakes";
import { clickButton } from "../support/forms";
import { moveExpiryToPast } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen, waitForText } from "../support/screenScenes";

async function addApprovedProposals(count: number) {
  const proposals = await replaceOpenProposals(count);
  await postBatch(await signIn("approver"), "approve", proposals);
  return proposals;
}

defineScreen("batch-summary", {
  async openScreen(openApp) {
    const proposalIds = (await replaceOpenProposals(6)).map(({ id }) => id);
    return openApp("admin", `/batches/new?action=approve&ids=${proposalIds.join(",")}`);
  },
  readyText: "6 changes",
  dataPath: "/batches/summary",
  hasStoppedState: true,
});

defineScreen("batch-results", {
  async openScreen(openApp) {
    const [proposals, session] = [await addApprovedProposals(5), await signIn("admin")];
    moveExpiryToPast(proposals[1].id);
    await graphApi.addFault({ method: "POST", path: `*${proposals[2].campaign.externalId}`, error: "budget_too_low" });
    return openApp(session, `/batches/${(await postBatch(session, "apply", proposals)).id}`);
  },
  readyText: "3 of 5 applied",
  dataPath: /^\/batches\/./,
});

defineScene("batch-summary-empty", async (openApp) =>
  waitForText(await openApp("admin", "/batches/new?action=approve"), "Nothing selected"),
);

defineScene(
  "batch-selection",
  async (openApp) => {
    const page = await openApp("admin", "/approvals");
    await clickButton(page, "Select");
    await page.getByRole("checkbox", { disabled: false }).first().click();
    await page.getByText("1 selected").waitFor();
    return page;
  },
  { isMain: true },
);

defineScene("batch-progress", async (openApp) => {
  const [proposals, session] = [await addApprovedProposals(5), await signIn("admin")];
  await graphApi.addFault({ method: "GET", path: "*act_*", error: "rate_limited", skip_count: 2, count: null });
  const page = await openApp(session, `/batches/${(await postBatch(session, "apply", proposals)).id}`);
  await page.getByText("request limit").first().waitFor();
  return page;
});

defineScene("queue-filters", async (openApp) => {
  const page = await openApp("admin", "/approvals");
  await clickButton(page, "Filter");
  await page.getByRole("checkbox", { name: "Daily budget" }).click();
  return page;
});

defineScene("queue-search", async (openApp) => {
  const page = await openApp("admin", "/approvals?tab=decided");
  await clickButton(page, "Filter");
  await page.getByRole("checkbox", { name: "Daily budget" }).click();
  await clickButton(page, "Done");
  await page.getByRole("button", { name: "Remove filter Daily budget" }).waitFor();
  return page;
});

defineScene("queue-propose-again", async (openApp) => {
  const [{ campaignId, type, before, after }] = await replaceOpenProposals(1);
  const session = await signIn("admin");
  const request = { id: randomUUID(), campaignId, type, before, after, reason: "Demand is up this week." };
  await session.api.post("/proposals", request);
  await session.api.post(`/proposals/${request.id}/reject`, { note: "Not this week." });
  const page = await openApp(session, `/proposals/${request.id}`);
  await clickButton(page, "Propose again");
  await page.getByText("Also open on this campaign").nth(1).waitFor();
  return page;
});

defineScene(
  "batch-results-skipped",
  async (openApp) => {
    const proposals = await addApprovedProposals(3);
    moveExpiryToPast(proposals[0].id);
    const page = await openApp("admin", `/batches/new?action=apply&ids=${proposals.map(({ id }) => id).join(",")}`);
    await clickButton(page, "Apply 2 proposals");
    await confirmDeviceCheck(page);
    return waitForText(page, "1 proposal was skipped.");
  },
  { isMain: true },
);
