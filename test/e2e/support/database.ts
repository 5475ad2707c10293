import { execFileSync } from "node:child_process";

import { serverState } from "./serverState";

const SERVER_URL = process.env.DATABASE_URL ?? "postgresql:///countersign_dev";

/** Returns the URL of databaseName on the PostgreSQL server of DATABASE_URL. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL.replace(/^postgresql\+\w+:/, "postgresql:"));
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs each statement in its own transaction, and returns the rows as text. */
export function runSql(databaseName: string, ...statements: string[]): string {
  serverState.isModified = true;
  const options = ["--no-psqlrc", "--quiet", "--tuples-only", "--no-align", "--set", "ON_ERROR_STOP=1"];
  const commands = statements.flatMap((statement) => ["--command", statement]);
  const args = [...options, "--dbname", buildDatabaseUrl(databaseName), ...commands];
  return execFileSync("psql", args, { encoding: "utf8", stdio: "pipe" }).trim();
}

export function saveSnapshot(databaseName: string): void {
  runSql(
    "postgres",
    // A database can be copied only while nobody is connected to it.
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${databaseName}'`,
    `CREATE DATABASE ${databaseName}_snapshot TEMPLATE ${databaseName}`,
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
  );
}

export function restoreSnapshot(databaseName: string): void {
  runSql(
    "postgres",
    `DROP DATABASE ${databaseName} WITH (FORCE)`,
    `CREATE DATABASE ${databaseName} TEMPLATE ${databaseName}_snapshot`,
  );
}

export function dropDatabases(databaseName: string): void {
  runSql(
    "postgres",
    `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    `DROP DATABASE IF EXISTS ${databaseName}_snapshot`,
  );
}
