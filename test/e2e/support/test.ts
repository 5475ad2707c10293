import { type BrowserContext, expect, type Page, test as baseTest } from "@playwright/test";

import { type ApiSession, type Role, signIn } from "./apiSession";
import { getEnvironment, resetServerState } from "./environment";
import { recordRequest } from "./serverState";
import { prepareDevice } from "./variants";

type StoredSession = Pick<ApiSession, "accessToken" | "user"> & { orgId: string | null };

interface OpenAppOptions {
  /** Runs before the app loads, to intercept its first requests. */
  beforeLoad?: (page: Page) => Promise<void>;
}

/** Opens the app at path on a new device: signed in with a role or an existing session, or signed out with null. */
export type OpenApp = (identity: Role | StoredSession | null, path?: string, options?: OpenAppOptions) => Promise<Page>;

const serializeSession = ({ accessToken, user, orgId }: StoredSession) => JSON.stringify({ accessToken, user, orgId });

export const test = baseTest.extend<{ seededServer: void; openApp: OpenApp }>({
  seededServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      await resetServerState();
      await provideFixture();
    },
    { auto: true },
  ],

  openApp: async ({ browser }, provideFixture) => {
    const { appUrl, apiUrl } = getEnvironment();
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async (identity, path = "/", { beforeLoad } = {}) => {
      const session = typeof identity === "string" ? await signIn(identity) : identity;
      const localStorage = session ? [{ name: "session", value: serializeSession(session) }] : [];
      const context = await browser.newContext({
        baseURL: appUrl,
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
      });
      contexts.push(context);
      await context.addInitScript((url) => Object.assign(globalThis, { countersignApiUrl: url }), apiUrl);

      const page = await context.newPage();
      await prepareDevice(page);
      page.on("request", (request) => recordRequest(request.method()));
      page.on("pageerror", (error) => pageErrors.push(error));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "uncaught exceptions in the app").toEqual([]);
  },
});

export { expect };
