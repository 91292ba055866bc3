// What the outbox knows about a row of `jobs`, for other queries to select or filter by.
import type { Outcome } from '@earlybell/domain/contract/alerts';
import type { NoticeKind } from '@earlybell/domain/contract/shapes';
import { sql, type SQL } from 'drizzle-orm';
import { jobs, messages } from '../db/schema';
import { day } from '../jobs/matching';

// Kinds and statuses are written out, because a partial index cannot match a parameter.
export const isJobAlert = sql`${messages.kind} = 'job_alert'`;
export const isNotice = sql`${messages.kind} <> 'job_alert'`;
export const isPending = sql`${messages.status} = 'pending'`;
export const isClaimed = sql`${messages.status} = 'claimed'`;

/** Naming both cases lets the planner use the index that each has. */
export const anyMessageTo = (personId: string): SQL =>
  sql`(${messages.personId} = ${personId} and (${isPending} or ${messages.status} <> 'pending'))`;

export const messageOutcome = sql<Outcome>`case ${messages.status}
  when 'sent' then 'sent' when 'failed' then 'failed' else 'waiting' end`;

export const alertOfJob = sql`(${isJobAlert} and ${messages.jobId} = ${jobs.postingId})`;

export const noticeOfJob = sql`(${isNotice} and ${jobs.date} = any(${messages.dates})
  and ${messages.jobId} = any(array(
    select ${day.id} from ${jobs} ${day} where ${day.postingId} = ${jobs.postingId})))`;

/** How many people at least one alert for the job's posting went out to. */
export const peopleAlerted = sql<number>`(select count(distinct ${messages.personId})::int
  from ${messages} where ${alertOfJob} and ${messages.status} = 'sent')`;

/**
 * Whether the job's substitute was told: `sent` on some channel, else `waiting` on some,
 * else `failed`, which includes having no channel at all.
 */
export const noticeOutcome = (kind: NoticeKind): SQL<Outcome> => sql`(
  select case
    when bool_or(${messages.status} = 'sent') then 'sent'
    when bool_or(${messages.status} <> 'failed') then 'waiting'
    else 'failed' end
  from ${messages}
  where ${noticeOfJob} and ${messages.kind} = ${kind} and ${messages.personId} = ${jobs.acceptedBy})`;
