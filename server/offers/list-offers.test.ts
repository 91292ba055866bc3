import { addDays } from '@earlybell/domain/calendar-date';
import { offer, type Offer } from '@earlybell/domain/contract/shapes';
import { milesBetween } from '@earlybell/domain/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chicagoTime, HOME, TODAY, TOMORROW } from '../../test/support/chicago';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount, TestServer } from '../../test/support/test-server';

const server = serverPerFile();

const listOf = async (person: TestAccount, query = ''): Promise<Offer[]> =>
  (await person.get(`/jobs?${query}`)).body.items;
const idsOf = (jobs: { id: string }[]) => jobs.map(({ id }) => id);
const jobAt = async (milesAway: number, fields?: Parameters<TestServer['addJob']>[0]) =>
  server.addJob({ school: await server.addSchool({ milesAway }), ...fields });

test('the list holds open jobs in range and in the chosen subjects, nearest first, then by start', async () => {
  const ana = await server.addSubstitute({
    preferences: { subjects: ['Math'], maxDistanceMiles: 10 },
  });
  const expected = [
    await jobAt(0),
    await jobAt(6),
    await jobAt(6, { date: TOMORROW }),
    await jobAt(9.999),
  ];
  await jobAt(10.001);
  await jobAt(1, { subject: 'Science' });
  await jobAt(1, { status: 'cancelled' });
  await jobAt(1, { endTime: '09:00' });
  await server.addAssignment(await server.addSubstitute());
  server.clock.set(chicagoTime('09:00'));

  const listed = await listOf(ana);
  expect(idsOf(listed)).toEqual(idsOf(expected));
  expect(offer.strict().parse(listed[1]).distanceMiles).toBeCloseTo(6, 6);
});

test.each([
  ['Chicago', HOME],
  ['Utqiagvik', { lat: 71.29, lng: -156.79 }],
  ['the date line', { lat: 52, lng: -179.9 }],
])('the range is a true circle at %s', async (_place, home) => {
  const preferences = { homeLat: home.lat, homeLng: home.lng, maxDistanceMiles: 100 };
  const ana = await server.addSubstitute({ preferences });
  const within: string[] = [];
  for (let turn = 0; turn < 24; turn++) {
    const degrees = turn % 3 === 0 ? 1.47 : 1.44;
    const east = (degrees * Math.cos(turn)) / Math.cos((home.lat * Math.PI) / 180);
    const position = {
      lat: home.lat + degrees * Math.sin(turn),
      lng: ((home.lng + east + 540) % 360) - 180,
    };
    const job = await server.addJob({ school: await server.addSchool(position) });
    if (milesBetween(home, position) <= 100) within.push(job.id);
  }
  expect(within.length).toBeGreaterThan(8);
  expect(idsOf(await listOf(ana)).sort()).toEqual(within.sort());
});

test('pages neither skip nor repeat a job, through ties and a job taken in between', async () => {
  const [ana, kim] = [await server.addSubstitute(), await server.addSubstitute()];
  for (const miles of [1, 1, 1, 2.3, 2.3, 7, 7]) await jobAt(miles);
  const whole = await listOf(ana);

  const paged: Offer[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const { body } = await ana.get(`/jobs?limit=2&cursor=${cursor}`);
    paged.push(...body.items);
    cursor = body.nextCursor;
    await kim.post(`/jobs/${paged[1]!.id}/accept`);
  }
  expect(paged).toHaveLength(7);
  expect(paged).toEqual(whole);
  expect((await ana.get('/jobs?cursor=made-up')).body.fields).toHaveProperty('cursor');
});

test('with no home base the list is empty and says why, but a link still opens its job', async () => {
  const ana = await server.addSubstitute({
    preferences: { homeLat: null, homeLng: null, homeTimeZone: null },
  });
  const job = await server.addJob();
  expect(await listOf(ana)).toEqual([]);
  expect((await ana.get('/jobs/missing')).body.hasHomeBase).toBe(false);
  expect((await ana.get(`/jobs/${job.id}`)).body).toMatchObject({
    standing: 'open',
    distanceMiles: null,
  });
});

test('a job that overlaps an assignment stays listed, with the date', async () => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { date: TOMORROW, endTime: '11:00' });
  await jobAt(1, { date: TOMORROW });
  const long = await jobAt(2, { moreDates: [TOMORROW] });
  await jobAt(3, { date: TOMORROW, startTime: '11:00' });
  expect((await listOf(ana)).map((job) => job.overlapDate)).toEqual([TOMORROW, TOMORROW, null]);
  expect((await ana.get(`/jobs/${long.id}`)).body.overlapDate).toBe(TOMORROW);
});

test('a multi-day job is one row, for those who are free on all its remaining days', async () => {
  const [ana, awayToday, awayTomorrow] = [
    await server.addSubstitute(),
    await server.addSubstitute(),
    await server.addSubstitute(),
  ];
  await awayToday.put(`/unavailable/${TODAY}`);
  await awayTomorrow.put(`/unavailable/${TOMORROW}`);
  await server.addJob({ moreDates: [TOMORROW] });

  expect(await listOf(ana)).toMatchObject([
    { days: [{ date: TODAY }, { date: TOMORROW, startTime: '08:00' }] },
  ]);
  expect([await listOf(awayToday), await listOf(awayTomorrow)]).toEqual([[], []]);
  server.clock.set(chicagoTime('15:00'));
  expect(await listOf(awayToday)).toMatchObject([{ date: TOMORROW, days: [{ date: TOMORROW }] }]);
});

test('widening goes to the next round distance that has a job, and dispatch reads the same', async () => {
  const ana = await server.addSubstitute({
    preferences: { subjects: ['Math'], maxDistanceMiles: 10 },
  });
  await jobAt(12, { subject: 'Art' });
  expect((await ana.get('/jobs/missing')).body).toMatchObject({
    widerMiles: 15,
    hiddenBy: { distance: 0 },
  });

  await jobAt(30);
  const dispatcher = await server.addDispatcher();
  expect((await dispatcher.get(`/dispatch/roster/${ana.id}/missing-jobs`)).body).toEqual({
    hasHomeBase: true,
    subjects: ['Math'],
    maxDistanceMiles: 10,
    widerMiles: 35,
    listed: 0,
    hiddenBy: { distance: 1, subject: 0, school: 0, availability: 0 },
  });
});

test('each count of missing jobs equals what appears when its remedy is applied', async () => {
  const schools = await Promise.all(
    [1, 3, 8, 12, 22, 40, 90].map((milesAway) => server.addSchool({ milesAway })),
  );
  const subjects = ['Math', 'Science', 'Art'];
  for (let index = 0; index < 42; index++) {
    const date = addDays(TODAY, index % 5);
    const moreDates = index % 4 === 0 ? [addDays(date, 1)] : [];
    await server.addJob({
      school: schools[index % 7],
      subject: subjects[index % 3],
      date,
      moreDates,
    });
  }
  const ana = await server.addSubstitute();
  await ana.put(`/unavailable/${TOMORROW}`);
  const choices = fc.record({
    subjects: fc.subarray(subjects),
    maxDistanceMiles: fc.constantFrom(2, 5, 10, 25, 60, 100),
    weekdaysOff: fc.subarray([1, 4]),
    hiddenSchoolIds: fc.subarray(idsOf(schools), { maxLength: 3 }),
  });

  const countsAreTrue = fc.asyncProperty(choices, async (chosen) => {
    const countWith = async (remedy: object) => {
      await ana.patch('/preferences', { ...chosen, ...remedy });
      return (await listOf(ana)).length;
    };
    const listed = await countWith({});
    const { body: missing } = await ana.get('/jobs/missing');
    expect(missing).toMatchObject({
      listed,
      hiddenBy: {
        availability: (await listOf(ana, 'onUnavailableDates=true')).length,
        distance: (await countWith({ maxDistanceMiles: missing.widerMiles })) - listed,
        subject: (await countWith({ subjects: [] })) - listed,
        school: (await countWith({ hiddenSchoolIds: [] })) - listed,
      },
    });
  });
  await fc.assert(countsAreTrue, { seed: 6, numRuns: 15 });
});
