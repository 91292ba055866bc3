import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Preferences } from '@earlybell/domain/contract/preferences';
import type { Instant } from '@earlybell/domain/instant';
import { notFound } from '@earlybell/domain/refusal';
import { substituteToday } from '@earlybell/domain/school-time';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { hiddenSchools, preferences, schools } from '../db/schema';

export type StoredPreferences = typeof preferences.$inferSelect;

export async function storedPreferences(
  db: Queryable,
  personId: string,
): Promise<StoredPreferences> {
  const [stored] = await db.select().from(preferences).where(eq(preferences.personId, personId));
  if (!stored) throw notFound('account');
  return stored;
}

export async function todayAtHome(
  db: Queryable,
  personId: string,
  now: Instant,
): Promise<CalendarDate> {
  const { homeTimeZone } = await storedPreferences(db, personId);
  return substituteToday(now, homeTimeZone);
}

export async function readPreferences(db: Queryable, ownerId: string): Promise<Preferences> {
  const { personId, unsubscribeToken, quietFrom, quietUntil, ...choices } = await storedPreferences(
    db,
    ownerId,
  );
  return {
    ...choices,
    quietHours: quietFrom && quietUntil ? { from: quietFrom, until: quietUntil } : null,
    hiddenSchools: await db
      .select({ id: schools.id, name: schools.name, address: schools.address })
      .from(hiddenSchools)
      .innerJoin(schools, eq(schools.id, hiddenSchools.schoolId))
      .where(eq(hiddenSchools.personId, personId))
      .orderBy(schools.name, schools.id),
  };
}
