import { date, id } from '@earlybell/domain/contract/fields';
import type { DispatchAssignment, Page } from '@earlybell/domain/contract/shapes';
import type { TimesheetDetail, TimesheetQuery } from '@earlybell/domain/contract/timesheets';
import type { Instant } from '@earlybell/domain/instant';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { isAmong } from '../db/conditions';
import type { Queryable } from '../db/database';
import { keyset } from '../db/keyset';
import { employees, jobs, schools, timesheets } from '../db/schema';
import { atItsSchool, dispatchJobColumns } from '../jobs/job-rows';
import { timesheetColumns, toAssignments } from './assignment-rows';
import { byItsSubstitute, isFlagged, isListed, ofItsJob } from './timesheet-filters';
import { inScope } from './timesheet-scope';

const oldestFirst = keyset<DispatchAssignment>([
  { by: timesheets.date, of: ({ job }) => job.date, schema: date },
  { by: timesheets.jobId, of: ({ job }) => job.id, schema: id },
]);

async function selectTimesheets(
  db: Queryable,
  where: SQL | undefined,
  limit: number,
  now: Instant,
): Promise<DispatchAssignment[]> {
  // The page is chosen first, so that only its own rows are joined.
  const page = db
    .select({ jobId: timesheets.jobId })
    .from(timesheets)
    .where(where)
    .orderBy(...oldestFirst.orderBy)
    .limit(limit);
  const rows = await db
    .select({ ...dispatchJobColumns, timesheet: timesheetColumns })
    .from(timesheets)
    .innerJoin(jobs, ofItsJob)
    .innerJoin(schools, atItsSchool)
    .innerJoin(employees, byItsSubstitute)
    .where(isAmong(timesheets.jobId, page))
    .orderBy(...oldestFirst.orderBy);
  return toAssignments(db, rows, now);
}

export async function listTimesheets(
  { db, clock }: Context,
  { status, flagged, cursor, limit, ...scope }: TimesheetQuery,
): Promise<Page<DispatchAssignment>> {
  const now = clock.now();
  const where = and(
    isListed(now),
    await inScope(db, scope),
    status && eq(timesheets.status, status),
    (flagged ? isFlagged(now) : not(isFlagged(now))).if(flagged !== undefined),
    oldestFirst.after(cursor),
  );
  return oldestFirst.page(await selectTimesheets(db, where, limit + 1, now), limit);
}

export async function readTimesheet(
  db: Queryable,
  jobId: string,
  now: Instant,
): Promise<TimesheetDetail> {
  const itself = eq(timesheets.jobId, jobId);
  const [assignment] = await selectTimesheets(db, itself, 1, now);
  const [paid] = await db
    .select({ minutesPaid: timesheets.minutesPaid })
    .from(timesheets)
    .where(itself);
  if (!assignment || !paid) throw notFound('timesheet');
  return { ...assignment, ...paid };
}
