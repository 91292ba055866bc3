import type { CallOff, SnowDay } from '@earlybell/domain/contract/dispatch';
import type { DispatchJob } from '@earlybell/domain/contract/shapes';
import { cancellableFrom, cancellableStatuses } from '@earlybell/domain/posting-days';
import { eq, inArray } from 'drizzle-orm';
import { dropStaleAlerts, queueAlertsForRest, queueNotices } from '../alerts/queue-alerts';
import { allOf, isAnyOf } from '../db/conditions';
import { jobs } from '../db/schema';
import { recordHistory } from '../jobs/history';
import { lockJobs, type LockedJob } from '../jobs/job-rows';
import { announce } from '../live/announce';
import { refreshTimesheets } from '../timesheets/refresh-timesheets';
import { idsOf, lockPosting, readJob, statusRefusal, type JobChange } from './job-change';

interface Cancellation {
  action: 'cancelled' | 'released';
  reason?: string | null;
  personId?: string | null;
}

/** The substitute's name stays on a cancelled day, so that it stays in their list. */
export async function cancelDays(
  { context, tx, actorId, now }: JobChange,
  days: LockedJob[],
  { action, reason, personId }: Cancellation,
): Promise<void> {
  if (days.length === 0) return;
  const jobIds = idsOf(days);
  const detail = reason || null;
  await tx
    .update(jobs)
    .set({ status: 'cancelled', cancelReason: detail })
    .where(isAnyOf(jobs.id, jobIds));
  await refreshTimesheets(tx, jobIds);
  await recordHistory(tx, jobIds, { action, actorId, personId, detail, at: now });
  await dropStaleAlerts(tx, days, now);
  await queueAlertsForRest(
    context,
    tx,
    days.filter((day) => day.status === 'open'),
  );
  await queueNotices(context, tx, action, days);
  await announce(tx, { kind: 'jobs', jobIds });
}

export async function cancelJob(
  change: JobChange,
  jobId: string,
  { reason, rest }: CallOff,
): Promise<DispatchJob> {
  const { job, days } = await lockPosting(change.tx, jobId);
  if (job.status === 'completed') throw statusRefusal(job);
  await cancelDays(change, cancellableFrom(job, rest ? days : [job]), {
    action: 'cancelled',
    reason,
  });
  return readJob(change.tx, jobId);
}

export async function cancelDate(
  change: JobChange,
  { date, schoolIds, reason }: SnowDay,
): Promise<{ cancelled: number }> {
  const days = await lockJobs(
    change.tx,
    allOf([
      eq(jobs.date, date),
      inArray(jobs.status, cancellableStatuses),
      ...(schoolIds ? [isAnyOf(jobs.schoolId, schoolIds)] : []),
    ]),
  );
  await cancelDays(change, days, { action: 'cancelled', reason });
  return { cancelled: days.length };
}
