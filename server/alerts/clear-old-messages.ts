import { addMinutes, MINUTES_PER_DAY } from '@earlybell/domain/instant';
import { and, eq, gte, lt, notExists } from 'drizzle-orm';
import type { Context } from '../context';
import { jobs, messages } from '../db/schema';

const KEPT_DAYS = 90;

/** A posting that could still reopen keeps its rows, since they are what stops a second alert. */
export async function clearOldMessages({ db, clock }: Context): Promise<void> {
  const cutoff = addMinutes(clock.now(), -KEPT_DAYS * MINUTES_PER_DAY);
  const laterDays = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.postingId, messages.jobId), gte(jobs.endsAt, cutoff)));
  await db
    .delete(messages)
    .where(and(lt(messages.at, cutoff), lt(messages.jobStartsAt, cutoff), notExists(laterDays)));
}
