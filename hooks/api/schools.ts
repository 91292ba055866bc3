import {
  schoolRoutes,
  type DispatchSchool,
  type SchoolQuery,
} from '@earlybell/domain/contract/schools';
import {
  useRouteMutation,
  useRoutePages,
  type PagedQuery,
  type RouteMutation,
} from './route-hooks';

/** The schools in use or, with `retired`, the others. */
export const useSchools = (query: Partial<SchoolQuery> = {}): PagedQuery<DispatchSchool> =>
  useRoutePages(schoolRoutes.list, { query }, { keepRows: true });

export const useAddSchool = (): RouteMutation<typeof schoolRoutes.add> =>
  useRouteMutation(schoolRoutes.add, [schoolRoutes.list.path]);

// Jobs and timesheets show their school.
export const useChangeSchool = (): RouteMutation<typeof schoolRoutes.change> =>
  useRouteMutation(schoolRoutes.change, ['/dispatch']);
