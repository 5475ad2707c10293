import axios, { isAxiosError, isCancel } from "axios";

import { requireDeviceConfirmation } from "@/stores/deviceConfirmationStore";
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
  if (!config.headers.hasAuthorization()) config.headers.setAuthorization(getAuthorizationHeader());
  return config;
});

apiClient.interceptors.response.use(undefined, async (error: unknown) => {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  const apiError = convertAxiosError(error);

  // A late 401 for a previous session's token must not end the current session.
  const authorization = getAuthorizationHeader();
  if (error.response?.status === 401 && authorization && error.config?.headers.Authorization === authorization) {
    endRejectedSession(apiError.details);
  }
  // The refused request had no effect. It is sent again only if the user presses "Confirm and continue".
  if (apiError.code === "device_confirmation_required" && error.config && (await requireDeviceConfirmation())) {
    return apiClient.request(error.config);
  }
  throw apiError;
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
