import type { Job } from '@earlybell/domain/contract/shapes';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { employees, jobs, schools } from '../db/schema';
import { employeeColumns } from '../roster/employee-rows';
import { schoolColumns } from '../schools/school-rows';

/** Selects a `Job` from `jobs` joined to `schools`. */
export const jobColumns = {
  id: jobs.id,
  postingId: jobs.postingId,
  school: schoolColumns,
  subject: jobs.subject,
  grade: jobs.grade,
  date: jobs.date,
  startTime: jobs.startTime,
  endTime: jobs.endTime,
  startsAt: jobs.startsAt,
  endsAt: jobs.endsAt,
  notes: jobs.notes,
  status: jobs.status,
  cancelReason: jobs.cancelReason,
};

/** Selects a `DispatchJob`, with `employees` joined on `jobs.acceptedBy` as well. */
export const dispatchJobColumns = {
  ...jobColumns,
  acceptedBy: employeeColumns,
  acceptedAt: jobs.acceptedAt,
};

// Drizzle takes a left-joined object for absent when its first column is null, as a first name can be.
export const nameColumns = { lastName: employees.lastName, firstName: employees.firstName };

export const atItsSchool = eq(schools.id, jobs.schoolId);

/** The jobs that take up a person's time. A cancelled one keeps their name but frees the time. */
export const heldBy = (personId: string | SQL): SQL =>
  sql`(${jobs.acceptedBy} = ${personId} and ${jobs.status} <> 'cancelled')`;

export interface LockedJob extends Job {
  holderId: string | null;
}

/** Every change to a job, its punches or its timesheet starts here. One order means no deadlock. */
export const lockJobs = (tx: Transaction, where: SQL): Promise<LockedJob[]> =>
  tx
    .select({ ...jobColumns, holderId: jobs.acceptedBy })
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .where(where)
    .orderBy(jobs.date, jobs.id)
    .for('no key update', { of: jobs });
