import type { Page } from "@playwright/test";

import { getEnvironment } from "./environment";

/** Matches API requests by path: exactly for a string. */
export type PathPattern = string | RegExp;

function matchApiPath(pattern: PathPattern): (url: URL) => boolean {
  return ({ origin, pathname }) =>
    origin === getEnvironment().apiUrl && (typeof pattern === "string" ? pathname === pattern : pattern.test(pathname));
}

/** Answers matching requests with json, for a state that the seed data lacks. */
export async function stubRequests(page: Page, pattern: PathPattern, json: unknown, status = 200): Promise<void> {
  await page.route(matchApiPath(pattern), (route) => route.fulfill({ status, json }));
}

/** Answers matching requests with status 500, for an error state. */
export function failRequests(page: Page, pattern: PathPattern): Promise<void> {
  return stubRequests(page, pattern, { code: "server_error", message: "Injected failure", details: {} }, 500);
}

/** Leaves matching requests pending. The returned function answers them, and all later ones, with status 500. */
export async function holdRequests(page: Page, pattern: PathPattern): Promise<() => void> {
  let failHeldRequests = () => {};
  const failure = new Promise<void>((resolve) => (failHeldRequests = resolve));
  await failRequests(page, pattern);
  await page.route(matchApiPath(pattern), (route) => failure.then(() => route.fallback()));
  return failHeldRequests;
}

/** Passes every value in the API's JSON responses through reviver. */
export async function rewriteResponses(page: Page, reviver: (key: string, value: unknown) => unknown): Promise<void> {
  await page.route(matchApiPath(/^(?!\/images)/), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
  });
}

/** Leaves matching requests without an answer. They do not reach the server. */
export async function dropRequests(page: Page, pattern: PathPattern): Promise<void> {
  await page.route(matchApiPath(pattern), (route) => route.abort("connectionrefused"));
}

/** Makes the API unreachable while the browser stays online, so that the page can still be reloaded. */
export const disconnectServer = (page: Page): Promise<void> => dropRequests(page, /./);

export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  await page.context().setOffline(isEnabled);
  // NetInfo listens for this event, which Chromium's headless shell does not send.
  await page.evaluate(() =>
    (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(new Event("change")),
  );
}

/** Returns an array that collects "METHOD /path" for each API request that page makes from now on. */
export function recordApiRequests(page: Page): string[] {
  const requests: string[] = [];
  page.on("request", (request) => {
    const url = new URL(request.url());
    if (url.origin === getEnvironment().apiUrl) requests.push(`${request.method()} ${url.pathname}`);
  });
  return requests;
}
