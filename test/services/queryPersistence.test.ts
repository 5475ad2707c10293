import AsyncStorage from "@react-native-async-storage/async-storage";

import { queryClient } from "@/services/queryClient";
import { persistQueries } from "@/services/queryPersistence";

/** Stores what fillCache puts in the cache for user-1, empties the cache, and restores it for restoredUserId. */
async function persistAndRestoreCache(fillCache: () => unknown, restoredUserId = "user-1") {
  const [stopPersisting, restoration] = persistQueries("user-1");
  await restoration;
  await fillCache();
  await jest.advanceTimersByTimeAsync(2000);
  stopPersisting();
  queryClient.clear();

  const [stopSecondPersister, secondRestoration] = persistQueries(restoredUserId);
  await secondRestoration;
  stopSecondPersister();
}

beforeEach(() => jest.useFakeTimers());

test("another user's queries are not restored", async () => {
  await persistAndRestoreCache(() => queryClient.setQueryData(["campaigns"], "private"), "user-2");
  expect(queryClient.getQueryData(["campaigns"])).toBeUndefined();
});

test("a list keeps its first two pages", async () => {
  await persistAndRestoreCache(() =>
    queryClient.setQueryData(["list"], { pages: [1, 2, 3], pageParams: [null, "b", "c"] }),
  );
  expect(queryClient.getQueryData(["list"])).toEqual({ pages: [1, 2], pageParams: [null, "b"] });
});

test("the oldest queries are dropped when the cache exceeds its size limit", async () => {
  await persistAndRestoreCache(() => {
    for (const age of [3, 1, 2]) queryClient.setQueryData([age], "x".repeat(300_000), { updatedAt: Date.now() - age });
  });
  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([[1], [2]]);
});

test("a query older than seven days is dropped", async () => {
  await persistAndRestoreCache(() =>
    queryClient.setQueryData(["old"], 1, { updatedAt: Date.now() - 8 * 24 * 3_600_000 }),
  );
  expect(queryClient.getQueryData(["old"])).toBeUndefined();
});

test("a query that opts out is never written to storage", async () => {
  await persistAndRestoreCache(() =>
    queryClient.fetchQuery({ queryKey: ["key"], queryFn: () => "secret", meta: { persist: false } }),
  );
  expect(await AsyncStorage.getItem("query-cache:user-1")).not.toContain("secret");
});
