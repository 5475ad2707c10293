import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { type CurrencyUnit, formatBudget } from "@/utils/money";
import { formatNumber } from "@/utils/numbers";

type PlanBudgetDialogProps = {
  budgetMinor: number;
  /** The ad account's largest daily budget. */
  largestMinor: number | null;
  unit: CurrencyUnit;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks about a budget that may be a typing error. */
export function PlanBudgetDialog({ budgetMinor, largestMinor, unit, onConfirm, onCancel }: PlanBudgetDialogProps) {
  const { t } = useTranslation();
  const amount = formatBudget(budgetMinor, unit);
  const message = largestMinor
    ? t("plans.budgetCheck.comparison", {
        factor: formatNumber(budgetMinor / largestMinor, { maximumFractionDigits: 1 }),
        largest: formatBudget(largestMinor, unit),
      })
    : t("plans.budgetCheck.noComparison");
  return (
    <ConfirmationDialog
      icon={TriangleAlert}
      tone="warning"
      title={t("plans.budgetCheck.title", { amount })}
      message={message}
      confirmLabel={t("changes.largeChange.confirm", { after: amount })}
      cancelLabel={t("changes.largeChange.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
