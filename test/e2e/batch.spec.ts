import { signIn } from "./support/apiSession";
import { postBatch, replaceOpenProposals, reviewAll } from "./support/batches";
import { cancelDeviceCheck, confirmDeviceCheck, graphApi } from "./support/fakes";
import { clickButton } from "./support/forms";
import { recordApiRequests } from "./support/network";
import { moveExpiryToPast } from "./support/proposals";
import { expect, test } from "./support/test";

const BATCH_TIMEOUT = { timeout: 60_000 };

test("thirty proposals are approved and applied with two device checks", async ({ openApp }) => {
  test.slow();
  await replaceOpenProposals(30);
  const page = await openApp("admin", "/approvals");

  await reviewAll(page, 30);
  await clickButton(page, "Approve 30 proposals");
  await confirmDeviceCheck(page);
  await clickButton(page, "Review 30 to apply");
  await clickButton(page, "Apply 30 proposals");
  await confirmDeviceCheck(page);

  await expect(page.getByText("Meta has confirmed every change.")).toBeVisible(BATCH_TIMEOUT);
  await expect(page.getByText("30 of 30 applied")).toBeVisible();
  expect(await graphApi.getWrites()).toHaveLength(30);
});

test("a mixed batch reports each result", async ({ openApp }) => {
  const proposals = await replaceOpenProposals(4);
  const [valid, expired, changed, failing] = proposals;
  await postBatch(await signIn("approver"), "approve", proposals);
  const page = await openApp("applier", "/approvals?tab=to_apply");
  await reviewAll(page, 4);
  await clickButton(page, "Apply 4 proposals");
  moveExpiryToPast(expired.id);
  await graphApi.editObject("campaigns", String(changed.campaign.externalId), { status: "PAUSED" });
  await graphApi.addFault({ method: "POST", path: `*${failing.campaign.externalId}`, error: "budget_too_low" });

  await confirmDeviceCheck(page);

  await expect(page.getByText("1 of 4 applied").filter({ visible: true })).toBeVisible(BATCH_TIMEOUT);
  const getRow = ({ campaign }: typeof valid) => page.getByRole("button", { name: `${campaign.name}, ` });
  await expect(getRow(valid)).toContainText("Applied");
  await expect(getRow(expired)).toContainText("This proposal has expired.");
  await expect(getRow(changed)).toContainText("The campaign changed in Meta");
  await expect(getRow(failing)).toContainText("Meta refused it");
});

test("a cancelled device check makes no call", async ({ openApp }) => {
  await replaceOpenProposals(2);
  const page = await openApp("approver", "/approvals");
  await reviewAll(page, 2);
  const requests = recordApiRequests(page);

  await clickButton(page, "Approve 2 proposals");
  await cancelDeviceCheck(page);

  await expect(page.getByTestId("device-check-prompt")).toBeHidden();
  expect(requests).not.toContain("POST /batches");
});
