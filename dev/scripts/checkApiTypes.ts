/**
 * Exits with status 1 if a committed API file differs from what the server's routes generate.
 * With --write, replaces the committed files instead.
 */
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

const { values: options } = parseArgs({ options: { write: { type: "boolean" } } });
const descriptionPath = resolve(".cache/openapi.json");
const typesPath = resolve(".cache/api.d.ts");
const hashPath = resolve(".cache/apiTypesHash.json");

mkdirSync(".cache", { recursive: true });
execFileSync("poetry", ["-C", "server", "run", "python", "-m", "dev.write_openapi", descriptionPath]);
execFileSync("openapi-typescript", [descriptionPath, "--default-non-nullable=false", "--output", typesPath]);
const sha256 = createHash("sha256").update(readFileSync(typesPath)).digest("hex");
writeFileSync(hashPath, `${JSON.stringify({ sha256 }, null, 2)}\n`);

for (const [committedPath, generatedPath] of [
  ["server/openapi.json", descriptionPath],
  ["src/types/api.d.ts", typesPath],
  ["src/types/apiTypesHash.json", hashPath],
]) {
  if (options.write) {
    copyFileSync(generatedPath, committedPath);
  } else if (!readFileSync(committedPath).equals(readFileSync(generatedPath))) {
    console.error(`${committedPath} is stale: run \`npm run check:api -- --write\``);
    process.exitCode = 1;
  }
}
