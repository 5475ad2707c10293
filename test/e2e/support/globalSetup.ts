import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, openSync, readFileSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { join } from "node:path";

import { waitForApi } from "../../../dev/scripts/waitForApi";
import { buildDatabaseUrl, dropDatabases, saveSnapshot } from "./database";
import type { Environment } from "./environment";
import { ROOT_DIRECTORY } from "./paths";
import { buildWebBundle, serveWebBundle } from "./webBundle";

const LOG_DIRECTORY = join(ROOT_DIRECTORY, ".cache");
const LOG_PATH = join(LOG_DIRECTORY, "e2e-server.log");

async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, "127.0.0.1"));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** Starts the app and a seeded server with their own ports, database and Redis. Returns the teardown function. */
export default async function globalSetup(): Promise<() => Promise<void>> {
  const [appPort, apiPort, graphApiPort, redisPort] = await findFreePorts(4);
  const environment: Environment = {
    appUrl: `http://127.0.0.1:${appPort}`,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    graphApiUrl: `http://127.0.0.1:${graphApiPort}`,
    redisUrl: `redis://127.0.0.1:${redisPort}/0`,
    databaseName: `countersign_e2e_${randomUUID().slice(0, 8)}`,
  };
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);

  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logFile = openSync(LOG_PATH, "w");
  const redis = spawn("redis-server", ["--bind", "127.0.0.1", "--port", `${redisPort}`, "--save", ""], {
    stdio: "ignore",
  });
  await once(redis, "spawn");
  const server = spawn("poetry", ["-C", "server", "run", "python", "-m", "dev"], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", logFile, logFile],
    env: {
      ...process.env,
      API_PORT: `${apiPort}`,
      FAKE_GRAPH_API_PORT: `${graphApiPort}`,
      DATABASE_URL: buildDatabaseUrl(environment.databaseName),
      REDIS_URL: environment.redisUrl,
    },
  });

  // Playwright skips the teardown function when this function throws or is interrupted.
  process.once("exit", () => {
    server.kill("SIGTERM");
    redis.kill("SIGTERM");
    dropDatabases(environment.databaseName);
  });

  const [isReady] = await Promise.all([waitForApi(environment.apiUrl, server), buildWebBundle()]);
  if (!isReady) throw new Error(`The server exited during start-up:\n${readFileSync(LOG_PATH, "utf8")}`);
  saveSnapshot(environment.databaseName);
  const appServer = await serveWebBundle(appPort);

  return async () => {
    appServer.close();
    if (server.kill("SIGTERM")) await once(server, "exit");
  };
}
