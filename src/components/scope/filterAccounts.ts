import Fuse from "fuse.js";

import type { AdAccount } from "@/services/accounts";

export const MAX_ACCOUNTS_WITHOUT_SEARCH = 8;

/** Matches searchText against names and Meta ids, whatever its letter case and accents. */
export function filterAccounts(accounts: AdAccount[], searchText: string): AdAccount[] {
  const pattern = searchText.trim();
  if (pattern === "") return accounts;
  const index = new Fuse(accounts, {
    keys: ["name", "externalId"],
    threshold: 0,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  return index.search(pattern).map(({ item }) => item);
}
