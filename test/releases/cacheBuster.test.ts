import { queryClient } from "@/services/queryClient";
import { persistQueries } from "@/services/queryPersistence";
import apiTypesHash from "@/types/apiTypesHash.json";

const QUERY_KEY = ["campaigns"];

async function storeQuery(): Promise<void> {
  const [stopPersisting, restoration] = persistQueries("user-1");
  await restoration;
  queryClient.setQueryData(QUERY_KEY, "stored");
  await jest.advanceTimersByTimeAsync(2000);
  stopPersisting();
  queryClient.clear();
}

async function restoreQuery(): Promise<unknown> {
  const [stopPersisting, restoration] = persistQueries("user-1");
  await restoration;
  stopPersisting();
  return queryClient.getQueryData(QUERY_KEY);
}

beforeEach(() => jest.useFakeTimers());

test("a query stored with the same API types is restored", async () => {
  await storeQuery();

  expect(await restoreQuery()).toBe("stored");
});

test("a query stored with other API types is discarded", async () => {
  const previousHash = jest.replaceProperty(apiTypesHash, "sha256", "hash of earlier types");
  await storeQuery();
  previousHash.restore();

  expect(await restoreQuery()).toBeUndefined();
});
