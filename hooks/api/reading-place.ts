// react-query refetches every loaded page of a list, one after another, and dispatch's lists run
// to dozens of pages that can change every second. This keeps a refetch to the pages being read.
import { limits } from '@earlybell/domain/limits';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { queryClient } from './query-client';

// The page at the top of the screen and those after it.
const PAGES_KEPT_FRESH = 3;

interface ReadingPlace<Listed> {
  /** A page that has scrolled off the top, which a refetch can keep as it is. */
  pageAbove: (cursor: string) => Listed | undefined;
  /** Scrolling back into such a page fetches it again, and lets go of those far below. */
  onTopRow: (index: number) => void;
}

export const firstPages = <Listed>(
  { pages, pageParams }: InfiniteData<Listed>,
  count: number,
): InfiniteData<Listed> => ({
  pages: pages.slice(0, count),
  pageParams: pageParams.slice(0, count),
});

export function useReadingPlace<Listed>(queryKey: QueryKey): ReadingPlace<Listed> {
  const topPage = useRef(0);
  const loaded = (): InfiniteData<Listed> | undefined => queryClient.getQueryData(queryKey);

  return {
    pageAbove(cursor) {
      const list = loaded();
      return list?.pages.slice(0, topPage.current)[list.pageParams.indexOf(cursor)];
    },
    onTopRow(index) {
      const list = loaded();
      const page = Math.floor(index / limits.pageDefault);
      const wentBack = page < topPage.current;
      topPage.current = page;
      const wanted = page + PAGES_KEPT_FRESH;
      if (!list || (!wentBack && list.pages.length <= wanted)) return;
      queryClient.setQueryData(queryKey, firstPages(list, wanted));
      void queryClient.invalidateQueries({ queryKey, exact: true });
    },
  };
}
