import type { CalendarDate } from '@earlybell/domain/calendar-date';
import {
  payrollRoutes,
  type ClosePreview,
  type Grouping,
  type PayPeriod,
} from '@earlybell/domain/contract/payroll';
import type { CsvFile } from '@earlybell/domain/contract/shapes';
import type { Period } from '@earlybell/domain/period';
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

/** A range of dates, for its approved hours, or a closed period. */
export type FileSource = Period | Pick<PayPeriod, 'id'>;

const fetchFile = (source: FileSource, by: Grouping): Promise<CsvFile> =>
  'id' in source
    ? callApi(payrollRoutes.periodFile, { params: source, query: { by } })
    : callApi(payrollRoutes.export, { query: { ...source, by } });

export const useSavePayrollFile = (source: FileSource): UseMutationResult<void, Error, Grouping> =>
  useMutation({ mutationFn: (by) => fetchFile(source, by).then(saveCsv) });
