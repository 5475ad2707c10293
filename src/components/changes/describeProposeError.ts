import { i18n } from "@/locales/i18n";
import { getErrorMessage, hasErrorCode } from "@/services/apiError";
import type { ChangeType } from "@/services/proposals";
import { type CurrencyUnit, formatBudget } from "@/utils/money";

import { getStatusLabel } from "./adObjectStatus";

/** Translates a refused proposal's error, with the amounts in its details formatted in unit. */
export function describeProposeError(error: unknown, type: ChangeType, unit: CurrencyUnit): string {
  if (hasErrorCode(error, "budget_too_low", "budget_too_high")) {
    const limitMinor = Number(error.details.minMinor ?? error.details.maxMinor);
    return getErrorMessage(error, { limit: formatBudget(limitMinor, unit) });
  }
  if (hasErrorCode(error, "campaign_changed")) {
    const { status, dailyBudgetMinor } = error.details;
    if (type !== "set_daily_budget")
      return i18n.t("changes.statusConflict", { status: getStatusLabel(String(status)) });
    if (typeof dailyBudgetMinor === "number") {
      return i18n.t("changes.dailyBudget.conflict", { amount: formatBudget(dailyBudgetMinor, unit) });
    }
  }
  return getErrorMessage(error);
}
