import { channels, type Job, type NoticeKind } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { and, eq, notExists, sql, type SQL } from 'drizzle-orm';
import { channelsSetUp, type Context } from '../context';
import { isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import {
  employees,
  jobs,
  messages,
  preferences,
  pushTokens,
  schools,
  sessions,
} from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import { activeSubstitute, isOpen, matches, milesFromHome } from '../jobs/matching';

const NOTICE_PRIORITY = 0;
const ALERT_PRIORITY = 1;

type PostingDay = Pick<Job, 'id' | 'postingId'>;

const postingIdsOf = (days: PostingDay[]): string[] => days.map((day) => day.postingId);

/** Joins a row, `via`, for each channel that reaches the person. */
function joinChannels(context: Context, emailWanted: SQL): SQL {
  const setUp = channelsSetUp(context);
  return sql`join unnest(${sql.param(channels.filter((channel) => setUp[channel]))}::channel[]) via
    on case via
      when 'email' then ${emailWanted} and ${employees.email} is not null
      when 'sms' then ${preferences.alertSms} and ${employees.phoneE164} is not null
      else ${preferences.alertPush} and exists (
        select from ${pushTokens} join ${sessions} on ${sessions.tokenHash} = ${pushTokens.sessionHash}
        where ${sessions.personId} = ${employees.id})
    end`;
}

/** Queues one alert per posting, person and channel, for all who match and have not had it. */
export async function queueJobAlerts(
  context: Context,
  tx: Transaction,
  days: PostingDay[],
  exceptPersonId: string | null = null,
): Promise<void> {
  const now = context.clock.now();
  await tx.execute(sql`
    insert into ${messages}
      (kind, job_id, person_id, channel, at, not_before, priority, job_starts_at, distance_miles)
    select 'job_alert', ${jobs.postingId}, ${employees.id}, via, ${now}, ${now}, ${ALERT_PRIORITY},
      ${jobs.startsAt}, ${milesFromHome}
    from ${jobs} join ${schools} on ${atItsSchool}
      join ${preferences} on ${matches(now)}
      join ${employees} on ${activeSubstitute}
      ${joinChannels(context, sql`${preferences.alertEmail}`)}
    where ${isAnyOf(jobs.postingId, postingIdsOf(days))}
      and ${employees.id} is distinct from ${exceptPersonId}
    on conflict do nothing`);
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
      ${NOTICE_PRIORITY}, min(${jobs.startsAt}), min(${milesFromHome})
    from ${jobs} join ${schools} on ${atItsSchool}
      join ${employees} on ${employees.id} = ${jobs.acceptedBy}
      left join ${preferences} on ${preferences.personId} = ${employees.id}
      ${joinChannels(context, sql`true`)}
    where ${isAnyOf(
      jobs.id,
      days.map((day) => day.id),
    )}
    group by ${jobs.postingId}, ${employees.id}, via`);
}

/** Drops the unsent alerts of those of the days' postings that have no open day left. */
export async function dropStaleAlerts(
  tx: Transaction,
  days: PostingDay[],
  now: Instant,
): Promise<void> {
  const openDays = tx
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.postingId, messages.jobId), isOpen(jobs, now)));
  await tx
    .delete(messages)
    .where(
      and(
        eq(messages.kind, 'job_alert'),
        eq(messages.status, 'pending'),
        isAnyOf(messages.jobId, postingIdsOf(days)),
        notExists(openDays),
      ),
    );
}
