import { screen } from "expo-router/testing-library";

import type { AdAccount } from "@/services/adAccounts";

import { adAccountsState, buildAdAccount } from "../fakeServer/resources/adAccounts";
import { addProposal } from "../fakeServer/resources/proposals";
import { pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const SYNC_ERROR = {
  cause: "meta_error",
  message: "(#100) Invalid parameter",
  code: 100,
  firstFailedAt: "2027-01-10T08:00:00Z",
} as const;
const RESTRICTION_WARNING = /^Meta has restricted this ad account/;

async function renderWithAdAccount(path: string, overrides: Partial<AdAccount>) {
  Object.assign(adAccountsState.accounts[0], overrides);
  await renderApp(path);
}

describe("Account health", () => {
  test.each([
    ["meta_error", "Meta says: (#100) Invalid parameter"],
    ["no_response", "Meta isn’t answering properly."],
    ["internal_error", /^The Countersign server ran into an error/],
  ] as const)("explains a sync error with the cause %s", async (cause, expectedText) => {
    await renderWithAdAccount("/account-health", { syncError: { ...SYNC_ERROR, cause } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("shows Meta's message for an unreadable account", async () => {
    const syncError = { ...SYNC_ERROR, message: "API access blocked." };
    await renderWithAdAccount("/account-health", {
      readable: false,
      unreadableReason: "permission_missing",
      syncError,
    });

    expect(await screen.findByText("Meta says: API access blocked.")).toBeOnTheScreen();
  });

  test("counts an account with two issues once", async () => {
    await renderWithAdAccount("/account-health", { accountStatus: "unsettled", syncError: SYNC_ERROR });

    expect(await screen.findByText("1 account needs attention")).toBeOnTheScreen();
  });
});

describe("Today", () => {
  test("shows Meta's message for failing syncs", async () => {
    await renderWithAdAccount("/", { syncError: SYNC_ERROR });

    expect(await screen.findByText(/Northpeak Outdoor.*Meta says: \(#100\) Invalid parameter/s)).toBeOnTheScreen();
  });

  test("links a restricted account to Account health", async () => {
    await renderWithAdAccount("/", { accountStatus: "unsettled" });

    await pressButton(/^Payment overdue.*Northpeak Outdoor/);

    expect(screen).toHavePathname("/account-health");
  });

  test("abbreviates a long list of names", async () => {
    adAccountsState.accounts = [1, 2, 3, 4, 5].map((number) =>
      buildAdAccount({ id: `account-${number}`, accountStatus: "disabled" }),
    );
    await renderApp("/");

    expect(await screen.findByText(/and 3 more$/)).toBeOnTheScreen();
  });

  test("has no row for a closed account", async () => {
    adAccountsState.accounts[1].accountStatus = "closed";
    await renderWithAdAccount("/", { accountStatus: "disabled" });
    await screen.findByText("Disabled by Meta");

    expect(screen.queryByText("Ad account closed")).not.toBeOnTheScreen();
  });
});

test.each<[string, Partial<AdAccount>, RegExp]>([
  ["restricted", { accountStatus: "disabled" }, RESTRICTION_WARNING],
  ["unreadable", { readable: false, unreadableReason: "token_expired" }, /Only a pause can be proposed/],
  ["failing", { syncError: SYNC_ERROR }, /isn’t updating/],
])("a campaign warns that its account is %s", async (_state, overrides, expectedText) => {
  await renderWithAdAccount("/campaigns/campaign-1", overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe("the Propose sheet of a pause on a restricted account", () => {
  beforeEach(async () => {
    await renderWithAdAccount("/campaigns/campaign-1", { accountStatus: "disabled" });
    await pressButton("Pause");
    await screen.findByLabelText("Reason");
  });

  test("warns of the restriction", () => {
    expect(screen.getByText(RESTRICTION_WARNING)).toBeOnTheScreen();
  });

  test("can be sent", () => {
    expect(screen.getByRole("button", { name: "Send for approval" })).toBeEnabled();
  });
});

test("an open proposal warns that its account is restricted", async () => {
  addProposal();
  await renderWithAdAccount("/proposals/proposal-1", { accountStatus: "unsettled" });

  expect(await screen.findByText(RESTRICTION_WARNING)).toBeOnTheScreen();
});
