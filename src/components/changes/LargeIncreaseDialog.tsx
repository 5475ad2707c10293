import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { formatBudget } from "@/utils/money";
import { formatNumber } from "@/utils/numbers";

import type { BeforeAndAfter, ChangeConfirmationProps } from "./definitionTypes";

function computeBudgetFactor({ before, after }: BeforeAndAfter): number {
  return before.dailyBudgetMinor && after.dailyBudgetMinor ? after.dailyBudgetMinor / before.dailyBudgetMinor : 1;
}

export function LargeIncreaseDialog({ change, unit, onConfirm, onCancel }: ChangeConfirmationProps) {
  const { t } = useTranslation();
  const before = formatBudget(change.before.dailyBudgetMinor ?? 0, unit);
  const after = formatBudget(change.after.dailyBudgetMinor ?? 0, unit);
  const factor = formatNumber(computeBudgetFactor(change), { maximumFractionDigits: 1 });
  return (
    <ConfirmationDialog
      icon={TriangleAlert}
      tone="warning"
      title={t("changes.largeIncrease.title", { factor })}
      message={t("changes.largeIncrease.message", { before, after })}
      confirmLabel={t("changes.largeIncrease.confirm", { after })}
      cancelLabel={t("changes.largeIncrease.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
