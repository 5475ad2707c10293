import { fireEvent, screen } from "expo-router/testing-library";

import type { Notification } from "@/services/notifications";

import { fakeServer } from "../fakeServer/fakeServer";
import { addNotification, notificationsState } from "../fakeServer/resources/notifications";
import { addProposal } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { getSocket } from "../support/fakeSocket";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const SERVER_ERROR = new FakeApiError(500, "server_error");

describe("the inbox", () => {
  test("the bell counts a notification after its event", async () => {
    await renderApp("/approvals");
    await screen.findByRole("button", { name: "Notifications" });
    addNotification();

    getSocket().receiveEvent("inbox.changed");

    expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
  });

  test.each<[Partial<Notification>, string]>([
    [{}, "Mika Chen asked for approval"],
    [{}, "New daily budget for “Spring Sale” in Northwind"],
    [{ actor: null }, "A former teammate asked for approval"],
    [{ actor: { id: "deleted", name: "" } }, "Deleted user asked for approval"],
    [{ isResolved: true }, "No action needed"],
    [{ kind: "proposal_outcome", parameters: { proposalState: "rejected" } }, "Mika Chen rejected your proposal"],
    [{ kind: "writes_stopped" }, "No change can be applied in Harborlight Media. Ads keep running."],
    [{ kind: "permission_granted" }, "Mika Chen has new rights to approve or apply"],
    [
      { kind: "permission_granted", parameters: { memberLabel: "mika@example.com" } },
      "mika@example.com in Harborlight Media. If you didn’t expect this, check Members in the web console.",
    ],
    [{ kind: "added_later" as Notification["kind"] }, "New activity"],
  ])("a notification with %j reads %s", async (overrides, expectedText) => {
    addNotification(overrides);

    await renderApp("/notifications");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["pause", "campaign", "Pause “Spring Sale” in Northwind"],
    ["pause", "ad_set", "Pause ad set “Broad US” of “Spring Sale” in Northwind"],
    ["resume", "ad_set", "Resume ad set “Broad US” of “Spring Sale” in Northwind"],
    ["set_daily_budget", "ad_set", "New daily budget for ad set “Broad US” of “Spring Sale” in Northwind"],
    ["pause", "added_later", "Change to “Spring Sale” in Northwind"],
  ])("a %s with targetKind=%s reads %s", async (proposalType, targetKind, expectedText) => {
    Object.assign(addNotification().parameters, { proposalType, targetKind, targetName: "Broad US" });

    await renderApp("/notifications");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("pressing a row opens its proposal", async () => {
    addNotification({ subjectId: addProposal().id });
    await renderApp("/notifications");

    await pressButton(/asked for approval/);

    expect(screen).toHavePathname("/proposals/proposal-1");
  });

  test("pressing a row marks it read", async () => {
    const notification = addNotification({ subjectId: addProposal().id });
    await renderApp("/notifications");

    await pressButton(/asked for approval/);

    expect(notification.readAt).not.toBeNull();
  });

  test("marking all as read empties Unread", async () => {
    addNotification();
    addNotification();
    await renderApp("/notifications");
    fireEvent.press(await screen.findByRole("tab", { name: "Unread, 2" }));
    await screen.findAllByText("Mika Chen asked for approval");

    await pressButton("Mark all as read");

    expect(await screen.findByText("You’re all caught up")).toBeOnTheScreen();
  });

  test("a failed load can be retried", async () => {
    const restoreRoute = fakeServer.failRoute("get", "/notifications", "timeout");
    await renderApp("/notifications");
    await screen.findByText("Couldn’t load this");
    restoreRoute();

    await pressButton("Try again");

    expect(await screen.findByText("No notifications yet")).toBeOnTheScreen();
  });

  describe("offline", () => {
    beforeEach(async () => {
      addNotification();
      await renderApp("/notifications");
      await screen.findByRole("tab", { name: "Unread, 1" });
      await setAirplaneMode(true);
    });

    test("the rows stay", () => {
      expect(screen.getByText("Mika Chen asked for approval")).toBeOnTheScreen();
    });

    test("the rows cannot be marked", () => {
      expect(screen.getByRole("button", { name: "Mark all as read" })).toBeDisabled();
    });
  });
});

describe("preferences", () => {
  const findSwitch = () => screen.findByLabelText("Waiting for approval");

  async function turnSwitchOff(): Promise<void> {
    fireEvent(await findSwitch(), "valueChange", false);
    await advanceTime(10);
  }

  test("a switch saves only its own channel", async () => {
    await renderApp("/notification-preferences");
    fireEvent.press(await screen.findByRole("tab", { name: "Email" }));

    await turnSwitchOff();

    expect(notificationsState.preferences[0]).toMatchObject({ isPushEnabled: true, isMailEnabled: false });
  });

  test("Email omits the kinds that are never mailed", async () => {
    await renderApp("/notification-preferences");
    await screen.findByText("Your proposals");

    fireEvent.press(screen.getByRole("tab", { name: "Email" }));

    expect(screen.queryByText("Your proposals")).toBeNull();
  });

  describe("a failed save", () => {
    beforeEach(async () => {
      fakeServer.failRoute("patch", "/me/notification-preferences", SERVER_ERROR);
      await renderApp("/notification-preferences");
      await turnSwitchOff();
    });

    test("is shown", async () => {
      expect(await screen.findByText("Couldn’t save that setting")).toBeOnTheScreen();
    });

    test("restores the switch", async () => {
      await screen.findByText("Couldn’t save that setting");

      expect(await findSwitch()).toBeChecked();
    });
  });
});
