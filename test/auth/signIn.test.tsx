import { screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { NEW_USER_EMAIL, PASSWORD, SIGN_UP_ID } from "../fakeServer/resources/auth";
import { FakeApiError } from "../fakeServer/route";
import { CURRENT_USER } from "../support/identity";
import { pressButton, signIn } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const renderSignIn = () => renderApp("/sign-in", { isSignedIn: false, routes: { scope: () => null } });

test("sends the normalized email with the device's name and platform", async () => {
  const { services } = await renderSignIn();

  await signIn("  Dana@Example.com ", PASSWORD);

  expect(fakeServer.getRequests("post", "/auth/login").map(({ body }) => body)).toEqual([
    { email: "dana@example.com", password: PASSWORD, deviceName: "Test phone", platform: services.platform },
  ]);
});

test("opens the scope picker after signing in", async () => {
  await renderSignIn();

  await signIn(CURRENT_USER.email, PASSWORD);

  expect(screen).toHavePathname("/scope");
});

test("names each invalid field and sends nothing", async () => {
  await renderSignIn();

  await signIn("dana.example.com", "");

  expect(screen.getByText("Enter an address like name@agency.com.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(fakeServer.getRequests("post", "/auth/login")).toEqual([]);
});

describe("wrong credentials", () => {
  beforeEach(async () => {
    await renderSignIn();
    await signIn(CURRENT_USER.email, "wrong password");
  });

  test("are reported", () => {
    expect(screen.getByText(/email and password don’t match/)).toBeOnTheScreen();
  });

  test("keep the typed email", () => {
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(CURRENT_USER.email);
  });
});

test("signs in on a second attempt after a timeout", async () => {
  await renderSignIn();
  const restoreRoute = fakeServer.failRoute("post", "/auth/login", "timeout");
  await signIn(CURRENT_USER.email, PASSWORD);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();

  restoreRoute();
  await pressButton("Sign in");

  expect(screen).toHavePathname("/scope");
});

describe("an unconfirmed sign-up", () => {
  beforeEach(async () => {
    await renderSignIn();
    const details = { signUpId: SIGN_UP_ID, email: NEW_USER_EMAIL, resendInSeconds: 0 };
    fakeServer.failRoute("post", "/auth/login", new FakeApiError(403, "email_not_verified", details));
    await signIn(NEW_USER_EMAIL, PASSWORD);
  });

  test("continues on the code screen", () => {
    expect(screen).toHavePathname("/verify");
  });

  test("can request a new code at once", () => {
    expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
  });
});

test("masks the password until the user reveals it", async () => {
  await renderSignIn();
  expect(await screen.findByLabelText("Password")).toHaveProp("secureTextEntry", true);

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("a blocked sign-in points to the password reset", async () => {
  fakeServer.failRoute("post", "/auth/login", new FakeApiError(429, "rate_limited"));
  await renderSignIn();

  await signIn();

  expect(screen.getByText(/reset your password to sign in now/)).toBeOnTheScreen();
});
