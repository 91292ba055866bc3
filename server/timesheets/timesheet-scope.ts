import type { PeriodSearch } from '@earlybell/domain/contract/timesheets';
import { and, inArray, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions';
import type { Queryable } from '../db/database';
import { employees, jobs, schools, timesheets } from '../db/schema';
import { matchesSearch } from '../db/search';
import { atItsSchool } from '../jobs/job-rows';
import { byItsSubstitute, ofItsJob, within } from './timesheet-filters';

const FEW = 100;

/** The ids that a search finds, or null if they are many. */
async function findFew(
  db: Queryable,
  table: typeof employees | typeof schools,
  search?: string,
): Promise<string[] | null> {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(matchesSearch(table.searchText, search))
    .limit(FEW + 1);
  return rows.length > FEW ? null : rows.map((row) => row.id);
}

/**
 * In the period, and of a substitute or at a school that the search finds. A narrow search starts
 * from what it finds, and a broad one from the timesheets. The planner cannot tell the two apart.
 */
export async function inScope(
  db: Queryable,
  { search, ...period }: Partial<PeriodSearch>,
): Promise<SQL | undefined> {
  const inPeriod = within(timesheets.date, period);
  const matches = or(
    matchesSearch(employees.searchText, search),
    matchesSearch(schools.searchText, search),
  );
  if (!matches) return inPeriod;

  const [personIds, schoolIds] = await Promise.all([
    findFew(db, employees, search),
    findFew(db, schools, search),
  ]);
  if (personIds && schoolIds) {
    const theirs = or(isAnyOf(jobs.acceptedBy, personIds), isAnyOf(jobs.schoolId, schoolIds));
    const theirJobs = db.select({ id: jobs.id }).from(jobs).where(theirs);
    return and(inPeriod, inArray(timesheets.jobId, theirJobs));
  }
  const itMatches = db
    .select({ matches: sql`${matches}` })
    .from(jobs)
    .innerJoin(employees, byItsSubstitute)
    .innerJoin(schools, atItsSchool)
    .where(ofItsJob);
  return and(inPeriod, itMatches);
}
