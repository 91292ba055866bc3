import type { Job } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { and, eq, gt, notExists, type SQL } from 'drizzle-orm';
import { queueJobAlerts } from '../alerts/queue-alerts';
import type { Context } from '../context';
import { allOf, isAnyOf } from '../db/conditions';
import type { Queryable, Transaction } from '../db/database';
import { jobs, punches, schools, timesheets } from '../db/schema';
import { announce } from '../live/announce';
import { recordHistory } from './history';
import { atItsSchool, jobColumns, lockJobs } from './job-rows';

const stillAhead = (personId: string, now: Instant): SQL =>
  allOf([eq(jobs.acceptedBy, personId), eq(jobs.status, 'filled'), gt(jobs.endsAt, now)]);

/** What deactivating this person would reopen: assignments not yet ended, with no punches. */
export function assignmentsToReopen(db: Queryable, personId: string, now: Instant): Promise<Job[]> {
  const itsPunches = db.select({ id: punches.id }).from(punches).where(eq(punches.jobId, jobs.id));
  return db
    .select(jobColumns)
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .where(and(stillAhead(personId, now), notExists(itsPunches)))
    .orderBy(jobs.startsAt);
}

/** Reopens them, and alerts those who match. The caller holds `lockEmployee` on the person. */
export async function reopenAssignments(
  context: Context,
  tx: Transaction,
  { personId, actorId }: { personId: string; actorId: string },
): Promise<Job[]> {
  const now = context.clock.now();
  // Locked first and read second, so that a punch that was being saved is seen.
  await lockJobs(tx, stillAhead(personId, now));
  const days = await assignmentsToReopen(tx, personId, now);
  if (days.length === 0) return days;

  const jobIds = days.map((day) => day.id);
  await tx.delete(timesheets).where(isAnyOf(timesheets.jobId, jobIds));
  await tx
    .update(jobs)
    .set({ status: 'open', acceptedBy: null, acceptedAt: null, openedAt: now })
    .where(isAnyOf(jobs.id, jobIds));
  await recordHistory(tx, jobIds, { action: 'reopened', actorId, personId, at: now });
  await queueJobAlerts(context, tx, days);
  await announce(tx, { kind: 'jobs', jobIds, formerHolderId: personId });
  return days;
}
