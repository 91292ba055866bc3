import type { Punch } from '@earlybell/domain/contract/shapes';
import { isAnyOf } from '../db/conditions';
import type { Queryable } from '../db/database';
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

/** Each job's punches, in the order they were made. */
export async function loadPunches(
  db: Queryable,
  jobIds: string[],
): Promise<(jobId: string) => Punch[]> {
  const rows = await db
    .select({ jobId: punches.jobId, punch: punchColumns })
    .from(punches)
    .where(isAnyOf(punches.jobId, jobIds))
    .orderBy(punches.at, punches.sequence);
  const byJob = new Map(jobIds.map((jobId): [string, Punch[]] => [jobId, []]));
  for (const { jobId, punch } of rows) byJob.get(jobId)?.push(punch);
  return (jobId) => byJob.get(jobId) ?? [];
}
