/** Exits with status 1 if a Hermes bundle in dist/ contains a module from dev/ or test/. */
import { readFileSync, statSync } from "node:fs";

const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));

for (const platform of ["ios", "android"]) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  // The filter below would find nothing if the source map wrote its paths in another form.
  if (!sources.includes("/index.ts")) throw new Error(`${bundlePath}.map does not list /index.ts`);

  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  console.log(`${bundlePath}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules`);
  if (forbiddenSources.length > 0) {
    console.error(`${bundlePath} contains development modules: ${forbiddenSources.join(", ")}`);
    process.exitCode = 1;
  }
}
