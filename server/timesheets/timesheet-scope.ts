import type { PeriodSearch } from '@earlybell/domain/contract/timesheets';
import { and, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { employees, jobs, schools, timesheets } from '../db/schema';
import { matchesSearch } from '../db/search';
import { atItsSchool } from '../jobs/job-rows';
import { narrowedBy } from '../jobs/job-search';
import { byItsSubstitute, ofItsJob, within } from './timesheet-filters';

/** In the period, and of a substitute or at a school that the search finds. */
export async function inScope(
  db: Queryable,
  { search = '', ...period }: Partial<PeriodSearch>,
): Promise<SQL | undefined> {
  const inPeriod = within(timesheets.date, period);
  const matches = or(
    matchesSearch(employees.searchText, search),
    matchesSearch(schools.searchText, search),
  );
  if (!matches) return inPeriod;

  const theirs = await narrowedBy(db, search);
  if (theirs) {
    const theirJobs = db
      .select({ date: jobs.date, id: jobs.id })
      .from(jobs)
      .where(and(theirs, within(jobs.date, period)));
    return and(inPeriod, sql`(${timesheets.date}, ${timesheets.jobId}) in ${theirJobs}`);
  }
  const itMatches = db
    .select({ matches: sql`${matches}` })
    .from(jobs)
    .innerJoin(employees, byItsSubstitute)
    .innerJoin(schools, atItsSchool)
    .where(ofItsJob);
  return and(inPeriod, itMatches);
}
