import { channels, type Job, type NoticeKind } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { and, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { channelsSetUp, type Context } from '../context';
import { argument, isAnyIdIn } from '../db/argument';
import { isAmong, isAnyOf } from '../db/conditions';
import { prepared, type Queryable, type Transaction } from '../db/database';
import { employees, jobs, messages, preferences, schools } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import {
  activeSubstitute,
  inBoxAroundHome,
  isOpen,
  matches,
  milesFromHome,
  onSomeOf,
  unavailableOn,
} from '../jobs/matching';
import { isJobAlert, isPending } from './message-facts';
import { afterQuietHours, takesAlertsBy, takesNoticesBy } from './reachable';

export const priorities = { notice: 0, alert: 1 } as const;

export const SEND_TASK = 'send';

type PostingDay = Pick<Job, 'id' | 'postingId'>;

const postingIdsOf = (days: Pick<Job, 'postingId'>[]): string[] => days.map((day) => day.postingId);

const via = sql`via`;
const released = alias(jobs, 'released');

/** A row, `via`, for each channel that the server has. */
function eachChannel(context: Context): SQL {
  const setUp = channelsSetUp(context);
  return sql`unnest(${sql.param(channels.filter((channel) => setUp[channel]))}::channel[]) ${via}`;
}

/** `offset 0` makes this cheap cut come before anyone's availability is looked up. */
const homesNearSchool = (among: SQL): SQL => sql`lateral (
  select * from ${preferences} where ${among} and ${inBoxAroundHome()} offset 0) ${preferences}`;

// Due since the epoch, so that no clock can find it early. A job key would make publishers queue.
async function wakeOutbox(tx: Transaction): Promise<void> {
  await tx.execute(sql`select from graphile_worker.add_job(${SEND_TASK}, run_at => 'epoch')`);
}

/** Alerts those who match, once per posting and channel, but not the person released from it. */
export async function queueJobAlerts(
  context: Context,
  tx: Transaction,
  days: PostingDay[],
  { justPosted = false, among = sql`true` } = {},
): Promise<void> {
  const now = context.clock.now();
  // Publish waits for this. Rows go in faster in their sending order, and with no look for repeats.
  await tx.execute(sql`
    insert into ${messages}
      (kind, job_id, person_id, channel, at, not_before, priority, job_starts_at, distance_miles)
    select 'job_alert', ${jobs.postingId}, ${employees.id}, via, ${now},
      ${afterQuietHours(via, now)}, ${priorities.alert}, ${jobs.startsAt}, ${milesFromHome}
    from ${jobs} join ${schools} on ${atItsSchool}
      left join ${jobs} ${released} on ${released.id} = ${jobs.replacesJobId}
      join ${homesNearSchool(among)} on ${matches(now)}
      join ${employees} on ${activeSubstitute}
      join ${eachChannel(context)} on ${takesAlertsBy(via)}
    where ${isAnyOf(jobs.postingId, postingIdsOf(days))}
      and ${employees.id} is distinct from ${released.acceptedBy}
    order by ${milesFromHome}
    ${sql`on conflict do nothing`.if(!justPosted)}`);
  await wakeOutbox(tx);
}

/** When postings lose these open days, the rest may suit those who were away on them. */
export async function queueAlertsForRest(
  context: Context,
  tx: Transaction,
  lost: Job[],
): Promise<void> {
  const dates = [...new Set(lost.map((day) => day.date))];
  const away = tx
    .select({ id: preferences.personId })
    .from(preferences)
    .where(onSomeOf(dates, unavailableOn));
  await queueJobAlerts(context, tx, lost, { among: isAmong(preferences.personId, away) });
}

/** Tells whoever is named on these days what dispatch did, in one notice per posting. */
export async function queueNotices(
  context: Context,
  tx: Transaction,
  kind: NoticeKind,
  days: PostingDay[],
): Promise<void> {
  const now = context.clock.now();
  await tx.execute(sql`
    insert into ${messages}
      (kind, job_id, dates, person_id, channel, at, not_before, priority, job_starts_at, distance_miles)
    select ${kind}, (array_agg(${jobs.id} order by ${jobs.date}))[1],
      array_agg(${jobs.date} order by ${jobs.date}), ${employees.id}, via, ${now}, ${now},
      ${priorities.notice}, min(${jobs.startsAt}), min(${milesFromHome})
    from ${jobs} join ${schools} on ${atItsSchool}
      join ${employees} on ${employees.id} = ${jobs.acceptedBy}
      left join ${preferences} on ${preferences.personId} = ${employees.id}
      join ${eachChannel(context)} on ${takesNoticesBy(via)}
    where ${isAnyOf(
      jobs.id,
      days.map((day) => day.id),
    )}
    group by ${jobs.postingId}, ${employees.id}, via`);
  await wakeOutbox(tx);
}

const deleteStaleAlerts = prepared((db) => {
  const gone = db
    .select({ id: jobs.postingId })
    .from(jobs)
    .where(isAnyIdIn(jobs.postingId, 'postingIds'))
    .groupBy(jobs.postingId)
    .having(sql`not bool_or(${isOpen(jobs, argument('now', 'timestamptz'))})`);
  // Accept never waits for a sender, which checks the job again for the rows that it holds.
  const unsent = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(isJobAlert, isPending, isAmong(messages.jobId, gone)))
    .for('update', { skipLocked: true });
  return db.delete(messages).where(isAmong(messages.id, unsent)).prepare('drop_stale_alerts');
});

/** Drops the unsent alerts of those of the days' postings that have no open day left. */
export async function dropStaleAlerts(
  db: Queryable,
  days: Pick<Job, 'postingId'>[],
  now: Instant,
): Promise<void> {
  await deleteStaleAlerts(db).execute({ postingIds: postingIdsOf(days), now });
}
