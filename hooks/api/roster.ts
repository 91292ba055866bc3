import {
  rosterRoutes,
  type RosterCounts,
  type RosterEntry,
  type RosterQuery,
} from '@earlybell/domain/contract/roster';
import type { Employee, Job } from '@earlybell/domain/contract/shapes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  routeQuery,
  useRouteMutation,
  useRoutePages,
  type PagedQuery,
  type RouteMutation,
} from './route-hooks';

const ROSTER = rosterRoutes.list.path;

export const useRoster = (query: Partial<RosterQuery> = {}): PagedQuery<Employee> =>
  useRoutePages(rosterRoutes.list, { query }, { keepRows: true });

export const useRosterCounts = (): UseQueryResult<RosterCounts> =>
  useQuery(routeQuery(rosterRoutes.counts, {}));

export const useRosterEntry = (id: string): UseQueryResult<RosterEntry> =>
  useQuery(routeQuery(rosterRoutes.get, { params: { id } }));

export const useReopenableJobs = (id: string, enabled: boolean): UseQueryResult<{ jobs: Job[] }> =>
  useQuery({ ...routeQuery(rosterRoutes.reopenable, { params: { id } }), enabled, staleTime: 0 });

export const useAddEmployee = (): RouteMutation<typeof rosterRoutes.add> =>
  useRouteMutation(rosterRoutes.add, [ROSTER]);

// Jobs and timesheets show the name, and a deactivation reopens jobs.
export const useChangeEmployee = (): RouteMutation<typeof rosterRoutes.change> =>
  useRouteMutation(rosterRoutes.change, ['/dispatch']);

export const useResetRegistration = (): RouteMutation<typeof rosterRoutes.reset> =>
  useRouteMutation(rosterRoutes.reset, [ROSTER]);

export const useStopTexts = (): RouteMutation<typeof rosterRoutes.stopTexts> =>
  useRouteMutation(rosterRoutes.stopTexts, [ROSTER]);
