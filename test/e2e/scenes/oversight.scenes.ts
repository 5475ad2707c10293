import type { Page } from "@playwright/test";

import type { Schemas } from "@/types/schemas";

import { signIn } from "../support/apiSession";
import { clickButton } from "../support/forms";
import { createBudgetProposal, findCampaign, findProposal } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen, EMPTY_PAGE } from "../support/screenScenes";

async function scrollToHeading(page: Page, name: string): Promise<Page> {
  const heading = page.getByRole("heading", { name, exact: true });
  await heading.waitFor();
  await page.waitForLoadState("networkidle");
  await heading.evaluate((element) => element.scrollIntoView());
  return page;
}

defineScreen("oversight-changes", {
  openScreen: (openApp) => openApp("admin", "/external-changes"),
  readyText: "Acknowledge",
  dataPath: "/external-changes",
  empty: { response: { ...EMPTY_PAGE, openCount: 0 }, title: "Nothing to review" },
});

defineScreen("oversight-budgets", {
  openScreen: (openApp) => openApp("member", "/monthly-budgets"),
  readyText: "projected by",
  dataPath: "/monthly-budgets",
  empty: { response: EMPTY_PAGE, title: "No monthly budgets" },
});

defineScene("oversight-today-changes", async (openApp) =>
  scrollToHeading(await openApp("admin", "/today"), "Outside changes"),
);

defineScene("oversight-today-budgets", async (openApp) =>
  scrollToHeading(await openApp("admin", "/today"), "Monthly budgets"),
);

defineScene("oversight-changes-all", async (openApp) => {
  const page = await openApp("admin", "/external-changes");
  await page
    .getByRole("button", { name: /^Acknowledge/ })
    .last()
    .click();
  await page.getByRole("tab", { name: "All" }).click();
  await page.getByText(/^Acknowledged by/).waitFor();
  return page;
});

defineScene("oversight-revert-sheet", async (openApp) => {
  const page = await openApp("admin", "/external-changes");
  await page.getByRole("button", { name: /^Propose revert.*Field Notes/ }).click();
  await page.getByLabel(/^Projected spend/).waitFor();
  return page;
});

defineScene("oversight-budgets-method", async (openApp) => {
  const page = await openApp("member", "/monthly-budgets");
  await clickButton(page, "How it’s projected");
  await page.getByText(/never stops an ad/).evaluate((element) => element.scrollIntoView());
  return page;
});

defineScene("oversight-proposal-overrun", async (openApp) => {
  const { id } = await createBudgetProposal();
  return scrollToHeading(await openApp("approver", `/proposals/${id}`), "Month-end projection");
});

defineScene("oversight-batch-projection", async (openApp) => {
  const { api, orgId } = await signIn("owner");
  const params = { orgId, stateGroup: "waiting" };
  const { items } = (await api.get<Schemas["ProposalPage"]>("/proposals", { params })).data;
  const ids = items.filter(({ batchAction }) => batchAction === "approve").map(({ id }) => id);
  const page = await openApp("owner", `/batches/new?action=approve&ids=${ids.join(",")}`);
  return scrollToHeading(page, "Month-end projection");
});

defineScene("oversight-out-of-date", async (openApp) => {
  const session = await signIn("member");
  const page = await openApp(session, `/proposals/${(await findProposal(session, "out_of_date")).id}`);
  return scrollToHeading(page, "What changed in Meta");
});

defineScene("oversight-applied-revert", async (openApp) => {
  const session = await signIn("member");
  const page = await openApp(session, `/proposals/${(await findProposal(session, "applied", "set_daily_budget")).id}`);
  await page.getByRole("button", { name: "Propose revert" }).waitFor();
  return page;
});

defineScene("oversight-campaign-history", async (openApp) => {
  const session = await signIn("member");
  const { campaign } = await findProposal(session, "out_of_date");
  return scrollToHeading(
    await openApp(session, `/campaigns/${(await findCampaign(session, campaign.name)).id}`),
    "Change history",
  );
});
