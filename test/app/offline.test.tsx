import { AxiosError } from "axios";
import { fireEvent, screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { advanceTime, renderApp, restartApp, setAirplaneMode } from "../support/renderApp";
import { countProbeRequests, PROBE_OPTIONS, PROBE_PATH, serveProbe } from "./ProbeScreen";

const OFFLINE_MESSAGE = "You’re offline";
const UNREACHABLE_MESSAGE = "Can’t reach Countersign";

async function renderLoadedProbe() {
  serveProbe(() => "First value");
  await renderApp(PROBE_PATH, PROBE_OPTIONS);
  await screen.findByText("First value");
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(1500);
}

describe("airplane mode", () => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 11, 9, 15) });
    await renderLoadedProbe();
    await advanceTime(10 * 60_000);
    await setAirplaneMode(true);
  });

  test("shows a banner with the time of the last read", () => {
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(/^Showing data as of 9:15\sAM$/)).toBeOnTheScreen();
  });

  test("keeps the data", () => {
    expect(screen.getByText("First value")).toBeOnTheScreen();
  });
});

describe("leaving airplane mode", () => {
  beforeEach(async () => {
    await renderLoadedProbe();
    await setAirplaneMode(true);
    serveProbe(() => "Second value");
    await setAirplaneMode(false);
  });

  test("refetches", async () => {
    expect(await screen.findByText("Second value")).toBeOnTheScreen();
  });

  test("removes the banner", async () => {
    await screen.findByText("Second value");

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});

test("an unreachable server shows the banner although the phone is online", async () => {
  await renderLoadedProbe();
  fakeServer.isReachable = false;
  await pressButton("Read");

  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test("the app recovers by itself when the server answers again", async () => {
  await renderLoadedProbe();
  fakeServer.isReachable = false;
  await pressButton("Read");
  serveProbe(() => "Second value");
  fakeServer.isReachable = true;
  await advanceTime(5000);

  expect(screen.getByText("Second value")).toBeOnTheScreen();
  expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
});

describe("a timeout of one route", () => {
  beforeEach(async () => {
    serveProbe(() => Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT)));
    await renderApp(PROBE_PATH, PROBE_OPTIONS);
    await advanceTime(5000);
  });

  test("is shown as an error of its screen, without the banner", () => {
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  test("is not retried", () => {
    expect(countProbeRequests("get")).toBe(1);
  });
});

describe("an offline write", () => {
  beforeEach(async () => {
    await renderLoadedProbe();
    await setAirplaneMode(true);
    await pressButton("Write");
  });

  test("fails at once", () => {
    expect(screen.getByText("Write failed")).toBeOnTheScreen();
  });

  test("is not sent after reconnection", async () => {
    await setAirplaneMode(false);
    await advanceTime(60_000);

    expect(countProbeRequests("post")).toBe(0);
  });
});

test("a cold start shows cached data before any request answers", async () => {
  await renderLoadedProbe();
  serveProbe(() => new Promise(() => {}));
  await restartApp(PROBE_PATH, PROBE_OPTIONS);

  expect(screen.getByText("First value")).toBeOnTheScreen();
});

test("cached data survives repeated cold starts without a server", async () => {
  await renderLoadedProbe();
  fakeServer.isReachable = false;
  await restartApp(PROBE_PATH, PROBE_OPTIONS);
  await restartApp(PROBE_PATH, PROBE_OPTIONS);

  expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText("First value")).toBeOnTheScreen();
});
