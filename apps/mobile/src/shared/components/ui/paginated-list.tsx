import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { usePagedQuery } from '@/shared/api';
import { SCREEN_PADDING } from '@/shared/theme';

import { Button } from './button';
import { QueryFallback } from './query-view';
import { useBottomInset } from './screen-insets';
import { ListSkeleton } from './skeleton';
import { useRefreshControl } from './use-refresh-control';

type PageQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

interface PaginatedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> {
  query: PageQuery<Item>;
  /** `previousItem` lets a row start a group, such as a new day. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** Shown below the last item of the last page. */
  end?: ReactNode;
  skeleton?: ReactNode;
  /** Replaces the refetch of `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

function NextPageStatus<Item>({ query, end }: { query: PageQuery<Item>; end: ReactNode }) {
  const { t } = useTranslation('ui');
  if (query.isFetchingNextPage) return <ListSkeleton rowCount={2} />;
  if (!query.hasNextPage) return query.items?.length ? end : null;
  if (!query.isFetchNextPageError) return null;
  return <Button label={t('retry')} variant="text" onPress={query.loadMore} />;
}

/** An endless list of a `usePagedQuery`, for a Screen with `layout="list"`. */
export function PaginatedList<Item extends { id: string | number }>({
  query,
  renderItem,
  header,
  empty,
  end,
  skeleton,
  onRefresh,
  ...listProps
}: PaginatedListProps<Item>) {
  const items = query.items ?? [];
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const bottomInset = useBottomInset();

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPageStatus query={query} end={end} />}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // New items arrive at the top and must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}
