import { useEffect, useEffectEvent, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { FormTextField } from "@/components/ui/FormTextField";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { i18n } from "@/locales/i18n";
import { type CurrencyUnit, formatBudget, formatBudgetInput } from "@/utils/money";
import { formatSignedPercent } from "@/utils/numbers";
import { type AmountError, parseAmount } from "@/utils/parseAmount";

import type { ChangeFieldsProps } from "./definitionTypes";
import type { ChangeTarget } from "./targets";

const QUICK_CHANGE_RATIOS = [-0.2, -0.1, 0.1, 0.2, 0.5];

const AMOUNT_ERROR_KEYS = {
  empty: "changes.amount.empty",
  invalid: "changes.amount.invalid",
  other_currency: "changes.amount.otherCurrency",
  ambiguous: "changes.amount.ambiguous",
  misplaced_separator: "changes.amount.misplacedSeparator",
  too_precise: "changes.amount.tooPrecise",
  too_large: "changes.amount.tooLarge",
} as const;

export function describeAmountError(error: AmountError, unit: CurrencyUnit): string {
  if (error === "too_precise" && unit.currencyOffset === 1) return i18n.t("changes.amount.wholeOnly", { ...unit });
  const example = formatBudgetInput(Math.round(1234.5 * (unit.currencyOffset ?? 1)), unit);
  return i18n.t(AMOUNT_ERROR_KEYS[error], { currency: unit.currency, example });
}

function describeLimits({ budgetLimits, unit }: ChangeTarget): string | undefined {
  if (!budgetLimits) return undefined;
  const min = formatBudget(budgetLimits.minMinor, unit);
  if (budgetLimits.maxMinor === null) return i18n.t("changes.amount.minimum", { min });
  return i18n.t("changes.amount.range", { min, max: formatBudget(budgetLimits.maxMinor, unit) });
}

/** A warning, not an error: Meta accepts the same budget on a day with less spend. */
function findSpendWarning(amountMinor: number | undefined, target: ChangeTarget): string | null {
  const floorMinor = target.budgetLimits?.spendFloorMinor;
  if (!floorMinor || !amountMinor || amountMinor >= Math.min(floorMinor, target.dailyBudgetMinor ?? 0)) return null;
  return i18n.t("changes.amount.belowSpend", { limit: formatBudget(floorMinor, target.unit) });
}

const scaleBudget = (budgetMinor: number, ratio: number): number => Math.round(budgetMinor * (1 + ratio));

export function BudgetField({ control, target }: ChangeFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "input.amount" });
  const { unit, dailyBudgetMinor } = target;
  const { amountMinor } = parseAmount(field.value, unit);
  const hint =
    amountMinor === undefined
      ? describeLimits(target)
      : t("changes.amount.readAs", { amount: formatBudget(amountMinor, unit) });
  const spendWarning = findSpendWarning(amountMinor, target);
  const lastQuickChange = useRef<{ ratio: number; amountText: string }>(null);

  function selectQuickChange(ratio: number, budgetMinor: number) {
    const amountText = formatBudgetInput(scaleBudget(budgetMinor, ratio), unit);
    lastQuickChange.current = { ratio, amountText };
    field.onChange(amountText);
  }

  // A chosen percentage follows a budget that changes in Meta. A typed or prefilled amount stays as it is.
  const repeatQuickChange = useEffectEvent((budgetMinor: number) => {
    const quickChange = lastQuickChange.current;
    if (quickChange?.amountText === field.value) selectQuickChange(quickChange.ratio, budgetMinor);
  });
  useEffect(() => {
    if (dailyBudgetMinor !== null) repeatQuickChange(dailyBudgetMinor);
  }, [dailyBudgetMinor]);

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="input.amount"
        variant="amount"
        label={t("changes.amount.label")}
        hint={hint}
        inputMode={unit.currencyOffset === 1 ? "numeric" : "decimal"}
        trailing={
          <AppText variant="bodyStrong" color="secondary">
            {unit.currency}
          </AppText>
        }
      />
      {dailyBudgetMinor !== null && (
        <ChipRow label={t("changes.amount.quickChanges")}>
          {QUICK_CHANGE_RATIOS.map((ratio) => (
            <Chip
              key={ratio}
              label={formatSignedPercent(ratio)}
              isSelected={amountMinor === scaleBudget(dailyBudgetMinor, ratio)}
              onPress={() => selectQuickChange(ratio, dailyBudgetMinor)}
            />
          ))}
        </ChipRow>
      )}
      {spendWarning && <Notice tone="warning" message={spendWarning} />}
    </Column>
  );
}
