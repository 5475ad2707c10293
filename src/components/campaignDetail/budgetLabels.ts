import { i18n, type TranslationKey } from "@/locales/i18n";
import type { Campaign, CampaignDetail } from "@/services/campaigns";
import { type CurrencyUnit, formatBudget } from "@/utils/money";

const BUDGET_KINDS = [
  {
    field: "dailyBudgetMinor",
    labelKey: "campaignDetail.fields.dailyBudget",
    periodKey: "campaignDetail.budget.perDay",
  },
  {
    field: "lifetimeBudgetMinor",
    labelKey: "campaignDetail.fields.lifetimeBudget",
    periodKey: "campaignDetail.budget.lifetime",
  },
  {
    field: "adSetsDailyBudgetMinor",
    labelKey: "campaignDetail.fields.adSetsBudget",
    periodKey: "campaignDetail.budget.adSetsPerDay",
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
  lifetime_budget: "campaignDetail.readOnly.lifetimeBudget",
  owned_by_ad_sets: "campaignDetail.readOnly.ownedByAdSets",
  owned_by_campaign: "campaignDetail.readOnly.ownedByCampaign",
  archived_or_deleted: "campaignDetail.readOnly.archivedOrDeleted",
  legacy_advantage_plus: "campaignDetail.readOnly.legacyAdvantagePlus",
  unlisted_currency: "campaignDetail.readOnly.unlistedCurrency",
  account_unreadable: "adAccountHealth.severities.unreadable",
  account_restricted: "adAccountHealth.severities.restricted",
  permission_denied: "campaignDetail.readOnly.permissionDenied",
} as const satisfies Record<NonNullable<CampaignDetail["budgetReadOnlyReason"]>, TranslationKey>;
