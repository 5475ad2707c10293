import Fuse from "fuse.js";

/** Ignores case, accents and small typing errors. The best match is first. */
export function filterByName<Item extends { name: string }>(items: Item[], searchText: string): Item[] {
  const query = searchText.trim();
  if (!query) return items;
  const index = new Fuse(items, { keys: ["name", "code"], threshold: 0.3, ignoreDiacritics: true });
  return index.search(query).map(({ item }) => item);
}

export const MAX_AD_ACCOUNTS_WITHOUT_SEARCH = 8;

/** Matches searchText against names and Meta ids, whatever its letter case and accents. */
export function filterAdAccounts<Item extends { name: string; externalId: string }>(
  adAccounts: Item[],
  searchText: string,
): Item[] {
  const pattern = searchText.trim();
  if (pattern === "") return adAccounts;
  const index = new Fuse(adAccounts, {
    keys: ["name", "externalId"],
    threshold: 0,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  return index.search(pattern).map(({ item }) => item);
}
