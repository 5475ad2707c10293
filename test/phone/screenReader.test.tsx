import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { fillField, pressButton } from "../support/interactions";
import { renderApp, setAirplaneMode } from "../support/renderApp";

const listHeadings = () => screen.getAllByRole("heading").map(({ props }) => props.children);
const listAnnouncements = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([message]) => message);

async function openNameSheet(): Promise<void> {
  await renderApp("/account");
  await pressButton(/^Display name/);
}

test("a sheet hides the screen behind it", async () => {
  await openNameSheet();

  expect(listHeadings()).toHaveLength(1);
  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
});

test("a dialog hides the sheet behind it", async () => {
  await openNameSheet();
  await fillField("Full name", "Robin");

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
  expect(screen.queryByDisplayValue("Robin")).toBeNull();
});

test("closing a sheet exposes the screen again", async () => {
  await openNameSheet();

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
});

test("a sheet announces its title", async () => {
  await openNameSheet();

  expect(listAnnouncements()).toEqual(listHeadings());
});

test("a lost connection is announced once", async () => {
  await renderApp("/account");

  await setAirplaneMode(true);

  expect(listAnnouncements()).toEqual([expect.stringMatching(/offline/i)]);
});

test("a form's errors are queued, so that none interrupts another", async () => {
  await renderApp("/sign-in", { isSignedIn: false });

  await pressButton("Sign in");

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    [expect.stringMatching(/email/i), { queue: true }],
    [expect.stringMatching(/password/i), { queue: true }],
  ]);
});
