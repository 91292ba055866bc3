import type { Assignment } from '@earlybell/domain/contract/shapes';
import { isUpcoming } from '@earlybell/domain/punches';
import { expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';

const server = serverPerFile();

async function listedDates(caller: TestAccount, path: string, cursor = ''): Promise<string[]> {
  const { items, nextCursor } = (await caller.get(`${path}&limit=2&cursor=${cursor}`)).body;
  const dates = items.map(({ job }: Assignment) => job.date);
  return nextCursor ? [...dates, ...(await listedDates(caller, path, nextCursor))] : dates;
}

test('Upcoming is soonest first and Past is latest first, for the substitute and for dispatch', async () => {
  const ana = await server.addSubstitute();
  const dispatcher = await server.addDispatcher();
  const upcoming = [TODAY, TOMORROW, '2027-03-18'];
  const past = ['2027-03-05', '2027-03-02', '2027-02-26'];
  for (const date of [...past, ...upcoming].reverse()) await server.addAssignment(ana, { date });
  await server.addAssignment(await server.addSubstitute());

  const hers = `/dispatch/roster/${ana.id}/assignments`;
  expect(await listedDates(ana, '/assignments?when=upcoming')).toEqual(upcoming);
  expect(await listedDates(ana, '/assignments?when=past')).toEqual(past);
  expect(await listedDates(ana, '/assignments?')).toEqual([...upcoming.toReversed(), ...past]);
  expect(await listedDates(dispatcher, `${hers}?when=upcoming`)).toEqual(upcoming);
  expect(await listedDates(dispatcher, `${hers}?when=past`)).toEqual(past);
});

test.each([
  { punched: ['08:00', '11:30'], time: '14:59', when: 'upcoming' },
  { punched: [], time: '15:00', when: 'past' },
  { punched: ['08:00'], time: '18:59', when: 'upcoming' },
  { punched: ['08:00'], time: '19:00', when: 'past' },
])('a job to 15:00 with punches $punched is $when at $time', async ({ punched, time, when }) => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { punched });
  server.clock.set(chicagoTime(time));
  const { items } = (await ana.get(`/assignments?when=${when}`)).body;
  const other = when === 'past' ? 'upcoming' : 'past';
  expect(isUpcoming(items[0], chicagoTime(time))).toBe(when === 'upcoming');
  expect((await ana.get(`/assignments?when=${other}`)).body.items).toEqual([]);
});

test('an assignment starts with no hours, and only its own substitute finds it', async () => {
  const ana = await server.addSubstitute();
  const sam = await server.addSubstitute();
  const job = await server.addAssignment(ana);
  expect((await ana.get(`/assignments/${job.id}`)).body).toMatchObject({
    job: { id: job.id, status: 'filled', distanceMiles: expect.closeTo(2) },
    punches: [],
    timesheet: { minutesWorked: 0, status: 'pending', flags: [] },
  });
  expect(await sam.get(`/assignments/${job.id}`)).toMatchObject({ status: 404 });
});

test('with no home base an assignment has no distance', async () => {
  const ana = await server.addSubstitute({
    preferences: { homeLat: null, homeLng: null, homeTimeZone: null },
  });
  await server.addAssignment(ana);
  expect((await ana.get('/assignments')).body.items).toMatchObject([
    { job: { distanceMiles: null } },
  ]);
});

test('a cancelled assignment stays listed, and only its substitute can dismiss the news', async () => {
  const ana = await server.addSubstitute();
  const sam = await server.addSubstitute();
  const dispatcher = await server.addDispatcher();
  const job = await server.addAssignment(ana);
  const dismiss = (caller: TestAccount) =>
    caller.post('/assignments/dismiss-cancellations', { jobIds: [job.id] });
  const listed = async () => (await ana.get('/assignments')).body.items[0].job;

  await dismiss(ana);
  await dispatcher.post(`/dispatch/jobs/${job.id}/cancel`);
  await dismiss(sam);
  expect(await listed()).toMatchObject({ status: 'cancelled', cancellationSeen: false });
  await dismiss(ana);
  expect(await listed()).toMatchObject({ status: 'cancelled', cancellationSeen: true });
});

test('hours are totalled from Monday to Sunday, the approved apart from the pending', async () => {
  const ana = await server.addSubstitute();
  const dispatcher = await server.addDispatcher();
  const worked = (date: string, out: string, person = ana) =>
    server.addAssignment(person, { date, punched: ['08:00', out] });
  const approved = await worked('2027-03-01', '15:00');
  await worked('2027-03-02', '14:55');
  await worked('2027-03-07', '09:00');
  await worked('2027-02-28', '10:00');
  await worked('2027-03-03', '15:00', await server.addSubstitute());
  await server.addAssignment(ana, { date: '2027-03-18' });
  await dispatcher.post(`/dispatch/timesheets/${approved.id}/approve`, { minutesWorked: 420 });

  expect((await ana.get('/assignments/weeks')).body.weeks).toEqual([
    { monday: '2027-03-01', approvedMinutes: 420, pendingMinutes: 475 },
    { monday: '2027-02-22', approvedMinutes: 0, pendingMinutes: 120 },
  ]);
});

test('“Hours wrong?” brings even an approved timesheet back, flagged until dispatch acts', async () => {
  const ana = await server.addSubstitute();
  const dispatcher = await server.addDispatcher();
  const job = await server.addAssignment(ana, { date: '2027-03-05', punched: ['08:10', '15:00'] });
  const approve = () =>
    dispatcher.post(`/dispatch/timesheets/${job.id}/approve`, { minutesWorked: 410 });
  await approve();

  const note = 'Forgot to punch in, arrived 7:50';
  await ana.put(`/assignments/${job.id}/dispute`, { note });
  expect((await dispatcher.get('/dispatch/timesheets?flagged=true')).body.items).toMatchObject([
    { timesheet: { status: 'pending', flags: ['disputed'], disputeNote: note } },
  ]);
  expect((await approve()).body.timesheet).toMatchObject({ flags: [], disputeNote: null });
});

test('“Hours wrong?” needs a note, and an assignment of one’s own that has begun', async () => {
  const ana = await server.addSubstitute();
  const sam = await server.addSubstitute();
  const path = `/assignments/${(await server.addAssignment(ana)).id}/dispute`;
  expect((await ana.put(path, { note: ' ' })).body.fields).toHaveProperty('note');
  expect((await ana.put(path, { note: 'Too few' })).body.error).toBe('not_started');
  expect(await sam.put(path, { note: 'Too few' })).toMatchObject({ status: 404 });
});
