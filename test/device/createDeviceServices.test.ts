import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import type { ConfigContext } from "expo/config";
import { Platform } from "react-native";

import { createDeviceServices } from "@/device/createDeviceServices";

import createAppConfig from "../../app.config";

const mockSentEvents: unknown[] = [];

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("expo-background-task", () => ({}));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));

// The real SDK with an in-memory transport. Its default integrations would install global handlers.
jest.mock("@sentry/react-native", () => {
  // Loading the SDK starts an interval, which would keep Jest from exiting.
  jest.useFakeTimers();
  const sdk = jest.requireActual<typeof Sentry>("@sentry/react-native");
  const transport: Sentry.ReactNativeOptions["transport"] = () => ({
    async send([, items]) {
      mockSentEvents.push(...items.map(([, payload]) => payload));
      return {};
    },
    flush: async () => true,
  });
  const init: typeof sdk.init = (options) =>
    sdk.init({ ...options, transport, enableNative: false, defaultIntegrations: false });
  return { ...sdk, init };
});

const API_URL = "https://api.example.com";
const SENTRY_DSN = "https://key@example.com/1";

/** Evaluates app.config.ts with environment, as a build does, and creates the services from the result. */
function createServices(environment: Record<string, string> = { API_URL, SENTRY_DSN }) {
  const replacedEnvironment = jest.replaceProperty(process, "env", { NODE_ENV: "test", ...environment });
  Object.assign(Constants, { expoConfig: createAppConfig({ config: {}, projectRoot: "." } as ConfigContext) });
  replacedEnvironment.restore();
  return createDeviceServices();
}

async function readSentEvents(): Promise<unknown[]> {
  await jest.advanceTimersByTimeAsync(100);
  return mockSentEvents;
}

beforeEach(() => {
  mockSentEvents.length = 0;
});

describe("settings", () => {
  test("the build's API_URL is the API address", () => {
    expect(createServices().apiUrl).toBe(API_URL);
  });

  test("a build without an API address names the missing setting", () => {
    expect(() => createServices({})).toThrow("API_URL");
  });

  test("the platform is the operating system", () => {
    expect(createServices().platform).toBe(Platform.OS);
  });
});

describe("crash reports", () => {
  const stacktrace = { frames: [{ filename: "app:///index.bundle", function: "applyProposal", lineno: 1 }] };
  const event: Sentry.ErrorEvent = {
    type: undefined,
    release: "app.countersign@0.1.0",
    message: "PERSONAL message",
    user: { email: "PERSONAL@example.com" },
    request: { headers: { Authorization: "Bearer PERSONAL" } },
    breadcrumbs: [{ message: "PERSONAL campaign" }],
    extra: { reason: "PERSONAL reason" },
    tags: { route: "/verify?email=PERSONAL" },
    contexts: { device: { name: "PERSONAL's iPhone", model: "iPhone16,1" }, os: { name: "iOS", version: "26.1" } },
    exception: { values: [{ type: "TypeError", value: "Cannot parse PERSONAL", stacktrace }] },
  };

  async function sendEvent(): Promise<unknown> {
    createServices();
    Sentry.captureEvent(event);
    const [sentEvent] = await readSentEvents();
    return sentEvent;
  }

  test("are sent for a reported error", async () => {
    createServices().reportError(new RangeError("Invalid time value"));

    expect(await readSentEvents()).toMatchObject([{ exception: { values: [{ type: "RangeError" }] } }]);
  });

  test("are not sent without a DSN", async () => {
    createServices({ API_URL }).reportError(new RangeError("Invalid time value"));

    expect(await readSentEvents()).toEqual([]);
  });

  test("are disabled without a DSN, which the native SDK also reads", () => {
    createServices({ API_URL });

    expect(Sentry.getClient()?.getOptions().enabled).toBe(false);
  });

  test("contain no personal data", async () => {
    expect(JSON.stringify(await sendEvent())).not.toContain("PERSONAL");
  });

  test("keep the release, device model and stack trace", async () => {
    expect(await sendEvent()).toMatchObject({
      release: "app.countersign@0.1.0",
      contexts: { device: { model: "iPhone16,1" } },
      exception: { values: [{ type: "TypeError", stacktrace }] },
    });
  });

  test("do not let Sentry infer the IP address", async () => {
    expect(await sendEvent()).toMatchObject({ sdk: { settings: { infer_ip: "never" } } });
  });

  test("have the unspecified IP address, from which Sentry derives no location", async () => {
    expect(await sendEvent()).toHaveProperty("user", { ip_address: "0.0.0.0" });
  });

  test("of native crashes take the unspecified IP address from the scope", () => {
    createServices();

    expect(Sentry.getIsolationScope().getUser()).toEqual({ ip_address: "0.0.0.0" });
  });

  // A native crash report includes the recorded breadcrumbs without passing beforeSend.
  test("record no breadcrumbs", () => {
    createServices();

    Sentry.addBreadcrumb({ message: "PERSONAL campaign" });

    expect(Sentry.getIsolationScope().getLastBreadcrumb()).toBeUndefined();
  });
});
