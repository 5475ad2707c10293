import { getLogin } from "../support/apiSession";
import { clickButton, fillSignUpForm, getField, submitSignInForm } from "../support/forms";
import { defineScene } from "../support/scene";
import type { OpenApp } from "../support/test";

async function openVerifyScreen(openApp: OpenApp) {
  const page = await openApp(null, "/sign-up");
  await fillSignUpForm(page);
  await clickButton(page, "Create account");
  return page;
}

defineScene(
  "sign-in",
  async (openApp) => {
    const page = await openApp(null);
    await page.getByText("Welcome back").waitFor();
    return page;
  },
  { isMain: true },
);

defineScene("sign-in-error", async (openApp) => {
  const page = await openApp(null);
  await submitSignInForm(page, { ...getLogin("member"), password: "wrong password" });
  await page.getByRole("alert").waitFor();
  return page;
});

defineScene(
  "sign-up",
  async (openApp) => {
    const page = await openApp(null, "/sign-up");
    await fillSignUpForm(page);
    return page;
  },
  { isMain: true },
);

defineScene("sign-up-invalid", async (openApp) => {
  const page = await openApp(null, "/sign-up");
  await fillSignUpForm(page, { name: "", email: "noor.example.com", password: "lamp" });
  await clickButton(page, "Create account");
  await page.getByText("Enter your name.").waitFor();
  return page;
});

defineScene(
  "verify-code",
  async (openApp) => {
    const page = await openVerifyScreen(openApp);
    await getField(page, "6-digit code").fill("482");
    return page;
  },
  { isMain: true },
);

defineScene("verify-code-error", async (openApp) => {
  const page = await openVerifyScreen(openApp);
  await getField(page, "6-digit code").fill("000000");
  await page.getByRole("alert").waitFor();
  return page;
});
