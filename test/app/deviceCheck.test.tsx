import { fireEvent, screen } from "expo-router/testing-library";
import { AppState, type AppStateStatus } from "react-native";

import { fakeServer } from "../fakeServer/fakeServer";
import { advanceTime, renderApp } from "../support/renderApp";
import { countProbeRequests, PROBE_OPTIONS, PROBE_PATH, serveProbe } from "./ProbeScreen";

/** Renders the probe and waits until its data is stale, so that a return to the foreground would refetch it. */
async function renderStaleProbe() {
  serveProbe(() => "Loaded");
  const { services } = await renderApp(PROBE_PATH, PROBE_OPTIONS);
  await advanceTime(60_000);
  fakeServer.requests = [];
  return services;
}

function emitAppStates(...states: AppStateStatus[]) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === "change");
  states.forEach((state) => subscriptions.forEach(([, listener]) => listener(state)));
}

async function pressWrite() {
  fireEvent.press(screen.getByRole("button", { name: "Write" }));
  await advanceTime(100);
}

test("the prompt shows the action's message", async () => {
  const services = await renderStaleProbe();
  await pressWrite();

  expect(services.authenticateUser).toHaveBeenCalledWith({ message: "Write the probe", cancelLabel: "Cancel" });
});

test("a passed check runs the action once", async () => {
  await renderStaleProbe();
  await pressWrite();

  expect(countProbeRequests("post")).toBe(1);
});

test.each(["inactive", "background"] as const)("a cancelled check makes no call after AppState=%s", async (state) => {
  const services = await renderStaleProbe();
  services.authenticateUser.mockImplementation(async () => {
    emitAppStates(state);
    return "cancelled";
  });
  await pressWrite();
  emitAppStates("active");
  await advanceTime(100);

  expect(fakeServer.requests).toEqual([]);
});

test("a return from the background without a prompt refetches stale data", async () => {
  await renderStaleProbe();
  emitAppStates("background", "active");
  await advanceTime(100);

  expect(countProbeRequests("get")).toBe(1);
});

test.each([
  ["lockout", "Too many attempts"],
  ["no_passcode", "Set a passcode first"],
  ["failed", "Couldn’t confirm it’s you"],
] as const)("the result %s is explained and makes no call", async (result, expectedTitle) => {
  const services = await renderStaleProbe();
  services.authenticateUser.mockResolvedValue(result);
  await pressWrite();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(fakeServer.requests).toEqual([]);
});

describe("an exception in the prompt", () => {
  beforeEach(async () => {
    const services = await renderStaleProbe();
    services.authenticateUser.mockRejectedValueOnce(new Error("No foreground activity"));
    await pressWrite();
  });

  test("makes no call", () => {
    expect(countProbeRequests("post")).toBe(0);
  });

  test("allows another attempt", async () => {
    await pressWrite();

    expect(countProbeRequests("post")).toBe(1);
  });
});

test("a second press opens no second prompt", async () => {
  const services = await renderStaleProbe();
  services.authenticateUser.mockReturnValue(new Promise(() => {}));
  await pressWrite();
  await pressWrite();

  expect(services.authenticateUser).toHaveBeenCalledTimes(1);
});
