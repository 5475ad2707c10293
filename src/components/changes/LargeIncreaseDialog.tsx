import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import type { Change } from "@/services/proposals";
import type { CurrencyUnit } from "@/utils/money";
import { formatNumber } from "@/utils/numbers";

import { describeChange } from "./describeChange";

const CONFIRMATION_FACTOR = 2;

function computeBudgetFactor({ before, after }: Change): number {
  return before.dailyBudgetMinor && after.dailyBudgetMinor ? after.dailyBudgetMinor / before.dailyBudgetMinor : 1;
}

export const isLargeIncrease = (change: Change): boolean => computeBudgetFactor(change) >= CONFIRMATION_FACTOR;

type LargeIncreaseDialogProps = { change: Change; unit: CurrencyUnit; onConfirm: () => void; onCancel: () => void };

export function LargeIncreaseDialog({ change, unit, onConfirm, onCancel }: LargeIncreaseDialogProps) {
  const { t } = useTranslation();
  const { before, after } = describeChange(change, unit);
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
