import type { Page } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { findTextFaults } from "./findTextFaults";
import { ROOT_DIRECTORY } from "./paths";

const LOCALES_DIRECTORY = join(ROOT_DIRECTORY, "src/locales");
const DIRECTION_MARKS = /[\u200e\u200f\u061c\u2066-\u2069]/g;
const AMOUNT = /^\D{0,5}\d[\d.,\s]*\D{0,5}$/;

function loadCatalogTexts(): Set<string> {
  const texts = new Set<string>();
  for (const fileName of readdirSync(LOCALES_DIRECTORY, { recursive: true, encoding: "utf8" })) {
    if (!fileName.endsWith(".json")) continue;
    JSON.parse(readFileSync(join(LOCALES_DIRECTORY, fileName), "utf8"), (_key, value) => {
      if (typeof value === "string") texts.add(value);
      return value;
    });
  }
  return texts;
}

const catalogTexts = loadCatalogTexts();

/** A name or a reason may end in an ellipsis. The app's own labels and amounts may not. */
const canTruncate = (text: string) => !catalogTexts.has(text) && !AMOUNT.test(text);

/** Returns one line for each text on page that overflows, is clipped or truncated, breaks inside a word, or overlaps. */
export async function findOverflow(page: Page): Promise<string[]> {
  const descriptions = (await page.evaluate(findTextFaults))
    .map(({ kind, text }) => ({ kind, text: text.replace(DIRECTION_MARKS, "") }))
    .filter(({ kind, text }) => kind !== "truncated" || !canTruncate(text))
    .map(({ kind, text }) => `${kind}: ${text}`);
  return [...new Set(descriptions)];
}
