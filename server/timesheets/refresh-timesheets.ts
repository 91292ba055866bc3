import type { Job, Punch } from '@earlybell/domain/contract/shapes';
import { firstFlagOnset } from '@earlybell/domain/flags';
import { isPunchedIn, minutesOf, pairsOf } from '@earlybell/domain/hours';
import { toInstant } from '@earlybell/domain/instant';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { isAnyOf } from '../db/conditions';
import { preparedWrite, type Transaction } from '../db/database';
import { jobs, schools, timesheets } from '../db/schema';
import { atItsSchool, jobColumns } from '../jobs/job-rows';
import { loadPunches } from './punch-rows';

const derived = [
  'minutesWorked',
  'firstInAt',
  'punchedIn',
  'worked',
  'flaggedFrom',
  'listedFrom',
  'readyFrom',
] as const;

type Summary = Pick<typeof timesheets.$inferSelect, (typeof derived)[number]>;

/** A timesheet's derived columns. */
export function summarise(job: Job, punches: Punch[], disputeNote: string | null): Summary {
  const pairs = pairsOf(punches);
  const minutesWorked = minutesOf(pairs);
  const punchedIn = isPunchedIn(punches);
  const disputed = disputeNote !== null;
  const flaggedFrom = firstFlagOnset({ job, punches, disputed });
  const expectedFrom = job.status === 'cancelled' ? null : job.startsAt;
  return {
    minutesWorked,
    firstInAt: pairs[0]?.in ?? null,
    punchedIn,
    worked: `{${pairs.flatMap((pair) => (pair.out ? `[${pair.in},${pair.out})` : [])).join()}}`,
    flaggedFrom,
    listedFrom: punches.length > 0 || disputed ? toInstant(0) : expectedFrom,
    // Until the job's end, someone who has punched out may only be at lunch.
    readyFrom: minutesWorked > 0 && !punchedIn && !flaggedFrom ? job.endsAt : null,
  };
}

/** Every derived column, for an update's `set`, so that no writer can leave one behind. */
export const setSummary = (valueOf: (name: keyof Summary) => SQL): Record<string, SQL> =>
  Object.fromEntries(derived.map((name) => [name, valueOf(name)]));

const freshColumns = sql.raw(
  derived.map((name) => `"${name}" ${timesheets[name].getSQLType()}`).join(),
);
const takeFresh = setSummary((name) => sql.raw(`fresh."${name}"`));

const insertTimesheets = preparedWrite(
  'open_timesheets',
  sql`insert into ${timesheets} (job_id, date, ${sql.raw(derived.map(toSnakeCase).join())})
    select * from json_to_recordset(${sql.placeholder('sheets')}) as fresh(id uuid, date date, ${freshColumns})`,
);

export async function openTimesheets(tx: Transaction, days: Job[]): Promise<void> {
  const sheets = days.map((day) => ({ id: day.id, date: day.date, ...summarise(day, [], null) }));
  await insertTimesheets(tx).execute({ sheets: JSON.stringify(sheets) });
}

/** Call with the jobs locked, after any change to their times, status, school, punches or note. */
export async function refreshTimesheets(tx: Transaction, jobIds: string[]): Promise<void> {
  const chosen = isAnyOf(timesheets.jobId, jobIds);
  const rows = await tx
    .select({ ...jobColumns, disputeNote: timesheets.disputeNote })
    .from(timesheets)
    .innerJoin(jobs, eq(jobs.id, timesheets.jobId))
    .innerJoin(schools, atItsSchool)
    .where(chosen);
  const punchesOf = await loadPunches(tx, jobIds);
  const summaries = rows.map(({ disputeNote, ...job }) => ({
    id: job.id,
    ...summarise(job, punchesOf(job.id), disputeNote),
  }));
  await tx
    .update(timesheets)
    .set(takeFresh)
    .from(sql`json_to_recordset(${JSON.stringify(summaries)}) as fresh(id uuid, ${freshColumns})`)
    .where(and(chosen, eq(timesheets.jobId, sql`fresh.id`)));
}
