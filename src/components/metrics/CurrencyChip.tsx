import { useTranslation } from "react-i18next";

import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { selectCurrency } from "@/stores/reportStore";

type CurrencyChipProps = { currencies: { currency: string; accountCount: number }[]; currency: string };

/** Renders nothing if there is only one currency. */
export function CurrencyChip({ currencies, currency }: CurrencyChipProps) {
  const { t } = useTranslation();
  if (currencies.length < 2) return null;
  return (
    <ChoiceChip
      title={t("metrics.currency.label")}
      subtitle={t("metrics.currency.hint")}
      choices={currencies.map((group) => ({
        value: group.currency,
        label: group.currency,
        description: t("metrics.currency.adAccountCount", { count: group.accountCount }),
      }))}
      value={currency}
      onChange={selectCurrency}
    />
  );
}
