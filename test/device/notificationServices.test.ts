import notifee, { AndroidVisibility, EventType } from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import { createNotificationServices } from "@/device/createNotificationServices";

import { notifeeState } from "../support/fakeNotifee";

jest.mock("@notifee/react-native", () => jest.requireActual("../support/fakeNotifee").fakeNotifee);
jest.mock("@sentry/react-native", () => ({}));
jest.mock("expo-background-task", () => ({}));
jest.mock("expo-task-manager", () => ({}));

const CONTENT = { id: "1", title: "Title", body: "Body", channelName: "Channel", data: { id: "1" } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: CONTENT } };

async function displayNotification(content = CONTENT) {
  await createNotificationServices().displayNotification(content);
  return notifeeState.displayedNotifications[0];
}

describe("a displayed notification", () => {
  test("hides its content on the lock screen", async () => {
    const { android } = await displayNotification();

    expect(android?.visibility).toBe(AndroidVisibility.PRIVATE);
  });

  test("has no action buttons", async () => {
    const { android, ios } = await displayNotification();

    expect(android?.actions).toBeUndefined();
    expect(ios?.categoryId).toBeUndefined();
  });

  test.each(["title", "body"] as const)("keeps markup in its %s as text", async (field) => {
    const notification = await displayNotification({ ...CONTENT, [field]: "<b>Q&A" });

    expect(notification[field]).toBe(Platform.select({ android: "&lt;b>Q&amp;A", default: "<b>Q&A" }));
  });

  test("is removed unless it is retained", async () => {
    await displayNotification({ ...CONTENT, id: "read" });
    await displayNotification({ ...CONTENT, id: "unread" });

    await createNotificationServices().removeAllExcept(["unread"]);

    expect(notifeeState.displayedNotifications).toMatchObject([{ id: "unread" }]);
  });
});

describe("the permission", () => {
  test("is undetermined before the first request", async () => {
    expect(await createNotificationServices().getPermission()).toBe("undetermined");
  });

  test.each([
    [true, "granted"],
    [false, "denied"],
  ])("after a request with isPromptAccepted=%s is %s", async (isPromptAccepted, expected) => {
    notifeeState.isPromptAccepted = isPromptAccepted;

    expect(await createNotificationServices().requestPermission()).toBe(expected);
  });

  test("stays denied after a restart", async () => {
    notifeeState.isPromptAccepted = false;
    await createNotificationServices().requestPermission();

    expect(await createNotificationServices().getPermission()).toBe("denied");
  });

  // notifee.openNotificationSettings does nothing on iOS.
  test("is changed in the settings page that the platform supports", async () => {
    await createNotificationServices().openSystemSettings();

    const openSettings = Platform.OS === "android" ? notifee.openNotificationSettings : Linking.openSettings;
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("the press listener", () => {
  beforeEach(() => jest.useFakeTimers());

  test("receives the press that launched the app once", async () => {
    const services = createNotificationServices();
    const listener = jest.fn();
    notifeeState.initialNotification = { notification: CONTENT, pressAction: { id: "default" } };
    await notifeeState.backgroundHandler?.(PRESS_EVENT);

    services.addPressListener(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[CONTENT.data]]);
  });

  test("receives a second press after the notification is displayed again", async () => {
    const services = createNotificationServices();
    const listener = jest.fn();
    services.addPressListener(listener);
    await notifeeState.foregroundHandler?.(PRESS_EVENT);

    await services.displayNotification(CONTENT);
    await notifeeState.foregroundHandler?.(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test("does not receive a dismissal", async () => {
    const listener = jest.fn();
    createNotificationServices().addPressListener(listener);

    await notifeeState.foregroundHandler?.({ ...PRESS_EVENT, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });
});
