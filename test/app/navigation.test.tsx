import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import { readdirSync } from "node:fs";

import { fakeServer } from "../fakeServer/fakeServer";
import { FakeApiError } from "../fakeServer/route";
import { createMockDeviceServices } from "../support/createMockDeviceServices";
import { advanceTime, renderApp, restartApp } from "../support/renderApp";
import { PROBE_OPTIONS, PROBE_PATH, serveProbe } from "./ProbeScreen";

/** The URL of every route file outside (auth), with "1" for each parameter. */
const privatePaths = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !/^\(auth\)|_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, "").replace(/\[\w+\]/g, "1")}`);

describe("route guards", () => {
  test.each(privatePaths)("%s opens sign-in when signed out", async (path) => {
    await renderApp(path, { isSignedIn: false });
    expect(screen).toHavePathname("/sign-in");
  });

  test("a session without an organization opens the scope picker", async () => {
    await renderApp("/emergency-stop", { orgId: null, routes: { scope: () => null } });
    expect(screen).toHavePathname("/scope");
  });

  test("a signed-in user cannot open sign-in", async () => {
    await renderApp("/sign-in");
    expect(screen).not.toHavePathname("/sign-in");
  });

  test("unreadable secure storage opens sign-in", async () => {
    const services = createMockDeviceServices();
    const getItem = jest.fn().mockRejectedValue(new Error("Keystore was reset"));
    services.secureStorage = { ...services.secureStorage, getItem };
    await renderApp("/", { services });
    expect(screen).toHavePathname("/sign-in");
  });
});

describe("a revoked session", () => {
  async function renderRevokedSession() {
    serveProbe(() => "Private value");
    await renderApp(PROBE_PATH, PROBE_OPTIONS);
    await advanceTime(2000);
    serveProbe(() => Promise.reject(new FakeApiError(401, "token_revoked")));
    fireEvent.press(screen.getByRole("button", { name: "Read" }));
    await advanceTime(2000);
  }

  test("opens sign-in", async () => {
    await renderRevokedSession();
    expect(screen).toHavePathname("/sign-in");
  });

  test("is explained", async () => {
    await renderRevokedSession();
    expect(screen.getByText("You’ve been signed out")).toBeOnTheScreen();
  });

  test("leaves neither the token nor cached data in storage", async () => {
    await renderRevokedSession();
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/Private|token/);
  });

  test("is not restored by a cold start", async () => {
    await renderRevokedSession();
    fakeServer.requests = [];
    await restartApp(PROBE_PATH, PROBE_OPTIONS);
    expect(screen).toHavePathname("/sign-in");
    expect(fakeServer.requests).toEqual([]);
  });
});

test("an unknown link offers a way back", async () => {
  await renderApp("/missing", { isSignedIn: false });
  fireEvent.press(screen.getByRole("button", { name: "Back to start" }));
  await advanceTime(0);
  expect(screen).toHavePathname("/sign-in");
});

describe("a screen that throws", () => {
  const renderError = new Error("Render failed");
  function BrokenScreen(): never {
    throw renderError;
  }

  beforeEach(() => jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  test("is reported", async () => {
    const { services } = await renderApp("/devices", { routes: { devices: BrokenScreen } });
    expect(services.reportError).toHaveBeenCalledWith(renderError);
  });

  test("offers a way back", async () => {
    await renderApp("/devices", { routes: { devices: BrokenScreen } });
    fireEvent.press(screen.getByRole("button", { name: "Back to start" }));
    await advanceTime(0);
    expect(screen).not.toHavePathname("/devices");
    expect(screen.queryByText("This screen stopped working")).toBeNull();
  });
});
