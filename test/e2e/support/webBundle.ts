import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { createReadStream, existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createServer, type Server } from "node:http";
import { extname, join } from "node:path";
import { promisify } from "node:util";

import { ROOT_DIRECTORY } from "./paths";

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, "dev/dist");
const HASH_PATH = join(OUTPUT_DIRECTORY, "source-hash");
const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
};

function listFiles(directory: string, recursive: boolean): string[] {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

function hashSources(): string {
  const paths = [
    join(ROOT_DIRECTORY, "package-lock.json"),
    ...listFiles("dev", false),
    ...["app", "assets", "src"].flatMap((directory) => listFiles(directory, true)),
  ];
  const hash = createHash("sha256");
  paths.sort().forEach((path) => hash.update(path).update(readFileSync(path)));
  return hash.digest("hex");
}

/** Exports the dev entry for the browser, unless the last export has the same sources. */
export async function buildWebBundle(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, "utf8") === sourceHash) return;

  console.log("Exporting the web bundle");
  const args = ["expo", "export", "--platform", "web", "--no-minify"];
  await promisify(execFile)("npx", args, {
    cwd: join(ROOT_DIRECTORY, "dev"),
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  writeFileSync(HASH_PATH, sourceHash);
}

/** Serves the export on port. Any path that is not a file is a route of the app. */
export async function serveWebBundle(port: number): Promise<Server> {
  const filePaths = new Set(listFiles("dev/dist", true));
  const server = createServer((request, response) => {
    const requestedPath = join(
      OUTPUT_DIRECTORY,
      decodeURIComponent(new URL(request.url ?? "/", "http://app").pathname),
    );
    const path = filePaths.has(requestedPath) ? requestedPath : join(OUTPUT_DIRECTORY, "index.html");
    response.setHeader("Content-Type", CONTENT_TYPES[extname(path)] ?? "application/octet-stream");
    createReadStream(path).pipe(response);
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return server;
}
