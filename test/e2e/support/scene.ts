import type { Page } from "@playwright/test";
import { join } from "node:path";

import { resetServerState } from "./environment";
import { findOverflow } from "./overflow";
import { ROOT_DIRECTORY } from "./paths";
import { serverState } from "./serverState";
import { expect, type OpenApp, test } from "./test";
import { applyVariant, DEFAULT_VARIANT, MAIN_STATE_VARIANTS } from "./variants";

export const MAIN_STATE_TAG = "@main";

/** Restores the database only after a scene that wrote to the server. */
export const sceneTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  seededServer: async ({}, provideFixture) => {
    if (serverState.isModified) await resetServerState();
    await provideFixture();
  },
});

/** Waits until the page has not changed for 250 ms. A spinner never stops, so the wait ends after 3 s. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const startedAt = performance.now();
    let changedAt = startedAt;
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (performance.now() - changedAt < 250 && performance.now() - startedAt < 3000) {
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    observer.disconnect();
  });
}

/** Saves screenshots/<variantName>/<name>.png. An overflow fails the scene after its remaining captures. */
export async function capturePage(page: Page, name: string, variantName = DEFAULT_VARIANT.name): Promise<void> {
  await waitForStableLayout(page);
  const path = join(ROOT_DIRECTORY, "screenshots", variantName, `${name}.png`);
  await page.screenshot({ path, animations: "disabled" });
  expect.soft(await findOverflow(page), `overflow in ${variantName}/${name}`).toEqual([]);
}

/** Captures page in every variant, and leaves it in the default one. */
export async function captureMainState(page: Page, name: string): Promise<void> {
  await capturePage(page, name);
  for (const variant of MAIN_STATE_VARIANTS) {
    await applyVariant(page, variant);
    await capturePage(page, name, variant.name);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

/**
 * Declares a scene. openScene opens the app in English, waits until the state to capture is visible, and returns the
 * page. isMain=true captures it in every variant.
 */
export function defineScene(
  name: string,
  openScene: (openApp: OpenApp) => Promise<Page>,
  { isMain = false } = {},
): void {
  sceneTest(name, { tag: isMain ? MAIN_STATE_TAG : [] }, async ({ openApp }) => {
    await (isMain ? captureMainState : capturePage)(await openScene(openApp), name);
  });
}
