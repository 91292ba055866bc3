import type { Job, Punch } from '@earlybell/domain/contract/shapes';
import { firstFlagOnset } from '@earlybell/domain/flags';
import { isPunchedIn, minutesOf, pairsOf } from '@earlybell/domain/hours';
import { eq } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import { jobs, schools, timesheets } from '../db/schema';
import { atItsSchool, jobColumns } from '../jobs/job-rows';
import { loadPunches } from './punch-rows';

type Summary = Pick<
  typeof timesheets.$inferSelect,
  'minutesWorked' | 'firstInAt' | 'punchedIn' | 'flaggedFrom'
>;

/** A timesheet's derived columns. */
export function summarise(job: Job, punches: Punch[], disputeNote: string | null): Summary {
  const pairs = pairsOf(punches);
  return {
    minutesWorked: minutesOf(pairs),
    firstInAt: pairs[0]?.in ?? null,
    punchedIn: isPunchedIn(punches),
    flaggedFrom: firstFlagOnset({ job, punches, disputed: disputeNote !== null }),
  };
}

export async function openTimesheets(tx: Transaction, days: Job[]): Promise<void> {
  await tx
    .insert(timesheets)
    .values(days.map((day) => ({ jobId: day.id, date: day.date, ...summarise(day, [], null) })));
}

/** Call with the jobs locked, after any change to their times, status, school, punches or note. */
export async function refreshTimesheets(tx: Transaction, jobIds: string[]): Promise<void> {
  const rows = await tx
    .select({ ...jobColumns, disputeNote: timesheets.disputeNote })
    .from(timesheets)
    .innerJoin(jobs, eq(jobs.id, timesheets.jobId))
    .innerJoin(schools, atItsSchool)
    .where(isAnyOf(timesheets.jobId, jobIds));
  const punchesOf = await loadPunches(tx, jobIds);
  for (const { disputeNote, ...job } of rows) {
    await tx
      .update(timesheets)
      .set(summarise(job, punchesOf(job.id), disputeNote))
      .where(eq(timesheets.jobId, job.id));
  }
}
