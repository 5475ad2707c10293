import { act, screen } from "expo-router/testing-library";

import { useLiveEvent } from "@/hooks/useLiveUpdates";
import { endSession } from "@/stores/sessionStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { updateOrganization } from "../fakeServer/resources/organizations";
import { addProposal, proposalsState } from "../fakeServer/resources/proposals";
import { defineRoute } from "../fakeServer/route";
import { getSocket, io } from "../support/fakeSocket";
import { ACCESS_TOKEN, ORG_ID } from "../support/identity";
import { advanceTime, renderApp } from "../support/renderApp";

async function renderEmptyApprovals(): Promise<void> {
  await renderApp("/approvals");
  await screen.findByText("Nothing waiting");
}

test("the app opens one socket with the session's token", async () => {
  await renderEmptyApprovals();

  expect(io.mock.calls).toEqual([
    ["https://countersign.test", expect.objectContaining({ auth: { token: ACCESS_TOKEN }, transports: ["websocket"] })],
  ]);
});

test("a signed-out app opens no socket", async () => {
  await renderApp("/", { isSignedIn: false });

  expect(io).not.toHaveBeenCalled();
});

test("a new proposal appears after its event", async () => {
  await renderEmptyApprovals();
  addProposal();

  getSocket().receiveEvent("proposal.changed");

  expect(await screen.findByRole("button", { name: /Winter Boots/ })).toBeOnTheScreen();
});

describe("events with a refetch window", () => {
  beforeEach(async () => {
    await renderEmptyApprovals();
    jest.spyOn(Math, "random").mockReturnValue(0.5);
    fakeServer.requests = [];
    for (let second = 0; second < 4; second += 1) {
      getSocket().receiveEvent("proposal.changed", { refetchWindowMs: 10_000 });
      await advanceTime(1000);
    }
  });

  afterEach(() => jest.mocked(Math.random).mockRestore());

  test("cause no refetch before the random delay", () => {
    expect(fakeServer.getRequests("get", "/proposals")).toHaveLength(0);
  });

  test("cause one refetch within the window", async () => {
    await advanceTime(10_000);

    expect(fakeServer.getRequests("get", "/proposals")).toHaveLength(1);
  });
});

test("thirty events in a burst cause one refetch", async () => {
  await renderEmptyApprovals();
  fakeServer.requests = [];

  for (let index = 0; index < 30; index++) getSocket().receiveEvent("proposal.changed");
  await advanceTime(5000);

  expect(fakeServer.getRequests("get", "/proposals")).toHaveLength(1);
});

test("an event during the first request is not lost", async () => {
  let sendOutdatedResponse = () => {};
  const removeOverride = fakeServer.overrideRoute(
    defineRoute("get", "/proposals", async () => {
      const items = [...proposalsState.proposals];
      await new Promise<void>((resolve) => (sendOutdatedResponse = resolve));
      return { items, nextCursor: null };
    }),
  );
  await renderApp("/approvals");
  await advanceTime(10);
  removeOverride();
  addProposal();

  getSocket().receiveEvent("proposal.changed");
  await advanceTime(500);
  sendOutdatedResponse();

  expect(await screen.findByRole("button", { name: /Winter Boots/ })).toBeOnTheScreen();
});

test("the stop banner appears after its event", async () => {
  await renderEmptyApprovals();
  updateOrganization({ writeStopped: true, stoppedAt: new Date().toISOString(), stoppedBy: { id: "1", name: "Ada" } });

  getSocket().receiveEvent("organization.changed");

  expect(await screen.findByText(/Writes stopped/)).toBeOnTheScreen();
});

test("a reconnection refetches what was missed", async () => {
  await renderEmptyApprovals();
  addProposal();

  getSocket().emit("connect");

  expect(await screen.findByRole("button", { name: /Winter Boots/ })).toBeOnTheScreen();
});

test("the app reconnects after the server closes the socket", async () => {
  await renderEmptyApprovals();

  getSocket().emit("disconnect", "io server disconnect");
  await advanceTime(1000);

  expect(getSocket().connect).toHaveBeenCalledTimes(1);
});

test("a refused token signs the device out", async () => {
  await renderEmptyApprovals();

  await act(async () => getSocket().emit("connect_error", new Error("unauthorized")));

  expect(screen).toHavePathname("/sign-in");
});

test("a refused token is explained on sign-in", async () => {
  await renderEmptyApprovals();

  await act(async () => getSocket().emit("connect_error", new Error("unauthorized")));

  expect(await screen.findByText("You’ve been signed out")).toBeOnTheScreen();
});

test("a deleted user's token is explained as a deletion", async () => {
  await renderEmptyApprovals();
  const refusal = Object.assign(new Error("unauthorized"), { data: { isUserDeleted: true } });

  await act(async () => getSocket().emit("connect_error", refusal));

  expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
});

test("a network error keeps the session", async () => {
  await renderEmptyApprovals();

  await act(async () => getSocket().emit("connect_error", new Error("websocket error")));

  expect(screen).toHavePathname("/approvals");
});

test("signing out closes the socket", async () => {
  await renderEmptyApprovals();

  await act(async () => endSession());

  expect(getSocket().disconnect).toHaveBeenCalledTimes(1);
});

test("useLiveEvent passes the ids of its own event", async () => {
  const listener = jest.fn();
  function ListeningScreen() {
    useLiveEvent("account.synced", listener);
    return null;
  }
  await renderApp("/devices", { routes: { devices: ListeningScreen } });

  getSocket().receiveEvent("inbox.changed");
  getSocket().receiveEvent("account.synced", { orgId: ORG_ID, subjectId: "account-1" });

  expect(listener.mock.calls).toEqual([[{ orgId: ORG_ID, subjectId: "account-1" }]]);
});
