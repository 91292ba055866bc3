import type { Instant } from '@earlybell/domain/instant';
import type { Period } from '@earlybell/domain/period';
import { and, eq, gte, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { allOf } from '../db/conditions';
import { employees, jobs, timesheets } from '../db/schema';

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
