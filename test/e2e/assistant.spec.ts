import { createHttpClient, signIn } from "./support/apiSession";
import { attachPhoto, openChat, REPLY_TIMEOUT, sendMessage, waitForDraft } from "./support/assistant";
import { getEnvironment } from "./support/environment";
import { confirmDeviceCheck, graphApi } from "./support/fakes";
import { clickButton, getField } from "./support/forms";
import { CAMPAIGN_NAME, findCampaign, NEW_BUDGET_MINOR } from "./support/proposals";
import { expect, test } from "./support/test";

async function listWaitingProposals(campaignName: string) {
  const { api, orgId } = await signIn("admin");
  const params = { orgId, stateGroup: "waiting", search: campaignName };
  return (await api.get("/proposals", { params })).data.items;
}

test("asking to raise a budget gives a draft, and sending it only creates a waiting proposal", async ({ openApp }) => {
  const page = await openApp("member", "/assistant");
  await sendMessage(page, `Raise the budget of ${CAMPAIGN_NAME} to 1000`);
  await clickButton(page, "Allow");
  await waitForDraft(page);
  expect(await listWaitingProposals(CAMPAIGN_NAME)).toEqual([]);

  await clickButton(page, "Send for approval");

  await expect(page.getByText("Waiting", { exact: true })).toBeVisible();
  expect(await listWaitingProposals(CAMPAIGN_NAME)).toMatchObject([
    { source: "assistant", state: "waiting", after: { dailyBudgetMinor: NEW_BUDGET_MINOR } },
  ]);
  expect(await graphApi.getWrites()).toEqual([]);
});

test("a reply survives leaving the app, and its link opens the campaign", async ({ openApp }) => {
  const firstDevice = await openChat(openApp, "member");
  await sendMessage(firstDevice, `Pause ${CAMPAIGN_NAME}`);
  await expect(getField(firstDevice, "Message")).toHaveValue("");
  await firstDevice.close();

  const page = await openApp("member", "/assistant");
  await waitForDraft(page);
  await page.getByRole("link", { name: CAMPAIGN_NAME }).click();

  await expect(page).toHaveURL(new RegExp(`/campaigns/${(await findCampaign(await signIn("member"))).id}`));
});

test("a plan with an attached photo goes from the chat to a paused campaign in Meta", async ({ openApp }) => {
  const page = await openChat(openApp, "applier");
  await attachPhoto(page);
  await sendMessage(page, "Plan a campaign for Alder & Pine Outdoor");
  await waitForDraft(page);
  await clickButton(page, "Review and send");
  await getField(page, "Campaign name").fill("Rain Shells | Launch");
  await clickButton(page, "Send for approval");
  await expect(page.getByText("Waiting", { exact: true })).toBeVisible();

  const [proposal] = await listWaitingProposals("Rain Shells");
  await (await signIn("approver")).api.post(`/proposals/${proposal.id}/approve`);
  await clickButton(page, "Allow assistant to apply");
  expect(await graphApi.getWrites()).toEqual([]);
  await confirmDeviceCheck(page);
  await expect(page.getByText("Applied", { exact: true })).toBeVisible(REPLY_TIMEOUT);

  const writes = (await graphApi.getWrites()) as { path: string; parameters: Record<string, string> }[];
  expect(writes[0].path).toMatch(/adimages$/);
  const control = createHttpClient(`${getEnvironment().graphApiUrl}/control`);
  const { data: campaign } = await control.get(`/campaigns/${writes[3].parameters.campaign_id}`);
  expect(campaign).toMatchObject({ name: "Rain Shells | Launch", status: "PAUSED" });
  await clickButton(page, "View proposal");
  await expect(page.getByText(/allowed the assistant to apply it/)).toBeAttached();
});
