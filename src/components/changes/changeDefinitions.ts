import Megaphone from "lucide-react-native/icons/megaphone";

import { i18n } from "@/locales/i18n";
import { getErrorMessage, hasErrorCode } from "@/services/apiError";
import type { ChangeType, Proposal, ProposalType, TargetIdField, TargetIds } from "@/services/proposals";
import { type CurrencyUnit, formatBudget } from "@/utils/money";

import { DAILY_BUDGET_CHANGE } from "./dailyBudgetChange";
import type {
  BeforeAndAfter,
  ChangeDefinition,
  ChangeDescription,
  ProposalDefinition,
  SuggestedValues,
} from "./definitionTypes";
import { PAUSE_CHANGE, RESUME_CHANGE } from "./statusChanges";
import { buildTargetIds, getTargetKind, type NestedIds } from "./targets";

/** A plan is edited in its own form, and has no earlier week to compare with. */
const CAMPAIGN_PLAN: ProposalDefinition = {
  filterLabelKey: "changes.plan.filter",
  notificationKeys: { campaign: "changes.plan.notification" },
  hasImpactChecks: false,
  describeChange({ after: { dailyBudgetMinor = 0 } }, _targetKind, unit) {
    const title = i18n.t("plans.title");
    const after = i18n.t("plans.amountPerDay", { amount: formatBudget(dailyBudgetMinor, unit) });
    const sentence = i18n.t("changes.plan.sentence", { budget: after });
    return { title, icon: Megaphone, tone: "info", before: null, after, difference: null, sentence };
  },
};

export const CHANGE_DEFINITIONS: Record<ChangeType, ChangeDefinition> = {
  pause: PAUSE_CHANGE,
  resume: RESUME_CHANGE,
  set_daily_budget: DAILY_BUDGET_CHANGE,
};

export const PROPOSAL_DEFINITIONS: Record<ProposalType, ProposalDefinition> = {
  ...CHANGE_DEFINITIONS,
  campaign_plan: CAMPAIGN_PLAN,
};

export const PROPOSAL_TYPES = Object.keys(PROPOSAL_DEFINITIONS) as ProposalType[];

/** False for a type that a newer server has added. */
export const isProposalType = (type: string): type is ProposalType => Object.hasOwn(PROPOSAL_DEFINITIONS, type);

const isChangeType = (type: ProposalType): type is ChangeType => Object.hasOwn(CHANGE_DEFINITIONS, type);

export function describeChange(
  change: BeforeAndAfter & NestedIds & { type: ProposalType },
  unit: CurrencyUnit,
): ChangeDescription {
  return PROPOSAL_DEFINITIONS[change.type].describeChange(change, getTargetKind(change), unit);
}

/** What to propose. The optional values prefill the form; the current values are read from the server. */
export interface ChangePrefill {
  type: ChangeType;
  targetIds: TargetIds;
  /** The target's values as the source of the prefill showed them. The sheet says if they have changed since. */
  before?: SuggestedValues;
  after?: SuggestedValues;
  reason?: string;
  expiresInHours?: number;
}

/** Returns the prefill that repeats a proposal or a draft, or null for a plan. */
export function buildChangePrefill(
  source: Pick<Proposal, "type" | "before" | "after" | "reason" | TargetIdField>,
): ChangePrefill | null {
  const { type, campaignId, before, after, reason } = source;
  if (!isChangeType(type) || campaignId === null) return null;
  return { type, targetIds: buildTargetIds(campaignId, source), before, after, reason };
}

/** Translates a refused proposal's error, with the amounts in its details formatted in unit. */
export function describeProposeError(error: unknown, type: ChangeType, unit: CurrencyUnit): string {
  if (hasErrorCode(error, "budget_too_low", "budget_too_high")) {
    const limitMinor = Number(error.details.minMinor ?? error.details.maxMinor);
    return getErrorMessage(error, { limit: formatBudget(limitMinor, unit) });
  }
  const conflict = hasErrorCode(error, "campaign_changed")
    ? CHANGE_DEFINITIONS[type].describeConflict(error.details, unit)
    : null;
  return conflict ?? getErrorMessage(error);
}
