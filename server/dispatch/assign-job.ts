import type { Assignee } from '@earlybell/domain/contract/dispatch';
import type { DispatchJob, Employee, Job } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import { checkInReach } from '@earlybell/domain/posting';
import { assignableWith } from '@earlybell/domain/posting-days';
import { notFound, ruleRefusal } from '@earlybell/domain/refusal';
import { dateAt } from '@earlybell/domain/school-time';
import { queueAlertsForRest, queueNotices } from '../alerts/queue-alerts';
import { freeDates } from '../availability/free-dates';
import type { Transaction } from '../db/database';
import { employees } from '../db/schema';
import { bookDays } from '../jobs/book-days';
import { hasEmployeeId, lockEmployee } from '../roster/employee-rows';
import { lockPosting, readJob, statusRefusal, type JobChange } from './job-change';

/** Any active substitute can be given a job, registered or not. */
export async function lockAssignee(tx: Transaction, employeeId: string): Promise<Employee> {
  const [entry] = await tx
    .select({ id: employees.id })
    .from(employees)
    .where(hasEmployeeId(employeeId));
  if (!entry) throw notFound('employee');
  const person = await lockEmployee(tx, entry.id);
  if (person.role !== 'substitute' || person.rosterStatus !== 'active') {
    throw ruleRefusal('not_active', `${formatName(person)} is not an active substitute.`);
  }
  return person;
}

export async function assignDays(
  { context, tx, actorId, now }: JobChange,
  days: Job[],
  personId: string,
): Promise<void> {
  await bookDays(tx, days, { personId, actorId, now });
  await freeDates(
    tx,
    personId,
    days.map((day) => day.date),
  );
  await queueNotices(context, tx, 'assigned', days);
}

export async function assignJob(
  change: JobChange,
  jobId: string,
  { employeeId, allDays }: Assignee,
): Promise<DispatchJob> {
  const { tx, now } = change;
  const person = await lockAssignee(tx, employeeId);
  const { job, days } = await lockPosting(tx, jobId);
  const repeated = job.holderId === person.id && job.status !== 'cancelled';
  if (repeated) return readJob(tx, jobId);
  if (job.status !== 'open') throw statusRefusal(job);
  checkInReach(job.date, dateAt(now, job.school.timeZone));

  await assignDays(change, allDays ? assignableWith(job, days, now) : [job], person.id);
  if (days.length > 1) await queueAlertsForRest(change.context, tx, [job]);
  return readJob(tx, jobId);
}
