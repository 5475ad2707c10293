import { millisecondsInHour } from "date-fns/constants";

import type { AdAccount } from "@/services/adAccounts";

type Restriction = Exclude<AdAccount["accountStatus"], "active" | "unknown">;
type Delay = "rate_limited" | "sync_overdue" | "first_sync";
export type IssueCode = NonNullable<AdAccount["unreadableReason"]> | Restriction | Delay;

const SEVERITIES = ["unreadable", "restricted", "delayed"] as const;
type Severity = (typeof SEVERITIES)[number];

type Issue = { code: IssueCode; severity: Severity; fixer: AdAccount["fixerHint"] };
export type IssueGroup = Issue & { adAccounts: AdAccount[] };

export interface AdAccountGroups {
  /** Most severe first. One expired token affects many accounts, so accounts with the same issue share a group. */
  issues: IssueGroup[];
  healthyAdAccounts: AdAccount[];
}

// Four missed syncs.
const MAX_SYNC_AGE_MS = millisecondsInHour;

function findDelay({ syncDeferredUntil, lastSyncedAt }: AdAccount, readAt: number): Delay | null {
  if (syncDeferredUntil && Date.parse(syncDeferredUntil) > readAt) return "rate_limited";
  if (!lastSyncedAt) return "first_sync";
  return readAt - Date.parse(lastSyncedAt) > MAX_SYNC_AGE_MS ? "sync_overdue" : null;
}

function findIssue(adAccount: AdAccount, readAt: number): Issue | null {
  const { unreadableReason, accountStatus } = adAccount;
  if (unreadableReason) return { code: unreadableReason, severity: "unreadable", fixer: adAccount.fixerHint };
  if (accountStatus !== "active" && accountStatus !== "unknown") {
    return { code: accountStatus, severity: "restricted", fixer: "meta_business_admin" };
  }
  const delay = findDelay(adAccount, readAt);
  return delay && { code: delay, severity: "delayed", fixer: null };
}

/** readAt is when accounts were fetched, so that a cached list does not appear to fall behind while offline. */
export function groupAdAccounts(adAccounts: AdAccount[], readAt: number): AdAccountGroups {
  const groups = new Map<IssueCode, IssueGroup>();
  const healthyAdAccounts: AdAccount[] = [];
  for (const adAccount of adAccounts) {
    const issue = findIssue(adAccount, readAt);
    if (issue)
      groups.set(issue.code, { ...issue, adAccounts: [...(groups.get(issue.code)?.adAccounts ?? []), adAccount] });
    else healthyAdAccounts.push(adAccount);
  }
  const issues = SEVERITIES.flatMap((severity) => [...groups.values()].filter((group) => group.severity === severity));
  return { issues, healthyAdAccounts };
}
