import { addDays } from '@earlybell/domain/calendar-date';
import type { Backlog, PeriodSearch, TimesheetCounts } from '@earlybell/domain/contract/timesheets';
import { and, count, min } from 'drizzle-orm';
import type { Context } from '../context';
import { countWhere, onlyRow, sumOf } from '../db/aggregates';
import { allOf } from '../db/conditions';
import { timesheets } from '../db/schema';
import { isApproved, isFlagged, isListed, isPending, isReady } from './timesheet-filters';
import { inScope } from './timesheet-scope';

export async function countPending(
  { db, clock }: Context,
  scope: Partial<PeriodSearch> = {},
): Promise<Backlog> {
  return onlyRow(
    await db
      .select({ pending: count(), from: min(timesheets.date) })
      .from(timesheets)
      .where(and(isPending(clock.now()), await inScope(db, scope))),
  );
}

export async function countTimesheets(
  context: Context,
  scope: PeriodSearch,
): Promise<TimesheetCounts> {
  const now = context.clock.now();
  const [inPeriod, older] = await Promise.all([
    context.db
      .select({
        pending: countWhere(isPending(now)),
        flagged: countWhere(allOf([isPending(now), isFlagged(now)])),
        ready: countWhere(isReady(now)),
        approved: countWhere(isApproved),
        approvedMinutes: sumOf(timesheets.minutesWorked, isApproved),
      })
      .from(timesheets)
      .where(and(isListed(now), await inScope(context.db, scope))),
    countPending(context, { to: addDays(scope.from, -1), search: scope.search }),
  ]);
  return { ...onlyRow(inPeriod), older };
}
