import { i18n, type TranslationKey } from "@/locales/i18n";
import type { Campaign, CampaignDetail } from "@/services/campaigns";
import { type CurrencyUnit, formatBudget } from "@/utils/money";

const BUDGET_KINDS = [
  { field: "dailyBudgetMinor", labelKey: "campaigns.fields.dailyBudget", periodKey: "campaigns.budget.perDay" },
  { field: "lifetimeBudgetMinor", labelKey: "campaigns.fields.lifetimeBudget", periodKey: "campaigns.budget.lifetime" },
  {
    field: "adSetsDailyBudgetMinor",
    labelKey: "campaigns.fields.adSetsBudget",
    periodKey: "campaigns.budget.adSetsPerDay",
  },
] as const;

type Budgets = Partial<Pick<Campaign, (typeof BUDGET_KINDS)[number]["field"]>>;

interface BudgetDescription {
  amount: string;
  /** "Daily budget" */
  label: string;
  /** "per day" */
  period: string;
}

/** Describes the budget of a campaign or an ad set, or returns null if it has none. */
export function describeBudget(budgets: Budgets, unit: CurrencyUnit): BudgetDescription | null {
  for (const { field, labelKey, periodKey } of BUDGET_KINDS) {
    const amountMinor = budgets[field];
    if (amountMinor)
      return { amount: formatBudget(amountMinor, unit), label: i18n.t(labelKey), period: i18n.t(periodKey) };
  }
  return null;
}

export const READ_ONLY_REASON_KEYS = {
  lifetime_budget: "campaigns.readOnly.lifetimeBudget",
  owned_by_ad_sets: "campaigns.readOnly.ownedByAdSets",
  owned_by_campaign: "campaigns.readOnly.ownedByCampaign",
  archived_or_deleted: "campaigns.readOnly.archivedOrDeleted",
  unlisted_currency: "campaigns.readOnly.unlistedCurrency",
  account_unreadable: "campaigns.readOnly.accountUnreadable",
  permission_denied: "campaigns.readOnly.permissionDenied",
} as const satisfies Record<NonNullable<CampaignDetail["budgetReadOnlyReason"]>, TranslationKey>;
