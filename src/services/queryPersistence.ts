import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import apiTypesHash from "@/types/apiTypesHash.json";

import { CACHE_MAX_AGE_MS, queryClient } from "./queryClient";

type DehydratedQuery = DehydratedState["queries"][number];

// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 650_000;
const MAX_PAGE_COUNT = 2;

const buildStorageKey = (userId: string): string => `query-cache:${userId}`;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Keeps the first pages of a list, and the last data of a query whose refetch failed. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const storedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
  return {
    ...query,
    // isInvalidated makes a restored query refetch on first use, however recently it was stored.
    state: {
      ...query.state,
      data: storedData,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_CHARACTERS. */
function serializeClient(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter((query) => Date.now() - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .map(compactQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of candidates) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/**
 * Restores the stored queries of userId and stores later changes. A query opts out with meta: { persist: false }.
 * Returns a function that stops storing, and a promise that resolves when the queries are restored.
 */
export function persistQueries(userId: string): [() => void, Promise<void>] {
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: buildStorageKey(userId),
      serialize: serializeClient,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    // Discards a cache that was stored with other API types, or by another version, whose queries may hold other data.
    buster: `${Constants.expoConfig?.version}:${apiTypesHash.sha256}`,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
}

export const deletePersistedQueries = (userId: string): Promise<void> =>
  AsyncStorage.removeItem(buildStorageKey(userId));
