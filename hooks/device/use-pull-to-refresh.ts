import { useState } from 'react';

type PullToRefresh = { refreshing: boolean; onRefresh: () => void };

/** Spins only for a refresh that the person asked for, not for one in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
