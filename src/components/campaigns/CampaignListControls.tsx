import { useTranslation } from "react-i18next";

import { getStatusLabel } from "@/components/changes/adObjectStatus";
import { CurrencyChip } from "@/components/metrics/CurrencyChip";
import { getMetricLabel } from "@/components/metrics/metricDefinitions";
import { listPeriodChoices } from "@/components/metrics/PeriodControl";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { selectPeriod } from "@/stores/reportStore";

import { AdAccountFilterChip } from "./AdAccountFilterChip";
import { SortChip } from "./SortChip";
import { type CampaignListOptions, ROW_METRICS } from "./useCampaignListOptions";

const FILTER_STATUSES = ["ACTIVE", "PAUSED", "ARCHIVED", "DELETED"] as const;
const DESCRIPTION_KEYS = {
  roas: "metrics.roasFormula",
  costPerPurchase: "metrics.costPerPurchaseFormula",
  ctr: "metrics.ctrFormula",
} as const;

export function CampaignListControls({ options }: { options: CampaignListOptions }) {
  const { t } = useTranslation();
  const { adAccounts, filter, listQuery, setFilter } = options;

  return (
    <ChipRow role="toolbar" label={t("campaigns.filters.title")}>
      <ChoiceChip
        title={t("metrics.period.label")}
        choices={listPeriodChoices()}
        value={listQuery.period}
        onChange={selectPeriod}
      />
      <SortChip order={options.order} onChange={options.selectOrder} />
      {!!listQuery.currency && <CurrencyChip currencies={options.currencies} currency={listQuery.currency} />}
      <ChoiceChip
        title={t("campaigns.metric")}
        choices={ROW_METRICS.map((value) => ({
          value,
          label: getMetricLabel(value),
          description: t(DESCRIPTION_KEYS[value]),
        }))}
        value={options.metric}
        onChange={options.selectMetric}
      />
      {adAccounts.length > 1 && (
        <AdAccountFilterChip
          adAccounts={adAccounts}
          adAccountId={filter.accountId}
          onChange={(accountId) => setFilter({ ...filter, accountId })}
        />
      )}
      {FILTER_STATUSES.map((status) => (
        <Chip
          key={status}
          role="checkbox"
          label={getStatusLabel(status)}
          isSelected={filter.status === status}
          onPress={() => setFilter({ ...filter, status: filter.status === status ? undefined : status })}
        />
      ))}
    </ChipRow>
  );
}
