import { addDays } from "date-fns/addDays";

import type { Finding } from "@/services/findings";

import { findById } from "../lookups";
import { defineRoute } from "../route";
import { defineState } from "../state";

export const findingsState = defineState(() => ({ findings: [] as Finding[] }));

/** Adds a ROAS drop on the default campaign. */
export function addFinding(overrides: Partial<Finding> = {}): Finding {
  const year = new Date().getFullYear();
  const finding: Finding = {
    id: `finding-${findingsState.findings.length + 1}`,
    adAccountId: "account-1",
    campaignId: "campaign-1",
    account: { name: "Northpeak Outdoor", currency: "USD", currencyOffset: 100 },
    campaign: { name: "Winter Boots", externalId: "201" },
    kind: "finding",
    code: "roas_drop",
    rule: null,
    firedAt: new Date().toISOString(),
    suppressedUntil: null,
    firstDay: `${year}-01-07`,
    lastDay: `${year}-01-09`,
    value: 1.2,
    referenceValue: 3,
    adName: null,
    reviewFeedback: null,
    proposalId: null,
    hasOtherChanges: false,
    openProposalId: null,
    dailyBudgetMinor: 100_000,
    suggestedChange: { type: "set_daily_budget", dailyBudgetMinor: 80_000 },
    allowedActions: ["suppress"],
    ...overrides,
  };
  findingsState.findings.push(finding);
  return finding;
}

function updateFinding(id: string, changes: Partial<Finding>): undefined {
  Object.assign(findById(findingsState.findings, id), changes);
}

export const routes = [
  defineRoute("get", "/findings", ({ query }) => {
    const all = findingsState.findings.filter(({ campaignId }) => !query.campaignId || campaignId === query.campaignId);
    const active = all.filter(({ suppressedUntil }) => !suppressedUntil);
    const suppressed = all.filter(({ suppressedUntil }) => suppressedUntil);
    const items = { all, active, suppressed }[query.state ?? "active"].slice(0, query.limit);
    return { items, nextCursor: null, activeCount: active.length, suppressedCount: suppressed.length };
  }),
  defineRoute("post", "/findings/{finding_id}/suppress", ({ pathParams, body }) =>
    updateFinding(pathParams.finding_id, {
      suppressedUntil: addDays(Date.now(), body.dayCount).toISOString(),
      allowedActions: ["unsuppress"],
    }),
  ),
  defineRoute("post", "/findings/{finding_id}/unsuppress", ({ pathParams }) =>
    updateFinding(pathParams.finding_id, { suppressedUntil: null, allowedActions: ["suppress"] }),
  ),
];
