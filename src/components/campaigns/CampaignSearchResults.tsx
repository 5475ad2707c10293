import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { DeliveryBadge, DeliveryCause, describeDelivery } from "@/components/changes/adObjectStatus";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListCardItem } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SCREEN_CONTENT_PADDING } from "@/components/ui/Screen";
import { ListSkeleton } from "@/components/ui/skeletons";
import { useScopeAdAccounts } from "@/hooks/useAdAccounts";
import type { CampaignIndexEntry } from "@/services/campaigns";
import { joinLabels } from "@/utils/text";

import { createCampaignSearch } from "./campaignSearch";

// Matching time grows with the pattern, and a pasted name is identified by its start.
const MAX_PATTERN_LENGTH = 64;

type CampaignSearchResultsProps = { searchText: string; query: UseQueryResult<CampaignIndexEntry[]> };

/** Searches every campaign in scope, whatever the list's filters and loaded pages. */
export function CampaignSearchResults({ searchText, query }: CampaignSearchResultsProps) {
  const { t } = useTranslation();
  const adAccounts = useScopeAdAccounts();
  const pattern = useDeferredValue(searchText.trim().slice(0, MAX_PATTERN_LENGTH));
  const searchCampaigns = useMemo(() => query.data && createCampaignSearch(query.data), [query.data]);
  const results = useMemo(() => searchCampaigns?.(pattern), [searchCampaigns, pattern]);

  function renderResult({ item, index: rowIndex }: { item: CampaignIndexEntry; index: number }) {
    const adAccountName = adAccounts.find(({ id }) => id === item.adAccountId)?.name;
    return (
      <ListCardItem isFirst={rowIndex === 0} isLast={item === results?.at(-1)}>
        <ListRow
          title={item.name}
          subtitle={adAccountName}
          trailing={<DeliveryBadge delivery={item} />}
          accessibilityLabel={joinLabels(item.name, adAccountName, describeDelivery(item))}
          onPress={() => router.push(`/campaigns/${item.id}`)}
        >
          <DeliveryCause delivery={item} />
        </ListRow>
      </ListCardItem>
    );
  }

  return (
    <FlashList
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={renderResult}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      ListEmptyComponent={
        results ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t("campaigns.noResults")}
            message={t("campaigns.noResultsMessage", { text: pattern })}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton rowCount={4} />} />
        )
      }
    />
  );
}
