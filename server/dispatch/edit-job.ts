import { overlapRefusal } from '@earlybell/domain/accept';
import type { JobEdit } from '@earlybell/domain/contract/dispatch';
import type { DispatchJob } from '@earlybell/domain/contract/shapes';
import { formatTimeRange } from '@earlybell/domain/format';
import { checkedSpan } from '@earlybell/domain/posting';
import { ruleRefusal } from '@earlybell/domain/refusal';
import type { Schedule } from '@earlybell/domain/school-time';
import { eq } from 'drizzle-orm';
import { queueNotices } from '../alerts/queue-alerts';
import { jobs, punches } from '../db/schema';
import { findOverlapDate } from '../jobs/book-days';
import { recordHistory } from '../jobs/history';
import type { LockedJob } from '../jobs/job-rows';
import { announce } from '../live/announce';
import { lockEmployee } from '../roster/employee-rows';
import { holdSchool } from '../schools/school-rows';
import { refreshTimesheets } from '../timesheets/refresh-timesheets';
import { lockPosting, readJob, statusRefusal, type JobChange } from './job-change';

async function save(
  { tx, actorId, now }: JobChange,
  jobId: string,
  fields: Partial<typeof jobs.$inferInsert>,
  detail: string,
): Promise<void> {
  await tx.update(jobs).set(fields).where(eq(jobs.id, jobId));
  await recordHistory(tx, [jobId], { action: 'changed', actorId, detail, at: now });
  await announce(tx, { kind: 'jobs', jobIds: [jobId] });
}

async function retime(change: JobChange, job: LockedJob, schedule: Schedule): Promise<void> {
  const { context, tx } = change;
  const times = { ...schedule, ...checkedSpan(schedule, job.school.timeZone) };
  if (job.status === 'cancelled') throw statusRefusal(job);
  if ((await tx.$count(punches, eq(punches.jobId, job.id))) > 0) {
    throw ruleRefusal('punched', 'The times cannot be changed after the first punch.');
  }
  const overlapDate =
    job.holderId && (await findOverlapDate(tx, job.holderId, [{ ...job, ...times }]));
  if (overlapDate) throw overlapRefusal(overlapDate, 'their');

  await save(change, job.id, times, `Now ${formatTimeRange(times)}, was ${formatTimeRange(job)}`);
  await refreshTimesheets(tx, [job.id]);
  await queueNotices(context, tx, 'retimed', [job]);
}

export async function editJob(
  change: JobChange,
  jobId: string,
  edit: JobEdit,
): Promise<DispatchJob> {
  const { tx } = change;
  // The school's and the substitute's locks come before the job's, so it has to be read first.
  const { school, acceptedBy } = await readJob(tx, jobId);
  const holderId = acceptedBy?.id ?? null;
  await holdSchool(tx, school.id);
  if (holderId) await lockEmployee(tx, holderId);
  const { job } = await lockPosting(tx, jobId);

  const { notes = job.notes, startTime = job.startTime, endTime = job.endTime } = edit;
  if (startTime !== job.startTime || endTime !== job.endTime) {
    if (job.holderId !== holderId) {
      throw ruleRefusal('changed', 'This job changed hands just now. Check it and save again.');
    }
    await retime(change, job, { date: job.date, startTime, endTime });
  }
  if (notes !== job.notes) await save(change, jobId, { notes }, 'Notes edited');
  return readJob(tx, jobId);
}
