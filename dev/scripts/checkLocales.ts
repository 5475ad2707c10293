/**
 * Exits with status 1 if a catalog differs from the English one, a key is unused or a screen has literal text.
 * With language codes as arguments, checks only those catalogs. tsc reports a key that English lacks.
 */
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { LANGUAGE_CODES } from "@/locales/languages";

import { type Catalog, findCatalogProblems, listBaseKeys } from "./locales/catalogProblems";
import { findLiteralTexts, findUnusedKeys, parseSource } from "./locales/sourceProblems";

const readText = (path: string): string => readFileSync(path, "utf8");
const readCatalog = (path: string): Catalog => JSON.parse(readText(path));

function listFiles(directory: string, pattern: RegExp): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: "utf8" });
  return paths.filter((path) => pattern.test(path)).map((path) => join(directory, path));
}

function checkLanguage(language: string): string[] {
  return ["src/locales", "src/locales/native"].flatMap((directory) => {
    const path = `${directory}/${language}.json`;
    const problems = findCatalogProblems(readCatalog(path), readCatalog(`${directory}/en.json`), language);
    return problems.map((problem) => `${path}: ${problem}`);
  });
}

function checkSources(): string[] {
  const paths = ["app", "src"].flatMap((directory) => listFiles(directory, /(?<!\.d)\.tsx?$/));
  const sources = paths.map((path) => parseSource(path, readText(path)));
  const serverText = listFiles("server/countersign", /\.py$/).map(readText).join("\n");
  const unusedKeys = findUnusedKeys(listBaseKeys(readCatalog("src/locales/en.json")), sources, serverText);
  return [...sources.flatMap(findLiteralTexts), ...unusedKeys.map((key) => `src/locales/en.json: ${key}: unused key`)];
}

const requestedLanguages = process.argv.slice(2);
const problems =
  requestedLanguages.length > 0
    ? requestedLanguages.flatMap(checkLanguage)
    : [...checkSources(), ...LANGUAGE_CODES.flatMap(checkLanguage)];

for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
