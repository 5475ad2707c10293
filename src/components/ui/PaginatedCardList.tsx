import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { usePullToRefresh } from "@/hooks/useGestures";
import type { Page, usePaginatedQuery } from "@/hooks/usePaginatedQuery";

import { Card } from "./Card";
import { NextPageFooter } from "./NextPageFooter";
import { RefreshErrorNotice } from "./queryErrorNotices";
import { QueryFallback } from "./QueryFallback";
import { useEdgeToEdgePadding } from "./Screen";
import { ListSkeleton } from "./skeletons";

type PaginatedCardListProps<TPage extends Page> = {
  query: ReturnType<typeof usePaginatedQuery<TPage>>;
  getKey: (item: TPage["items"][number]) => string;
  renderRow: (item: TPage["items"][number]) => ReactNode;
  emptyState: ReactElement;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
};

/** A paginated list with one card per row, for a Screen that does not scroll. */
export function PaginatedCardList<TPage extends Page>(props: PaginatedCardListProps<TPage>) {
  const { query, getKey, renderRow, emptyState, footer, onRefresh } = props;
  const contentPadding = useEdgeToEdgePadding();
  const refreshProps = usePullToRefresh(onRefresh);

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
