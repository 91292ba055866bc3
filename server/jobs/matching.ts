// Who matches a job. The Jobs list, alerts, live updates, the reach count and the explanation of
// missing jobs all join `jobs`, `schools` and `preferences`, and filter by the conditions here.
import type { Filter } from '@earlybell/domain/contract/offers';
import { EARTH_RADIUS_MILES } from '@earlybell/domain/distance';
import type { Instant } from '@earlybell/domain/instant';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { allOf } from '../db/conditions';
import {
  employees,
  freedDates,
  hiddenSchools,
  jobs,
  preferences,
  schools,
  unavailableDates,
} from '../db/schema';

export type Now = Instant | SQLWrapper;

/** `milesBetween` the home base and the school. Null without a home base. */
export const milesFromHome = sql<number>`(${sql.raw(String(2 * EARTH_RADIUS_MILES))} * asin(sqrt(float8smaller(1,
  sin(radians(${schools.lat} - ${preferences.homeLat}) / 2) ^ 2 +
  cos(radians(${preferences.homeLat})) * cos(radians(${schools.lat})) *
  sin(radians(${schools.lng} - ${preferences.homeLng}) / 2) ^ 2))))`;

// Under the true 69.09, to leave room for the circle's bulge in longitude.
const MILES_PER_DEGREE = sql.raw('68::float8');

/** A cheap first cut, true of every school within `miles` and of few others. */
export const inBoxAroundHome = (miles: SQLWrapper = preferences.maxDistanceMiles): SQL => {
  const degrees = sql`(${miles} / ${MILES_PER_DEGREE})`;
  const degreesEastOrWest = sql`(180 - abs(180 - abs(${schools.lng} - ${preferences.homeLng})))`;
  return sql`(${schools.lat} between ${preferences.homeLat} - ${degrees} and ${preferences.homeLat} + ${degrees}
    and ${degreesEastOrWest} * cos(radians(${preferences.homeLat})) <= ${degrees})`;
};

/** The same first cut from the school's side, which only latitude can make. */
export const inBandAroundSchool = (miles: number): SQL => {
  const degrees = sql`(${miles} / ${MILES_PER_DEGREE})`;
  return sql`${preferences.homeLat} between ${schools.lat} - ${degrees} and ${schools.lat} + ${degrees}`;
};

/** Joins `employees` to `preferences`, keeping those who can be offered work. */
export const activeSubstitute = sql`(${employees.id} = ${preferences.personId}
  and ${employees.role} = 'substitute' and ${employees.rosterStatus} = 'active')`;

export const onWeekdayOff = (date: SQLWrapper): SQL =>
  sql`extract(isodow from ${date})::smallint = any(${preferences.weekdaysOff})`;

export const unavailableOn = (date: SQLWrapper): SQL => sql`(
  exists (select from ${unavailableDates}
    where ${unavailableDates.personId} = ${preferences.personId} and ${unavailableDates.date} = ${date})
  or (${onWeekdayOff(date)}
    and not exists (select from ${freedDates}
      where ${freedDates.personId} = ${preferences.personId} and ${freedDates.date} = ${date})))`;

/** A day of the same posting as the row of `jobs`, within `fromOpenDays`. */
export const day = alias(jobs, 'day');

export type JobsTable = typeof jobs | typeof day;

// The status is written out, because a partial index cannot match a parameter.
export const isOpen = (job: JobsTable, now: Now): SQL =>
  sql`(${job.status} = 'open' and ${job.endsAt} > ${now})`;

export const fromOpenDays = (now: Now): SQL =>
  sql`from ${jobs} ${day} where ${day.postingId} = ${jobs.postingId} and ${isOpen(day, now)}`;

/** The first open day stands for its whole posting. */
export const leadsItsPosting = (now: Now): SQL => sql`(${isOpen(jobs, now)}
  and not (${jobs.multiDay} and exists (select ${fromOpenDays(now)} and ${day.date} < ${jobs.date})))`;

/** What the filters need to know of a posting, whether it is saved or still being typed. */
export interface PostingFacts {
  subject: SQLWrapper;
  someDate: (holds: (date: SQLWrapper) => SQL) => SQL;
}

export const savedPosting = (now: Now): PostingFacts => ({
  subject: jobs.subject,
  someDate: (holds) => sql`(${holds(jobs.date)}
    or (${jobs.multiDay} and exists (select ${fromOpenDays(now)} and ${holds(day.date)})))`,
});

export const onSomeOf = (dates: string[], holds: (date: SQLWrapper) => SQL): SQL =>
  sql`exists (select from unnest(${sql.param(dates)}::date[]) given_date where ${holds(sql`given_date`)})`;

export const draftPosting = (subject: string, dates: string[]): PostingFacts => ({
  subject: sql`${subject}`,
  someDate: (holds) => onSomeOf(dates, holds),
});

export const filters = (posting: PostingFacts): Record<Filter, SQL> => ({
  distance: sql`${milesFromHome} <= ${preferences.maxDistanceMiles}`,
  subject: sql`(cardinality(${preferences.subjects}) = 0 or ${posting.subject} = any(${preferences.subjects}))`,
  school: sql`not exists (select from ${hiddenSchools}
    where ${hiddenSchools.personId} = ${preferences.personId} and ${hiddenSchools.schoolId} = ${schools.id})`,
  availability: sql`not ${posting.someDate(unavailableOn)}`,
});

export const passesFilters = (posting: PostingFacts): SQL => allOf(Object.values(filters(posting)));

/** The row of `jobs` is on offer to the owner of the row of `preferences`. */
export const matches = (now: Now): SQL =>
  allOf([leadsItsPosting(now), passesFilters(savedPosting(now))]);
