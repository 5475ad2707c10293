import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { RefreshErrorNotice } from "@/components/ui/RefreshErrorNotice";
import { useEdgeToEdgePadding } from "@/components/ui/Screen";
import { spacing } from "@/constants/theme";
import { useInvalidateOversight } from "@/hooks/useOversight";
import type { Page, usePaginatedQuery } from "@/hooks/usePaginatedQuery";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

type OversightListProps<TPage extends Page> = {
  query: ReturnType<typeof usePaginatedQuery<TPage>>;
  getKey: (item: TPage["items"][number]) => string;
  renderRow: (item: TPage["items"][number]) => ReactNode;
  emptyState: ReactElement;
  footer?: ReactNode;
};

/** A paginated list with one card per row, for a Screen that does not scroll. */
export function OversightList<TPage extends Page>(props: OversightListProps<TPage>) {
  const { query, getKey, renderRow, emptyState, footer } = props;
  const contentPadding = useEdgeToEdgePadding();
  const refreshProps = usePullToRefresh(useInvalidateOversight());

  return (
    <FlashList
      {...refreshProps}
      data={query.items}
      keyExtractor={getKey}
      renderItem={({ item }) => <Card style={styles.card}>{renderRow(item)}</Card>}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View style={query.isRefetchError && styles.notice}>
          <RefreshErrorNotice query={query} />
        </View>
      }
      ListEmptyComponent={query.items ? emptyState : <QueryFallback query={query} skeleton={<ListSkeleton />} />}
      ListFooterComponent={
        <>
          <NextPageFooter query={query} />
          {!!query.items?.length && footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.md },
  notice: { paddingBottom: spacing.md },
});
