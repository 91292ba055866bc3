import { randomUUID } from 'node:crypto';
import type { Assignment, Offer } from '@earlybell/domain/contract/shapes';
import { addDays, weekdayOf } from '@earlybell/domain/calendar-date';
import { isInPunchWindow } from '@earlybell/domain/punches';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { apiClient } from '../../test/support/api-client';
import { chicagoTime, TODAY } from '../../test/support/chicago';
import { serverPerFile } from '../../test/support/server-per-file';
import {
  dispatcher,
  emailOf,
  inactiveEntry,
  PASSWORD,
  substitutes,
  unregisteredEntry,
  type SamplePerson,
} from './people';
import { FRIDAY } from './timetable';
import { topUpSampleData } from './top-up';

const server = serverPerFile();
vi.setConfig({ testTimeout: 120_000 });
beforeEach(async () => void (await server.db.execute(sql`drop table if exists sample_top_ups`)));

function startAt(time: string, date: string) {
  server.clock.set(chicagoTime(time, date));
  return topUpSampleData(server.context);
}

async function signIn(person: SamplePerson) {
  const { body } = await server.anyone.post('/signin', {
    email: emailOf(person),
    password: PASSWORD,
  });
  return apiClient(server.url, body.token);
}

async function expectAnaHasThingsToTry() {
  const at = server.clock.now();
  const ana = await signIn(substitutes.ana);

  const offers: Offer[] = (await ana.get('/jobs')).body.items;
  const lengths = offers.filter((offer) => !offer.overlapDate).map((offer) => offer.days.length);
  expect(lengths, at).toEqual(expect.arrayContaining([1, 3]));
  expect(
    offers.filter(({ date }) => weekdayOf(date) > FRIDAY),
    at,
  ).toEqual([]);
  expect(Object.values((await ana.get('/jobs/missing')).body.hiddenBy), at).not.toContain(0);

  expect(
    (await ana.get('/unavailable')).body.items.some((date: string) => weekdayOf(date) !== FRIDAY),
    at,
  ).toBe(true);

  const past: Assignment[] = (await ana.get('/assignments?when=past')).body.items;
  expect(
    past.some(({ timesheet }) => timesheet.minutesWorked > 400),
    at,
  ).toBe(true);

  const upcoming: Assignment[] = (await ana.get('/assignments?when=upcoming')).body.items;
  const jobId = upcoming.findLast(({ job }) => isInPunchWindow(job, at))?.job.id;
  for (const type of ['in', 'out']) {
    expect((await ana.post('/punches', { id: randomUUID(), jobId, type, at })).status, at).toBe(
      200,
    );
  }
}

test('a first start, late on a Saturday, has something to show on every screen', async () => {
  const saturday = addDays(TODAY, 5);
  expect(await startAt('23:50', saturday)).toEqual([]);
  await expectAnaHasThingsToTry();

  const marta = await signIn(dispatcher);
  const period = `from=${addDays(saturday, -14)}&to=${saturday}&limit=200`;
  const items: Assignment[] = (await marta.get(`/dispatch/timesheets?${period}`)).body.items;
  expect(items.flatMap(({ timesheet }) => [timesheet.status, ...timesheet.flags])).toEqual(
    expect.arrayContaining([
      'pending',
      'approved',
      'missing_punch_out',
      'disputed',
      'off_site',
      'sent_late',
    ]),
  );
  expect(items.filter(({ job }) => weekdayOf(job.date) > FRIDAY && job.date < saturday)).toEqual(
    [],
  );
  const [lastPeriod] = (await marta.get('/dispatch/pay-periods')).body.items;
  const next = await marta.get(`/dispatch/pay-periods/preview?endDate=${saturday}`);
  expect(lastPeriod.minutes).toBeGreaterThan(0);
  expect(next.body.adjustments).toBeGreaterThan(0);
  expect((await marta.get('/dispatch/deletion-requests')).body.items).toHaveLength(1);

  const form = { email: 'new@example.org', phone: '847 555 0199', password: PASSWORD };
  expect((await server.anyone.post('/register', { ...form, ...inactiveEntry })).status).toBe(403);
  expect((await server.anyone.post('/register', { ...form, ...unregisteredEntry })).status).toBe(
    200,
  );
});

test('restarts through a week, at any hour, top it up and keep what the developer did', async () => {
  // Monday has a regular assignment to fit around, and on Sunday the clocks go forward at 2:00.
  const hoursByDay = [
    ['00:05', '07:00', '14:45'],
    ['12:00'],
    ['09:30'],
    ['23:39', '23:59'],
    ['17:00'],
    ['06:00'],
    ['01:50'],
  ];
  for (const [day, hours] of hoursByDay.entries()) {
    for (const hour of hours) {
      await startAt(hour, addDays(TODAY, day));
      await expectAnaHasThingsToTry();
    }
  }

  const ana = await signIn(substitutes.ana);
  const offers: Offer[] = (await ana.get('/jobs')).body.items;
  const taken = offers.find((offer) => !offer.overlapDate && offer.days.length === 1)!;
  await ana.post(`/jobs/${taken.id}/accept`);
  await ana.patch('/preferences', { maxDistanceMiles: 3 });
  await startAt('20:00', taken.date);

  expect((await ana.get(`/assignments/${taken.id}`)).body.punches).toEqual([]);
  expect((await ana.get('/preferences')).body.maxDistanceMiles).toBe(3);
});
