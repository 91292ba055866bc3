import { planningHorizon } from '@earlybell/domain/calendar-date';
import type { Instant } from '@earlybell/domain/instant';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { freedDates, preferences } from '../db/schema';
import { onWeekdayOff } from '../jobs/matching';
import { todayAtHome } from '../preferences/read-preferences';
import { freeDates } from './free-dates';
import { assignedBetween } from './list-availability';

/** Follows a change of weekdays off: a dropped one loses its exceptions, and assigned dates stay free. */
export async function applyWeeklyRule(
  tx: Transaction,
  personId: string,
  now: Instant,
): Promise<void> {
  await tx.execute(sql`
    delete from ${freedDates} using ${preferences}
    where ${freedDates.personId} = ${personId} and ${preferences.personId} = ${personId}
      and not ${onWeekdayOff(freedDates.date)}`);
  const today = await todayAtHome(tx, personId, now);
  await freeDates(tx, personId, await assignedBetween(tx, personId, today, planningHorizon(today)));
}
