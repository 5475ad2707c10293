import notifee, { AndroidVisibility, AuthorizationStatus, EventType } from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { pollNotifications } from "@/components/notifications/systemNotifications";
import { createNotificationServices } from "@/device/createNotificationServices";
import { SESSION_STORAGE_KEY } from "@/services/sessionPersistence";
import { LANGUAGE_STORAGE_KEY } from "@/stores/languageStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { addNotification } from "../fakeServer/resources/notifications";
import { FakeApiError } from "../fakeServer/route";
import { createMockDeviceServices } from "../support/createMockDeviceServices";
import { ACCESS_TOKEN, CURRENT_USER, ORG_ID } from "../support/identity";
import { resetStores } from "../support/zustandMock";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("@sentry/react-native", () => ({ captureException: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const mockNotifee = jest.mocked(notifee);
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
const CONTENT = { id: "1", title: "Title", body: "Body", channelName: "Channel", data: { id: "1" } };

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus): void {
  mockNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus } as never);
}

beforeEach(() => {
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  mockNotifee.getDisplayedNotifications.mockResolvedValue([]);
});

describe("notifee", () => {
  test("a notification is private and has no action buttons", async () => {
    await createNotificationServices().display(CONTENT);

    const [{ android, ios }] = mockNotifee.displayNotification.mock.calls[0];
    expect([android?.visibility, android?.actions, ios?.categoryId]).toEqual([
      AndroidVisibility.PRIVATE,
      undefined,
      undefined,
    ]);
  });

  test("markup in a name stays text", async () => {
    await createNotificationServices().display({ ...CONTENT, body: "<b>Q&A" });

    const expectedBody = Platform.select({ android: "&lt;b>Q&amp;A", default: "<b>Q&A" });
    expect(mockNotifee.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
  });

  test("only the notifications that are not retained are removed", async () => {
    mockNotifee.getDisplayedNotifications.mockResolvedValue([{ id: "read" }, { id: "unread" }] as never);

    await createNotificationServices().removeAllExcept(["unread"]);

    expect(mockNotifee.cancelDisplayedNotification.mock.calls).toEqual([["read"]]);
  });

  test("the permission is undetermined before the first request", async () => {
    const { DENIED, NOT_DETERMINED } = AuthorizationStatus;
    setAuthorizationStatus(Platform.select({ android: DENIED, default: NOT_DETERMINED }));

    expect(await createNotificationServices().getPermission()).toBe("undetermined");
  });

  test("a refused request gives denied", async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createNotificationServices().requestPermission()).toBe("denied");
  });

  test("the press that launched the app is reported once", async () => {
    mockNotifee.getInitialNotification.mockResolvedValue({ notification: CONTENT, pressAction: { id: "default" } });
    const services = createNotificationServices();
    const [handleEvent] = mockNotifee.onBackgroundEvent.mock.calls[0];
    await handleEvent({ type: EventType.PRESS, detail: { notification: CONTENT } });
    const listener = jest.fn();

    services.addPressListener(listener);
    await mockNotifee.getInitialNotification.mock.results[0].value;

    expect(listener.mock.calls).toEqual([[CONTENT.data]]);
  });

  test("a dismissal is not a press", () => {
    const listener = jest.fn();
    createNotificationServices().addPressListener(listener);
    const [handleEvent] = mockNotifee.onForegroundEvent.mock.calls[0];

    handleEvent({ type: EventType.DISMISSED, detail: { notification: CONTENT } });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe("the background task", () => {
  /** Loads the app as the system does for the task: with empty memory, and without any component. */
  function runTask(): Promise<unknown> {
    resetStores();
    const services = { ...createMockDeviceServices(), notifications: createNotificationServices() };
    services.notifications.definePollingTask(() => pollNotifications(services));
    const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall ?? [];
    return Promise.resolve(executeTask?.({} as never));
  }

  beforeEach(() =>
    AsyncStorage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify({ accessToken: ACCESS_TOKEN, user: CURRENT_USER, orgId: ORG_ID }),
    ),
  );

  test("is registered under the name that was defined", async () => {
    const services = createNotificationServices();
    services.definePollingTask(jest.fn());

    await services.setPollingEnabled(true);

    const [taskName] = jest.mocked(TaskManager.defineTask).mock.calls[0];
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test("restores the selected language", async () => {
    await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, "de");
    addNotification();

    await runTask();

    expect(mockNotifee.displayNotification.mock.calls[0][0].body).toContain("Tagesbudget");
  });

  test("displays a translated notification with the stored session", async () => {
    addNotification();

    expect(await runTask()).toBe(Success);

    expect(fakeServer.requests[0].authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
    expect(mockNotifee.displayNotification.mock.calls[0][0]).toMatchObject({
      title: "Mika Chen asked for approval",
      body: "New daily budget for “Spring Sale” in Northwind",
    });
  });

  test("does not display a notification again in a later run", async () => {
    addNotification();

    await runTask();
    await runTask();

    expect(mockNotifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test("fails offline and displays the notification in the next run", async () => {
    addNotification();
    fakeServer.isReachable = false;
    expect(await runTask()).toBe(Failed);
    fakeServer.isReachable = true;

    await runTask();

    expect(mockNotifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test("makes no request without a session", async () => {
    await AsyncStorage.removeItem(SESSION_STORAGE_KEY);

    await runTask();

    expect(fakeServer.requests).toEqual([]);
  });

  test("deletes a revoked session and unregisters itself", async () => {
    fakeServer.failRoute("get", "/notifications/pushable", new FakeApiError(401, "unauthorized"));

    await runTask();

    expect(await AsyncStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
  });
});
