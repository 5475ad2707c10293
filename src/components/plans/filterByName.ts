import Fuse from "fuse.js";

/** Ignores case, accents and small typing errors. The best match is first. */
export function filterByName<Item extends { name: string }>(items: Item[], searchText: string): Item[] {
  const query = searchText.trim();
  if (!query) return items;
  const index = new Fuse(items, { keys: ["name", "code"], threshold: 0.3, ignoreDiacritics: true });
  return index.search(query).map(({ item }) => item);
}
