import type { Page } from "@playwright/test";

import { getLogin } from "./support/apiSession";
import { enableDeviceConfirmation } from "./support/deviceConfirmation";
import { confirmDeviceCheck, waitForCode } from "./support/fakes";
import { clickButton, fillSignUpForm, getField, NEW_USER, submitSignInForm } from "./support/forms";
import { createBudgetProposal, fetchProposalState } from "./support/proposals";
import { expect, test } from "./support/test";

async function submitSignUp(page: Page): Promise<string> {
  await clickButton(page, "Create an account");
  await fillSignUpForm(page);
  await clickButton(page, "Create account");
  // The inbox keeps earlier tests' mail, so wait until the server has sent this code.
  await expect(page).toHaveURL("/verify");
  return waitForCode(NEW_USER.email);
}

test("acceptance 1: signing up and entering the emailed code opens the scope picker", async ({ openApp }) => {
  const page = await openApp(null);
  const code = await submitSignUp(page);

  await getField(page, "6-digit code").pressSequentially(code);

  await expect(page).toHaveURL("/scope");
});

test("a wrong code shows the attempts left", async ({ openApp }) => {
  const page = await openApp(null);
  const code = await submitSignUp(page);

  await getField(page, "6-digit code").fill(code === "000000" ? "111111" : "000000");

  await expect(page.getByText("Attempts left: 4")).toBeVisible();
});

test("a sign-up that a restart interrupted continues from sign in", async ({ openApp }) => {
  const code = await submitSignUp(await openApp(null));
  const page = await openApp(null);

  await submitSignInForm(page, NEW_USER);
  await getField(page, "6-digit code").fill(code);

  await expect(page).toHaveURL("/scope");
});

test("signing up with a used address is refused", async ({ openApp }) => {
  const page = await openApp(null, "/sign-up");

  await fillSignUpForm(page, { ...NEW_USER, email: getLogin("member").email.toUpperCase() });
  await clickButton(page, "Create account");

  await expect(page.getByText("This email already has an account")).toBeVisible();
});

test("a new device that skipped the code confirms it at its first approval", async ({ openApp }) => {
  const proposal = await createBudgetProposal();
  enableDeviceConfirmation();
  const page = await openApp("approver", `/proposals/${proposal.id}`);
  await clickButton(page, "Approve");
  await confirmDeviceCheck(page);

  await clickButton(page, "Send code");
  await getField(page, "6-digit code").waitFor();
  await getField(page, "6-digit code").fill(await waitForCode(getLogin("approver").email));
  await clickButton(page, "Confirm and continue");

  await expect.poll(() => fetchProposalState(proposal.id)).toBe("approved");
});
