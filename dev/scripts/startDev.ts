/** Runs the development server and, without --server-only, Metro. When one of them exits, the other is stopped. */
import { type ChildProcess, spawn, spawnSync } from "node:child_process";

import { waitForApi } from "./waitForApi";

const API_PORT = process.env.API_PORT ?? "8000";
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill("SIGTERM"));
}

function startChild(command: string, args: string[], stdin: "inherit" | "ignore"): ChildProcess {
  // With EXPO_OFFLINE, Metro needs neither an Expo account nor the internet.
  const env = { EXPO_OFFLINE: "1", ...process.env, API_PORT, EXPO_PUBLIC_API_PORT: API_PORT };
  const child = spawn(command, args, { env, stdio: [stdin, "inherit", "inherit"] });
  children.push(child);
  child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

function findMissingPrerequisite(): string | null {
  const { error, status } = spawnSync("poetry", ["-C", "server", "run", "python", "-c", "import flask"]);
  if (error) return "Poetry is not installed: see https://python-poetry.org/docs/#installation";
  return status === 0 ? null : "The server's packages are not installed: run `poetry -C server install`";
}

async function startDev(): Promise<void> {
  const missingPrerequisite = findMissingPrerequisite();
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
  const server = startChild("poetry", ["-C", "server", "run", "python", "-m", "dev"], "ignore");
  if (process.argv.includes("--server-only")) return;

  // Metro starts last and owns the terminal, so that its QR code and key commands stay usable.
  const isReady = await waitForApi(`http://127.0.0.1:${API_PORT}`, server);
  if (isReady) startChild("expo", ["start", "dev", "--go", ...process.argv.slice(2)], "inherit");
}

void startDev();
