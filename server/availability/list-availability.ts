import {
  addDays,
  daysBetween,
  planningHorizon,
  type CalendarDate,
} from '@earlybell/domain/calendar-date';
import type { Availability } from '@earlybell/domain/contract/availability';
import { date, type PageQuery } from '@earlybell/domain/contract/fields';
import { toInstant } from '@earlybell/domain/instant';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { keyset } from '../db/keyset';
import { jobs, preferences, unavailableDates } from '../db/schema';
import { heldBy } from '../jobs/job-rows';
import { unavailableOn } from '../jobs/matching';
import { todayAtHome } from '../preferences/read-preferences';

export async function assignedBetween(
  db: Queryable,
  personId: string,
  from: CalendarDate,
  to: CalendarDate,
): Promise<CalendarDate[]> {
  // The index is by start, and these bounds hold the dates in any zone.
  const around = between(jobs.startsAt, toInstant(addDays(from, -1)), toInstant(addDays(to, 2)));
  const days = await db
    .selectDistinct({ date: jobs.date })
    .from(jobs)
    .where(and(heldBy(personId), around, between(jobs.date, from, to)))
    .orderBy(jobs.date);
  return days.map((day) => day.date);
}

const candidate = sql<CalendarDate>`candidate.date`;
const byDate = keyset<CalendarDate>([{ by: candidate, of: (day) => day, schema: date }]);

export async function listAvailability(
  { db, clock }: Context,
  personId: string,
  { cursor, limit, ...range }: PageQuery & { from?: CalendarDate; to?: CalendarDate },
): Promise<Availability> {
  const today = await todayAtHome(db, personId, clock.now());
  const horizon = planningHorizon(today);
  const { from = today, to = horizon } = range;
  // The weekly rule says nothing of the past, where only marked dates count.
  const candidates = sql`(
    select ${unavailableDates.date} from ${unavailableDates} where ${unavailableDates.personId} = ${personId}
    union select ${today}::date + generate_series(0, ${daysBetween(today, to < horizon ? to : horizon)}::int)) candidate`;
  const rows = await db
    .select({ date: candidate })
    .from(preferences)
    .innerJoin(candidates, unavailableOn(candidate))
    .where(
      and(eq(preferences.personId, personId), between(candidate, from, to), byDate.after(cursor)),
    )
    .orderBy(...byDate.orderBy)
    .limit(limit + 1);
  const dates = rows.map((row) => row.date);
  return {
    ...byDate.page(dates, limit),
    assignedDates: await assignedBetween(db, personId, from, to),
  };
}
