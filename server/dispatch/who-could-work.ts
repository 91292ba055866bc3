import type { Candidate, Draft } from '@earlybell/domain/contract/board';
import { id, type PageQuery } from '@earlybell/domain/contract/fields';
import { distanceRange } from '@earlybell/domain/contract/preferences';
import type { Page } from '@earlybell/domain/contract/shapes';
import { and, count, eq, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { keyset } from '../db/keyset';
import { employees, jobs, preferences, schools } from '../db/schema';
import { lineageOf } from '../jobs/history';
import { atItsSchool } from '../jobs/job-rows';
import {
  activeSubstitute,
  draftPosting,
  inBandAroundSchool,
  inBoxAroundHome,
  milesFromHome,
  passesFilters,
} from '../jobs/matching';
import { overlapsAssignment } from '../offers/offer-rows';
import { employeeColumns } from '../roster/employee-rows';
import { findBoardJob } from './board';

/** How many substitutes would be offered a job that is still being typed. */
export async function countReach(
  { db }: Context,
  { schoolId, subject, dates }: Draft,
): Promise<{ count: number }> {
  const [reach = { count: 0 }] = await db
    .select({ count: count() })
    .from(schools)
    .innerJoin(preferences, and(inBoxAroundHome(), passesFilters(draftPosting(subject, dates))))
    .innerJoin(employees, activeSubstitute)
    .where(eq(schools.id, schoolId));
  return reach;
}

// Exact distances from three schools would give away the home base.
const roughMiles = sql<number>`round(${milesFromHome} * 10) / 10`;

const miles = sql<number>`miles`;

const nearestFirst = keyset<Candidate>([
  { by: miles, of: (candidate) => candidate.distanceMiles, schema: z.number() },
  { by: preferences.personId, of: (candidate) => candidate.person.id, schema: id },
]);

// Most pages are filled from the nearest of these, and then nobody farther away is looked at.
const SEARCH_MILES = [5, 20, distanceRange.max];

/** `offset 0` keeps them in this order, so that the other conditions stop once the page is full. */
const homesOutwards = (reach: number): SQL => sql`lateral (
  select *, ${roughMiles} ${miles} from ${preferences}
  where ${inBandAroundSchool(reach + 1)} and ${roughMiles} <= ${reach}
  order by ${miles}, ${preferences.personId} offset 0) ${preferences}`;

/** Those who match this one day, are not working then, and were not released from it. */
export async function listCandidates(
  context: Context,
  jobId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Candidate>> {
  const job = await findBoardJob(context, jobId);
  const released = sql`select ${jobs.acceptedBy} from ${jobs}
    where ${jobs.id} in ${lineageOf(jobId)} and ${jobs.acceptedBy} is not null`;

  let rows: Candidate[] = [];
  for (const reach of SEARCH_MILES) {
    rows = await context.db
      .select({ person: employeeColumns, distanceMiles: miles })
      .from(jobs)
      .innerJoin(schools, atItsSchool)
      .crossJoin(homesOutwards(reach))
      .innerJoin(employees, activeSubstitute)
      .where(
        and(
          eq(jobs.id, jobId),
          passesFilters(draftPosting(job.subject, [job.date])),
          not(overlapsAssignment(jobs)),
          sql`${employees.id} not in (${released})`,
          nearestFirst.after(cursor),
        ),
      )
      .orderBy(...nearestFirst.orderBy)
      .limit(limit + 1);
    if (rows.length > limit) break;
  }
  return nearestFirst.page(rows, limit);
}
