import {
  deletionRoutes,
  type DeletionPage,
  type DeletionRequest,
} from '@earlybell/domain/contract/deletion';
import { useQuery } from '@tanstack/react-query';
import {
  routeQuery,
  useRouteMutation,
  useRoutePages,
  type PagedQuery,
  type RouteMutation,
} from './route-hooks';

export const useDeletionRequests = (
  status: DeletionRequest['status'],
): PagedQuery<DeletionRequest, DeletionPage> =>
  useRoutePages(deletionRoutes.list, { query: { status } });

/** 0 until it is known. */
export const useOpenDeletionCount = (): number =>
  useQuery(routeQuery(deletionRoutes.list, { query: { status: 'open', limit: 1 } })).data
    ?.openCount ?? 0;

export const useCompleteDeletion = (): RouteMutation<typeof deletionRoutes.complete> =>
  useRouteMutation(deletionRoutes.complete, ['/dispatch']);
