import type { Job } from '@earlybell/domain/contract/shapes';
import { formatDate } from '@earlybell/domain/format';
import { msBetween } from '@earlybell/domain/instant';
import { ruleRefusal, type Refusal } from '@earlybell/domain/refusal';
import { spanOf } from '@earlybell/domain/school-time';
import { eq, sql } from 'drizzle-orm';
import { allOf, isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import { violates } from '../db/errors';
import { jobs, timesheets } from '../db/schema';
import { lockJobs } from '../jobs/job-rows';
import { announce } from '../live/announce';
import { loadPunches } from '../timesheets/punch-rows';
import { refreshTimesheets } from '../timesheets/refresh-timesheets';

const unsettled = sql`(${jobs.status} in ('open', 'filled') or exists (select from ${timesheets}
  where ${timesheets.jobId} = ${jobs.id} and ${timesheets.status} = 'pending'))`;

const cannotMove = (job: Job, code: string, outcome: string): Refusal =>
  ruleRefusal(
    code,
    `In its new time zone, the job at ${job.school.name} on ${formatDate(job.date)} would ${outcome}. Change that job first.`,
  );

async function keepWallClockTimes(tx: Transaction, unworked: Job[]): Promise<void> {
  const shifts = unworked
    .map((job) => ({ job, span: spanOf(job, job.school.timeZone) }))
    .sort((a, b) => msBetween(b.job.startsAt, a.job.startsAt));
  const earlier = shifts.filter(({ job, span }) => span.startsAt < job.startsAt);
  const later = shifts.filter(({ job, span }) => span.startsAt > job.startsAt);

  // The job in front goes first, or a morning's would run into the same person's afternoon.
  for (const { job, span } of [...earlier, ...later.reverse()]) {
    if (span.endsAt <= span.startsAt)
      throw cannotMove(job, 'clock_change', 'fall in the hour that the clocks skip');
    try {
      await tx.update(jobs).set(span).where(eq(jobs.id, job.id));
    } catch (error) {
      if (!violates(error, 'jobs_no_double_booking')) throw error;
      throw cannotMove(job, `overlap:${job.date}`, 'overlap another of its substitute’s');
    }
  }
}

/** Brings jobs and flags into line with schools whose new position has just been saved. */
export async function followMoves(tx: Transaction, schoolIds: string[]): Promise<void> {
  const affected = await lockJobs(tx, allOf([isAnyOf(jobs.schoolId, schoolIds), unsettled]));
  const jobIds = affected.map((job) => job.id);
  const punchesOf = await loadPunches(tx, jobIds);
  await keepWallClockTimes(
    tx,
    affected.filter((job) => punchesOf(job.id).length === 0),
  );
  await refreshTimesheets(tx, jobIds);
  await announce(tx, { kind: 'jobs', jobIds });
}
