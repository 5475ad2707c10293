import { millisecondsInHour } from "date-fns/constants";

import type { AdAccount } from "@/services/adAccounts";

type Restriction = Exclude<AdAccount["accountStatus"], "active" | "unknown">;
type Delay = "rate_limited" | "sync_overdue" | "first_sync";
export type IssueCode = NonNullable<AdAccount["unreadableReason"]> | Restriction | "sync_failing" | Delay;

const SEVERITIES = ["unreadable", "restricted", "failing", "delayed"] as const;
type Severity = (typeof SEVERITIES)[number];

type Issue = { code: IssueCode; severity: Severity; fixer: AdAccount["fixerHint"] };
/** An issue that a person must fix. */
type Fault = Issue & { severity: Exclude<Severity, "delayed"> };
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

/** Most severe first. A readable account can be restricted while its syncs fail. */
export function listFaults({ unreadableReason, fixerHint, accountStatus, syncError }: AdAccount): Fault[] {
  if (unreadableReason) return [{ code: unreadableReason, severity: "unreadable", fixer: fixerHint }];
  const faults: Fault[] = [];
  if (accountStatus !== "active" && accountStatus !== "unknown") {
    faults.push({ code: accountStatus, severity: "restricted", fixer: "meta_business_admin" });
  }
  if (syncError) faults.push({ code: "sync_failing", severity: "failing", fixer: "organization_admin" });
  return faults;
}

function listIssues(adAccount: AdAccount, readAt: number): Issue[] {
  const faults = listFaults(adAccount);
  if (faults.length > 0) return faults;
  const delay = findDelay(adAccount, readAt);
  return delay ? [{ code: delay, severity: "delayed", fixer: null }] : [];
}

/** readAt is when accounts were fetched, so that a cached list does not appear to fall behind while offline. */
export function groupAdAccounts(adAccounts: AdAccount[], readAt: number): AdAccountGroups {
  const groups = new Map<IssueCode, IssueGroup>();
  const healthyAdAccounts: AdAccount[] = [];
  for (const adAccount of adAccounts) {
    const adAccountIssues = listIssues(adAccount, readAt);
    if (adAccountIssues.length === 0) healthyAdAccounts.push(adAccount);
    for (const issue of adAccountIssues) {
      groups.set(issue.code, { ...issue, adAccounts: [...(groups.get(issue.code)?.adAccounts ?? []), adAccount] });
    }
  }
  const issues = SEVERITIES.flatMap((severity) => [...groups.values()].filter((group) => group.severity === severity));
  return { issues, healthyAdAccounts };
}
