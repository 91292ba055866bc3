import type { HistoryEntry } from '@earlybell/domain/contract/board';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { argument } from '../db/argument';
import { preparedWrite, type Queryable, type Transaction } from '../db/database';
import { employees, jobHistory, jobs } from '../db/schema';
import { nameColumns } from './job-rows';

const insertEntries = preparedWrite(
  'record_history',
  sql`insert into ${jobHistory} (job_id, action, actor_id, person_id, detail, at)
    select unnest(${argument('jobIds', 'uuid[]')}), ${argument('action', 'job_action')},
      ${argument('actorId', 'uuid')}, ${argument('personId', 'uuid')},
      ${argument('detail', 'text')}, ${argument('at', 'timestamptz')}`,
);

/** The same entry on each job. The ids go as one parameter, since a snow day has thousands. */
export async function recordHistory(
  tx: Transaction,
  jobIds: string[],
  entry: Omit<typeof jobHistory.$inferInsert, 'jobId'>,
): Promise<void> {
  await insertEntries(tx).execute({ jobIds, personId: null, detail: null, ...entry });
}

/** The ids of a job and of the released jobs that it descends from. */
export const lineageOf = (jobId: string): SQL => sql`(
  with recursive lineage as (
    select id, replaces_job_id from ${jobs} where id = ${jobId}
    union all
    select earlier.id, earlier.replaces_job_id
    from ${jobs} earlier join lineage on earlier.id = lineage.replaces_job_id)
  select id from lineage)`;

export async function freshCopyId(db: Queryable, releasedJobId: string): Promise<string | null> {
  const [copy] = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(eq(jobs.replacesJobId, releasedJobId));
  return copy?.id ?? null;
}

const actor = alias(employees, 'actor');

export const readHistory = (db: Queryable, jobId: string): Promise<HistoryEntry[]> =>
  db
    .select({
      sequence: jobHistory.sequence,
      action: jobHistory.action,
      actor: { lastName: actor.lastName, firstName: actor.firstName },
      person: nameColumns,
      detail: jobHistory.detail,
      at: jobHistory.at,
    })
    .from(jobHistory)
    .innerJoin(actor, eq(actor.id, jobHistory.actorId))
    .leftJoin(employees, eq(employees.id, jobHistory.personId))
    .where(inArray(jobHistory.jobId, lineageOf(jobId)))
    .orderBy(jobHistory.sequence);
