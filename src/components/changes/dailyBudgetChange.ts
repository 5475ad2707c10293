import Banknote from "lucide-react-native/icons/banknote";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";

import { i18n, type TranslationKey } from "@/locales/i18n";
import { type CurrencyUnit, formatBudget, formatBudgetInput, formatSignedBudget } from "@/utils/money";
import { computeChangeRatio, formatSignedPercent, MISSING_VALUE } from "@/utils/numbers";
import { parseAmount } from "@/utils/parseAmount";

import { BudgetField, describeAmountError } from "./BudgetField";
import type { BeforeAndAfter, ChangeDefinition, ChangeDescription, SuggestedValues } from "./definitionTypes";
import { LargeBudgetChangeDialog } from "./LargeBudgetChangeDialog";
import type { ChangeTarget, TargetKind } from "./targets";

const TITLE_KEYS: Record<TargetKind, TranslationKey> = {
  campaign: "changes.dailyBudget.campaignTitle",
  ad_set: "changes.dailyBudget.adSetTitle",
};

function formatDailyBudget({ dailyBudgetMinor }: SuggestedValues, unit: CurrencyUnit): string {
  return typeof dailyBudgetMinor === "number" ? formatBudget(dailyBudgetMinor, unit) : MISSING_VALUE;
}

function describeBudgetChange(change: BeforeAndAfter, targetKind: TargetKind, unit: CurrencyUnit): ChangeDescription {
  const texts = {
    title: i18n.t(TITLE_KEYS[targetKind]),
    before: formatDailyBudget(change.before, unit),
    after: formatDailyBudget(change.after, unit),
  };
  const description = { ...texts, tone: "primary", sentence: i18n.t("changes.sentence", texts) } as const;

  const beforeMinor = change.before.dailyBudgetMinor ?? 0;
  const afterMinor = change.after.dailyBudgetMinor;
  const ratio = afterMinor === undefined ? null : computeChangeRatio(beforeMinor, afterMinor);
  if (afterMinor === undefined || ratio === null) return { ...description, icon: Banknote, difference: null };

  const percent = formatSignedPercent(ratio);
  const amount = formatSignedBudget(afterMinor - beforeMinor, unit);
  const summary = i18n.t("changes.dailyBudget.difference", { percent, amount });
  return { ...description, icon: ratio < 0 ? TrendingDown : TrendingUp, difference: { percent, summary } };
}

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

function isLargeChange({ after: { dailyBudgetMinor = 0 } }: BeforeAndAfter, { budgetLimits }: ChangeTarget): boolean {
  if (!budgetLimits) return false;
  return (
    dailyBudgetMinor >= budgetLimits.confirmAtOrAboveMinor || dailyBudgetMinor <= budgetLimits.confirmAtOrBelowMinor
  );
}

export const DAILY_BUDGET_CHANGE: ChangeDefinition = {
  icon: Banknote,
  actionLabelKey: "changes.dailyBudget.action",
  formTitleKey: "changes.dailyBudget.formTitle",
  filterLabelKey: "changes.dailyBudget.filter",
  notificationKeys: { campaign: "changes.dailyBudget.notification", ad_set: "changes.dailyBudget.adSetNotification" },
  hasImpactChecks: true,
  describeChange: describeBudgetChange,
  describeSuggestion: (values, unit) =>
    i18n.t("changes.dailyBudget.suggestion", { budget: formatDailyBudget(values, unit) }),
  Fields: BudgetField,
  buildInput: ({ dailyBudgetMinor }, unit) => ({
    amount: unit && dailyBudgetMinor ? formatBudgetInput(dailyBudgetMinor, unit) : "",
  }),
  findInputErrors({ amount }, target) {
    const message = findBudgetError(amount, target);
    return message ? [{ field: "amount", message }] : [];
  },
  buildChange: ({ amount }, target) => ({
    before: { dailyBudgetMinor: target.dailyBudgetMinor ?? undefined },
    after: { dailyBudgetMinor: parseAmount(amount, target.unit).amountMinor },
  }),
  confirmation: { isRequired: isLargeChange, Dialog: LargeBudgetChangeDialog },
  describeConflict: ({ dailyBudgetMinor }, unit) =>
    typeof dailyBudgetMinor === "number"
      ? i18n.t("changes.dailyBudget.conflict", { amount: formatBudget(dailyBudgetMinor, unit) })
      : null,
};
