import type { CalendarDate } from '@earlybell/domain/calendar-date';
import {
  boardRoutes,
  type BoardJob,
  type BoardQuery,
  type Candidate,
  type DaySummary,
  type Draft,
  type JobRecord,
  type SchoolDay,
  type Unreached,
} from '@earlybell/domain/contract/board';
import type { Answer } from '@earlybell/domain/contract/route';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { routeQuery, useRoutePages, type PagedQuery } from './route-hooks';

// Covers a lost socket, and what only the passing of time changes, such as who is late.
const refetchInterval = 30_000;
// No live update tells of a notice going out.
const NOTICES_REFRESH_MS = 3_000;
const CANDIDATES_PER_PAGE = 5;

export const useBoardJobs = (query: Partial<BoardQuery>): PagedQuery<BoardJob> =>
  useRoutePages(boardRoutes.jobs, { query }, { refetchInterval, keepRows: true });

export const useDaySummary = (date: CalendarDate): UseQueryResult<DaySummary> =>
  useQuery({ ...routeQuery(boardRoutes.day, { params: { date } }), refetchInterval });

export const useJobRecord = (id: string): UseQueryResult<JobRecord> =>
  useQuery({ ...routeQuery(boardRoutes.job, { params: { id } }), refetchInterval });

export const useCandidates = (id: string): PagedQuery<Candidate> =>
  useRoutePages(
    boardRoutes.candidates,
    { params: { id }, query: { limit: CANDIDATES_PER_PAGE } },
    { refetchInterval },
  );

export const useSchoolsWithJobs = (date: CalendarDate, search: string): PagedQuery<SchoolDay> =>
  useRoutePages(
    boardRoutes.daySchools,
    { params: { date }, query: { search } },
    { keepRows: true },
  );

export const useUnreached = (date: CalendarDate): PagedQuery<BoardJob, Unreached> =>
  useRoutePages(
    boardRoutes.unreached,
    { params: { date }, query: {} },
    { refetchInterval: NOTICES_REFRESH_MS },
  );

export const useReach = ({ dates, ...draft }: Draft): UseQueryResult<{ count: number }> =>
  useQuery({
    ...routeQuery(boardRoutes.reach, { query: { ...draft, dates: dates.join() } }),
    placeholderData: keepPreviousData,
  });

export const fetchLastTimes = (id: string): Promise<Answer<typeof boardRoutes.lastTimes>> =>
  callApi(boardRoutes.lastTimes, { params: { id } });

export const fetchUnavailable = async (
  personId: string,
  dates: CalendarDate[],
): Promise<CalendarDate[]> =>
  (await callApi(boardRoutes.unavailable, { query: { personId, dates: dates.join() } })).dates;
