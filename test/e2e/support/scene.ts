import type { Page } from "@playwright/test";
import { join } from "node:path";

import { ROOT_DIRECTORY } from "./paths";
import { type OpenApp, test } from "./test";

async function capturePage(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png`, animations: "disabled" });
  }
}

/**
 * Declares a scene, which is saved as screenshots/<variant>/<name>-<theme>.png.
 * arrange opens the app, waits until the state to capture is visible, and returns the page.
 */
export function defineScene(name: string, arrange: (openApp: OpenApp) => Promise<Page>): void {
  test(name, async ({ openApp }, testInfo) => {
    const variant = testInfo.project.name.replace("screenshots-", "");
    await capturePage(await arrange(openApp), join(ROOT_DIRECTORY, "screenshots", variant, name));
  });
}
