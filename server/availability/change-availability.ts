import { assignedRefusal, checkChangeable } from '@earlybell/domain/availability';
import { planningHorizon, type CalendarDate } from '@earlybell/domain/calendar-date';
import type { AvailabilityChange } from '@earlybell/domain/contract/availability';
import type { Context } from '../context';
import { unavailableDates } from '../db/schema';
import { todayAtHome } from '../preferences/read-preferences';
import { lockEmployee } from '../roster/employee-rows';
import { freeDates } from './free-dates';
import { assignedBetween } from './list-availability';

/** Marks or frees dates. Those with an assignment cannot be marked, and are named in the answer. */
export const changeAvailability = (
  { db, clock }: Context,
  personId: string,
  { dates, unavailable }: AvailabilityChange,
): Promise<{ assignedDates: CalendarDate[] }> =>
  db.transaction(async (tx) => {
    // An accept takes the same lock, so it and a mark of its date cannot both succeed.
    await lockEmployee(tx, personId);
    const today = await todayAtHome(tx, personId, clock.now());
    checkChangeable(dates, today);
    if (!unavailable) {
      await freeDates(tx, personId, dates);
      return { assignedDates: [] };
    }

    const assigned = await assignedBetween(tx, personId, today, planningHorizon(today));
    const marks = dates
      .filter((date) => !assigned.includes(date))
      .map((date) => ({ personId, date }));
    if (marks.length > 0) await tx.insert(unavailableDates).values(marks).onConflictDoNothing();
    return { assignedDates: assigned.filter((date) => dates.includes(date)) };
  });

export async function markUnavailable(
  context: Context,
  personId: string,
  date: CalendarDate,
): Promise<void> {
  const change = { dates: [date], unavailable: true };
  const { assignedDates } = await changeAvailability(context, personId, change);
  if (assignedDates.length > 0) throw assignedRefusal(date);
}
