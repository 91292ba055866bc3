import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Offer } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { jobs, preferences } from '../db/schema';
import { jobColumns } from '../jobs/job-rows';
import { day, fromOpenDays, milesFromHome } from '../jobs/matching';

const held = alias(jobs, 'held');

type PostingColumns = typeof jobColumns & {
  openedAt: typeof jobs.openedAt;
  days: SQL<Offer['days']>;
};

/** The part of an `Offer` that is the same for everyone, from `jobs` and `schools`. */
export const postingColumns = (now: Instant | Placeholder): PostingColumns => ({
  ...jobColumns,
  openedAt: jobs.openedAt,
  days: sql`(select coalesce(json_agg(json_build_object(
    'id', ${day.id}, 'date', ${day.date},
    'startTime', left(${day.startTime}::text, 5), 'endTime', left(${day.endTime}::text, 5)
  ) order by ${day.date}), '[]') ${fromOpenDays(now)})`,
});

interface PersonalColumns {
  distanceMiles: SQL<number>;
  overlapDate: SQL<CalendarDate | null>;
}

/** The rest of an `Offer`, for the owner of the joined row of `preferences`. */
export const personalColumns = (now: Instant | Placeholder): PersonalColumns => ({
  distanceMiles: milesFromHome,
  overlapDate: sql`(select min(${day.date}) ${fromOpenDays(now)} and exists (
    select from ${jobs} ${held}
    where ${held.acceptedBy} = ${preferences.personId} and ${held.status} <> 'cancelled'
      and ${held.startsAt} > ${day.startsAt} - interval '25 hours'
      and ${held.startsAt} < ${day.endsAt} and ${held.endsAt} > ${day.startsAt}))`,
});
