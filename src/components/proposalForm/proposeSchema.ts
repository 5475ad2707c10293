import { z } from "zod/v3";

import { describeAmountError } from "@/components/changes/BudgetField";
import { i18n } from "@/locales/i18n";
import type { AdSet, CampaignDetail } from "@/services/campaigns";
import type { Change, ChangeType } from "@/services/proposals";
import { type CurrencyUnit, formatBudget } from "@/utils/money";
import { formatNumber, normalizeDigits } from "@/utils/numbers";
import { parseAmount } from "@/utils/parseAmount";

export const DEFAULT_EXPIRY_HOURS = 24;
export const EXPIRY_HOUR_LIMITS = { min: 1, max: 168 };

const MAX_NOTE_LENGTH = 2000;

/** A required reason or note. The field has no maxLength, which would silently cut pasted text. */
export function createNoteSchema(requiredMessage: string) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NOTE_LENGTH, i18n.t("proposalForm.noteTooLong", { limit: formatNumber(MAX_NOTE_LENGTH) }));
}

export type ProposeFormValues = { amount: string; reason: string; expiresInHours: string };

/** The campaign or ad set that a proposal changes, with its account's currency. */
export type ChangeTarget = (CampaignDetail | AdSet) & { unit: CurrencyUnit };

/** Returns why the server would refuse amountText as the budget of target, or null. */
function findBudgetError(amountText: string, { unit, budgetLimits, dailyBudgetMinor }: ChangeTarget): string | null {
  const { amountMinor, error } = parseAmount(amountText, unit);
  if (error) return describeAmountError(error, unit);
  if (amountMinor === dailyBudgetMinor) return i18n.t("errors.budget_unchanged");
  if (budgetLimits && amountMinor < budgetLimits.minMinor) {
    return i18n.t("errors.budget_too_low", { limit: formatBudget(budgetLimits.minMinor, unit) });
  }
  if (budgetLimits?.maxMinor && amountMinor > budgetLimits.maxMinor) {
    return i18n.t("errors.budget_too_high", { limit: formatBudget(budgetLimits.maxMinor, unit) });
  }
  return null;
}

/** Returns the change on the current values of target. A budget that cannot be read gives an empty `after`. */
export function buildChange(type: ChangeType, target: ChangeTarget, amountText: string): Change {
  if (type === "pause") return { type, before: { status: "ACTIVE" }, after: { status: "PAUSED" } };
  if (type === "resume") return { type, before: { status: "PAUSED" }, after: { status: "ACTIVE" } };
  return {
    type,
    before: { dailyBudgetMinor: target.dailyBudgetMinor ?? undefined },
    after: { dailyBudgetMinor: parseAmount(amountText, target.unit).amountMinor },
  };
}

export function createExpirySchema() {
  const expiryMessage = i18n.t("proposalForm.expiryInvalid", EXPIRY_HOUR_LIMITS);
  return z
    .string()
    .transform((text) => normalizeDigits(text).trim())
    .pipe(z.string().regex(/^\d{1,3}$/, expiryMessage))
    .transform(Number)
    .pipe(z.number().min(EXPIRY_HOUR_LIMITS.min, expiryMessage).max(EXPIRY_HOUR_LIMITS.max, expiryMessage));
}

export function createProposeSchema(type: ChangeType, target: ChangeTarget | undefined) {
  return z.object({
    amount: z.string().superRefine((amountText, context) => {
      const message = type === "set_daily_budget" && target && findBudgetError(amountText, target);
      if (message) context.addIssue({ code: "custom", message });
    }),
    reason: createNoteSchema(i18n.t("proposalForm.reasonRequired")),
    expiresInHours: createExpirySchema(),
  });
}

export type ProposeFormOutput = z.output<ReturnType<typeof createProposeSchema>>;
