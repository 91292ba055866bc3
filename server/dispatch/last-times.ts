import type { Schedule } from '@earlybell/domain/school-time';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { jobs } from '../db/schema';

/** The times of the job last posted at a school, which Post Job offers for the next one. */
export async function lastTimesAt(
  { db }: Context,
  schoolId: string,
): Promise<{ times: Omit<Schedule, 'date'> | null }> {
  const [times = null] = await db
    .select({ startTime: jobs.startTime, endTime: jobs.endTime })
    .from(jobs)
    .where(eq(jobs.schoolId, schoolId))
    .orderBy(desc(jobs.openedAt))
    .limit(1);
  return { times };
}
