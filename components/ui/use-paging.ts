import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatListProps, ViewToken } from 'react-native';

import type { Query } from './query-state';

export type PagedQuery = Query<unknown> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
  /** Is told which row is the first in view. */
  onTopRow?: (index: number) => void;
};

type Paging = Pick<
  FlatListProps<unknown>,
  'onEndReached' | 'onEndReachedThreshold' | 'onViewableItemsChanged'
> & { loadMore: () => void };

/** Ties a list's scrolling to its query. */
export function usePaging(query: PagedQuery, rowCount: number): Paging {
  // FlatList refuses a handler for the rows in view that changes.
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  });
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const index = viewableItems[0]?.index;
      if (typeof index === 'number') latest.current.onTopRow?.(index);
    },
    [],
  );

  // FlatList asks once, and a refresh cancels a page on its way, so the wish is kept until met.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  if (endReachedAt !== undefined && endReachedAt !== rowCount) setEndReachedAt(undefined);
  const { hasNextPage, isFetchNextPageError, fetchStatus, fetchNextPage } = query;
  const wantsMore = endReachedAt === rowCount && hasNextPage && !isFetchNextPageError;
  useEffect(() => {
    if (wantsMore && fetchStatus === 'idle') void fetchNextPage?.();
  }, [wantsMore, fetchStatus, fetchNextPage]);

  return {
    loadMore: () => void fetchNextPage?.(),
    onEndReached: () => setEndReachedAt(rowCount),
    onEndReachedThreshold: 1,
    onViewableItemsChanged,
  };
}
