import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions';
import type { Queryable, Transaction } from '../db/database';
import { freedDates, preferences, unavailableDates } from '../db/schema';
import { onWeekdayOff, unavailableOn } from '../jobs/matching';

/** Those of `dates` that the person has marked or ruled out by weekday, in order. */
export async function unavailableAmong(
  db: Queryable,
  personId: string,
  dates: readonly CalendarDate[],
): Promise<CalendarDate[]> {
  const date = sql<CalendarDate>`asked`;
  const rows = await db
    .select({ date })
    .from(preferences)
    .innerJoin(sql`unnest(${sql.param(dates)}::date[]) ${date}`, unavailableOn(date))
    .where(eq(preferences.personId, personId))
    .orderBy(date);
  return rows.map((row) => row.date);
}

/** Makes the person available on `dates`, whatever their weekly rule. Hold `lockEmployee`. */
export async function freeDates(
  tx: Transaction,
  personId: string,
  dates: readonly CalendarDate[],
): Promise<void> {
  await tx
    .delete(unavailableDates)
    .where(and(eq(unavailableDates.personId, personId), isAnyOf(unavailableDates.date, dates)));
  await tx.execute(sql`
    insert into ${freedDates} (person_id, date)
    select ${preferences.personId}, freed
    from ${preferences} join unnest(${sql.param(dates)}::date[]) freed on ${onWeekdayOff(sql`freed`)}
    where ${preferences.personId} = ${personId}
    on conflict do nothing`);
}
