import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import type { NotificationPermission } from "@/device/NotificationServices";
import { endSession, useSessionStore } from "@/stores/sessionStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { addNotification } from "../fakeServer/resources/notifications";
import { buildOrganization, organizationsState } from "../fakeServer/resources/organizations";
import { addProposal } from "../fakeServer/resources/proposals";
import { createMockDeviceServices } from "../support/createMockDeviceServices";
import { getSocket } from "../support/fakeSocket";
import { ORG_ID } from "../support/identity";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, restartApp } from "../support/renderApp";

const OTHER_ORG_ID = "00000000-0000-4000-8000-000000000009";

function createServices(permission: NotificationPermission = "granted") {
  const services = createMockDeviceServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  return services;
}

async function receiveEvent(eventName: string): Promise<void> {
  getSocket().receiveEvent(eventName);
  await advanceTime(2000);
}

async function connectSocket(): Promise<void> {
  getSocket().emit("connect");
  await advanceTime(2000);
}

async function renderConnectedApp(services = createServices()) {
  await renderApp("/approvals", { services });
  await connectSocket();
  return services.notifications;
}

describe("display", () => {
  beforeEach(() => {
    AppState.currentState = "active";
  });

  test("a push that is delivered twice is displayed once", async () => {
    const { displayNotification } = await renderConnectedApp();
    addNotification();

    await receiveEvent("notification.pushed");
    await receiveEvent("notification.pushed");

    expect(displayNotification.mock.calls).toEqual([
      [expect.objectContaining({ title: "Mika Chen asked for approval" })],
    ]);
  });

  test("a push that was missed is displayed after the reconnection", async () => {
    const { displayNotification } = await renderConnectedApp();
    addNotification();

    await connectSocket();

    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  test("what arrived before the app was opened is not displayed", async () => {
    addNotification();
    const { displayNotification } = await renderConnectedApp();

    await receiveEvent("notification.pushed");

    expect(displayNotification).not.toHaveBeenCalled();
  });

  test("what arrived before a launch in the background is displayed", async () => {
    AppState.currentState = "background";
    addNotification();

    const { displayNotification } = await renderConnectedApp();

    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  test("thirty notifications are displayed as one summary", async () => {
    const { displayNotification } = await renderConnectedApp();
    for (let index = 0; index < 30; index++) addNotification();

    await receiveEvent("notification.pushed");

    expect(displayNotification.mock.calls).toEqual([[expect.objectContaining({ title: "30 new notifications" })]]);
  });

  test("the summary of a mixed batch counts each outcome, problems first", async () => {
    const { displayNotification } = await renderConnectedApp();
    for (const proposalState of ["out_of_date", "applied", "applied", "applied"]) {
      addNotification({ kind: "proposal_outcome", parameters: { proposalState } });
    }

    await receiveEvent("notification.pushed");

    expect(displayNotification.mock.calls[0][0].body).toBe(
      "Your proposal is out of date (1) · Your proposal was applied (3)",
    );
  });

  test("a pause of an ad set is displayed with the ad set's name", async () => {
    const { displayNotification } = await renderConnectedApp();
    Object.assign(addNotification().parameters, {
      proposalType: "pause",
      targetKind: "ad_set",
      targetName: "Broad US",
    });

    await receiveEvent("notification.pushed");

    expect(displayNotification.mock.calls[0][0].body).toBe("Pause ad set “Broad US” of “Spring Sale” in Northwind");
  });

  test("nothing is displayed without the permission", async () => {
    const { displayNotification } = await renderConnectedApp(createServices("denied"));
    addNotification();

    await receiveEvent("notification.pushed");

    expect(displayNotification).not.toHaveBeenCalled();
  });

  test("a notification that was read elsewhere is removed", async () => {
    const [read, unread] = [addNotification(), addNotification()];
    const { removeAllExcept } = await renderConnectedApp();
    read.readAt = new Date().toISOString();

    await receiveEvent("inbox.changed");

    expect(removeAllExcept).toHaveBeenLastCalledWith(["summary", unread.id]);
  });

  test("signing out removes the notifications", async () => {
    addNotification();
    const { removeAllExcept } = await renderConnectedApp();

    await act(async () => endSession());

    expect(removeAllExcept).toHaveBeenLastCalledWith([]);
  });

  test("signing out stops polling", async () => {
    const { setPollingEnabled } = await renderConnectedApp();

    await act(async () => endSession());

    expect(setPollingEnabled.mock.calls).toEqual([[true], [false]]);
  });
});

describe("a press that launches the app", () => {
  async function launchWithPress(data: unknown, options: { orgId?: null; isSignedIn?: boolean } = {}): Promise<void> {
    const services = createServices();
    services.notifications.addPressListener.mockImplementation((listener) => {
      listener(data);
      return jest.fn();
    });
    await renderApp("/", { services, ...options });
    await advanceTime(100);
    await advanceTime(100);
  }

  test("opens the proposal", async () => {
    await launchWithPress(addNotification({ subjectId: addProposal().id }));

    expect(screen).toHavePathname("/proposals/proposal-1");
  });

  test("makes no write except marking the notification read", async () => {
    await launchWithPress(addNotification({ subjectId: addProposal().id }));

    const writes = fakeServer.requests.filter(({ method }) => method !== "get").map(({ path }) => path);

    expect(writes).toEqual(["/notifications/notification-1/read"]);
  });

  test("lists an alert whose account is outside the scope", async () => {
    await launchWithPress(addNotification({ kind: "alert_fired" }));

    expect(screen).toHavePathname("/findings");
    expect(fakeServer.getRequests("get", "/findings").at(-1)?.query).toMatchObject({ allAccounts: true });
  });

  test("switches to the notification's organization", async () => {
    organizationsState.organizations.push(buildOrganization({ id: OTHER_ORG_ID, name: "Other agency" }));

    await launchWithPress(addNotification({ orgId: OTHER_ORG_ID, subjectId: addProposal().id }));

    expect(useSessionStore.getState().orgId).toBe(OTHER_ORG_ID);
    expect(screen).toHavePathname("/proposals/proposal-1");
  });

  test("selects the organization if none is selected", async () => {
    await launchWithPress(addNotification({ subjectId: addProposal().id }), { orgId: null });

    expect(screen).toHavePathname("/proposals/proposal-1");
  });

  test("keeps the organization if the user has left the other one", async () => {
    await launchWithPress(addNotification({ orgId: OTHER_ORG_ID }));

    expect(useSessionStore.getState().orgId).toBe(ORG_ID);
    expect(await screen.findByText("You can’t open that organization right now")).toBeOnTheScreen();
  });

  test.each([
    undefined,
    { id: "1", kind: "added_later", orgId: ORG_ID, subjectId: "1" },
    { id: "1", kind: "proposal_waiting", orgId: ORG_ID, subjectId: "../devices" },
  ])("opens the inbox for data=%j", async (data) => {
    await launchWithPress(data);

    expect(screen).toHavePathname("/notifications");
  });

  test("opens sign-in when signed out", async () => {
    await launchWithPress(addNotification(), { isSignedIn: false });

    expect(screen).toHavePathname("/sign-in");
  });
});

describe("permission", () => {
  test("the system prompt follows the explanation", async () => {
    const { services } = await renderApp("/approvals", { services: createServices("undetermined") });
    await screen.findByText("Know when it’s your turn");
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await pressButton("Turn on notifications");

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("Not now is remembered after a restart", async () => {
    const options = { services: createServices("undetermined"), routes: {} };
    await renderApp("/approvals", options);
    await pressButton("Not now");

    await restartApp("/approvals", options);
    await screen.findByText("Nothing waiting");

    expect(screen.queryByText("Know when it’s your turn")).toBeNull();
  });

  test("the denied state leads to the phone's settings", async () => {
    const { services } = await renderApp("/notifications", { services: createServices("denied") });

    await pressButton("Open phone settings");

    expect(services.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
