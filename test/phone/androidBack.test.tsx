import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { BackHandler } from "react-native";

import { addProposal } from "../fakeServer/resources/proposals";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

type BackListener = () => boolean | null | undefined;

const backListeners = new Set<BackListener>();

beforeEach(() => {
  backListeners.clear();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener as BackListener);
    return { remove: () => backListeners.delete(listener as BackListener) };
  });
});

/** Calls the listeners as Android does: the latest first, until one returns true. */
async function pressAndroidBack(): Promise<void> {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime(10);
}

async function openNameSheet(): Promise<void> {
  await renderApp("/account");
  await pressButton(/^Display name/);
}

test("closes a sheet and keeps its screen", async () => {
  await openNameSheet();

  await pressAndroidBack();

  expect(screen.queryByLabelText("Full name")).toBeNull();
  expect(screen).toHavePathname("/account");
});

test("asks before it discards the text in a sheet", async () => {
  await openNameSheet();
  await fillField("Full name", "Robin");

  await pressAndroidBack();

  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("closes only the dialog above a sheet", async () => {
  await openNameSheet();
  await fillField("Full name", "Robin");
  await pressButton("Close");

  await pressAndroidBack();

  expect(screen.getByDisplayValue("Robin")).toBeOnTheScreen();
});

test("leaves a screen that opened over a sheet, and the sheet returns with its text", async () => {
  await openNameSheet();
  await fillField("Full name", "Robin");
  await act(async () => router.push("/devices"));
  expect(screen.queryByDisplayValue("Robin")).toBeNull();

  await pressAndroidBack();

  expect(await screen.findByDisplayValue("Robin")).toBeOnTheScreen();
});

test("ends selection mode", async () => {
  addProposal({ batchAction: "approve" });
  await renderApp("/approvals");
  await pressButton("Select");

  await pressAndroidBack();

  expect(screen.getByRole("button", { name: "Select" })).toBeOnTheScreen();
});

test("clears the campaign search", async () => {
  await renderApp("/campaigns");
  await fillField(/^Search/, "tents");

  await pressAndroidBack();

  expect(screen.getByLabelText(/^Search/)).toHaveDisplayValue("");
});

test("returns to the previous step of the first scope choice", async () => {
  await renderApp("/scope", { orgId: null });
  await screen.findByRole("radio", { name: /Harborlight Media/ });
  await pressButton("Continue");

  await pressAndroidBack();

  expect(screen.getByRole("button", { name: /^Step 1/ })).toBeSelected();
});
