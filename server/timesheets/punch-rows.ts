import type { Punch } from '@earlybell/domain/contract/shapes';
import { isAnyIdIn } from '../db/argument';
import { prepared, type Queryable } from '../db/database';
import { punches } from '../db/schema';

const punchColumns = {
  id: punches.id,
  type: punches.type,
  at: punches.at,
  lat: punches.lat,
  lng: punches.lng,
  source: punches.source,
  editReason: punches.editReason,
  counted: punches.counted,
  receivedAt: punches.receivedAt,
  arrivedAfterEdit: punches.arrivedAfterEdit,
};

const punchesOfJobs = prepared((db) =>
  db
    .select({ jobId: punches.jobId, punch: punchColumns })
    .from(punches)
    .where(isAnyIdIn(punches.jobId, 'jobIds'))
    .orderBy(punches.at, punches.sequence)
    .prepare('punches_of_jobs'),
);

/** Each job's punches, in the order they were made. */
export async function loadPunches(
  db: Queryable,
  jobIds: string[],
): Promise<(jobId: string) => Punch[]> {
  const rows = await punchesOfJobs(db).execute({ jobIds });
  const byJob = new Map(jobIds.map((jobId): [string, Punch[]] => [jobId, []]));
  for (const { jobId, punch } of rows) byJob.get(jobId)?.push(punch);
  return (jobId) => byJob.get(jobId) ?? [];
}
