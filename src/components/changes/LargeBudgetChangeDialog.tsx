import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { i18n } from "@/locales/i18n";
import { formatBudget } from "@/utils/money";
import { formatNumber, formatPercent } from "@/utils/numbers";

import type { BeforeAndAfter, ChangeConfirmationProps } from "./definitionTypes";

function describeMagnitude({ before, after }: BeforeAndAfter): string {
  const factor =
    before.dailyBudgetMinor && after.dailyBudgetMinor ? after.dailyBudgetMinor / before.dailyBudgetMinor : 1;
  return factor < 1
    ? i18n.t("changes.largeChange.cutTitle", { percent: formatPercent(1 - factor) })
    : i18n.t("changes.largeChange.increaseTitle", { factor: formatNumber(factor, { maximumFractionDigits: 1 }) });
}

export function LargeBudgetChangeDialog({ change, unit, onConfirm, onCancel }: ChangeConfirmationProps) {
  const { t } = useTranslation();
  const before = formatBudget(change.before.dailyBudgetMinor ?? 0, unit);
  const after = formatBudget(change.after.dailyBudgetMinor ?? 0, unit);
  return (
    <ConfirmationDialog
      icon={TriangleAlert}
      tone="warning"
      title={describeMagnitude(change)}
      message={t("changes.largeChange.message", { before, after })}
      confirmLabel={t("changes.largeChange.confirm", { after })}
      cancelLabel={t("changes.largeChange.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
