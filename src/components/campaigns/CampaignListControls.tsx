import { useTranslation } from "react-i18next";

import { DELIVERY_STATUSES, getDeliveryStatusLabel } from "@/components/changes/adObjectStatus";
import { CurrencyChip } from "@/components/metrics/CurrencyChip";
import { getMetricLabel, METRIC_DEFINITIONS, RATIO_METRICS } from "@/components/metrics/metricDefinitions";
import { listPeriodChoices } from "@/components/metrics/PeriodControl";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { selectPeriod } from "@/stores/reportStore";

import { AdAccountFilterChip } from "./AdAccountFilterChip";
import { SortChip } from "./SortChip";
import type { CampaignListOptions } from "./useCampaignListOptions";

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
        choices={RATIO_METRICS.map((value) => ({
          value,
          label: getMetricLabel(value),
          description: t(METRIC_DEFINITIONS[value].formulaKey),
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
      {DELIVERY_STATUSES.map((status) => (
        <Chip
          key={status}
          role="checkbox"
          label={getDeliveryStatusLabel(status)}
          isSelected={filter.deliveryStatus === status}
          onPress={() =>
            setFilter({ ...filter, deliveryStatus: filter.deliveryStatus === status ? undefined : status })
          }
        />
      ))}
    </ChipRow>
  );
}
