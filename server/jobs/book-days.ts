import { firstOverlap, overlapRefusal } from '@earlybell/domain/accept';
import { addDays, type CalendarDate } from '@earlybell/domain/calendar-date';
import type { Job } from '@earlybell/domain/contract/shapes';
import { toInstant, type Instant } from '@earlybell/domain/instant';
import { and, gte, not } from 'drizzle-orm';
import { dropStaleAlerts } from '../alerts/queue-alerts';
import { isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import { jobs } from '../db/schema';
import { announce } from '../live/announce';
import { openTimesheets } from '../timesheets/refresh-timesheets';
import { recordHistory } from './history';
import { heldBy } from './job-rows';

/** The first date on which `days`, which are in date order, run into another job of the person's. */
export async function findOverlapDate(
  tx: Transaction,
  personId: string,
  days: Job[],
): Promise<CalendarDate | undefined> {
  const [first] = days;
  if (!first) return undefined;
  // A job lasts a day at most, so older ones are out of reach in any zone.
  const recent = gte(jobs.startsAt, toInstant(addDays(first.date, -2)));
  const others = not(
    isAnyOf(
      jobs.id,
      days.map((day) => day.id),
    ),
  );
  const assignments = await tx
    .select({ startsAt: jobs.startsAt, endsAt: jobs.endsAt })
    .from(jobs)
    .where(and(heldBy(personId), recent, others));
  return firstOverlap(days, assignments)?.date;
}

interface Booking {
  personId: string;
  /** The substitute for an accept, the dispatcher for an assignment. */
  actorId: string;
  now: Instant;
}

/**
 * The one way in which open days become someone's assignments: all of them or none.
 * The caller holds `lockEmployee` on the person and `lockJobs` on the days.
 */
export async function bookDays(
  tx: Transaction,
  days: Job[],
  { personId, actorId, now }: Booking,
): Promise<void> {
  const bySelf = actorId === personId;
  const overlapDate = await findOverlapDate(tx, personId, days);
  if (overlapDate) throw overlapRefusal(overlapDate, bySelf ? 'your' : 'their');

  const jobIds = days.map((day) => day.id);
  await tx
    .update(jobs)
    .set({ status: 'filled', acceptedBy: personId, acceptedAt: now })
    .where(isAnyOf(jobs.id, jobIds));
  await openTimesheets(tx, days);
  await recordHistory(tx, jobIds, {
    action: bySelf ? 'accepted' : 'assigned',
    actorId,
    personId,
    at: now,
  });
  await dropStaleAlerts(tx, days, now);
  await announce(tx, { kind: 'jobs', jobIds });
}
