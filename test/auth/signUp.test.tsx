import { screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { EMAILED_CODE, NEW_USER_EMAIL, PASSWORD, SIGN_UP_ID } from "../fakeServer/resources/auth";
import { FakeApiError } from "../fakeServer/route";
import { CURRENT_USER } from "../support/identity";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const CODE_LABEL = "6-digit code";

const renderSignedOut = (path: string) => renderApp(path, { isSignedIn: false, routes: { scope: () => null } });
const getVerifyBodies = () => fakeServer.getRequests("post", "/auth/verify").map(({ body }) => body);

async function submitSignUp({ email = NEW_USER_EMAIL, password = PASSWORD } = {}) {
  await renderSignedOut("/sign-up");
  await fillField("Full name", " Noor Haddad ");
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Create account");
}

describe("sign up", () => {
  test("sends the profile with the app's language", async () => {
    await submitSignUp();

    expect(fakeServer.getRequests("post", "/auth/signup").map(({ body }) => body)).toEqual([
      { name: "Noor Haddad", email: NEW_USER_EMAIL, password: PASSWORD, locale: "en" },
    ]);
  });

  test("opens the code screen", async () => {
    await submitSignUp();

    expect(screen).toHavePathname("/verify");
  });

  test("names the address that the code was sent to", async () => {
    await submitSignUp();

    expect(screen.getByText(NEW_USER_EMAIL)).toBeOnTheScreen();
  });

  test("refuses a short password without a request", async () => {
    await submitSignUp({ password: "1234567" });

    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
    expect(fakeServer.getRequests("post", "/auth/signup")).toEqual([]);
  });

  test("reports a used address on the email field", async () => {
    await submitSignUp({ email: CURRENT_USER.email });

    expect(screen.getByHintText(/already has an account/)).toHaveDisplayValue(CURRENT_USER.email);
  });

  test("reports a mail outage and stays on the form", async () => {
    fakeServer.failRoute("post", "/auth/signup", new FakeApiError(503, "mail_unavailable"));

    await submitSignUp();

    expect(screen.getByText(/couldn’t send the email/)).toBeOnTheScreen();
    expect(screen).toHavePathname("/sign-up");
  });

  test.each([
    ["Password12345!", "Weak password"],
    ["aaaaaaaaaaaaaaaaaaaa", "Weak password"],
    ["tangerine7", "Fair password"],
    ["lamp river october", "Strong password"],
  ])("rates %s as %s", async (password, label) => {
    await renderSignedOut("/sign-up");

    await fillField("Password", password);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });
});

describe("verify code", () => {
  test("opens the scope picker on the sixth digit of the right code", async () => {
    await submitSignUp();

    await fillField(CODE_LABEL, EMAILED_CODE);

    expect(screen).toHavePathname("/scope");
  });

  test.each(["482 915", " 482-915\n", "Your code: 482915", "٤٨٢٩١٥", "４８２９１５", "๔๘๒๙๑๕"])(
    "reads %j as the code",
    async (text) => {
      await submitSignUp();

      await fillField(CODE_LABEL, text);

      expect(getVerifyBodies()).toEqual([expect.objectContaining({ signUpId: SIGN_UP_ID, code: EMAILED_CODE })]);
    },
  );

  test("refuses an incomplete code without a request", async () => {
    await submitSignUp();

    await fillField(CODE_LABEL, "48291");
    await pressButton("Verify");

    expect(screen.getByText("Enter all 6 digits.")).toBeOnTheScreen();
    expect(getVerifyBodies()).toEqual([]);
  });

  test("shows the attempts left after a wrong code", async () => {
    await submitSignUp();

    await fillField(CODE_LABEL, "000000");

    expect(screen.getByText("That code isn’t right. Attempts left: 4.")).toBeOnTheScreen();
  });

  test("clears a wrong code", async () => {
    await submitSignUp();

    await fillField(CODE_LABEL, "000000");

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
  });

  test("keeps the code after a timeout", async () => {
    await submitSignUp();
    fakeServer.failRoute("post", "/auth/verify", "timeout");

    await fillField(CODE_LABEL, EMAILED_CODE);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue(EMAILED_CODE);
  });

  test("counts down to the resend", async () => {
    await submitSignUp();

    await advanceTime(20_000);

    expect(screen.getByRole("button", { name: "Send a new code in 40s" })).toBeDisabled();
  });

  describe("a resend after 60 seconds", () => {
    beforeEach(async () => {
      await submitSignUp();
      await advanceTime(60_000);
      await pressButton("Send a new code");
    });

    test("requests a new code", () => {
      expect(fakeServer.getRequests("post", "/auth/resend").map(({ body }) => body)).toEqual([
        { signUpId: SIGN_UP_ID },
      ]);
    });

    test("restarts the countdown", () => {
      expect(screen.getByRole("button", { name: "Send a new code in 60s" })).toBeDisabled();
    });
  });

  test("redirects to sign in without a pending sign-up", async () => {
    await renderSignedOut("/verify");

    expect(screen).toHavePathname("/sign-in");
  });
});
