/** 0.1.0.json is what release 0.1.0 stored after a sign-in and a tour of its screens. Never edit it. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";

import { useThemeStore } from "@/stores/themeStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { addMessage, buildDraft } from "../fakeServer/resources/assistant";
import { buildBatchItem, putBatch } from "../fakeServer/resources/batches";
import { buildPlanFields } from "../fakeServer/resources/plans";
import { addProposal } from "../fakeServer/resources/proposals";
import { createMockDeviceServices } from "../support/createMockDeviceServices";
import { advanceTime, renderApp } from "../support/renderApp";
import storedState from "./0.1.0.json";

// With the release's version number, only the API types can invalidate its cache.
jest.mock("expo-constants", () => {
  const constants = jest.requireActual("expo-constants");
  const expoConfig = { ...constants.default.expoConfig, version: "0.1.0" };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

const CACHED_CAMPAIGN_NAME = "Winter Boots";
const SCREEN_PATHS = [
  "/today",
  "/campaigns",
  "/approvals",
  "/assistant",
  "/settings",
  "/campaigns/campaign-1",
  "/proposals/proposal-1",
  "/proposals/plan-1",
  "/batches/batch-1",
  "/drafts/draft-1",
  "/plans/new",
  "/notifications",
  "/notification-preferences",
  "/findings",
  "/external-changes",
  "/monthly-budgets",
  "/account-health",
  "/devices",
  "/emergency-stop",
  "/account",
  "/delete-account",
  "/scope",
];

function createUpgradedDevice() {
  const secureItems = new Map(Object.entries(storedState.secureStorage));
  const secureStorage = {
    getItem: async (key: string) => secureItems.get(key) ?? null,
    setItem: async (key: string, value: string) => void secureItems.set(key, value),
    removeItem: async (key: string) => void secureItems.delete(key),
  };
  return Object.assign(createMockDeviceServices(), { secureStorage });
}

async function startUpgradedApp(path: string, services = createUpgradedDevice()) {
  await AsyncStorage.multiSet(Object.entries(storedState.asyncStorage));
  // The store reads its storage at import, which on a phone is the app's start.
  await useThemeStore.persist.rehydrate();
  // With isSignedIn=false, renderApp stores no session of its own.
  await renderApp(path, { isSignedIn: false, services });
  await advanceTime(1500);
  return services;
}

beforeEach(() => {
  // At a later time, the cache would be discarded for its age alone.
  jest.useFakeTimers({ now: new Date(storedState.capturedAt) });
  addProposal({ id: "proposal-1" });
  addProposal({ id: "plan-1", ...buildPlanFields() });
  putBatch("batch-1", "approve", [buildBatchItem("proposal-1")]);
  addMessage({ drafts: [buildDraft({ id: "draft-1" })] });
});

test("the app opens Today without a new sign-in", async () => {
  await startUpgradedApp("/");

  expect(screen).toHavePathname("/today");
});

test("requests carry the stored token", async () => {
  await startUpgradedApp("/today");

  expect(fakeServer.getRequests("get", "/metrics/summary")[0].authorization).toBe("Bearer test-access-token");
});

test("requests name the stored organization", async () => {
  await startUpgradedApp("/today");

  expect(fakeServer.getRequests("get", "/metrics/summary")[0].query.orgId).toBe("00000000-0000-4000-8000-000000000001");
});

test("the stored user is shown offline", async () => {
  fakeServer.isReachable = false;
  await startUpgradedApp("/settings");

  expect(screen.getByText("Dana Whitfield")).toBeOnTheScreen();
});

test("the language stays German", async () => {
  await startUpgradedApp("/settings");

  expect(screen.getByRole("heading", { name: "Optionen" })).toBeOnTheScreen();
});

test("the theme stays dark", async () => {
  await startUpgradedApp("/settings");

  expect(screen.getByRole("button", { name: "Darstellung, Dunkel" })).toBeOnTheScreen();
});

test("the answered notification prompt is not shown again", async () => {
  const services = createUpgradedDevice();
  services.notifications.getPermission.mockResolvedValue("undetermined");
  await startUpgradedApp("/today", services);

  expect(screen.queryByText("Wissen, wann du dran bist")).toBeNull();
});

test("a response that the release cached is not shown offline", async () => {
  fakeServer.isReachable = false;
  await startUpgradedApp("/campaigns");

  expect(screen.queryByText(new RegExp(CACHED_CAMPAIGN_NAME))).toBeNull();
});

test("a response that the release cached is read again online", async () => {
  await startUpgradedApp("/campaigns");

  expect(screen.getByText(new RegExp(CACHED_CAMPAIGN_NAME))).toBeOnTheScreen();
});

describe.each([
  { connection: "online", isReachable: true },
  { connection: "offline", isReachable: false },
])("$connection", ({ isReachable }) => {
  test.each(SCREEN_PATHS)("%s opens without an error", async (path) => {
    fakeServer.isReachable = isReachable;

    const { reportError } = await startUpgradedApp(path);

    expect(reportError).not.toHaveBeenCalled();
    expect(screen).toHavePathname(path);
  });
});
