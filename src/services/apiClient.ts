import axios, { isAxiosError, isCancel } from "axios";

import { endRejectedSession, useSessionStore } from "@/stores/sessionStore";

import { convertAxiosError } from "./apiError";

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PAGE_SIZE = 200;

/** Sends the session token with each request, and rejects with ApiError. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Sends an array as key=a&key=b, the form that the server reads.
  paramsSerializer: { indexes: null },
});

function getAuthorizationHeader(): string | null {
  const { accessToken } = useSessionStore.getState();
  return accessToken && `Bearer ${accessToken}`;
}

apiClient.interceptors.request.use((config) => {
  config.headers.setAuthorization(getAuthorizationHeader());
  return config;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error) || isCancel(error)) throw error;

  // A late 401 for a previous session's token must not end the current session.
  const authorization = getAuthorizationHeader();
  if (error.response?.status === 401 && authorization && error.config?.headers.Authorization === authorization) {
    endRejectedSession();
  }
  throw convertAxiosError(error);
});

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
