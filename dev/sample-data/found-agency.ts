import { deletionRoutes } from '@earlybell/domain/contract/deletion';
import { preferenceRoutes } from '@earlybell/domain/contract/preferences';
import { hash } from '@node-rs/argon2';
import type { Context } from '../../server/context';
import { employees, preferences, schools } from '../../server/db/schema';
import {
  dispatcher,
  emailOf,
  inactiveEntry,
  PASSWORD,
  substitutes,
  unregisteredEntry,
} from './people';
import { sampleSchools, TOWN } from './schools';
import { act } from './steps';
import { FRIDAY } from './timetable';

/** The schools and the people. Accounts go straight in, since registering waits for an email. */
export async function foundAgency(context: Context): Promise<void> {
  const { db, clock } = context;
  const createdAt = clock.now();
  const passwordHash = await hash(PASSWORD);
  const accounts = [dispatcher, ...Object.values(substitutes)].map((person, index) => ({
    ...person,
    ...(person === dispatcher && { role: 'dispatcher' as const, rosterEmail: emailOf(person) }),
    accountEmail: emailOf(person),
    phoneE164: `+1847555${String(141 + index).padStart(4, '0')}`,
    passwordHash,
    createdAt,
  }));
  const homes = Object.values(substitutes).map(({ id, home, subjects }) => ({
    personId: id,
    subjects,
    homeLat: home.lat,
    homeLng: home.lng,
    homeTimeZone: TOWN.timeZone,
  }));

  await db.insert(schools).values(Object.values(sampleSchools)).onConflictDoNothing();
  await db
    .insert(employees)
    .values([
      ...accounts,
      { ...unregisteredEntry, createdAt },
      { ...inactiveEntry, rosterStatus: 'inactive', createdAt },
    ])
    .onConflictDoNothing();
  await db
    .insert(preferences)
    .values([{ personId: dispatcher.id }, ...homes])
    .onConflictDoNothing();

  await act(context, substitutes.ana, preferenceRoutes.change, {
    body: {
      homeLabel: `${TOWN.name} ${TOWN.zip}`,
      maxDistanceMiles: 10,
      alertSms: true,
      weekdaysOff: [FRIDAY],
      hiddenSchoolIds: [sampleSchools.foxRun.id],
    },
  });
  await act(context, substitutes.carl, deletionRoutes.request, {});
}
