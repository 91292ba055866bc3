import type { Candidate, Draft } from '@earlybell/domain/contract/board';
import { id, type PageQuery } from '@earlybell/domain/contract/fields';
import type { Page } from '@earlybell/domain/contract/shapes';
import { and, count, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { keyset } from '../db/keyset';
import { employees, jobs, preferences, schools } from '../db/schema';
import { lineageOf } from '../jobs/history';
import { activeSubstitute, draftPosting, milesFromHome, passesFilters } from '../jobs/matching';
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
    .innerJoin(preferences, passesFilters(draftPosting(subject, dates)))
    .innerJoin(employees, activeSubstitute)
    .where(eq(schools.id, schoolId));
  return reach;
}

// Exact distances from three schools would give away the home base.
const roughMiles = sql<number>`round(${milesFromHome} * 10) / 10`;

const nearestFirst = keyset<Candidate>([
  { by: roughMiles, of: (candidate) => candidate.distanceMiles, schema: z.number() },
  { by: employees.id, of: (candidate) => candidate.person.id, schema: id },
]);

/** Those who match this one day, are not working then, and were not released from it. */
export async function listCandidates(
  context: Context,
  jobId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Candidate>> {
  const job = await findBoardJob(context, jobId);
  const working = sql`select ${jobs.acceptedBy} from ${jobs}
    where ${jobs.date} between ${job.date}::date - 1 and ${job.date}::date + 1
      and ${jobs.status} in ('filled', 'completed')
      and ${jobs.startsAt} < ${job.endsAt} and ${jobs.endsAt} > ${job.startsAt}`;
  const released = sql`select ${jobs.acceptedBy} from ${jobs}
    where ${jobs.id} in ${lineageOf(jobId)} and ${jobs.acceptedBy} is not null`;

  const rows = await context.db
    .select({ person: employeeColumns, distanceMiles: roughMiles })
    .from(schools)
    .innerJoin(preferences, passesFilters(draftPosting(job.subject, [job.date])))
    .innerJoin(employees, activeSubstitute)
    .where(
      and(
        eq(schools.id, job.school.id),
        sql`${employees.id} not in (${working} union all ${released})`,
        nearestFirst.after(cursor),
      ),
    )
    .orderBy(...nearestFirst.orderBy)
    .limit(limit + 1);
  return nearestFirst.page(rows, limit);
}
