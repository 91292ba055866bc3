import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openSocket } from '../../test/support/alerting';
import { northOfHome } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { freedDates, hiddenSchools, unavailableDates } from '../db/schema';

const server = serverPerFile();
const desk = dispatchDesk(server);

const SUBJECTS = ['Math', 'Science', 'Art'];
const WEEK = ['2027-03-15', '2027-03-16', '2027-03-17', '2027-03-18', '2027-03-19'];
const SCHOOL_MILES = [0, 7, 15];

const anyPerson = fc.record({
  milesNorth: fc.option(fc.integer({ min: -5, max: 15 }), { freq: 10 }),
  maxDistanceMiles: fc.integer({ min: 1, max: 25 }),
  subjects: fc.subarray(SUBJECTS),
  weekdaysOff: fc.subarray([1, 2, 3, 4, 5], { maxLength: 2 }),
  unavailable: fc.constantFrom(...WEEK),
  freed: fc.constantFrom(...WEEK),
  hiddenSchool: fc.nat(5),
});

const anyPosting = fc.record({
  school: fc.nat(SCHOOL_MILES.length - 1),
  subject: fc.constantFrom(...SUBJECTS),
  dates: fc.subarray(WEEK, { minLength: 1, maxLength: 2 }),
});

const some = <Value>(numRuns: number, values: fc.Arbitrary<Value>) =>
  fc.sample(fc.noBias(values), { seed: 5, numRuns });

test('the Jobs list, alerts, live updates and the reach count agree on who matches', async () => {
  const { db } = server;
  const schools = await Promise.all(
    SCHOOL_MILES.map((milesAway) => server.addSchool({ milesAway })),
  );
  const people = await Promise.all(
    some(25, anyPerson).map(async ({ milesNorth, unavailable, freed, hiddenSchool, ...chosen }) => {
      const home =
        milesNorth === null
          ? { homeLat: null, homeLng: null, homeTimeZone: null }
          : { homeLat: northOfHome(milesNorth).lat };
      const preferences = { ...chosen, ...home, alertSms: true, alertEmail: false };
      const person = await server.addSubstitute({ preferences });
      const personId = person.id;
      const schoolId = schools[hiddenSchool]?.id;
      await db.insert(unavailableDates).values({ personId, date: unavailable });
      await db.insert(freedDates).values({ personId, date: freed });
      if (schoolId) await db.insert(hiddenSchools).values({ personId, schoolId });
      return { ...person, ...(await openSocket(server.url, person.token)) };
    }),
  );

  const reach = new Map<string, number>();
  for (const { school, subject, dates } of some(20, anyPosting)) {
    const schoolId = schools[school]?.id;
    const { count } = await desk.read(
      `/reach?schoolId=${schoolId}&subject=${subject}&dates=${dates}`,
    );
    const { body } = await desk.post({
      schoolId,
      subject,
      date: dates[0],
      moreDates: dates.slice(1),
    });
    reach.set(body.id, count);
  }
  await server.outboxSettled();
  // Changes arrive in order, so whoever has heard this has heard all the rest.
  await desk.act('cancel', await server.addJob());

  const everyMatch: string[] = [];
  const idsOf = (offers: { id: string }[]) => offers.map(({ id }) => id).sort();
  for (const person of people) {
    await expect.poll(() => person.heard('withdrawn')).toHaveLength(1);
    const listed = idsOf((await person.get('/jobs')).body.items);
    const texts = server.texts.filter(({ to }) => to === person.phoneE164);
    expect(texts.map(({ text }) => text.split('/').at(-1)).sort()).toEqual(listed);
    expect(idsOf(person.heard('offer'))).toEqual(listed);
    everyMatch.push(...listed);
  }
  for (const [jobId, count] of reach) {
    expect(everyMatch.filter((id) => id === jobId)).toHaveLength(count);
  }
  expect(everyMatch.length).toBeGreaterThan(50);
  expect(everyMatch.length).toBeLessThan(250);
});
