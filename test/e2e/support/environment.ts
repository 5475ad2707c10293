import { execFileSync } from "node:child_process";

import { restoreSnapshot } from "./database";
import { serverState } from "./serverState";

/** The addresses of one run. globalSetup passes them to the test process in E2E_ENVIRONMENT. */
export interface Environment {
  appUrl: string;
  apiUrl: string;
  graphApiUrl: string;
  redisUrl: string;
  databaseName: string;
}

export const getEnvironment = (): Environment => JSON.parse(process.env.E2E_ENVIRONMENT ?? "");

/** Returns PostgreSQL, Redis and FakeGraphApi to their state after seeding. */
export async function resetServerState(): Promise<void> {
  const { databaseName, graphApiUrl, redisUrl } = getEnvironment();
  execFileSync("redis-cli", ["-u", redisUrl, "flushall"]);
  const response = await fetch(`${graphApiUrl}/control/reset`, { method: "POST" });
  if (!response.ok) throw new Error(`POST /control/reset returned status=${response.status}`);
  restoreSnapshot(databaseName);
  serverState.isModified = false;
}
