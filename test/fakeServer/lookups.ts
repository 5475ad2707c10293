import { FakeApiError } from "./route";

const PAGE_SIZE = 20;

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new FakeApiError(404, "not_found");
  return item;
}

/** Returns one page of items. The cursor is the index of the page's first item. */
export function selectPage<Item>(items: Item[], cursor?: string | null) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return { items: items.slice(startIndex, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null };
}
