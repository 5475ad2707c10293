import { fireEvent, screen } from "expo-router/testing-library";

import { useSessionStore } from "@/stores/sessionStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { adAccountsState, buildAdAccount, buildBusinessManager } from "../fakeServer/resources/adAccounts";
import { buildOrganization, organizationsState, updateOrganization } from "../fakeServer/resources/organizations";
import { ORG_ID } from "../support/identity";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const getSavedScopes = () => fakeServer.getRequests("put", "/orgs/{org_id}/scope").map(({ body }) => body);

async function openBusinessManagerStep() {
  await renderApp("/scope", { orgId: null });
  await screen.findByRole("radio", { name: /Harborlight Media/ });
  await pressButton("Continue");
  await advanceTime(10);
}

async function openAccountsStep() {
  await openBusinessManagerStep();
  await pressButton("Continue");
}

test("saves every account as null, so that later accounts are included", async () => {
  await openAccountsStep();

  await pressButton("Work on 2 accounts");

  expect(getSavedScopes()).toEqual([{ accountIds: null }]);
});

test("selects the organization after saving", async () => {
  await openAccountsStep();

  await pressButton("Work on 2 accounts");

  expect(useSessionStore.getState().orgId).toBe(ORG_ID);
});

test("saves the accounts that stay checked", async () => {
  await openAccountsStep();

  fireEvent.press(await screen.findByRole("checkbox", { name: /Kissa Coffee/ }));
  await pressButton("Work on 1 account");

  expect(getSavedScopes()).toEqual([{ accountIds: ["account-1"] }]);
});

test("starts from the stored scope", async () => {
  updateOrganization({ scopeAccountIds: ["account-2"] });

  await openAccountsStep();

  expect(await screen.findByRole("checkbox", { name: /Kissa Coffee/ })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: /Northpeak/ })).not.toBeChecked();
});

test("requires at least one account", async () => {
  await openAccountsStep();

  await pressButton("Deselect all");

  expect(screen.getByRole("button", { name: "Select an account" })).toBeDisabled();
});

test("offers only the accounts of the chosen business manager", async () => {
  adAccountsState.businessManagers.push(buildBusinessManager({ id: "business-2", name: "Europe" }));
  adAccountsState.accounts.push(buildAdAccount({ id: "account-3", bmId: "business-2", name: "Fjord Living" }));
  await openBusinessManagerStep();

  fireEvent.press(await screen.findByRole("radio", { name: /Europe/ }));
  await pressButton("Continue");
  await pressButton("Work on 1 account");

  expect(getSavedScopes()).toEqual([{ accountIds: ["account-3"] }]);
});

test("search ignores letter case, accents and surrounding spaces", async () => {
  adAccountsState.accounts = Array.from({ length: 9 }, (_, index) => buildAdAccount({ id: `account-${index}` }));
  adAccountsState.accounts[8].name = "Möbel München";
  await openAccountsStep();

  await fillField("Search accounts", " MUNCHEN ");

  expect(screen.getAllByRole("checkbox")).toEqual([screen.getByRole("checkbox", { name: /München/ })]);
});

test("a failed save shows the cause and stays on the picker", async () => {
  fakeServer.failRoute("put", "/orgs/{org_id}/scope", "timeout");
  await openAccountsStep();

  await pressButton("Work on 2 accounts");

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(useSessionStore.getState().orgId).toBeNull();
});

test("without an organization, Check again finds one that was joined since", async () => {
  organizationsState.organizations = [];
  await renderApp("/scope", { orgId: null });
  await screen.findByText("You’re not in an organization yet");

  organizationsState.organizations = [buildOrganization()];
  await pressButton("Check again");

  expect(await screen.findByRole("radio", { name: /Harborlight Media/ })).toBeChecked();
});

test("without an organization, the user can sign out", async () => {
  organizationsState.organizations = [];
  await renderApp("/scope", { orgId: null });
  await screen.findByText("You’re not in an organization yet");

  await pressButton("Sign out");

  expect(useSessionStore.getState().accessToken).toBeNull();
});

test("without a connected business manager, it shows the setup steps", async () => {
  adAccountsState.businessManagers = [buildBusinessManager({ connected: false })];

  await openBusinessManagerStep();

  expect(await screen.findByText("Connect a business manager")).toBeOnTheScreen();
  expect(screen.getByText(/done on the web or desktop/)).toBeOnTheScreen();
});

test("the accessible name of an unreadable account includes its badge", async () => {
  adAccountsState.accounts[0].readable = false;

  await openAccountsStep();

  expect(await screen.findByRole("checkbox", { name: /Can’t be read$/ })).toBeOnTheScreen();
});
