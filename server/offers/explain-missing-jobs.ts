import type { Filter, MissingJobs } from '@earlybell/domain/contract/offers';
import { distanceRange } from '@earlybell/domain/contract/preferences';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { countWhere } from '../db/aggregates';
import { argument } from '../db/argument';
import { allOf } from '../db/conditions';
import { prepared } from '../db/database';
import { jobs, preferences, schools } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import {
  filters,
  inBoxAroundHome,
  leadsItsPosting,
  milesFromHome,
  savedPosting,
} from '../jobs/matching';
import { storedPreferences } from '../preferences/read-preferences';

const ROUND_DISTANCES = [5, 10, 15, 25, 35, 50, distanceRange.max];

const now = argument('now', 'timestamptz');
const reach = argument('miles', 'int');
const conditions = Object.entries(filters(savedPosting(now)));

// A column for each filter. `offset 0` has each one judged once, and not again for every count.
const postingsInReach = sql`lateral (
  select ${sql.join(
    conditions.map(([name, passes]) => sql`${passes} as ${sql.identifier(name)}`),
    sql`, `,
  )}
  from ${schools} join ${jobs} on ${atItsSchool} and ${leadsItsPosting(now)}
  where ${inBoxAroundHome(reach)} and ${milesFromHome} <= ${reach}
  offset 0) passes`;

/** Counts the postings that fail this filter and no other, or that fail none. */
const countFailing = (filter?: Filter): SQL<number> =>
  countWhere(allOf(conditions.map(([name]) => sql.raw(`passes.${name} is ${name !== filter}`))));

const countsInReach = prepared((db) =>
  db
    .select({
      listed: countFailing(),
      distance: countFailing('distance'),
      subject: countFailing('subject'),
      school: countFailing('school'),
      availability: countFailing('availability'),
    })
    .from(preferences)
    .crossJoin(postingsInReach)
    .where(eq(preferences.personId, sql.placeholder('personId')))
    .prepare('missing_jobs'),
);

const NONE = { listed: 0, distance: 0, subject: 0, school: 0, availability: 0 };

/** Answers "Why am I not seeing jobs?". Dispatch reads it too, so it holds nothing of the home base. */
export async function explainMissingJobs(
  { db, clock }: Context,
  personId: string,
): Promise<MissingJobs> {
  const { subjects, maxDistanceMiles, homeLat } = await storedPreferences(db, personId);

  async function explainWithin(miles: number): Promise<MissingJobs> {
    const [counts = NONE] = await countsInReach(db).execute({ personId, miles, now: clock.now() });
    const { listed, ...hiddenBy } = counts;
    const hasHomeBase = homeLat !== null;
    return { hasHomeBase, subjects, maxDistanceMiles, widerMiles: miles, listed, hiddenBy };
  }

  let nearest: MissingJobs | undefined;
  for (const miles of ROUND_DISTANCES.filter((distance) => distance > maxDistanceMiles)) {
    const explanation = await explainWithin(miles);
    if (explanation.hiddenBy.distance > 0) return explanation;
    nearest ??= explanation;
  }
  return nearest ?? explainWithin(maxDistanceMiles);
}
