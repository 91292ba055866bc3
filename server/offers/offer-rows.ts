import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { asJson } from '../db/json';
import { jobs, preferences } from '../db/schema';
import { jobColumns } from '../jobs/job-rows';
import { day, fromOpenDays, milesFromHome, type JobsTable, type Now } from '../jobs/matching';

const held = alias(jobs, 'held');

/** The job runs into an assignment of the owner of the joined row of `preferences`. */
export const overlapsAssignment = (job: JobsTable): SQL<boolean> => sql`exists (
  select from ${jobs} ${held}
  where ${held.acceptedBy} = ${preferences.personId} and ${held.status} <> 'cancelled'
    and ${held.startsAt} > ${job.startsAt} - interval '25 hours'
    and ${held.startsAt} < ${job.endsAt} and ${held.endsAt} > ${job.startsAt})`;

const dayJson = ({ id, date, startTime, endTime }: JobsTable): SQL =>
  sql`${asJson({ id, date, startTime, endTime })}::json`;

type PostingColumns = typeof jobColumns & {
  openedAt: typeof jobs.openedAt;
  days: SQL<Offer['days']>;
};

/** The part of an `Offer` that is the same for everyone, from `jobs` and `schools`. */
export const postingColumns = (now: Now): PostingColumns => ({
  ...jobColumns,
  openedAt: jobs.openedAt,
  days: sql`case when ${jobs.multiDay}
    then (select coalesce(json_agg(${dayJson(day)} order by ${day.date}), '[]') ${fromOpenDays(now)})
    else json_build_array(${dayJson(jobs)}) end`,
});

interface PersonalColumns {
  distanceMiles: SQL<number>;
  overlapDate: SQL<CalendarDate | null>;
}

/** The rest of an `Offer`, for the owner of the joined row of `preferences`. */
export const personalColumns = (now: Now): PersonalColumns => ({
  distanceMiles: milesFromHome,
  overlapDate: sql`case when ${jobs.multiDay}
    then (select min(${day.date}) ${fromOpenDays(now)} and ${overlapsAssignment(day)})
    when ${overlapsAssignment(jobs)} then ${jobs.date} end`,
});
