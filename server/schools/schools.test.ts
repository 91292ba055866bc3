import { instantAt } from '@earlybell/domain/school-time';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { HOME, TOMORROW } from '../../test/support/chicago';
import { someoneWaitsOn } from '../../test/support/lock-wait';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';
import { jobs, punches, schools, timesheets } from '../db/schema';
import { followMoves } from './follow-moves';

const server = serverPerFile();
const SCHOOLS = '/dispatch/schools';
const EPIC = { name: 'Epic High', address: '8255 S Houston Ave, 60617' };
const BOSTON = { lat: 42.3888, lng: -71.0041 };

let dispatch: TestAccount;
beforeEach(async () => void (dispatch = await server.addDispatcher()));

const names = async (query = '') =>
  (await dispatch.get(SCHOOLS + query)).body.items.map(({ name }: { name: string }) => name);
const storedJob = async (id: string) =>
  (await server.db.select().from(jobs).where(eq(jobs.id, id)))[0]!;

test('a school takes its time zone from its coordinates', async () => {
  expect((await dispatch.post(SCHOOLS, { ...EPIC, ...BOSTON })).body).toMatchObject({
    ...BOSTON,
    timeZone: 'America/New_York',
    approximate: false,
  });
});

test('a school without coordinates is approximate, and follows its address', async () => {
  const { body: school } = await dispatch.post(SCHOOLS, EPIC);
  expect(school).toMatchObject({
    lat: expect.closeTo(41.72, 1),
    timeZone: 'America/Chicago',
    approximate: true,
  });

  const { body: moved } = await dispatch.patch(`${SCHOOLS}/${school.id}`, {
    address: 'Denver, CO',
  });
  expect(moved).toMatchObject({ name: EPIC.name, timeZone: 'America/Denver', approximate: true });
});

test('a ZIP’s centre does not become exact by being read and saved again', async () => {
  const { body: school } = await dispatch.post(SCHOOLS, EPIC);
  const renamed = { ...school, name: 'Epic Academy' };
  expect((await dispatch.patch(`${SCHOOLS}/${school.id}`, renamed)).body).toEqual(renamed);
});

test('exact coordinates outlast a corrected address, until they are cleared', async () => {
  const { id, lat } = await server.addSchool();
  const path = `${SCHOOLS}/${id}`;
  expect((await dispatch.patch(path, EPIC)).body).toMatchObject({ lat, approximate: false });
  expect((await dispatch.patch(path, { lat: null, lng: null })).body.approximate).toBe(true);
});

test.each([
  ['address', { address: 'By the lake' }],
  ['lng', { lat: 41.7 }],
  ['lat', { lat: 2967094, lng: -71 }],
])('a school with a bad %s is refused', async (field, bad) => {
  const { status, body } = await dispatch.post(SCHOOLS, { ...EPIC, ...bad });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('two schools may share a name, but not a name and an address', async () => {
  await dispatch.post(SCHOOLS, EPIC);
  const { body: namesake } = await dispatch.post(SCHOOLS, { ...EPIC, address: '9 Elm St, 60201' });
  const exists = { status: 409, body: { error: 'exists' } };
  expect(await dispatch.post(SCHOOLS, { ...EPIC, name: 'EPIC HIGH' })).toMatchObject(exists);
  expect(await dispatch.patch(`${SCHOOLS}/${namesake.id}`, EPIC)).toMatchObject(exists);
});

test('schools are listed by name in pages, and found by any part of it', async () => {
  for (const name of ['Otis', 'César Chávez', 'adams']) await server.addSchool({ name });
  const { nextCursor } = (await dispatch.get(`${SCHOOLS}?limit=1`)).body;
  expect(await names(`?cursor=${nextCursor}`)).toEqual(['César Chávez', 'Otis']);
  expect(await names('?search=HAVE')).toEqual(['César Chávez']);
});

test('a retired school leaves the list and keeps its jobs', async () => {
  const school = await server.addSchool();
  const job = await server.addJob({ school });
  await dispatch.patch(`${SCHOOLS}/${school.id}`, { retired: true });
  expect([await names(), await names('?retired=true')]).toEqual([[], [school.name]]);
  expect((await storedJob(job.id)).status).toBe('open');
});

test.each([
  ['America/New_York', BOSTON],
  ['America/Denver', { lat: 39.74, lng: -104.99 }],
])(
  'unworked jobs keep their wall-clock times when a school moves to %s',
  async (zone, position) => {
    const school = await server.addSchool();
    const ana = await server.addSubstitute();
    const tomorrow = { school, date: TOMORROW };
    const worked = await server.addAssignment(ana, { school, punched: ['08:00'] });
    const unworked = [
      await server.addJob(tomorrow),
      await server.addAssignment(ana, { ...tomorrow, endTime: '11:00' }),
      await server.addAssignment(ana, { ...tomorrow, startTime: '11:00' }),
    ];

    await dispatch.patch(`${SCHOOLS}/${school.id}`, position);

    for (const { id, startTime, endTime } of unworked) {
      expect(await storedJob(id)).toMatchObject({
        startsAt: instantAt(TOMORROW, startTime, zone),
        endsAt: instantAt(TOMORROW, endTime, zone),
      });
    }
    expect((await storedJob(worked.id)).startsAt).toBe(worked.startsAt);
  },
);

test('an unworked job follows a move even if its empty timesheet was approved', async () => {
  const job = await server.addAssignment(await server.addSubstitute(), { date: TOMORROW });
  await dispatch.post(`/dispatch/timesheets/${job.id}/approve`, { minutesWorked: 0 });
  await dispatch.patch(`${SCHOOLS}/${job.schoolId}`, BOSTON);
  expect((await storedJob(job.id)).startsAt).toBe(instantAt(TOMORROW, '08:00', 'America/New_York'));
});

test('a move that would double-book someone is refused whole', async () => {
  const school = await server.addSchool({ name: 'Otis' });
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { date: TOMORROW, endTime: '11:00' });
  await server.addAssignment(ana, { school, date: TOMORROW, startTime: '11:00' });

  expect((await dispatch.patch(`${SCHOOLS}/${school.id}`, BOSTON)).body.error).toBe(
    `overlap:${TOMORROW}`,
  );
  expect((await dispatch.get(`${SCHOOLS}?search=otis`)).body.items).toMatchObject([school]);
});

test('an accept that a move makes overlap at that very moment is refused', async () => {
  const ana = await server.addSubstitute();
  const { schoolId } = await server.addAssignment(ana, { date: TOMORROW, startTime: '11:00' });
  const school = await server.addSchool({ name: 'Otis' });
  const morning = await server.addJob({ school, date: TOMORROW, endTime: '11:00' });

  const { answer } = await server.db.transaction(async (tx) => {
    await tx.update(schools).set({ timeZone: 'America/New_York' }).where(eq(schools.id, schoolId));
    await followMoves(tx, [schoolId]);
    const answer = ana.post(`/jobs/${morning.id}/accept`);
    await someoneWaitsOn(server.db);
    return { answer };
  });
  expect(await answer).toMatchObject({ status: 409, body: { error: 'changed' } });
});

test('putting a school in its right place clears the off-site flags of pending hours', async () => {
  const school = await server.addSchool({ milesAway: 5 });
  await server.addAssignment(await server.addSubstitute(), { school, punched: ['08:00', '15:00'] });
  await server.db.update(punches).set(HOME);
  await server.db.update(timesheets).set({ flaggedFrom: server.clock.now() });

  await dispatch.patch(`${SCHOOLS}/${school.id}`, HOME);

  expect(await server.db.select().from(timesheets)).toMatchObject([{ flaggedFrom: null }]);
});
