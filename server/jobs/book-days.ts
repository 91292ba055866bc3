import { firstOverlap, overlapRefusal } from '@earlybell/domain/accept';
import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Job } from '@earlybell/domain/contract/shapes';
import { addMinutes, type Instant } from '@earlybell/domain/instant';
import { and, gte, not } from 'drizzle-orm';
import { dropStaleAlerts } from '../alerts/queue-alerts';
import { argument, isAnyIdIn } from '../db/argument';
import { prepared, type Transaction } from '../db/database';
import { jobs } from '../db/schema';
import { announce } from '../live/announce';
import { openTimesheets } from '../timesheets/refresh-timesheets';
import { recordHistory } from './history';
import { heldBy } from './job-rows';

// A job ends on the day it starts, and the longest day has 25 hours.
const LONGEST_JOB_MINUTES = 25 * 60;

const isGiven = isAnyIdIn(jobs.id, 'jobIds');

const otherAssignments = prepared((db) =>
  db
    .select({ startsAt: jobs.startsAt, endsAt: jobs.endsAt })
    .from(jobs)
    .where(
      and(
        heldBy(argument('personId', 'uuid')),
        gte(jobs.startsAt, argument('since', 'timestamptz')),
        not(isGiven),
      ),
    )
    .prepare('other_assignments'),
);

const fillJobs = prepared((db) =>
  db
    .update(jobs)
    .set({
      status: 'filled',
      acceptedBy: argument('personId', 'uuid'),
      acceptedAt: argument('now', 'timestamptz'),
    })
    .where(isGiven)
    .prepare('fill_jobs'),
);

/** The first date on which `days`, which are in date order, run into another job of the person's. */
export async function findOverlapDate(
  tx: Transaction,
  personId: string,
  days: Job[],
): Promise<CalendarDate | undefined> {
  const [first] = days;
  if (!first) return undefined;
  const assignments = await otherAssignments(tx).execute({
    personId,
    since: addMinutes(first.startsAt, -LONGEST_JOB_MINUTES),
    jobIds: days.map((day) => day.id),
  });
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
  await fillJobs(tx).execute({ jobIds, personId, now });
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
