import { fireEvent, screen } from "expo-router/testing-library";

import { METRICS_KEY } from "@/hooks/useMetrics";
import { queryClient } from "@/services/queryClient";
import { useSessionStore } from "@/stores/sessionStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { userState, buildInvitation, CONSOLE_URL } from "../fakeServer/resources/user";
import { adAccountsState, buildBusinessManager } from "../fakeServer/resources/adAccounts";
import { metricsState } from "../fakeServer/resources/metrics";
import { buildOrganization, organizationsState, updateOrganization } from "../fakeServer/resources/organizations";
import { FakeApiError } from "../fakeServer/route";
import { getSocket } from "../support/fakeSocket";
import { ORG_ID } from "../support/identity";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const HIDDEN_SUMMARY_KEY = [...METRICS_KEY, ORG_ID, "summary", "30d", undefined];

async function receiveEvent(eventName: string) {
  getSocket().receiveEvent(eventName);
  await advanceTime(500);
}

async function openSettingsWithInvitation() {
  userState.invitations = [buildInvitation()];
  await renderApp("/settings");
  await screen.findByText("Ada Okafor invited you");
}

async function removeFromOrganization() {
  await renderApp("/campaigns");
  await screen.findByText("Harborlight Media");
  organizationsState.organizations = [];
  await receiveEvent("membership.changed");
}

/** Leaves the summary of 30 days in the cache, without a screen that shows it. */
async function cacheHiddenSummary() {
  await renderApp("/today");
  await screen.findByText("$840.50");
  queryClient.setQueryData(HIDDEN_SUMMARY_KEY, metricsState.summary);
}

const listOrganizationQueries = () =>
  queryClient.getQueriesData({ predicate: ({ queryKey }) => queryKey.includes(ORG_ID) });

test("accepting an invitation in the picker selects its organization", async () => {
  userState.invitations = [buildInvitation()];
  await renderApp("/scope", { orgId: null });

  await pressButton("Accept the invitation to Northwind Studio");

  expect(await screen.findByRole("radio", { name: /Northwind Studio/, checked: true })).toBeOnTheScreen();
});

test("a new invitation appears without a refresh", async () => {
  organizationsState.organizations = [];
  await renderApp("/scope", { orgId: null });
  await screen.findByText("Get set up");

  userState.invitations = [buildInvitation()];
  await receiveEvent("invitation.changed");

  expect(await screen.findByText("Northwind Studio")).toBeOnTheScreen();
});

test("declining an invitation in Settings removes it", async () => {
  await openSettingsWithInvitation();

  await pressButton("Decline the invitation to Northwind Studio");
  await pressButton("Decline");

  expect(await screen.findByText("Invitation declined")).toBeOnTheScreen();
  expect(screen.queryByText("Ada Okafor invited you")).toBeNull();
});

test("an expired invitation says to ask for a new one", async () => {
  fakeServer.failRoute("post", "/me/invitations/{invitation_id}/accept", new FakeApiError(409, "invitation_expired"));
  await openSettingsWithInvitation();

  await pressButton(/^Accept the invitation/);

  expect(await screen.findByText(/invitation has expired/)).toBeOnTheScreen();
});

test("the setup steps name the server's console address", async () => {
  organizationsState.organizations = [];

  await renderApp("/scope", { orgId: null });

  expect(await screen.findByText(`On a computer, sign in at ${CONSOLE_URL}`)).toBeOnTheScreen();
});

test("the picker replaces the setup steps when the connection arrives", async () => {
  adAccountsState.businessManagers = [];
  await renderApp("/scope", { orgId: null });
  await screen.findByRole("radio");
  await pressButton("Continue");
  await screen.findByText("Connect a business manager");

  adAccountsState.businessManagers = [buildBusinessManager()];
  await receiveEvent("account.changed");

  expect(await screen.findByText("Connected to Meta")).toBeOnTheScreen();
});

test("the header switches to another organization", async () => {
  organizationsState.organizations.push(buildOrganization({ id: "organization-2", name: "Northwind Studio" }));
  await renderApp("/campaigns");

  await pressButton(/^Change ad accounts/);
  fireEvent.press(await screen.findByRole("radio", { name: /Northwind Studio/ }));
  await pressButton("Continue");
  await screen.findByText("Connected to Meta");
  await pressButton("Continue");
  await pressButton(/^Work on/);

  expect(useSessionStore.getState().orgId).toBe("organization-2");
  expect(screen).toHavePathname("/campaigns");
});

test("a removed member lands in the picker and is told why", async () => {
  await removeFromOrganization();

  expect(await screen.findByText("You’re no longer in Harborlight Media")).toBeOnTheScreen();
  expect(screen).toHavePathname("/scope");
});

test("a removed member's cached data of that organization is deleted", async () => {
  await removeFromOrganization();

  expect(listOrganizationQueries()).toEqual([]);
});

test("a change of access deletes the cached figures of the previous accounts", async () => {
  await cacheHiddenSummary();

  getSocket().receiveEvent("membership.changed", { orgId: ORG_ID, subjectId: null });
  await advanceTime(500);

  expect(queryClient.getQueryData(HIDDEN_SUMMARY_KEY)).toBeUndefined();
});

test("a scope that changed while the socket was closed deletes the cached figures of the previous one", async () => {
  await cacheHiddenSummary();
  updateOrganization({ scopeAccountIds: ["account-1"] });

  getSocket().emit("connect");
  await advanceTime(500);

  expect(queryClient.getQueryData(HIDDEN_SUMMARY_KEY)).toBeUndefined();
});

test("a reconnection with the same scope keeps the cached figures", async () => {
  await cacheHiddenSummary();

  getSocket().emit("connect");
  await advanceTime(500);

  expect(queryClient.getQueryData(HIDDEN_SUMMARY_KEY)).toBeDefined();
});

test("a deleted account is named Deleted user", async () => {
  updateOrganization({ writeStopped: true, stoppedBy: { id: "user-9", name: "" }, stoppedAt: "2027-01-01T09:00:00Z" });

  await renderApp("/account");

  expect(await screen.findByText(/Deleted user, since/)).toBeOnTheScreen();
});
