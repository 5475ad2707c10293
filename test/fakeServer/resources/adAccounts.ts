import type { AdAccount, BusinessManager } from "@/services/adAccounts";

import { ORG_ID } from "../../support/identity";
import { defineRoute } from "../route";
import { defineState } from "../state";

const SYNCED_SOURCE = {
  orgId: ORG_ID,
  unreadableReason: null,
  lastSyncedAt: "2027-01-10T09:00:00Z",
  isSyncing: false,
  syncError: null,
};

export function buildBusinessManager(overrides: Partial<BusinessManager> = {}): BusinessManager {
  return {
    ...SYNCED_SOURCE,
    id: "business-1",
    externalId: "901",
    name: "Harborlight Clients",
    connected: true,
    tokenExpiresAt: null,
    ...overrides,
  };
}

export function buildAdAccount(overrides: Partial<AdAccount> = {}): AdAccount {
  return {
    ...SYNCED_SOURCE,
    id: "account-1",
    bmId: "business-1",
    externalId: "act_101",
    name: "Northpeak Outdoor",
    currency: "USD",
    currencyOffset: 100,
    timezoneName: "America/Denver",
    accountStatus: "active",
    readable: true,
    unreadableSince: null,
    fixerHint: null,
    syncDeferredUntil: null,
    ...overrides,
  };
}

export const adAccountsState = defineState(() => ({
  businessManagers: [buildBusinessManager()],
  accounts: [
    buildAdAccount(),
    buildAdAccount({
      id: "account-2",
      externalId: "act_102",
      name: "Kissa Coffee",
      currency: "JPY",
      currencyOffset: 1,
    }),
  ],
  admins: [{ id: "admin-1", name: "Ada Okafor" }],
}));

export const routes = [
  defineRoute("get", "/business-managers", () => ({ items: adAccountsState.businessManagers, nextCursor: null })),
  defineRoute("get", "/accounts", () => ({
    items: adAccountsState.accounts,
    admins: adAccountsState.admins,
    nextCursor: null,
  })),
];
