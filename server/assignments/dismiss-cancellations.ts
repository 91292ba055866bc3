import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { allOf, isAnyOf } from '../db/conditions';
import { jobs } from '../db/schema';
import { lockJobs } from '../jobs/job-rows';

/** Passes over any job that is not the person's, or is not cancelled. */
export const dismissCancellations = (
  { db }: Context,
  personId: string,
  jobIds: string[],
): Promise<void> =>
  db.transaction(async (tx) => {
    const ownAndCancelled = allOf([
      isAnyOf(jobs.id, jobIds),
      eq(jobs.acceptedBy, personId),
      eq(jobs.status, 'cancelled'),
    ]);
    await lockJobs(tx, ownAndCancelled);
    await tx.update(jobs).set({ cancellationSeen: true }).where(ownAndCancelled);
  });
