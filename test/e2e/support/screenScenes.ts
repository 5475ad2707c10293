import type { Page } from "@playwright/test";

import { holdRequests, type PathPattern, rewriteResponses, setAirplaneMode, stubRequests } from "./network";
import { stopWrites } from "./proposals";
import { captureMainState, capturePage, MAIN_STATE_TAG, sceneTest } from "./scene";
import type { OpenApp } from "./test";

export interface ScreenDefinition {
  /** Opens the screen without waiting for its data. */
  openScreen: (openApp: OpenApp) => Promise<Page>;
  /** English text that appears once the data has loaded. */
  readyText: string | RegExp;
  /** The request that fills the screen. Without it, the screen has no loading or error state. */
  dataPath?: PathPattern;
  /** The response to dataPath that gives the empty state, and that state's title. */
  empty?: { response: object; title: string };
  /** Set for a screen on which a change is proposed, decided or followed. */
  hasStoppedState?: boolean;
}

export const EMPTY_PAGE = { items: [], nextCursor: null };

const NAME_KEY = /^name$|Name$/;
const SENTENCE_KEY = /^(reason|note|decisionNote|headline)$/;
const AMOUNT_KEY = /Minor$|^(spend|purchaseValue|costPerPurchase|amount|project|before$|after$)/;
const COUNT_KEY = /^(purchases|waiting|toApply|activeCount)$/;

/** Amounts of this size are ordinary in rupiah or dong. */
function enlargeValue(key: string, value: unknown): unknown {
  if (typeof value === "number" && AMOUNT_KEY.test(key)) return value * 10_000;
  if (typeof value === "number" && COUNT_KEY.test(key)) return value * 300;
  if (typeof value !== "string" || key === "timezoneName") return value;
  if (NAME_KEY.test(key)) return `${value} Featherstonehaugh-Villanueva International Holdings Northern Europe`;
  return SENTENCE_KEY.test(key) ? Array(4).fill(value).join(" ") : value;
}

export async function waitForText(page: Page, text: string | RegExp): Promise<Page> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page;
}

/** Returns an openApp that runs addInterceptors before the app loads. */
export const interceptRequests =
  (openApp: OpenApp, addInterceptors: (page: Page) => Promise<unknown>): OpenApp =>
  (identity, path, options) =>
    openApp(identity, path, {
      async beforeLoad(page) {
        await options?.beforeLoad?.(page);
        await addInterceptors(page);
      },
    });

/** Declares the states that screens share: main, offline, long names and amounts, loading, error, empty and stopped. */
export function defineScreen(name: string, definition: ScreenDefinition): void {
  const { openScreen, readyText, dataPath, empty, hasStoppedState } = definition;

  async function openLoadedScreen(openApp: OpenApp): Promise<Page> {
    const page = await waitForText(await openScreen(openApp), readyText);
    await page.waitForLoadState("networkidle");
    return page;
  }

  sceneTest(`${name}, ${name}-offline`, { tag: MAIN_STATE_TAG }, async ({ openApp }) => {
    const page = await openLoadedScreen(openApp);
    await captureMainState(page, name);
    await setAirplaneMode(page, true);
    await capturePage(await waitForText(page, "You’re offline"), `${name}-offline`);
  });

  sceneTest(`${name}-long`, async ({ openApp }) => {
    const page = await openLoadedScreen(interceptRequests(openApp, (page) => rewriteResponses(page, enlargeValue)));
    await capturePage(page, `${name}-long`);
    await page.unrouteAll({ behavior: "ignoreErrors" });
  });

  if (dataPath) {
    sceneTest(`${name}-loading, ${name}-error`, async ({ openApp }) => {
      let failRequests = () => {};
      const page = await openScreen(
        interceptRequests(openApp, async (page) => (failRequests = await holdRequests(page, dataPath))),
      );
      await page.getByRole("progressbar", { name: "Loading" }).first().waitFor();
      await capturePage(page, `${name}-loading`);
      failRequests();
      await capturePage(await waitForText(page, "Try again"), `${name}-error`);
    });
  }

  if (dataPath && empty) {
    sceneTest(`${name}-empty`, async ({ openApp }) => {
      const page = await openScreen(interceptRequests(openApp, (page) => stubRequests(page, dataPath, empty.response)));
      await capturePage(await waitForText(page, empty.title), `${name}-empty`);
    });
  }

  if (hasStoppedState) {
    sceneTest(`${name}-stopped`, async ({ openApp }) => {
      await stopWrites();
      const page = await waitForText(await openLoadedScreen(openApp), "Writes stopped by admin");
      await capturePage(page, `${name}-stopped`);
    });
  }
}
