import { addMinutes } from "date-fns/addMinutes";
import { screen } from "expo-router/testing-library";

import type { AdAccount } from "@/services/adAccounts";

import { fakeServer } from "../fakeServer/fakeServer";
import { adAccountsState, buildAdAccount } from "../fakeServer/resources/adAccounts";
import { pressButton } from "../support/interactions";
import { renderApp, setAirplaneMode } from "../support/renderApp";

const getIsoTimeAfterMinutes = (minutes: number) => addMinutes(Date.now(), minutes).toISOString();
const EXPIRED_TOKEN = { readable: false, unreadableReason: "token_expired", fixerHint: "organization_admin" } as const;

async function renderAccounts(accounts: Partial<AdAccount>[], path = "/account-health") {
  adAccountsState.accounts = accounts.map((overrides, index) =>
    buildAdAccount({
      id: `account-${index}`,
      name: `Account ${index}`,
      lastSyncedAt: getIsoTimeAfterMinutes(-5),
      ...overrides,
    }),
  );
  await renderApp(path);
}

test("says so when every account is healthy", async () => {
  await renderAccounts([{}, {}]);

  expect(await screen.findByText("All accounts are healthy")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check again" })).not.toBeOnTheScreen();
});

test.each<[AdAccount["unreadableReason"], string, RegExp]>([
  ["token_expired", "Access token expired", /replace its token/],
  ["permission_missing", "Permission missing", /Assign the ad account/],
  ["policy_block", "Blocked by Meta", /request a review/],
  ["account_disabled", "Ad account disabled", /request a review/],
])("explains %s with its code and steps", async (unreadableReason, title, step) => {
  await renderAccounts([{ ...EXPIRED_TOKEN, unreadableReason }]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(`Reason code: ${unreadableReason}`)).toBeOnTheScreen();
  expect(screen.getByText(step)).toBeOnTheScreen();
});

test("names the fixer's role and whom to ask", async () => {
  await renderAccounts([EXPIRED_TOKEN]);

  expect(await screen.findByText("An owner or admin in Countersign")).toBeOnTheScreen();
  expect(screen.getByText("Ask Ada Okafor")).toBeOnTheScreen();
});

describe("accounts with the same reason", () => {
  beforeEach(async () => {
    await renderAccounts([...Array.from({ length: 9 }, () => EXPIRED_TOKEN), {}]);
  });

  test("are counted in the summary", async () => {
    expect(await screen.findByText("9 accounts need attention")).toBeOnTheScreen();
  });

  test("share one card", async () => {
    await screen.findByText("9 accounts need attention");

    expect(screen.getAllByText("Access token expired")).toHaveLength(1);
  });

  test("are all listed on request", async () => {
    await screen.findByText("9 accounts need attention");

    await pressButton("Show all 9 accounts");

    expect(screen.getByText("Account 8")).toBeOnTheScreen();
  });
});

test("a disabled account needs attention", async () => {
  await renderAccounts([{ accountStatus: "disabled" }]);

  expect(await screen.findByText("Disabled by Meta")).toBeOnTheScreen();
});

test("a disabled account can count as readable", async () => {
  await renderAccounts([{ accountStatus: "disabled" }]);
  await screen.findByText("Disabled by Meta");

  expect(screen.getByText("1 of 1 ad account can be read.")).toBeOnTheScreen();
});

test("a rate limit is a delay that nobody has to fix", async () => {
  await renderAccounts([{ syncDeferredUntil: getIsoTimeAfterMinutes(20) }]);

  expect(await screen.findByText("Some updates are delayed")).toBeOnTheScreen();
  expect(screen.getByText(/Resumes at/)).toBeOnTheScreen();
  expect(screen.queryByText("Who can fix it")).not.toBeOnTheScreen();
});

test("an account without a complete sync for an hour is delayed", async () => {
  await renderAccounts([{ lastSyncedAt: getIsoTimeAfterMinutes(-61) }]);

  expect(await screen.findByText("Updates are running late")).toBeOnTheScreen();
});

test("Check again requests a sync", async () => {
  await renderAccounts([EXPIRED_TOKEN]);

  await pressButton("Check again");

  expect(fakeServer.getRequests("post", "/orgs/{org_id}/sync")).toHaveLength(1);
});

test("Check again is disabled offline", async () => {
  await renderAccounts([EXPIRED_TOKEN]);
  await screen.findByText("Access token expired");

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Check again" })).toBeDisabled();
});

test("explains an organization without ad accounts", async () => {
  await renderAccounts([]);

  expect(await screen.findByText("No ad accounts yet")).toBeOnTheScreen();
});

test("Settings summarizes the health and opens the screen", async () => {
  await renderAccounts([EXPIRED_TOKEN], "/settings");

  await pressButton("Account health, 1 account needs attention");

  expect(screen).toHavePathname("/account-health");
});
