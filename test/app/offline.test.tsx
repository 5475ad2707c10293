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

test("airplane mode keeps the data and shows when it was read", async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9, 15) });
  await renderLoadedProbe();
  await advanceTime(10 * 60_000);
  await setAirplaneMode(true);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(/^Showing data as of 9:15\sAM$/)).toBeOnTheScreen();
  expect(screen.getByText("First value")).toBeOnTheScreen();
});

test("leaving airplane mode removes the banner and refetches", async () => {
  await renderLoadedProbe();
  await setAirplaneMode(true);
  serveProbe(() => "Second value");
  await setAirplaneMode(false);

  expect(await screen.findByText("Second value")).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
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

test("one slow route shows its error without a retry or the banner", async () => {
  serveProbe(() => Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT)));
  await renderApp(PROBE_PATH, PROBE_OPTIONS);
  await advanceTime(5000);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(countProbeRequests("get")).toBe(1);
  expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
});

test("an offline write fails at once and is not sent after reconnection", async () => {
  await renderLoadedProbe();
  await setAirplaneMode(true);
  await pressButton("Write");
  expect(screen.getByText("Write failed")).toBeOnTheScreen();

  await setAirplaneMode(false);
  await advanceTime(60_000);
  expect(countProbeRequests("post")).toBe(0);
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
