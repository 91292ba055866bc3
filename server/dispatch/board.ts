import type { Attention, BoardJob, BoardQuery, JobRecord } from '@earlybell/domain/contract/board';
import * as fields from '@earlybell/domain/contract/fields';
import { jobStatuses, type Page } from '@earlybell/domain/contract/shapes';
import { addMinutes, type Instant } from '@earlybell/domain/instant';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { peopleAlerted } from '../alerts/message-facts';
import type { Context } from '../context';
import { keyset } from '../db/keyset';
import { employees, jobs, schools, timesheets } from '../db/schema';
import { matchesSearch, wordsOfSearch } from '../db/search';
import { freshCopyId, readHistory } from '../jobs/history';
import { atItsSchool, dispatchJobColumns, nameColumns } from '../jobs/job-rows';
import { narrowedBy } from '../jobs/job-search';

const STARTING_SOON_MINUTES = 60;
const ARRIVAL_GRACE_MINUTES = 10;

/** Why a row of `jobs`, left-joined to `timesheets`, needs dispatch now, if it does. */
export const attentionAt = (now: Instant): SQL<Attention | null> => sql`case
  when ${jobs.endsAt} <= ${now} then null
  when ${jobs.status} = 'open' and ${jobs.startsAt} <= ${addMinutes(now, STARTING_SOON_MINUTES)}
    then 'starting_soon'
  when ${jobs.status} = 'filled' and ${timesheets.firstInAt} is null
    and ${jobs.startsAt} <= ${addMinutes(now, -ARRIVAL_GRACE_MINUTES)} then 'not_arrived'
  end`;

const boardOrder = keyset<BoardJob>([
  { by: jobs.date, of: (job) => job.date, schema: fields.date },
  { by: jobs.status, of: (job) => job.status, schema: z.enum(jobStatuses) },
  { by: jobs.startsAt, of: (job) => job.startsAt, schema: fields.instant },
  { by: jobs.id, of: (job) => job.id, schema: fields.id },
]);

export async function boardPage(
  { db, clock }: Context,
  where: SQL | undefined,
  { cursor, limit }: fields.PageQuery,
): Promise<Page<BoardJob>> {
  const rows = await db
    .select({
      ...dispatchJobColumns,
      multiDay: jobs.multiDay,
      attention: attentionAt(clock.now()),
      alerted: sql<number | null>`case when ${jobs.status} = 'open' then ${peopleAlerted} end`,
      firstInAt: timesheets.firstInAt,
    })
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .leftJoin(employees, eq(employees.id, jobs.acceptedBy))
    .leftJoin(timesheets, eq(timesheets.jobId, jobs.id))
    .where(and(where, boardOrder.after(cursor)))
    .orderBy(...boardOrder.orderBy)
    .limit(limit + 1);
  return boardOrder.page(rows, limit);
}

/** Each word is in the school's name or the substitute's. The longest is likeliest to be rare. */
async function foundBy({ db }: Context, search?: string): Promise<SQL | undefined> {
  const names = sql`concat_ws(' ', ${schools.searchText}, ${employees.searchText})`;
  const [longest, ...others] = wordsOfSearch(search).sort((a, b) => b.length - a.length);
  const narrowed = longest && (await narrowedBy(db, longest));
  return narrowed
    ? and(narrowed, matchesSearch(names, others.join(' ')))
    : matchesSearch(names, search);
}

export const listJobs = async (
  context: Context,
  { date, status, attention, search, ...page }: BoardQuery,
): Promise<Page<BoardJob>> =>
  boardPage(
    context,
    and(
      date ? eq(jobs.date, date) : undefined,
      status && eq(jobs.status, status),
      attention && eq(attentionAt(context.clock.now()), attention),
      await foundBy(context, search),
    ),
    page,
  );

export async function findBoardJob(context: Context, jobId: string): Promise<BoardJob> {
  const [job] = (await boardPage(context, eq(jobs.id, jobId), { limit: 1 })).items;
  if (!job) throw notFound('job');
  return job;
}

export async function readJobRecord(context: Context, jobId: string): Promise<JobRecord> {
  const { db } = context;
  const job = await findBoardJob(context, jobId);
  const [days, history, replacedById] = await Promise.all([
    db
      .select({
        id: jobs.id,
        date: jobs.date,
        status: jobs.status,
        endsAt: jobs.endsAt,
        holderId: jobs.acceptedBy,
        holder: nameColumns,
      })
      .from(jobs)
      .leftJoin(employees, eq(employees.id, jobs.acceptedBy))
      .where(eq(jobs.postingId, job.postingId))
      .orderBy(jobs.date),
    readHistory(db, jobId),
    freshCopyId(db, jobId),
  ]);
  return { ...job, days, history, replacedById };
}
