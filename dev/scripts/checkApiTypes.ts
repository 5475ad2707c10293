/** Exits with status 1 if server/openapi.json or src/types/api.d.ts differs from what the server's routes generate. */
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

const descriptionPath = resolve(".cache/openapi.json");
const typesPath = resolve(".cache/api.d.ts");

mkdirSync(".cache", { recursive: true });
execFileSync("poetry", ["-C", "server", "run", "python", "-m", "dev.write_openapi", descriptionPath]);
execFileSync("openapi-typescript", [descriptionPath, "--default-non-nullable=false", "--output", typesPath]);

for (const [committedPath, generatedPath] of [
  ["server/openapi.json", descriptionPath],
  ["src/types/api.d.ts", typesPath],
]) {
  if (!readFileSync(committedPath).equals(readFileSync(generatedPath))) {
    console.error(`${committedPath} is stale: run \`npm run generate:api\``);
    process.exitCode = 1;
  }
}
