import { beforeEach, expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { payrollDesk, type PayrollDesk } from '../../test/support/payroll-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';

const server = serverPerFile();
const punched = ['08:00', '15:00'];
let desk: PayrollDesk;
let ana: TestAccount;

beforeEach(async () => {
  [desk, ana] = await Promise.all([payrollDesk(server), server.addSubstitute()]);
  server.clock.set(chicagoTime('15:30'));
});

/** Two back-to-back jobs of Ana's, the second punched into at `secondIn`. */
const addBackToBack = async (secondIn: string) =>
  [
    await server.addAssignment(ana, { endTime: '12:00', punched: ['08:00', '12:00'] }),
    await server.addAssignment(ana, { startTime: '12:00', punched: [secondIn, '15:00'] }),
  ] as const;

const findReady = async () =>
  (await desk.get(`/dispatch/timesheets/ready?from=${TODAY}&to=${TOMORROW}`)).body.approvals;

const approveInBulk = async (approvals: unknown) =>
  (await desk.post('/dispatch/timesheets/approve', { approvals })).body.approved;

test('Approve fails unless it names the minutes as they stand, and is safe to repeat', async () => {
  const job = await server.addAssignment(ana, { punched });
  expect(await desk.approve(job, 419)).toMatchObject({ status: 409, body: { error: 'changed' } });
  expect((await desk.read(job)).timesheet.status).toBe('pending');

  const { body } = await desk.approve(job, 420);
  expect(body.timesheet).toMatchObject({ status: 'approved', minutesWorked: 420 });
  expect((await desk.approve(job, 420)).body).toEqual(body);
});

test('a timesheet with an open pair cannot be approved', async () => {
  const job = await server.addAssignment(ana, { punched: ['08:00', '12:00', '12:30'] });
  expect(await desk.approve(job, 240)).toMatchObject({ status: 409, body: { error: 'open_pair' } });
});

test('a flag does not block a single approval', async () => {
  const job = await server.addAssignment(ana, { punched: ['08:00', '09:00'] });
  expect((await desk.approve(job)).body.timesheet).toMatchObject({
    status: 'approved',
    flags: ['off_schedule'],
  });
});

test('of two overlapping timesheets approved at once, one is refused', async () => {
  const days = await addBackToBack('11:59');
  const answers = await Promise.all(days.map((day) => desk.approve(day)));
  expect(answers.map(({ body }) => body.error).sort()).toEqual([`overlap:${TODAY}`, undefined]);
});

test('hours that only touch, or that fall in another job’s break, do not overlap', async () => {
  const [morning, afternoon] = await addBackToBack('12:00');
  await desk.edit(morning, ['08:00-12:00', '15:00-15:20']);
  expect((await desk.approve(morning)).status).toBe(200);
  expect((await desk.approve(afternoon)).status).toBe(200);
});

test('bulk approval takes the finished days with no flags, once', async () => {
  await addBackToBack('12:00');
  const ready = await findReady();
  expect(await approveInBulk(ready)).toBe(2);
  expect(await approveInBulk(ready)).toBe(0);
  expect(await desk.exported(TODAY, TODAY, 'employee')).toMatchObject([{ Minutes: '420' }]);
});

test.each([
  ['a day that is not over', { endTime: '15:45', punched }],
  ['an open pair', { punched: ['08:00', '14:40', '14:50'] }],
  ['a flagged timesheet', { punched: ['08:00', '13:00'] }],
  ['a short job with no punches yet', { startTime: '14:30' }],
])('bulk approval never takes %s, even when asked to', async (_, fields) => {
  const job = await server.addAssignment(ana, fields);
  const { minutesWorked } = (await desk.read(job)).timesheet;
  expect(await findReady()).toEqual([]);
  expect(await approveInBulk([{ jobId: job.id, minutesWorked }])).toBe(0);
});

test('bulk approval leaves both of two overlapping timesheets to the dispatcher', async () => {
  await addBackToBack('11:59');
  await server.addAssignment(await server.addRosterEntry(), { punched });
  expect(await approveInBulk(await findReady())).toBe(1);
  expect(await desk.exported(TODAY, TODAY)).toMatchObject([{ 'Last name': 'Lee' }]);
});

test('bulk approval skips minutes that changed since the dispatcher looked', async () => {
  const [morning] = await addBackToBack('12:00');
  const seen = await findReady();
  await desk.edit(morning, ['07:45-12:00']);
  expect(await approveInBulk(seen)).toBe(1);
  expect((await desk.read(morning)).timesheet.status).toBe('pending');
});
