import { AxiosError } from "axios";
import { screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { userState, CONSOLE_URL } from "../fakeServer/resources/user";
import { PASSWORD } from "../fakeServer/resources/auth";
import { organizationsState } from "../fakeServer/resources/organizations";
import { defineRoute, FakeApiError } from "../fakeServer/route";
import { ORG_ID } from "../support/identity";
import { fillField, pressButton } from "../support/interactions";
import { renderApp, setAirplaneMode } from "../support/renderApp";

async function submitName(name: string) {
  await renderApp("/account");
  await pressButton(/^Display name/);
  await fillField("Full name", name);
  await pressButton("Save");
}

async function submitPasswordChange(currentPassword: string) {
  await renderApp("/account");
  await pressButton(/^Change password/);
  await fillField("Current password", currentPassword);
  await fillField("New password", "lamp river october");
  await pressButton("Change password");
}

async function submitDeletion(password: string) {
  await renderApp("/delete-account");
  await pressButton("Delete account");
  await fillField("Your password", password);
  await pressButton("Delete permanently");
}

test("shows the saved display name", async () => {
  await submitName(" Dana Cole ");

  expect(await screen.findByText("Dana Cole")).toBeOnTheScreen();
});

describe("a failed name change", () => {
  beforeEach(async () => {
    fakeServer.failRoute("patch", "/me", "timeout");
    await submitName("Dana Cole");
  });

  test("shows the cause", async () => {
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  });

  test("keeps the text", async () => {
    await screen.findByText(/took too long/);

    expect(screen.getByDisplayValue("Dana Cole")).toBeOnTheScreen();
  });
});

test("a password change says that other devices were signed out", async () => {
  await submitPasswordChange(PASSWORD);

  expect(await screen.findByText("Your other devices were signed out.")).toBeOnTheScreen();
});

test("an incorrect current password is shown once", async () => {
  await submitPasswordChange("not my password");

  expect(await screen.findByText("That password isn’t right.")).toBeOnTheScreen();
});

test("a common new password is refused once", async () => {
  fakeServer.failRoute("post", "/me/password", new FakeApiError(422, "password_too_common"));

  await submitPasswordChange(PASSWORD);

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
});

test("a deletion whose answer is lost is reported as a deletion", async () => {
  fakeServer.overrideRoute(
    defineRoute("post", "/me/deletion", () => {
      fakeServer.failRoute("get", "/me/deletion", new FakeApiError(401, "unauthorized", { isUserDeleted: true }));
      throw new AxiosError("timeout", AxiosError.ETIMEDOUT);
    }),
  );

  await submitDeletion(PASSWORD);

  expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
});

test("deleting the account returns to sign-in", async () => {
  await submitDeletion(PASSWORD);

  expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
  expect(screen).toHavePathname("/sign-in");
});

test("an incorrect password keeps the user on the deletion screen", async () => {
  await submitDeletion("not my password");

  expect(await screen.findByText("That password isn’t right.")).toBeOnTheScreen();
  expect(screen).toHavePathname("/delete-account");
});

test("a sole owner is told which organization to hand over, and where", async () => {
  userState.solelyOwnedOrganizations = [{ id: ORG_ID, name: "Harborlight Media" }];

  await renderApp("/delete-account");

  expect(await screen.findByText("Harborlight Media")).toBeOnTheScreen();
  expect(await screen.findByText(CONSOLE_URL)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete account" })).toBeNull();
});

test("deletion is disabled offline", async () => {
  await renderApp("/delete-account");
  await screen.findByText("This can’t be undone");

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Delete account" })).toBeDisabled();
});

test("a user without an organization can reach account deletion", async () => {
  organizationsState.organizations = [];
  await renderApp("/scope", { orgId: null });

  await pressButton("Manage your account");
  await pressButton(/^Delete account/);

  expect(await screen.findByText("This can’t be undone")).toBeOnTheScreen();
});
