import { getLogin, signIn } from "./support/apiSession";
import { waitForCode } from "./support/fakes";
import { clickButton, getField, submitSignInForm } from "./support/forms";
import { expect, test } from "./support/test";

test("a password reset signs this device in and another one out", async ({ openApp }) => {
  const { email } = getLogin("applier");
  const otherDevice = await openApp("applier", "/settings");
  await expect(otherDevice.getByText(email)).toBeVisible();
  const page = await openApp(null);

  await getField(page, "Email").fill(email);
  await clickButton(page, "Forgot password?");
  await clickButton(page, "Send code");
  await page.getByText("Check your email").waitFor();
  await getField(page, "6-digit code").fill(await waitForCode(email));
  await getField(page, "New password").fill("lamp river october");
  await clickButton(page, "Save password and sign in");

  await expect(page).toHaveURL("/scope");
  await expect(otherDevice).toHaveURL("/sign-in");
});

test("a deleted account cannot sign in, and its proposal stays with an anonymous proposer", async ({ openApp }) => {
  const member = await signIn("member");
  const query = { params: { orgId: member.orgId, stateGroup: "waiting" } };
  const proposals: { id: string; proposedBy: { id: string } }[] = (await member.api.get("/proposals", query)).data
    .items;
  const [proposal] = proposals.filter(({ proposedBy }) => proposedBy.id === member.user.id);
  const page = await openApp(member, "/delete-account");

  await clickButton(page, "Delete account");
  await getField(page, "Your password").fill(getLogin("member").password);
  await clickButton(page, "Delete permanently");
  await expect(page).toHaveURL("/sign-in");
  await submitSignInForm(page, getLogin("member"));

  await expect(page.getByText("That email and password don’t match")).toBeVisible();
  const ownerPage = await openApp("owner", `/proposals/${proposal.id}`);
  await expect(ownerPage.getByText("Deleted user", { exact: true })).toBeVisible();
});
