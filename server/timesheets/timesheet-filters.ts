import type { PeriodSearch } from '@earlybell/domain/contract/timesheets';
import type { Instant } from '@earlybell/domain/instant';
import type { Period } from '@earlybell/domain/period';
import { and, eq, gte, inArray, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { allOf } from '../db/conditions';
import type { Queryable } from '../db/database';
import { employees, jobs, schools, timesheets } from '../db/schema';
import { matchesSearch } from '../db/search';
import { atItsSchool } from '../jobs/job-rows';

export const ofItsJob = eq(jobs.id, timesheets.jobId);
export const byItsSubstitute = eq(employees.id, jobs.acceptedBy);

/** A job that has not begun, or a cancelled one that nobody worked, is nothing to review. */
export const isListed = (now: Instant): SQL => lte(timesheets.listedFrom, now);

export const isApproved = eq(timesheets.status, 'approved');

export const isPending = (now: Instant): SQL =>
  allOf([eq(timesheets.status, 'pending'), isListed(now)]);

export const isFlagged = (now: Instant): SQL => sql`(${lte(timesheets.flaggedFrom, now)}) is true`;

export const isReady = (now: Instant): SQL =>
  allOf([isPending(now), lte(timesheets.readyFrom, now)]);

export const within = (date: Column, { from, to }: Partial<Period>): SQL | undefined =>
  and(from ? gte(date, from) : undefined, to ? lte(date, to) : undefined);

/** In the period, and of a substitute or at a school that the search finds. */
export function inScope(db: Queryable, scope: Partial<PeriodSearch>): SQL | undefined {
  const inPeriod = within(timesheets.date, scope);
  const findsPerson = matchesSearch(employees.searchText, scope.search);
  if (!findsPerson) return inPeriod;
  // Unlike an `or`, a union lets each half start from its own search index.
  const found = unionAll(
    db
      .select({ id: jobs.id })
      .from(jobs)
      .innerJoin(employees, byItsSubstitute)
      .where(and(within(jobs.date, scope), findsPerson)),
    db
      .select({ id: jobs.id })
      .from(jobs)
      .innerJoin(schools, atItsSchool)
      .where(and(within(jobs.date, scope), matchesSearch(schools.searchText, scope.search))),
  );
  return and(inPeriod, inArray(timesheets.jobId, found));
}
