import { randomUUID } from 'node:crypto';
import type { CallOff } from '@earlybell/domain/contract/dispatch';
import type { DispatchJob } from '@earlybell/domain/contract/shapes';
import { checkedSpan } from '@earlybell/domain/posting';
import { releasableFrom } from '@earlybell/domain/posting-days';
import { queueJobAlerts } from '../alerts/queue-alerts';
import { freshCopyId } from '../jobs/history';
import { insertPosting } from '../jobs/insert-posting';
import { announce } from '../live/announce';
import { holdSchool } from '../schools/school-rows';
import { cancelDays } from './cancel-job';
import { idsOf, lockPosting, readJob, statusRefusal, type JobChange } from './job-change';

/** Cancels and posts a fresh copy, so that no job ever holds two people's punches. */
export async function releaseJob(
  change: JobChange,
  jobId: string,
  { reason, rest }: CallOff,
): Promise<DispatchJob> {
  const { context, tx, actorId, now } = change;
  const { timeZone } = await holdSchool(tx, (await readJob(tx, jobId)).school.id);
  const { job, days } = await lockPosting(tx, jobId);
  const earlierCopyId = await freshCopyId(tx, jobId);
  if (earlierCopyId) return readJob(tx, earlierCopyId);
  if (job.status !== 'filled') throw statusRefusal(job);

  const released = rest ? releasableFrom(job, days) : [job];
  await cancelDays(change, released, { action: 'released', reason, personId: job.holderId });

  const postingId = randomUUID();
  const copies = await insertPosting(
    tx,
    released.map((day) => ({ ...day, ...checkedSpan(day, timeZone), replacesJobId: day.id })),
    { postingId, actorId, now },
  );
  await queueJobAlerts(context, tx, copies);
  await announce(tx, { kind: 'jobs', jobIds: idsOf(copies) });
  return readJob(tx, postingId);
}
