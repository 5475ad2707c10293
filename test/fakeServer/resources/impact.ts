import { addHours } from "date-fns/addHours";

import type { ChangeImpact, ImpactCheck } from "@/services/metrics";

import { defineRoute } from "../route";
import { defineState } from "../state";

export const impactState = defineState(() => ({ impacts: [] as ChangeImpact[] }));

export function buildPendingCheck(horizonHours: 24 | 72, overrides: Partial<ImpactCheck> = {}): ImpactCheck {
  return {
    horizonHours,
    state: "pending",
    method: "running_totals",
    dueAt: addHours(Date.now(), horizonHours).toISOString(),
    spendAfter: null,
    roasAfter: null,
    spendBaseline: null,
    roasBaseline: null,
    computedAt: null,
    ...overrides,
  };
}

/** Adds an applied budget increase of the default campaign. */
export function addImpact(overrides: Partial<ChangeImpact> = {}): void {
  impactState.impacts.push({
    proposalId: "proposal-1",
    account: { name: "Northpeak Outdoor", currency: "USD", currencyOffset: 100 },
    adSetId: null,
    adSet: null,
    type: "set_daily_budget",
    before: { dailyBudgetMinor: 40_000 },
    after: { dailyBudgetMinor: 50_000 },
    appliedAt: new Date().toISOString(),
    checks: [buildPendingCheck(24), buildPendingCheck(72)],
    ...overrides,
  });
}

export const routes = [
  defineRoute("get", "/campaigns/{campaign_id}/impact", () => ({ items: impactState.impacts, nextCursor: null })),
  defineRoute("get", "/proposals/{proposal_id}/impact", ({ pathParams }) => ({
    items: impactState.impacts.filter(({ proposalId }) => proposalId === pathParams.proposal_id),
    nextCursor: null,
  })),
];
