import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ScopeHeader } from "@/components/scope/ScopeHeader";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { Screen } from "@/components/ui/Screen";
import { useScopeAccounts } from "@/hooks/useAccounts";
import type { CampaignFilter } from "@/services/campaigns";

import { AccountFilterChip } from "./AccountFilterChip";
import { CampaignList } from "./CampaignList";
import { getStatusLabel } from "./statusLabels";

const FILTER_STATUSES = ["ACTIVE", "PAUSED", "ARCHIVED"] as const;

export function CampaignsScreen() {
  const { t } = useTranslation();
  const accounts = useScopeAccounts();
  const [chosenFilter, setFilter] = useState<CampaignFilter>({});
  // The chosen account stops applying when it leaves the scope.
  const filter = { ...chosenFilter, accountId: accounts.find(({ id }) => id === chosenFilter.accountId)?.id };

  const toolbar = (
    <ChipRow role="toolbar" label={t("campaigns.filters.title")}>
      {accounts.length > 1 && (
        <AccountFilterChip
          accounts={accounts}
          accountId={filter.accountId}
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

  return (
    <Screen isScrollable={false} header={<ScopeHeader title={t("campaigns.title")} />} toolbar={toolbar}>
      <CampaignList key={JSON.stringify(filter)} filter={filter} onClearFilter={() => setFilter({})} />
    </Screen>
  );
}
