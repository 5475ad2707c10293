import AsyncStorage from "@react-native-async-storage/async-storage";
import { type BackgroundTaskOptions, BackgroundTaskResult } from "expo-background-task";

import { pollNotifications } from "@/components/notifications/systemNotifications";
import { createNotificationServices } from "@/device/createNotificationServices";
import { SESSION_STORAGE_KEY } from "@/services/sessionPersistence";
import { LANGUAGE_STORAGE_KEY } from "@/stores/languageStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { addNotification } from "../fakeServer/resources/notifications";
import { FakeApiError } from "../fakeServer/route";
import { createMockDeviceServices } from "../support/createMockDeviceServices";
import { grantPermission, notifeeState } from "../support/fakeNotifee";
import { ACCESS_TOKEN, CURRENT_USER, ORG_ID } from "../support/identity";
import { resetStores } from "../support/zustandMock";

type TaskExecutor = () => Promise<BackgroundTaskResult>;

const mockDefinedTasks = new Map<string, TaskExecutor>();
const mockRegisteredTasks = new Map<string, BackgroundTaskOptions>();

jest.mock("@notifee/react-native", () => jest.requireActual("../support/fakeNotifee").fakeNotifee);
jest.mock("@sentry/react-native", () => ({ captureException: jest.fn() }));
jest.mock("expo-task-manager", () => ({
  defineTask: (name: string, executeTask: TaskExecutor) => mockDefinedTasks.set(name, executeTask),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string, options: BackgroundTaskOptions) => mockRegisteredTasks.set(name, options),
  unregisterTaskAsync: async (name: string) => mockRegisteredTasks.delete(name),
}));

/** Loads the app as the system does, with empty memory and no component, and runs the task that is registered. */
function runRegisteredTask(): Promise<BackgroundTaskResult> {
  resetStores();
  const services = { ...createMockDeviceServices(), notifications: createNotificationServices() };
  services.notifications.definePollingTask(() => pollNotifications(services));
  const [taskName] = mockRegisteredTasks.keys();
  const executeTask = mockDefinedTasks.get(taskName);
  if (!executeTask) throw new Error(`No task is defined for the registered taskName=${taskName}`);
  return executeTask();
}

beforeEach(async () => {
  mockDefinedTasks.clear();
  mockRegisteredTasks.clear();
  grantPermission();
  const session = { accessToken: ACCESS_TOKEN, user: CURRENT_USER, orgId: ORG_ID };
  await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  await createNotificationServices().setPollingEnabled(true);
  addNotification();
});

test("is registered with Android's shortest interval", () => {
  expect([...mockRegisteredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
});

test("reports success to the system", async () => {
  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
});

test("authenticates with the stored session", async () => {
  await runRegisteredTask();

  expect(fakeServer.requests[0].authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
});

test("displays a new notification", async () => {
  await runRegisteredTask();

  expect(notifeeState.displayedNotifications).toMatchObject([
    { title: "Mika Chen asked for approval", body: "New daily budget for “Spring Sale” in Northwind" },
  ]);
});

test("restores the selected language", async () => {
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, "de");

  await runRegisteredTask();

  expect(notifeeState.displayedNotifications[0].body).toContain("Tagesbudget");
});

test("does not display a notification again in a later run", async () => {
  await runRegisteredTask();
  await runRegisteredTask();

  expect(notifeeState.displayCount).toBe(1);
});

test("reports a failure to the system when offline", async () => {
  fakeServer.isReachable = false;

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});

test("displays the notification that an offline run missed", async () => {
  fakeServer.isReachable = false;
  await runRegisteredTask();
  fakeServer.isReachable = true;

  await runRegisteredTask();

  expect(notifeeState.displayCount).toBe(1);
});

test("makes no request without a session", async () => {
  await AsyncStorage.removeItem(SESSION_STORAGE_KEY);

  await runRegisteredTask();

  expect(fakeServer.requests).toEqual([]);
});

describe("with a revoked session", () => {
  beforeEach(async () => {
    fakeServer.failRoute("get", "/notifications/pushable", new FakeApiError(401, "unauthorized"));
    await runRegisteredTask();
  });

  test("deletes the session", async () => {
    expect(await AsyncStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
  });

  test("unregisters itself", () => {
    expect(mockRegisteredTasks.size).toBe(0);
  });
});
