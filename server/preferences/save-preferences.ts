import type { PreferenceChanges, Preferences } from '@earlybell/domain/contract/preferences';
import { invalidField } from '@earlybell/domain/refusal';
import { eq, sql } from 'drizzle-orm';
import { applyWeeklyRule } from '../availability/weekly-rule';
import type { Context } from '../context';
import { isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import { hiddenSchools, preferences, schools } from '../db/schema';
import { timeZoneAt } from '../places/time-zone';
import { lockEmployee } from '../roster/employee-rows';
import { readPreferences, storedPreferences, type StoredPreferences } from './read-preferences';

/** A home base that has moved takes a new zone, and the old label no longer describes it. */
function homeDetails(
  stored: StoredPreferences,
  { homeLat: lat = stored.homeLat, homeLng: lng = stored.homeLng, homeLabel }: PreferenceChanges,
): Partial<StoredPreferences> {
  if (lat === null || lng === null) return { homeLabel: null, homeTimeZone: null };
  if (lat === stored.homeLat && lng === stored.homeLng) return { homeLabel };
  return { homeLabel: homeLabel ?? null, homeTimeZone: timeZoneAt({ lat, lng }) };
}

async function hideOnly(tx: Transaction, personId: string, schoolIds: string[]): Promise<void> {
  await tx.delete(hiddenSchools).where(eq(hiddenSchools.personId, personId));
  const { rowCount } = await tx.execute(sql`
    insert into ${hiddenSchools} (person_id, school_id)
    select ${personId}, ${schools.id} from ${schools} where ${isAnyOf(schools.id, schoolIds)}`);
  if (rowCount !== new Set(schoolIds).size)
    throw invalidField('hiddenSchoolIds', 'One of those schools could not be found.');
}

/** Whatever `changes` leaves out stays as it is. */
export const savePreferences = (
  { db, clock }: Context,
  personId: string,
  { quietHours, hiddenSchoolIds, ...changes }: PreferenceChanges,
): Promise<Preferences> =>
  db.transaction(async (tx) => {
    const { phoneE164 } = await lockEmployee(tx, personId);
    if (changes.alertSms && !phoneE164)
      throw invalidField('alertSms', 'Add a mobile number in Settings to get texts.');

    await tx
      .update(preferences)
      .set({
        personId,
        ...changes,
        ...homeDetails(await storedPreferences(tx, personId), changes),
        quietFrom: quietHours && quietHours.from,
        quietUntil: quietHours && quietHours.until,
      })
      .where(eq(preferences.personId, personId));
    if (hiddenSchoolIds) await hideOnly(tx, personId, hiddenSchoolIds);
    if (changes.weekdaysOff) await applyWeeklyRule(tx, personId, clock.now());
    return readPreferences(tx, personId);
  });
