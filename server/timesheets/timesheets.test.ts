import { randomUUID } from 'node:crypto';
import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { beforeEach, expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { payrollDesk, type PayrollDesk } from '../../test/support/payroll-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';

const server = serverPerFile();
const punched = ['08:00', '15:00'];
const FRIDAY_BEFORE = '2027-03-05';
let desk: PayrollDesk;
let ana: TestAccount;

beforeEach(async () => {
  server.clock.set(chicagoTime('16:00'));
  desk = await payrollDesk(server);
  ana = await server.addSubstitute({ employeeId: '00412' });
});

const listed = async (query = '') =>
  (await desk.get(`/dispatch/timesheets?${query}`)).body.items.map(
    ({ job }: DispatchAssignment) => job.id,
  );

test('a job that has not begun, or a cancelled one that nobody worked, is not listed or counted', async () => {
  const worked = await server.addAssignment(ana, { punched });
  const ahead = await server.addAssignment(ana, { date: TOMORROW });
  const cancelled = await server.addAssignment(ana, { startTime: '15:30', endTime: '17:00' });
  await desk.post(`/dispatch/jobs/${cancelled.id}/cancel`);

  expect(await listed()).toEqual([worked.id]);
  expect((await desk.get('/dispatch/timesheets/pending-count')).body.pending).toBe(1);
  expect((await desk.read(ahead)).timesheet).toMatchObject({ minutesWorked: 0, flags: [] });
});

test('the list and its counts follow the status, flag, period and search', async () => {
  const kim = await server.addRosterEntry({ firstName: 'Kim' });
  const school = await server.addSchool({ name: 'Harbor Point Academy' });
  const older = await server.addAssignment(ana, { date: FRIDAY_BEFORE, punched });
  const approved = await server.addAssignment(ana, { punched });
  const short = await server.addAssignment(kim, { school, punched: ['08:00', '09:00'] });
  await desk.approve(approved);

  expect(await listed('status=pending')).toEqual([older.id, short.id]);
  expect(await listed('status=approved')).toEqual([approved.id]);
  expect(await listed('flagged=true')).toEqual([short.id]);
  expect(await listed('flagged=false')).toEqual([older.id, approved.id]);
  expect(await listed(`to=${FRIDAY_BEFORE}`)).toEqual([older.id]);
  expect(await listed(`from=${TODAY}&search=MUNOZ`)).toEqual([approved.id]);
  expect(await listed('search=harbor')).toEqual([short.id]);
  expect((await desk.get(`/dispatch/timesheets/counts?from=${TODAY}&to=${TODAY}`)).body).toEqual({
    pending: 1,
    flagged: 1,
    ready: 0,
    approved: 1,
    approvedMinutes: 420,
    older: { pending: 1, from: FRIDAY_BEFORE },
  });

  const { nextCursor } = (await desk.get('/dispatch/timesheets?search=0041&limit=1')).body;
  expect(await listed(`search=0041&cursor=${nextCursor}`)).toEqual([approved.id]);
});

test('a search that finds over a hundred people lists only their timesheets', async () => {
  const lees = await Promise.all(Array.from({ length: 120 }, () => server.addRosterEntry()));
  const found = await server.addAssignment(lees.at(-1)!, { punched });
  await server.addAssignment(ana, { punched });
  expect(await listed('search=lee')).toEqual([found.id]);
});

test('a missing punch-out is flagged at end + 4 h, with nothing run in between', async () => {
  const job = await server.addAssignment(ana, { startTime: '14:30', punched: ['14:30'] });
  server.clock.set(chicagoTime('18:59'));
  expect(await listed('flagged=true')).toEqual([]);
  server.clock.advance(1);
  expect(await listed('flagged=true')).toEqual([job.id]);
  expect((await desk.read(job)).timesheet.flags).toEqual(['missing_punch_out']);
});

test('an edit replaces the pairs, keeps the originals uncounted and undoes the approval', async () => {
  const job = await server.addAssignment(ana, { punched });
  await desk.approve(job);
  await desk.edit(job, ['08:00-12:00', '12:30-15:00'], 'Unpaid lunch');

  const { punches, timesheet }: DispatchAssignment = (await ana.get(`/assignments/${job.id}`)).body;
  expect(timesheet).toMatchObject({ minutesWorked: 390, status: 'pending' });
  expect(punches.filter(({ counted }) => !counted)).toMatchObject(
    Array(2).fill({ source: 'device' }),
  );
  expect(punches.filter(({ counted }) => counted)).toMatchObject(
    Array(4).fill({ source: 'dispatcher_edit', editReason: 'Unpaid lunch' }),
  );
});

test('an edit works with no punches, a closed pair completes the job, and no pairs is no hours', async () => {
  const job = await server.addAssignment(ana);
  expect((await desk.edit(job, ['08:00'])).body.job.status).toBe('filled');
  expect((await desk.edit(job, ['08:00-15:00'])).body.job.status).toBe('completed');
  expect((await desk.edit(job, [], 'Never came')).body.timesheet).toMatchObject({
    minutesWorked: 0,
    editReason: 'Never came',
  });
});

test.each([
  [['08:00-15:00'], ' ', { reason: 'Say why the hours are changing.' }],
  [['15:00-08:00'], 'Typo', { pairs: 'Pair 1: Out must be after In.' }],
  [['08:00-12:00', '11:59-15:00'], 'Typo', { pairs: 'Pair 2: In cannot be before the last Out.' }],
  [['08:00', '12:00-15:00'], 'Typo', { pairs: 'Pair 1: Only the last Out can be empty.' }],
  [['08:00-16:01'], 'Typo', { pairs: 'Pair 1: That time has not come yet.' }],
  [['16:01'], 'Typo', { pairs: 'Pair 1: That time has not come yet.' }],
])(
  'an edit to %j with the reason %j is refused and changes nothing',
  async (pairs, reason, fields) => {
    const job = await server.addAssignment(ana, { punched });
    const before = await desk.read(job);
    expect(await desk.edit(job, pairs, reason)).toMatchObject({ status: 400, body: { fields } });
    expect(await desk.read(job)).toEqual(before);
  },
);

test('a punch that arrives after an edit is flagged until the next edit', async () => {
  const job = await server.addAssignment(ana, { punched: ['08:00'] });
  await desk.edit(job, ['08:00-15:00']);
  await desk.approve(job);
  const at = chicagoTime('15:10');
  await ana.post('/punches', {
    id: randomUUID(),
    jobId: job.id,
    type: 'out',
    at,
    lat: null,
    lng: null,
  });

  expect((await desk.read(job)).timesheet).toMatchObject({
    minutesWorked: 420,
    status: 'pending',
    flags: ['conflict'],
  });
  expect((await desk.edit(job, ['08:00-15:10'])).body.timesheet.flags).toEqual([]);
});

test.each(['approves', 'edits'])(
  '“Hours wrong?” flags a timesheet until dispatch %s it',
  async (action) => {
    const job = await server.addAssignment(ana, { punched });
    await ana.put(`/assignments/${job.id}/dispute`, { note: 'Arrived 7:50' });
    expect(await listed('flagged=true')).toEqual([job.id]);

    const { body } = await (action === 'edits'
      ? desk.edit(job, ['07:50-15:00'])
      : desk.approve(job));
    expect(body.timesheet).toMatchObject({ disputeNote: null, flags: [] });
    expect(await listed('flagged=true')).toEqual([]);
  },
);

test('a cancelled job that was worked stays cancelled, and is edited, approved and paid', async () => {
  const job = await server.addAssignment(ana, { endTime: '17:00', punched: ['08:00'] });
  await desk.post(`/dispatch/jobs/${job.id}/cancel`);
  expect(await listed('flagged=true')).toEqual([job.id]);

  await desk.edit(job, ['08:00-10:00']);
  expect((await desk.approve(job)).body.job.status).toBe('cancelled');
  expect(await desk.exported(TODAY, TODAY)).toMatchObject([{ Minutes: '120' }]);
});

test('a job that nobody holds has no timesheet to read, edit or approve', async () => {
  const job = await server.addJob();
  expect((await desk.read(job)).error).toBe('not_found');
  expect((await desk.edit(job, [])).status).toBe(404);
  expect((await desk.approve(job, 0)).status).toBe(404);
});
