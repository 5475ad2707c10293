import { i18n } from "@/locales/i18n";
import type { Campaign } from "@/services/campaigns";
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

export interface BudgetDescription {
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
