import { memo, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

import { usePullToRefresh } from '@/hooks/device/use-pull-to-refresh';

import { Divider } from './divider';
import { FailureBanner } from './failure-banner';
import { ListHeroContext, useContentStyle } from './layout-context';
import { QueryState } from './query-state';
import { Skeleton } from './skeleton';
import { Slot } from './slot';
import { usePaging, type PagedQuery } from './use-paging';

// Rows are drawn for the screen in view, and for two more above and below it.
const SCREENS_DRAWN = 5;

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

type RowProps = { index: number; draw: (index: number) => ReactNode };

/** FlatList renders all of its rows again whenever scrolling adds one. */
const Row = memo(function Row({ index, draw }: RowProps): ReactNode {
  return draw(index);
});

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
  const hero = useContext(ListHeroContext);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const { loadMore, ...paging } = usePaging(query, items.length);

  function drawRow(index: number): ReactNode {
    const item = items[index];
    return item && renderItem(item, index);
  }

  const failure = data !== undefined && fetchStatus === 'idle' && (
    <FailureBanner
      error={error}
      onRetry={isFetchNextPageError ? loadMore : pullToRefresh.onRefresh}
    />
  );

  return (
    <FlatList
      {...scrolling}
      {...paging}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ index }) => <Row index={index} draw={drawRow} />}
      windowSize={SCREENS_DRAWN}
      ItemSeparatorComponent={variant === 'cards' ? Gap : Divider}
      contentContainerStyle={variant === 'cards' ? contentStyle : undefined}
      keyboardShouldPersistTaps="handled"
      refreshing={pullToRefresh.refreshing && fetchStatus !== 'paused'}
      onRefresh={pullToRefresh.onRefresh}
      // Elements, not components: a new component each render would drop a search field's focus.
      ListHeaderComponent={
        <Slot space={variant === 'cards' ? 'below' : undefined}>
          {hero}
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
