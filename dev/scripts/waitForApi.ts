import type { ChildProcess } from "node:child_process";
import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 250;

/** Resolves to true once apiUrl answers its health check, or to false if serverProcess exits first. */
export async function waitForApi(apiUrl: string, serverProcess: ChildProcess): Promise<boolean> {
  while (serverProcess.exitCode === null && serverProcess.signalCode === null) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}
