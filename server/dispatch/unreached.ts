import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Unreached } from '@earlybell/domain/contract/board';
import type { PageQuery } from '@earlybell/domain/contract/fields';
import { and, eq, isNotNull, ne, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { noticeOutcome } from '../alerts/message-facts';
import type { Context } from '../context';
import { jobs } from '../db/schema';
import { boardPage } from './board';

const copy = alias(jobs, 'copy');

/** Who might still drive to a cancelled job. Someone released asked for it, so they are left out. */
export async function listUnreached(
  context: Context,
  date: CalendarDate,
  page: PageQuery,
): Promise<Unreached> {
  const { db } = context;
  const cancelledOnThem = and(
    eq(jobs.date, date),
    eq(jobs.status, 'cancelled'),
    isNotNull(jobs.acceptedBy),
    notExists(db.select({ id: copy.id }).from(copy).where(eq(copy.replacesJobId, jobs.id))),
  );
  const notice = noticeOutcome('cancelled');
  return {
    sending: await db.$count(jobs, and(cancelledOnThem, eq(notice, 'waiting'))),
    ...(await boardPage(context, and(cancelledOnThem, ne(notice, 'sent')), page)),
  };
}
