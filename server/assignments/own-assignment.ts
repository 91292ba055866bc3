// An assignment as its own substitute reads it. Anyone else's is not found.
import type { Assignment } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { prepared, type Queryable } from '../db/database';
import { jobs, preferences, schools, timesheets } from '../db/schema';
import { atItsSchool, jobColumns } from '../jobs/job-rows';
import { milesFromHome } from '../jobs/matching';
import { timesheetColumns, toAssignments } from '../timesheets/assignment-rows';

export type AssignmentKey = { personId: string; jobId: string };

/** Rows for `toAssignments`, of the person named by the placeholder `personId`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives it
export const selectOwn = (db: Queryable, where: SQL | undefined) =>
  db
    .select({
      ...jobColumns,
      distanceMiles: milesFromHome,
      cancellationSeen: jobs.cancellationSeen,
      timesheet: timesheetColumns,
    })
    .from(jobs)
    .innerJoin(timesheets, eq(timesheets.jobId, jobs.id))
    .innerJoin(schools, atItsSchool)
    .leftJoin(preferences, eq(preferences.personId, jobs.acceptedBy))
    .where(and(eq(jobs.acceptedBy, sql.placeholder('personId')), where));

const isTheJob = eq(jobs.id, sql.placeholder('jobId'));

const ownRow = prepared((db) => selectOwn(db, isTheJob).prepare('own_assignment'));

// After a wait for the lock, PostgreSQL reads again only the rows that it locks.
const lockedOwnRow = prepared((db) =>
  selectOwn(db, isTheJob)
    .for('no key update', { of: [jobs, timesheets] })
    .prepare('lock_own_assignment'),
);

const readBy =
  (statement: typeof ownRow) =>
  async (db: Queryable, key: AssignmentKey, now: Instant): Promise<Assignment> => {
    const [assignment] = await toAssignments(db, await statement(db).execute(key), now);
    if (!assignment) throw notFound('assignment');
    return assignment;
  };

export const findAssignment = readBy(ownRow);

/** Takes the lock that `lockJobs` takes, in the same round trip as the read. */
export const lockAssignment = readBy(lockedOwnRow);
