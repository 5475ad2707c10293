import { FlashList } from "@shopify/flash-list";
import ListFilter from "lucide-react-native/icons/list-filter";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { ListCardItem } from "@/components/ui/ListCardItem";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { RefreshErrorNotice } from "@/components/ui/RefreshErrorNotice";
import { SCREEN_CONTENT_PADDING } from "@/components/ui/Screen";
import { spacing } from "@/constants/theme";
import { useCampaignsQuery } from "@/hooks/useCampaigns";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { CampaignFilter } from "@/services/campaigns";

import { CampaignRow } from "./CampaignRow";

export function CampaignList({ filter, onClearFilter }: { filter: CampaignFilter; onClearFilter: () => void }) {
  const { t } = useTranslation();
  const query = useCampaignsQuery(filter);
  const refreshProps = usePullToRefresh(query.refetch);
  const campaigns = query.items;

  const emptyState =
    filter.accountId || filter.status ? (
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
          <CampaignRow campaign={item} />
        </ListCardItem>
      )}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      ListHeaderComponent={<RefreshErrorNotice query={query} />}
      ListHeaderComponentStyle={query.isRefetchError && { marginBottom: spacing.md }}
      ListEmptyComponent={
        campaigns ? emptyState : <QueryFallback query={query} skeleton={<ListSkeleton rowCount={8} />} />
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}
