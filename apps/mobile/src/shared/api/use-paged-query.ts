import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  refetchInterval?: number | false;
  meta?: { isPersisted?: boolean };
}

/** Reads a keyset-paginated list. `items` is undefined until the first page is available. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { ...query, items, loadMore };
}
