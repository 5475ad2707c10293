import { type InfiniteData, keepPreviousData, type QueryKey, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

interface PaginatedQueryOptions<TPage extends Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<TPage>;
  enabled?: boolean;
  /** Shows the previous key's rows while the rows of a changed queryKey load. */
  keepsPreviousData?: boolean;
}

/** Reads an { items, nextCursor } list. items is undefined until the first page arrives; loadMore suits onEndReached. */
export function usePaginatedQuery<TPage extends Page>(options: PaginatedQueryOptions<TPage>) {
  const query = useInfiniteQuery<TPage, Error, InfiniteData<TPage>, QueryKey, string | null>({
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap<TPage["items"][number]>((page) => page.items), [query.data]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { ...query, items, loadMore };
}
