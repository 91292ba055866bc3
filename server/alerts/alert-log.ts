import type { AlertSummary, LoggedAlert, Outcome } from '@earlybell/domain/contract/alerts';
import type { PageQuery } from '@earlybell/domain/contract/fields';
import type { NoticeKind, Page } from '@earlybell/domain/contract/shapes';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { countWhere } from '../db/aggregates';
import { keyset } from '../db/keyset';
import { employees, jobs, messages, schools } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import { alertOfJob, messageOutcome, noticeOfJob, peopleAlerted } from './message-facts';

const oldestFirst = keyset<LoggedAlert>([
  { by: messages.id, of: (alert) => alert.id, schema: z.int() },
]);

export async function listAlerts(
  { db }: Context,
  jobId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LoggedAlert>> {
  if (!(await db.$count(jobs, eq(jobs.id, jobId)))) throw notFound('job');
  const rows = await db
    .select({
      id: messages.id,
      employeeId: employees.employeeId,
      channel: messages.channel,
      status: sql<LoggedAlert['status']>`${messages.status}`,
      at: messages.at,
    })
    .from(jobs)
    .innerJoin(messages, alertOfJob)
    .innerJoin(employees, eq(employees.id, messages.personId))
    .where(and(eq(jobs.id, jobId), ne(messageOutcome, 'waiting'), oldestFirst.after(cursor)))
    .orderBy(...oldestFirst.orderBy)
    .limit(limit + 1);
  return oldestFirst.page(rows, limit);
}

const countOf = (outcome: Outcome): SQL<number> => countWhere(eq(messageOutcome, outcome));

export async function summarizeAlerts({ db }: Context, jobId: string): Promise<AlertSummary> {
  const thisJob = eq(jobs.id, jobId);
  const [job] = await db
    .select({ peopleAlerted, timeZone: schools.timeZone })
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .where(thisJob);
  if (!job) throw notFound('job');

  const channels = await db
    .select({
      channel: messages.channel,
      sent: countOf('sent'),
      waiting: countOf('waiting'),
      failed: countOf('failed'),
    })
    .from(jobs)
    .innerJoin(messages, alertOfJob)
    .where(thisJob)
    .groupBy(messages.channel)
    .orderBy(messages.channel);

  const notices = await db
    .select({
      id: messages.id,
      kind: sql<NoticeKind>`${messages.kind}`,
      person: { firstName: employees.firstName, lastName: employees.lastName },
      channel: messages.channel,
      outcome: messageOutcome,
      at: messages.at,
    })
    .from(jobs)
    .innerJoin(messages, noticeOfJob)
    .innerJoin(employees, eq(employees.id, messages.personId))
    .where(thisJob)
    .orderBy(messages.id);

  return { ...job, channels, notices };
}
