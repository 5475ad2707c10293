import MousePointerClick from "lucide-react-native/icons/mouse-pointer-click";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { FormTextField } from "@/components/ui/FormTextField";
import { Column } from "@/components/ui/layout";
import { FormSection } from "@/components/ui/Section";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { i18n } from "@/locales/i18n";
import type { AdAccount } from "@/services/adAccounts";
import { formatBudget } from "@/utils/money";
import { parseAmount } from "@/utils/parseAmount";

import { OBJECTIVE_KEYS } from "./planLabels";
import { SelectField } from "./SelectField";
import type { PlanControl } from "./usePlanForm";

const OBJECTIVES = [
  { objective: "OUTCOME_SALES", icon: ShoppingBag },
  { objective: "OUTCOME_TRAFFIC", icon: MousePointerClick },
] as const;

function describeBudget(amountText: string, adAccount?: AdAccount, minBudgetMinor?: number): string | undefined {
  if (!adAccount) return i18n.t("plans.form.currencyHint");
  const { amountMinor } = parseAmount(amountText, adAccount);
  if (amountMinor) return i18n.t("changes.amount.readAs", { amount: formatBudget(amountMinor, adAccount) });
  return minBudgetMinor
    ? i18n.t("changes.amount.minimum", { min: formatBudget(minBudgetMinor, adAccount) })
    : undefined;
}

type CampaignSectionProps = {
  control: PlanControl;
  adAccounts: AdAccount[];
  adAccount: AdAccount | undefined;
  minBudgetMinor: number | undefined;
  onAdAccountChange: () => void;
};

export function CampaignSection({
  control,
  adAccounts,
  adAccount,
  minBudgetMinor,
  onAdAccountChange,
}: CampaignSectionProps) {
  const { t } = useTranslation();
  const { field: objectiveField } = useController({ control, name: "objective" });
  const amountText = useWatch({ control, name: "dailyBudgetMinor" });

  return (
    <FormSection title={t("plans.sections.campaign")}>
      <SelectField
        control={control}
        name="adAccountId"
        label={t("plans.fields.adAccount")}
        choices={adAccounts.map(({ id, name, currency }) => ({ value: id, name, caption: currency }))}
        onChange={onAdAccountChange}
      />
      <FormTextField control={control} name="name" label={t("plans.fields.name")} />
      <Column role="radiogroup" aria-label={t("plans.fields.objective")}>
        <AppText variant="captionStrong">{t("plans.fields.objective")}</AppText>
        {OBJECTIVES.map(({ objective, icon }) => (
          <SelectableRow
            key={objective}
            icon={icon}
            title={t(OBJECTIVE_KEYS[objective].title)}
            subtitle={t(OBJECTIVE_KEYS[objective].description)}
            isSelected={objectiveField.value === objective}
            onPress={() => objectiveField.onChange(objective)}
          />
        ))}
      </Column>
      <FormTextField
        control={control}
        name="dailyBudgetMinor"
        variant="amount"
        label={t("plans.fields.budget")}
        hint={describeBudget(amountText, adAccount, minBudgetMinor)}
        inputMode={adAccount?.currencyOffset === 1 ? "numeric" : "decimal"}
        trailing={
          <AppText variant="bodyStrong" color="secondary">
            {adAccount?.currency}
          </AppText>
        }
      />
    </FormSection>
  );
}
