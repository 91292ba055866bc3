import type { NewJob } from '@earlybell/domain/contract/dispatch';
import type { DispatchJob } from '@earlybell/domain/contract/shapes';
import { checkCanBeOpen, checkedSpan, checkInReach } from '@earlybell/domain/posting';
import { ruleRefusal } from '@earlybell/domain/refusal';
import { dateAt } from '@earlybell/domain/school-time';
import { eq, sql } from 'drizzle-orm';
import { queueJobAlerts } from '../alerts/queue-alerts';
import type { Transaction } from '../db/database';
import { jobs } from '../db/schema';
import { recordHistory } from '../jobs/history';
import { insertPosting } from '../jobs/insert-posting';
import { announce } from '../live/announce';
import { holdSchool } from '../schools/school-rows';
import { assignDays, lockAssignee } from './assign-job';
import { idsOf, readJob, type JobChange } from './job-change';

async function alreadyPosted(tx: Transaction, jobId: string): Promise<boolean> {
  // There is no row to lock yet, so a repeat that arrives at the same moment waits on the id.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${jobId}, 0))`);
  return (await tx.$count(jobs, eq(jobs.id, jobId))) > 0;
}

export async function postJob(
  change: JobChange,
  { id, schoolId, moreDates, assignTo, notes, ...fields }: NewJob,
): Promise<DispatchJob> {
  const { context, tx, actorId, now } = change;
  if (await alreadyPosted(tx, id)) return readJob(tx, id);

  const school = await holdSchool(tx, schoolId);
  if (school.retired) throw ruleRefusal('retired', `${school.name} is retired, and takes no jobs.`);
  const dates = [...new Set([fields.date, ...(moreDates ?? [])])].sort();
  const planned = dates.map((date) => {
    const day = { ...fields, date, ...checkedSpan({ ...fields, date }, school.timeZone) };
    checkInReach(date, dateAt(now, school.timeZone));
    if (!assignTo) checkCanBeOpen(day, now);
    return { ...day, school, notes: notes ?? '' };
  });

  const assignee = assignTo && (await lockAssignee(tx, assignTo));
  const days = await insertPosting(tx, planned, { postingId: id, actorId, now });
  await recordHistory(tx, idsOf(days), { action: 'posted', actorId, at: now });
  if (assignee) {
    await assignDays(change, days, assignee.id);
  } else {
    await queueJobAlerts(context, tx, days, { justPosted: true });
    await announce(tx, { kind: 'jobs', jobIds: idsOf(days) });
  }
  return readJob(tx, id);
}
