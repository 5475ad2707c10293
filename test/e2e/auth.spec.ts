import type { Page } from "@playwright/test";

import { getLogin } from "./support/apiSession";
import { waitForMail } from "./support/fakes";
import { clickButton, fillSignUpForm, getField, NEW_USER, submitSignInForm } from "./support/forms";
import { expect, test } from "./support/test";

async function submitSignUp(page: Page): Promise<string> {
  await clickButton(page, "Create an account");
  await fillSignUpForm(page);
  await clickButton(page, "Create account");
  // The inbox keeps earlier tests' mail, so wait until the server has sent this code.
  await expect(page).toHaveURL("/verify");
  const { body } = await waitForMail(NEW_USER.email);
  return body.match(/\b\d{6}\b/)?.[0] ?? "";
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
