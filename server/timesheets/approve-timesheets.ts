import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type {
  Approval,
  PeriodSearch,
  TimesheetDetail,
} from '@earlybell/domain/contract/timesheets';
import { formatDate, formatDuration } from '@earlybell/domain/format';
import { notFound, ruleRefusal } from '@earlybell/domain/refusal';
import { and, eq, isNull, min, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import { jobs, timesheets } from '../db/schema';
import { lockJobs } from '../jobs/job-rows';
import { announce } from '../live/announce';
import { readTimesheet } from './list-timesheets';
import { refreshTimesheets } from './refresh-timesheets';
import { isReady, ofItsJob } from './timesheet-filters';
import { inScope } from './timesheet-scope';

const MOST_READY = 50_000;

const approvalColumns = { jobId: timesheets.jobId, minutesWorked: timesheets.minutesWorked };
const otherJob = alias(jobs, 'other_job');
const otherSheet = alias(timesheets, 'other_sheet');

/** Approvals and closes take turns, since each relies on what else is approved. Take it first. */
export async function lockApprovals(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('earlybell approvals'))`);
}

/** The date of another job of the same person's whose pairs run into this timesheet's. */
const overlapDate = (tx: Transaction, among?: SQL): SQL<CalendarDate | null> =>
  sql`${tx
    .select({ date: min(otherJob.date) })
    .from(otherJob)
    .innerJoin(otherSheet, eq(otherSheet.jobId, otherJob.id))
    .where(
      and(
        eq(otherJob.acceptedBy, jobs.acceptedBy),
        ne(otherJob.id, jobs.id),
        sql`${otherSheet.worked} && ${timesheets.worked}`,
        among,
      ),
    )}`;

async function markApproved(tx: Transaction, jobIds: string[], approvedBy: string): Promise<void> {
  await tx
    .update(timesheets)
    .set({ status: 'approved', approvedBy, disputeNote: null })
    .where(isAnyOf(timesheets.jobId, jobIds));
  await announce(tx, { kind: 'hours', jobIds });
}

export const approveTimesheet = (
  { db, clock }: Context,
  dispatcherId: string,
  { jobId, minutesWorked }: Approval,
): Promise<TimesheetDetail> =>
  db.transaction(async (tx) => {
    await lockApprovals(tx);
    await lockJobs(tx, eq(jobs.id, jobId));
    const [sheet] = await tx
      .select({
        minutesWorked: timesheets.minutesWorked,
        punchedIn: timesheets.punchedIn,
        overlapDate: overlapDate(tx, eq(otherSheet.status, 'approved')),
      })
      .from(timesheets)
      .innerJoin(jobs, ofItsJob)
      .where(eq(timesheets.jobId, jobId));
    if (!sheet) throw notFound('timesheet');
    if (sheet.punchedIn) {
      throw ruleRefusal(
        'open_pair',
        'There is no punch-out yet. Wait for it, or add it with Edit.',
      );
    }
    if (sheet.minutesWorked !== minutesWorked) {
      const total = formatDuration(sheet.minutesWorked);
      throw ruleRefusal('changed', `The total is now ${total}. Check it and approve again.`);
    }
    if (sheet.overlapDate) {
      throw ruleRefusal(
        `overlap:${sheet.overlapDate}`,
        `Overlaps their approved hours on ${formatDate(sheet.overlapDate, 'long')}. Edit one of the two.`,
      );
    }
    await markApproved(tx, [jobId], dispatcherId);
    await refreshTimesheets(tx, [jobId]);
    return readTimesheet(tx, jobId, clock.now());
  });

/** What a bulk approval would take, with the minutes as they stand now. */
export const findReady = async ({ db, clock }: Context, scope: PeriodSearch): Promise<Approval[]> =>
  db
    .select(approvalColumns)
    .from(timesheets)
    .where(and(isReady(clock.now()), await inScope(db, scope)))
    .orderBy(timesheets.date)
    .limit(MOST_READY);

/** Approves those that are still ready, still have these minutes and overlap no other hours. */
export const approveReady = (
  { db, clock }: Context,
  dispatcherId: string,
  approvals: Approval[],
): Promise<number> =>
  db.transaction(async (tx) => {
    const seen = new Map(approvals.map(({ jobId, minutesWorked }) => [jobId, minutesWorked]));
    await lockApprovals(tx);
    await lockJobs(tx, isAnyOf(jobs.id, [...seen.keys()]));
    const ready = await tx
      .select(approvalColumns)
      .from(timesheets)
      .innerJoin(jobs, ofItsJob)
      .where(
        and(
          isAnyOf(timesheets.jobId, [...seen.keys()]),
          isReady(clock.now()),
          isNull(overlapDate(tx)),
        ),
      );
    const jobIds = ready
      .filter(({ jobId, minutesWorked }) => seen.get(jobId) === minutesWorked)
      .map(({ jobId }) => jobId);
    await markApproved(tx, jobIds, dispatcherId);
    return jobIds.length;
  });
