import { FlashList } from "@shopify/flash-list";
import ListFilter from "lucide-react-native/icons/list-filter";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { RatioMetric } from "@/components/metrics/metricDefinitions";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListCardItem } from "@/components/ui/ListCard";
import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SCREEN_CONTENT_PADDING } from "@/components/ui/Screen";
import { spacing } from "@/constants/theme";
import { useCampaignsQuery } from "@/hooks/useCampaigns";
import { usePullToRefresh } from "@/hooks/useGestures";
import { useSyncMutation } from "@/hooks/useMetrics";
import type { Campaign, CampaignListQuery } from "@/services/campaigns";

import { CampaignListSkeleton } from "./CampaignListSkeleton";
import { CampaignRow } from "./CampaignRow";

type CampaignListProps = { listQuery: CampaignListQuery; metric: RatioMetric; onClearFilter: () => void };

function mapMaxSpendByCurrency(campaigns: Campaign[]): Record<string, number> {
  const maxSpend: Record<string, number> = {};
  for (const { account, metrics } of campaigns) {
    maxSpend[account.currency] = Math.max(maxSpend[account.currency] ?? 0, metrics?.spend ?? 0);
  }
  return maxSpend;
}

export function CampaignList({ listQuery, metric, onClearFilter }: CampaignListProps) {
  const { t } = useTranslation();
  const query = useCampaignsQuery(listQuery);
  const refreshProps = usePullToRefresh(useSyncMutation().mutateAsync);
  // A sync between two pages can move a campaign from the first to the second.
  const campaigns = useMemo(
    () => query.items && [...new Map(query.items.map((campaign) => [campaign.id, campaign])).values()],
    [query.items],
  );
  const maxSpendByCurrency = mapMaxSpendByCurrency(campaigns ?? []);

  const emptyState =
    listQuery.accountId || listQuery.deliveryStatus ? (
      <EmptyState
        icon={ListFilter}
        title={t("campaigns.noMatch.title")}
        message={t("campaigns.noMatch.message")}
        action={{ label: t("campaigns.noMatch.clear"), onPress: onClearFilter }}
      />
    ) : (
      <EmptyState icon={Megaphone} title={t("campaigns.empty.title")} message={t("campaigns.empty.message")} />
    );

  return (
    <FlashList
      {...refreshProps}
      data={campaigns}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={item === campaigns?.at(-1)}>
          <CampaignRow campaign={item} metric={metric} maxSpend={maxSpendByCurrency[item.account.currency]} />
        </ListCardItem>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      ListHeaderComponent={<RefreshErrorNotice query={query} />}
      ListHeaderComponentStyle={query.isRefetchError && { marginBottom: spacing.md }}
      ListEmptyComponent={campaigns ? emptyState : <QueryFallback query={query} skeleton={<CampaignListSkeleton />} />}
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}
