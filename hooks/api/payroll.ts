import type { CalendarDate } from '@earlybell/domain/calendar-date';
import {
  payrollRoutes,
  type ClosePreview,
  type PayPeriod,
} from '@earlybell/domain/contract/payroll';
import type { RouteInput } from '@earlybell/domain/contract/route';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { saveCsv } from '@/utils/save-file';
import { callApi } from './client';
import {
  routeQuery,
  useRouteMutation,
  useRoutePages,
  type PagedQuery,
  type RouteMutation,
} from './route-hooks';

export const usePayPeriods = (): PagedQuery<PayPeriod> =>
  useRoutePages(payrollRoutes.periods, { query: {} });

export const useClosePreview = (endDate: CalendarDate): UseQueryResult<ClosePreview> =>
  useQuery(routeQuery(payrollRoutes.preview, { query: { endDate } }));

export const useClosePayPeriod = (): RouteMutation<typeof payrollRoutes.close> =>
  useRouteMutation(payrollRoutes.close, [payrollRoutes.periods.path, '/dispatch/timesheets']);

type FileRequest =
  RouteInput<typeof payrollRoutes.export> | RouteInput<typeof payrollRoutes.periodFile>;

async function savePayrollFile(request: FileRequest): Promise<void> {
  const file =
    'params' in request
      ? await callApi(payrollRoutes.periodFile, request)
      : await callApi(payrollRoutes.export, request);
  await saveCsv(file);
}

/** Saves the approved hours of a range of dates, or a closed period's file. */
export const useSavePayrollFile = (): UseMutationResult<void, Error, FileRequest> =>
  useMutation({ mutationFn: savePayrollFile });
