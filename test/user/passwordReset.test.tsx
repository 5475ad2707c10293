import { screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { EMAILED_CODE } from "../fakeServer/resources/auth";
import { PENDING_RESET } from "../fakeServer/resources/user";
import { defineRoute, FakeApiError } from "../fakeServer/route";
import { CURRENT_USER } from "../support/identity";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp, restartApp } from "../support/renderApp";

const NEW_PASSWORD = "lamp river october";

async function requestCode() {
  await renderApp("/sign-in", { isSignedIn: false });
  await fillField("Email", " Dana@Example.com ");
  await pressButton("Forgot password?");
  await pressButton("Send code");
}

async function submitReset(code: string, newPassword = NEW_PASSWORD) {
  await fillField("6-digit code", code);
  await fillField("New password", newPassword);
  await pressButton("Save password and sign in");
}

test("requests the code for the address typed at sign-in", async () => {
  await requestCode();

  const [{ body }] = fakeServer.getRequests("post", "/auth/password-reset");
  expect(body).toEqual({ email: CURRENT_USER.email, locale: "en" });
});

test("the emailed code and a new password sign the user in", async () => {
  await requestCode();

  await submitReset(EMAILED_CODE);

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  expect(screen).toHavePathname("/scope");
});

test("an incorrect code keeps the typed password", async () => {
  await requestCode();

  await submitReset("000000");

  expect(await screen.findByText(/Attempts left: 4/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NEW_PASSWORD)).toBeOnTheScreen();
});

test("a short password is not sent", async () => {
  await requestCode();

  await submitReset(EMAILED_CODE, "short");

  expect(await screen.findByText("Use at least 8 characters.")).toBeOnTheScreen();
  expect(fakeServer.getRequests("post", "/auth/password-reset/confirm")).toEqual([]);
});

test("a mail outage is shown on the email step", async () => {
  fakeServer.failRoute("post", "/auth/password-reset", new FakeApiError(503, "mail_unavailable"));

  await requestCode();

  expect(await screen.findByText(/couldn’t send the email/)).toBeOnTheScreen();
});

test("a new code can be requested after the cooldown", async () => {
  await requestCode();
  await advanceTime(61_000);

  await pressButton("Send a new code");

  expect(await screen.findByText("New code sent")).toBeOnTheScreen();
});

test("a common password is refused beside its field, which keeps the code", async () => {
  fakeServer.failRoute("post", "/auth/password-reset/confirm", new FakeApiError(422, "password_too_common"));
  await requestCode();

  await submitReset(EMAILED_CODE, "password");

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAILED_CODE)).toBeOnTheScreen();
});

test("a long code is sent whole", async () => {
  fakeServer.overrideRoute(defineRoute("post", "/auth/password-reset", () => ({ ...PENDING_RESET, codeLength: 12 })));
  await requestCode();

  await fillField("12-digit code", "482915 306174");
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save password and sign in");

  const [{ body }] = fakeServer.getRequests("post", "/auth/password-reset/confirm");
  expect(body).toMatchObject({ code: "482915306174" });
});

describe("after a restart", () => {
  beforeEach(requestCode);

  test("the code can still be entered", async () => {
    await restartApp("/");

    await submitReset(EMAILED_CODE);

    expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  });

  test("going back leads to sign-in", async () => {
    await restartApp("/");

    await pressButton("Back");
    await pressButton("Back");

    expect(screen).toHavePathname("/sign-in");
  });

  test("a reset that the user left is not continued", async () => {
    await pressButton("Back");

    await restartApp("/");

    expect(screen).toHavePathname("/sign-in");
  });

  test("a reset of two hours ago is not continued", async () => {
    jest.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);

    await restartApp("/");

    expect(screen).toHavePathname("/sign-in");
  });
});
