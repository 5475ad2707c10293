import { getLogin } from "../support/apiSession";
import { enableDeviceConfirmation } from "../support/deviceConfirmation";
import { confirmDeviceCheck } from "../support/fakes";
import { clickButton, fillSignUpForm, getField, submitSignInForm } from "../support/forms";
import { rewriteResponses, stubRequests } from "../support/network";
import { createBudgetProposal } from "../support/proposals";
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

async function openConfirmationOffer(openApp: OpenApp) {
  const page = await openApp(null);
  await rewriteResponses(page, (key, value) => key === "shouldConfirmDevice" || value);
  await submitSignInForm(page, getLogin("approver"));
  await page.getByText("Confirm this device").waitFor();
  return page;
}

defineScene("confirm-device", openConfirmationOffer, { isMain: true });

defineScene("confirm-device-mail-outage", async (openApp) => {
  const page = await openConfirmationOffer(openApp);
  await stubRequests(page, "/me/device-confirmation", { code: "mail_unavailable", message: "" }, 503);
  await clickButton(page, "Send code");
  await page.getByRole("alert").waitFor();
  return page;
});

defineScene(
  "confirm-device-code",
  async (openApp) => {
    const proposal = await createBudgetProposal();
    enableDeviceConfirmation();
    const page = await openApp("approver", `/proposals/${proposal.id}`);
    await clickButton(page, "Approve");
    await confirmDeviceCheck(page);
    await clickButton(page, "Send code");
    await getField(page, "6-digit code").fill("4829");
    return page;
  },
  { isMain: true },
);

defineScene("reset-long-code", async (openApp) => {
  const page = await openApp(null, "/reset-password");
  await rewriteResponses(page, (key, value) => (key === "codeLength" ? 12 : value));
  await getField(page, "Email").fill(getLogin("member").email);
  await clickButton(page, "Send code");
  await getField(page, "12-digit code").fill("48291530");
  return page;
});
