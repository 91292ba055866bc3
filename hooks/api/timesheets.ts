import { inBatches } from '@earlybell/domain/batches';
import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import {
  APPROVALS_PER_CALL,
  timesheetRoutes,
  type Approval,
  type PeriodSearch,
  type TimesheetCounts,
  type TimesheetDetail,
  type TimesheetQuery,
} from '@earlybell/domain/contract/timesheets';
import { MS_PER_MINUTE } from '@earlybell/domain/instant';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from './client';
import { refresh } from './query-client';
import {
  routeQuery,
  useRouteMutation,
  useRoutePages,
  type PagedQuery,
  type RouteMutation,
} from './route-hooks';

// Hours also show on the board, on a person's page and in Payroll.
const SHOWS_HOURS = '/dispatch';

// Flags come with the passing of time, which no live update tells of.
const refetchInterval = MS_PER_MINUTE;

export const useTimesheets = (
  query: Omit<TimesheetQuery, 'limit'>,
): PagedQuery<DispatchAssignment> =>
  useRoutePages(timesheetRoutes.list, { query }, { refetchInterval });

export const useTimesheetCounts = (query: PeriodSearch): UseQueryResult<TimesheetCounts> =>
  useQuery({ ...routeQuery(timesheetRoutes.counts, { query }), refetchInterval });

/** How many timesheets wait for dispatch, of any date. It is 0 until known. */
export const usePendingTimesheetCount = (): number =>
  useQuery({ ...routeQuery(timesheetRoutes.pendingCount, {}), refetchInterval }).data?.pending ?? 0;

export const useTimesheet = (jobId: string): UseQueryResult<TimesheetDetail> =>
  useQuery({ ...routeQuery(timesheetRoutes.detail, { params: { jobId } }), refetchInterval });

export const refreshTimesheetQueries = (): Promise<void> => refresh(timesheetRoutes.list.path);

export const useApproveTimesheet = (): RouteMutation<typeof timesheetRoutes.approve> =>
  useRouteMutation(timesheetRoutes.approve, [SHOWS_HOURS]);

export const useEditPunches = (): RouteMutation<typeof timesheetRoutes.edit> =>
  useRouteMutation(timesheetRoutes.edit, [SHOWS_HOURS]);

/** Not a query, which could refetch: what the dispatcher is asked to confirm must hold still. */
export const useFindReady = (): RouteMutation<typeof timesheetRoutes.ready> =>
  useRouteMutation(timesheetRoutes.ready, [timesheetRoutes.counts.path]);

async function approveInBatches(all: Approval[]): Promise<number> {
  let approved = 0;
  for (const approvals of inBatches(all, APPROVALS_PER_CALL)) {
    approved += (await callApi(timesheetRoutes.approveReady, { body: { approvals } })).approved;
  }
  return approved;
}

/** Answers with how many were approved. */
export const useApproveReady = (): UseMutationResult<number, Error, Approval[]> =>
  useMutation({ mutationFn: approveInBatches, onSettled: () => void refresh(SHOWS_HOURS) });
