import { millisecondsInHour } from "date-fns/constants";

import type { AdAccount } from "@/services/accounts";

type Restriction = Exclude<AdAccount["accountStatus"], "active" | "unknown">;
type Delay = "rate_limited" | "sync_overdue" | "first_sync";
export type IssueCode = NonNullable<AdAccount["unreadableReason"]> | Restriction | Delay;

const SEVERITIES = ["unreadable", "restricted", "delayed"] as const;
type Severity = (typeof SEVERITIES)[number];

type Issue = { code: IssueCode; severity: Severity; fixer: AdAccount["fixerHint"] };
export type IssueGroup = Issue & { accounts: AdAccount[] };

export interface AccountGroups {
  /** Most severe first. One expired token affects many accounts, so accounts with the same issue share a group. */
  issues: IssueGroup[];
  healthyAccounts: AdAccount[];
}

// Four missed syncs.
const MAX_SYNC_AGE_MS = millisecondsInHour;

function findDelay({ syncDeferredUntil, lastSyncedAt }: AdAccount, readAt: number): Delay | null {
  if (syncDeferredUntil && Date.parse(syncDeferredUntil) > readAt) return "rate_limited";
  if (!lastSyncedAt) return "first_sync";
  return readAt - Date.parse(lastSyncedAt) > MAX_SYNC_AGE_MS ? "sync_overdue" : null;
}

function findIssue(account: AdAccount, readAt: number): Issue | null {
  const { unreadableReason, accountStatus } = account;
  if (unreadableReason) return { code: unreadableReason, severity: "unreadable", fixer: account.fixerHint };
  if (accountStatus !== "active" && accountStatus !== "unknown") {
    return { code: accountStatus, severity: "restricted", fixer: "meta_business_admin" };
  }
  const delay = findDelay(account, readAt);
  return delay && { code: delay, severity: "delayed", fixer: null };
}

/** readAt is when accounts were fetched, so that a cached list does not appear to fall behind while offline. */
export function groupAccounts(accounts: AdAccount[], readAt: number): AccountGroups {
  const groups = new Map<IssueCode, IssueGroup>();
  const healthyAccounts: AdAccount[] = [];
  for (const account of accounts) {
    const issue = findIssue(account, readAt);
    if (issue) groups.set(issue.code, { ...issue, accounts: [...(groups.get(issue.code)?.accounts ?? []), account] });
    else healthyAccounts.push(account);
  }
  const issues = SEVERITIES.flatMap((severity) => [...groups.values()].filter((group) => group.severity === severity));
  return { issues, healthyAccounts };
}
