import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type {
  ClosePreview,
  Closing,
  PayPeriod,
  PayTotals,
} from '@earlybell/domain/contract/payroll';
import { formatDate } from '@earlybell/domain/format';
import { invalidField, ruleRefusal } from '@earlybell/domain/refusal';
import { dateAt } from '@earlybell/domain/school-time';
import { count, countDistinct, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { countWhere, onlyRow, sumOf } from '../db/aggregates';
import type { Queryable, Transaction } from '../db/database';
import { jobs, payLines, payPeriods, timesheets } from '../db/schema';
import { lockApprovals } from '../timesheets/approve-timesheets';
import { countPending } from '../timesheets/count-timesheets';
import { ofItsJob } from '../timesheets/timesheet-filters';
import { isUnpaid, lineColumns, unpaidLines, type Lines } from './pay-lines';
import { findPayPeriod, lastPayPeriod } from './pay-periods';

// The first part of the US to reach a date, so no dispatcher's today counts as the future.
const EARLIEST_ZONE = 'Pacific/Guam';

const totalsOf = async (db: Queryable, lines: Lines): Promise<PayTotals> =>
  onlyRow(
    await db
      .select({
        timesheets: count(),
        adjustments: countWhere(lines.adjustment),
        people: countDistinct(lines.employeeId),
        minutes: sumOf(lines.minutes),
      })
      .from(lines),
  );

export async function previewClose(context: Context, endDate: CalendarDate): Promise<ClosePreview> {
  const last = await lastPayPeriod(context.db);
  const [totals, { pending }] = await Promise.all([
    totalsOf(context.db, unpaidLines(context.db, endDate, last)),
    countPending(context, { to: endDate }),
  ]);
  return { ...totals, pending };
}

/** As `lockJobs` does and in its order, but without reading what may be a year of jobs. */
async function lockUnpaidJobs(tx: Transaction, endDate: CalendarDate): Promise<void> {
  const unpaid = tx
    .select({ id: jobs.id })
    .from(timesheets)
    .innerJoin(jobs, ofItsJob)
    .where(isUnpaid(endDate))
    .orderBy(jobs.date, jobs.id)
    .for('no key update', { of: jobs });
  await tx.select({ locked: count() }).from(unpaid.as('unpaid'));
}

/** Pays each approved timesheet up to the end date its minutes, less those already paid. */
export const closePayPeriod = (
  { db, clock }: Context,
  dispatcherId: string,
  { id, endDate }: Closing,
): Promise<PayPeriod> =>
  db.transaction(async (tx) => {
    await lockApprovals(tx);
    const repeated = await findPayPeriod(tx, id);
    if (repeated) return repeated;

    const closedAt = clock.now();
    if (endDate > dateAt(closedAt, EARLIEST_ZONE)) {
      throw invalidField('endDate', 'A pay period cannot be closed before its last day.');
    }
    const last = await lastPayPeriod(tx);
    if (last && endDate < last.endDate) {
      const closedTo = formatDate(last.endDate, 'withYear');
      throw ruleRefusal(
        'already_closed',
        `Payroll is closed up to ${closedTo}. Choose that day or a later one.`,
      );
    }

    await lockUnpaidJobs(tx, endDate);
    const lines = unpaidLines(tx, endDate, last);
    const totals = await totalsOf(tx, lines);
    if (totals.timesheets === 0) {
      throw ruleRefusal('nothing_to_pay', 'No approved hours up to that day are left to pay.');
    }
    const period = { id, number: (last?.number ?? 0) + 1, endDate, closedAt, ...totals };
    await tx.insert(payPeriods).values({ ...period, closedBy: dispatcherId });
    const periodId = sql<string>`${id}::uuid`.as('period_id');
    await tx.insert(payLines).select(tx.select({ periodId, ...lineColumns(lines) }).from(lines));
    await tx
      .update(timesheets)
      .set({ minutesPaid: timesheets.minutesWorked })
      .where(isUnpaid(endDate));
    return period;
  });
