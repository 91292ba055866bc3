import { randomUUID } from 'node:crypto';
import type { Job } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { jobs } from '../db/schema';
import { lockJobs, type LockedJob } from './job-rows';

type NewDay = Omit<Job, 'id' | 'postingId' | 'status' | 'cancelReason'> & {
  replacesJobId?: string;
};

/** Saves the days, which are in date order, as one open posting. The first takes the posting's id. */
export async function insertPosting(
  tx: Transaction,
  days: NewDay[],
  { postingId, actorId, now }: { postingId: string; actorId: string; now: Instant },
): Promise<LockedJob[]> {
  await tx.insert(jobs).values(
    days.map(({ school, ...day }, index) => ({
      ...day,
      id: index === 0 ? postingId : randomUUID(),
      postingId,
      multiDay: days.length > 1,
      schoolId: school.id,
      status: 'open' as const,
      createdBy: actorId,
      openedAt: now,
    })),
  );
  return lockJobs(tx, eq(jobs.postingId, postingId));
}
