import { apiClient } from "./apiClient";

const MAX_PAGE_SIZE = 200;

/** Reads every page of a short list. A list that can be long uses usePaginatedQuery. */
export async function fetchAllPages<Item>(path: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await apiClient.get<{ items: Item[]; nextCursor: string | null }>(path, {
      params: { ...params, limit: MAX_PAGE_SIZE, cursor },
    });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
