import { datesBetween } from '@earlybell/domain/calendar-date';
import { expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';

const server = serverPerFile();

const march = (...days: number[]) => days.map((day) => `2027-03-${String(day).padStart(2, '0')}`);
const marchOf = async (person: TestAccount) =>
  (await person.get('/unavailable?from=2027-03-01&to=2027-03-31')).body;

test('a marked date hides its jobs from that person until it is freed, and both can be repeated', async () => {
  const [ana, kim] = [await server.addSubstitute(), await server.addSubstitute()];
  await server.addJob({ date: TOMORROW });
  const path = `/unavailable/${TOMORROW}`;

  expect([await ana.put(path), await ana.put(path)]).toMatchObject([
    { status: 204 },
    { status: 204 },
  ]);
  expect((await marchOf(ana)).items).toEqual([TOMORROW]);
  expect((await ana.get('/jobs')).body.items).toEqual([]);
  expect((await kim.get('/jobs')).body.items).toHaveLength(1);

  expect([await ana.delete(path), await ana.delete(path)]).toMatchObject([
    { status: 204 },
    { status: 204 },
  ]);
  expect((await ana.get('/jobs')).body.items).toHaveLength(1);
});

test('a date cannot be marked if it is past, assigned, unreal or over two years ahead', async () => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana);
  const dates = ['2027-03-07', TODAY, '2027-02-30', '2029-03-09', '2029-03-08'];
  const answers = await Promise.all(dates.map((date) => ana.put(`/unavailable/${date}`)));
  expect(answers.map(({ body }) => body.error)).toEqual([
    'past_date',
    'assigned',
    'invalid',
    'invalid',
    undefined,
  ]);
  expect((await ana.get('/unavailable')).body.items).toEqual(['2029-03-08']);
});

test('today is the date at the home base, or in Honolulu until there is one', async () => {
  const inChicago = await server.addSubstitute();
  const nowhere = await server.addSubstitute({
    preferences: { homeLat: null, homeLng: null, homeTimeZone: null },
  });
  server.clock.set(chicagoTime('23:59'));
  expect((await inChicago.put(`/unavailable/${TODAY}`)).status).toBe(204);
  server.clock.advance(1);
  expect((await inChicago.delete(`/unavailable/${TODAY}`)).body.error).toBe('past_date');
  expect((await nowhere.put(`/unavailable/${TODAY}`)).status).toBe(204);
});

test('a range is marked or cleared in one go, and its assigned dates are left and named', async () => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { date: '2027-03-24' });
  const { body } = await ana.patch('/unavailable', {
    dates: march(22, 23, 24, 25, 26),
    unavailable: true,
  });
  expect(body).toEqual({ assignedDates: march(24) });
  expect(await marchOf(ana)).toEqual({
    items: march(22, 23, 25, 26),
    nextCursor: null,
    assignedDates: march(24),
  });

  await ana.patch('/unavailable', { dates: march(23, 24, 25), unavailable: false });
  expect(
    (await ana.patch('/unavailable', { dates: march(7, 8), unavailable: true })).body.error,
  ).toBe('past_date');
  expect((await marchOf(ana)).items).toEqual(march(22, 26));
});

test('a weekday off spares assigned dates, and one date can be freed against it', async () => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { date: '2027-03-26' });
  const job = await server.addJob({ date: '2027-03-12' });
  await ana.patch('/preferences', { weekdaysOff: [5] });
  expect((await marchOf(ana)).items).toEqual(march(12, 19));

  await ana.delete('/unavailable/2027-03-12');
  await ana.patch('/preferences', { weekdaysOff: [5, 6] });
  expect((await ana.get('/jobs')).body.items).toMatchObject([{ id: job.id }]);
  await ana.put('/unavailable/2027-03-12');
  expect((await marchOf(ana)).items).toEqual(march(12, 13, 19, 20, 27));
});

test('dropping a weekday off forgets the dates that were freed against it', async () => {
  const ana = await server.addSubstitute({ preferences: { weekdaysOff: [5] } });
  await ana.delete('/unavailable/2027-03-19');
  await ana.patch('/preferences', { weekdaysOff: [] });
  await ana.patch('/preferences', { weekdaysOff: [5] });
  expect((await marchOf(ana)).items).toEqual(march(12, 19, 26));
});

test('two years can be marked at once, and read back page by page', async () => {
  const ana = await server.addSubstitute();
  const dates = datesBetween(TODAY, '2029-03-08');
  await ana.patch('/unavailable', { dates, unavailable: true });
  const { body: first } = await ana.get('/unavailable?from=1000-01-01&to=2999-12-31&limit=200');
  const { body: second } = await ana.get(`/unavailable?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toEqual(dates.slice(0, 250));
});
