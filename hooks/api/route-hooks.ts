// Turns a route of the contract into a query. Screens use the named hooks built on these.
import type { Answer, Route, RouteInput } from '@earlybell/domain/contract/route';
import type { Page } from '@earlybell/domain/contract/shapes';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { callApi, pathOf } from './client';
import { keyOfPath, refresh } from './query-client';
import { useReadingPlace } from './reading-place';

const keyOf = (route: Route, input: { params?: unknown; query?: unknown }): QueryKey => [
  ...keyOfPath(pathOf(route, input)),
  input.query ?? {},
];

interface RouteQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

/** Options for `useQuery`, `fetchQuery` and the like. */
export const routeQuery = <R extends Route>(
  route: R,
  input: RouteInput<R>,
): RouteQuery<Answer<R>> => ({
  queryKey: keyOf(route, input),
  queryFn: () => callApi(route, input),
});

interface ListRoute<Listed> extends Route {
  answer: z.ZodType<Listed>;
}

export type PagedQuery<Item, Listed = Page<Item>> = UseInfiniteQueryResult<InfiniteData<Listed>> & {
  items: Item[];
  onTopRow?: (index: number) => void;
};

interface PagedOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
  /** Keeps the last rows on screen while another search loads. */
  keepRows?: boolean;
}

export function useRoutePages<R extends Route, Listed extends Page<unknown>>(
  route: R & ListRoute<Listed>,
  input: RouteInput<R> & { query: object },
  { keepRows, ...options }: PagedOptions = {},
): PagedQuery<Listed['items'][number], Listed> {
  const list: ListRoute<Listed> = route;
  const queryKey = [...keyOf(route, input), 'pages'];
  const { pageAbove, onTopRow } = useReadingPlace<Listed>(queryKey);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }): Promise<Listed> =>
      pageAbove(pageParam) ??
      callApi(list, { ...input, query: { ...input.query, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: (previous) => (keepRows ? previous : undefined),
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  // A substitute's lists stay whole, since they are also the offline copy.
  return { ...query, items, onTopRow: route.access === 'dispatcher' ? onTopRow : undefined };
}

export type RouteMutation<R extends Route> = UseMutationResult<Answer<R>, Error, RouteInput<R>>;

/** `outdates` lists the paths to fetch again afterwards. A refusal, too, means that they changed. */
export function useRouteMutation<R extends Route>(
  route: R,
  outdates: string[] = [],
): RouteMutation<R> {
  return useMutation({
    mutationFn: (input) => callApi(route, input),
    onSettled: () => void refresh(...outdates),
  });
}
