import type { DispatchJob } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { notFound, ruleRefusal, type Refusal } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { employees, jobs, schools } from '../db/schema';
import { atItsSchool, dispatchJobColumns, lockJobs, type LockedJob } from '../jobs/job-rows';

/** One dispatcher's action: its transaction, who took it and when. */
export interface JobChange {
  context: Context;
  tx: Transaction;
  actorId: string;
  now: Instant;
}

export const changeJobs = <Result>(
  { context, caller }: { context: Context; caller: { id: string } },
  change: (change: JobChange) => Promise<Result>,
): Promise<Result> =>
  context.db.transaction((tx) =>
    change({ context, tx, actorId: caller.id, now: context.clock.now() }),
  );

export const idsOf = (days: { id: string }[]): string[] => days.map((day) => day.id);

export async function readJob(tx: Transaction, jobId: string): Promise<DispatchJob> {
  const [job] = await tx
    .select(dispatchJobColumns)
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .leftJoin(employees, eq(employees.id, jobs.acceptedBy))
    .where(eq(jobs.id, jobId));
  if (!job) throw notFound('job');
  return job;
}

/** Locks a job and the other days of its posting. */
export async function lockPosting(
  tx: Transaction,
  jobId: string,
): Promise<{ job: LockedJob; days: LockedJob[] }> {
  const { postingId } = await readJob(tx, jobId);
  const days = await lockJobs(tx, eq(jobs.postingId, postingId));
  const job = days.find((day) => day.id === jobId);
  if (!job) throw notFound('job');
  return { job, days };
}

const statusMessages = {
  open: 'Nobody has this job.',
  filled: 'Already filled',
  cancelled: 'This job was cancelled.',
  completed: 'This job is completed. Its hours can be changed on its timesheet.',
};

/** For an action that the job's status rules out. */
export const statusRefusal = ({ status }: LockedJob): Refusal =>
  ruleRefusal(status, statusMessages[status]);
