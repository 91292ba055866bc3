import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

import { usePullToRefresh } from '@/hooks/device/use-pull-to-refresh';

import { Banner } from './banner';
import { Divider } from './divider';
import { useContentStyle } from './layout-context';
import { QueryState, type Query } from './query-state';
import { Skeleton } from './skeleton';
import { Slot } from './slot';

type PagedQuery = Query<unknown> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
};

type PagedListProps<Item> = Pick<FlatListProps<Item>, 'onScroll' | 'onScrollToIndexFailed'> & {
  ref?: Ref<FlatList<Item>>;
  query: PagedQuery;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactNode;
  header?: ReactNode;
  /** Shown after the last item of the last page. */
  footer?: ReactNode;
  /** `rows` has dividers and no padding, for a table inside a card. */
  variant?: 'cards' | 'rows';
};

function Gap(): ReactElement {
  return <View className="h-3" />;
}

export function PagedList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  variant = 'cards',
  ...scrolling
}: PagedListProps<Item>): ReactElement {
  const { data, error, fetchStatus, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const contentStyle = useContentStyle();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const loadMore = (): void => void query.fetchNextPage?.();

  const failure = data !== undefined && error !== null && fetchStatus === 'idle' && (
    <Banner
      tone="danger"
      message={error.message}
      action={{
        label: 'Retry',
        onPress: isFetchNextPageError ? loadMore : pullToRefresh.onRefresh,
      }}
    />
  );

  return (
    <FlatList
      {...scrolling}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={variant === 'cards' ? Gap : Divider}
      contentContainerStyle={variant === 'cards' ? contentStyle : undefined}
      keyboardShouldPersistTaps="handled"
      refreshing={pullToRefresh.refreshing && fetchStatus !== 'paused'}
      onRefresh={pullToRefresh.onRefresh}
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) loadMore();
      }}
      onEndReachedThreshold={1}
      // Elements, not components: a new component each render would drop a search field's focus.
      ListHeaderComponent={
        <Slot space={variant === 'cards' ? 'below' : undefined}>
          {header}
          {!isFetchNextPageError && failure}
        </Slot>
      }
      ListEmptyComponent={
        <View>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={
        <Slot space="above">
          {isFetchingNextPage && <Skeleton rows={1} />}
          {isFetchNextPageError && failure}
          {items.length > 0 && !hasNextPage && footer}
        </Slot>
      }
    />
  );
}
