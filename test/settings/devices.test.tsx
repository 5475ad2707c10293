import { screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { buildDevice } from "../fakeServer/resources/me";
import { defineRoute } from "../fakeServer/route";
import { pressButton } from "../support/interactions";
import { renderApp, setAirplaneMode } from "../support/renderApp";

const getSignOutRequests = () => fakeServer.getRequests("post", "/me/devices/sign-out-others");

test("lists each device with its platform and last activity", async () => {
  await renderApp("/devices");

  expect(await screen.findByText("Pixel 10")).toBeOnTheScreen();
  expect(screen.getByText("Android · 3 hours ago")).toBeOnTheScreen();
  expect(screen.getByText("iOS · Active now")).toBeOnTheScreen();
});

test("lists the devices of every page", async () => {
  fakeServer.overrideRoute(
    defineRoute("get", "/me/devices", ({ query }) =>
      query.cursor
        ? { items: [buildDevice("Galaxy S27")], nextCursor: null }
        : { items: [buildDevice("iPhone 17", { current: true })], nextCursor: "second-page" },
    ),
  );

  await renderApp("/devices");

  expect(await screen.findByText("Signed in on 2 devices")).toBeOnTheScreen();
});

test("shows a skeleton while the devices load", async () => {
  fakeServer.delayRoute("get", "/me/devices");

  await renderApp("/devices");

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("offers a retry when the devices fail to load", async () => {
  const restoreRoute = fakeServer.failRoute("get", "/me/devices", "timeout");
  await renderApp("/devices");
  await screen.findByText(/took too long/);

  restoreRoute();
  await pressButton("Try again");

  expect(await screen.findByText("Pixel 10")).toBeOnTheScreen();
});

test("states the number of devices before it signs them out", async () => {
  await renderApp("/devices");

  await pressButton("Sign out others");

  expect(screen.getByText("Sign out 2 other devices?")).toBeOnTheScreen();
  expect(getSignOutRequests()).toEqual([]);
});

test("leaves only this device after signing out the others", async () => {
  await renderApp("/devices");

  await pressButton("Sign out others");
  await pressButton("Sign out");

  expect(await screen.findByText("Other devices signed out")).toBeOnTheScreen();
  expect(screen.queryByText("Pixel 10")).toBeNull();
  expect(screen.queryByRole("button", { name: "Sign out others" })).toBeNull();
});

describe("a failed sign-out", () => {
  beforeEach(async () => {
    fakeServer.failRoute("post", "/me/devices/sign-out-others", "timeout");
    await renderApp("/devices");
    await pressButton("Sign out others");
    await pressButton("Sign out");
  });

  test("is reported", async () => {
    expect(await screen.findByText("Couldn’t sign out the other devices")).toBeOnTheScreen();
  });

  test("is not sent again", async () => {
    await screen.findByText("Couldn’t sign out the other devices");

    expect(getSignOutRequests()).toHaveLength(1);
  });
});

test("disables Sign out others offline", async () => {
  await renderApp("/devices");
  await screen.findByText("Pixel 10");

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Sign out others" })).toBeDisabled();
});

test("signs out a single device and keeps the others", async () => {
  await renderApp("/devices");

  await pressButton("Sign out Pixel 10");
  await pressButton("Sign out");

  expect(await screen.findByText("Pixel 10 signed out")).toBeOnTheScreen();
  expect(screen.getByText("Signed in on 2 devices")).toBeOnTheScreen();
});
