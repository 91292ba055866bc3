import { id, instant, type PageQuery } from '@earlybell/domain/contract/fields';
import type { Offer, Page } from '@earlybell/domain/contract/shapes';
import { toInstant } from '@earlybell/domain/instant';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { argument } from '../db/argument';
import { allOf } from '../db/conditions';
import { prepared } from '../db/database';
import { asJson, pageAsJson, type JsonText } from '../db/json';
import { keyset } from '../db/keyset';
import { jobs, preferences, schools } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import {
  filters,
  inBoxAroundHome,
  leadsItsPosting,
  milesFromHome,
  savedPosting,
} from '../jobs/matching';
import { personalColumns, postingColumns } from './offer-rows';

const distanceMiles = sql<number>`miles`;

const nearestFirst = keyset<{ json: JsonText<Offer & { distanceMiles: number }> }>([
  { by: distanceMiles, of: ({ json }) => json.parse().distanceMiles, schema: z.number() },
  { by: jobs.startsAt, of: ({ json }) => json.parse().startsAt, schema: instant },
  { by: jobs.id, of: ({ json }) => json.parse().id, schema: id },
]);

const BEFORE_THE_FIRST = [-1, toInstant(0), null];

const now = argument('now', 'timestamptz');
const afterMiles = argument('miles', 'float8');
const { availability, ...otherFilters } = filters(savedPosting(now));

export const isListed = allOf([
  leadsItsPosting(now),
  ...Object.values(otherFilters),
  sql`(${availability}) <> ${argument('onUnavailableDates', 'boolean')}`,
]);

const offer = asJson({
  ...postingColumns(now),
  ...personalColumns(now),
  distanceMiles,
});

type ListOffers = (
  context: Context,
  personId: string,
  query: PageQuery & { onUnavailableDates: boolean },
) => Promise<JsonText<Page<Offer>>>;

/** Pages through `listed`, which selects each job that `isListed`, with its `miles`. */
export function offerLister(statementName: string, listed: SQL): ListOffers {
  const pageOfJobs = sql`lateral (
    select * from (${listed}) listed
    where (miles, starts_at, id) >
      (${afterMiles}, ${argument('startsAt', 'timestamptz')}, ${argument('jobId', 'uuid')})
    order by miles, starts_at, id
    limit ${argument('rows', 'int')}) ${jobs}`;

  const offersPage = prepared((db) =>
    db
      .select({ json: offer })
      .from(preferences)
      .crossJoin(pageOfJobs)
      .innerJoin(schools, atItsSchool)
      .where(eq(preferences.personId, sql.placeholder('personId')))
      .orderBy(...nearestFirst.orderBy)
      .prepare(statementName),
  );

  return async ({ db, clock }, personId, { cursor, limit, onUnavailableDates }) => {
    const [miles, startsAt, jobId] = cursor ? nearestFirst.read(cursor) : BEFORE_THE_FIRST;
    const offers = await offersPage(db).execute({
      personId,
      now: clock.now(),
      onUnavailableDates,
      miles,
      startsAt,
      jobId,
      rows: limit + 1,
    });
    return pageAsJson(nearestFirst.page(offers, limit));
  };
}

// Each `offset 0` keeps the planner from merging that subquery into one big join.
const schoolsOutwards = sql`
  select ${schools.id}, ${schools.lat}, ${schools.lng}, ${milesFromHome} miles
  from ${schools} where ${inBoxAroundHome()}
  order by miles offset 0`;

const offersAtSchool = sql`
  select * from ${jobs}
  where miles >= ${afterMiles} and ${atItsSchool} and ${isListed}
  offset 0`;

/** Visits schools from the nearest outwards, and stops once the page is full. */
export const listOffers = offerLister(
  'offers_page',
  sql`select miles, offered.*
    from (${schoolsOutwards}) ${schools} cross join lateral (${offersAtSchool}) offered`,
);
