import type { ChangeProjection, ExternalChange, MonthlyBudget } from "@/services/oversight";
import type { Schemas } from "@/types/schemas";

import { CURRENT_USER } from "../../support/identity";
import { findById } from "../lookups";
import { defineRoute } from "../route";
import { defineState } from "../state";
import { storeChangeRequest } from "./proposals";

export const ACCOUNT = { name: "Northpeak Outdoor", currency: "USD", currencyOffset: 100 };

export const oversightState = defineState(() => ({
  externalChanges: [] as ExternalChange[],
  budgets: [] as MonthlyBudget[],
  projections: [] as ChangeProjection[],
  relatedChanges: {
    revert: { proposal: null, suggestedChange: null },
    reverted: { proposals: [], externalChanges: [] },
    invalidatedBy: { proposals: [], externalChanges: [] },
  } as Schemas["RelatedChanges"],
}));

/** Adds a budget increase of the default campaign. */
export function addExternalChange(overrides: Partial<ExternalChange> = {}): ExternalChange {
  const change: ExternalChange = {
    id: `change-${oversightState.externalChanges.length + 1}`,
    campaignId: "campaign-1",
    adSetId: null,
    account: ACCOUNT,
    campaign: { name: "Winter Boots", externalId: "201" },
    adSet: null,
    kind: "daily_budget_minor",
    before: { dailyBudgetMinor: 60_000 },
    after: { dailyBudgetMinor: 100_000 },
    actorName: "Dana Whitfield",
    changedAt: new Date().toISOString(),
    isTimeExact: true,
    acknowledgedBy: null,
    canAcknowledge: true,
    revert: { proposal: null, suggestedChange: { type: "set_daily_budget", dailyBudgetMinor: 60_000 } },
    ...overrides,
  };
  oversightState.externalChanges.push(change);
  return change;
}

const listProjections = () => ({ items: oversightState.projections, nextCursor: null });

export const routes = [
  defineRoute("get", "/external-changes", ({ query }) => {
    const all = oversightState.externalChanges;
    const open = all.filter(({ acknowledgedBy }) => !acknowledgedBy);
    return { items: { all, open }[query.state ?? "open"], nextCursor: null, openCount: open.length };
  }),
  defineRoute("post", "/external-changes/{change_id}/acknowledge", ({ pathParams }): undefined => {
    const change = findById(oversightState.externalChanges, pathParams.change_id);
    Object.assign(change, { acknowledgedBy: CURRENT_USER, canAcknowledge: false });
  }),
  defineRoute("post", "/external-changes/{change_id}/revert", ({ pathParams, body }) => {
    const change = findById(oversightState.externalChanges, pathParams.change_id);
    change.revert = { proposal: { id: body.id, state: "waiting" }, suggestedChange: null };
    return storeChangeRequest(body);
  }),
  defineRoute("post", "/proposals/{proposal_id}/revert", ({ body }) => {
    oversightState.relatedChanges.revert = { proposal: { id: body.id, state: "waiting" }, suggestedChange: null };
    return storeChangeRequest(body);
  }),
  defineRoute("get", "/proposals/{proposal_id}/related-changes", () => oversightState.relatedChanges),
  defineRoute("get", "/monthly-budgets", () => ({ items: oversightState.budgets, nextCursor: null })),
  defineRoute("get", "/budget-projections", listProjections),
  defineRoute("get", "/campaigns/{campaign_id}/budget-projection", listProjections),
];
