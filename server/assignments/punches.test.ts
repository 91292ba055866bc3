import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { chicagoTime, northOfHome, TOMORROW } from '../../test/support/chicago';
import { payrollDesk } from '../../test/support/payroll-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { punches, timesheets } from '../db/schema';

const server = serverPerFile();

async function workDay() {
  const ana = await server.addSubstitute();
  const dispatcher = await payrollDesk(server);
  const job = await server.addAssignment(ana);
  const made = (type: string, time: string) => ({
    id: randomUUID(),
    jobId: job.id,
    type,
    at: chicagoTime(time),
    lat: null,
    lng: null,
  });
  const punch = (type: string, time: string, { sentAt = time, ...fields }: Sending = {}) => {
    server.clock.set(chicagoTime(sentAt));
    return ana.post('/punches', { ...made(type, time), ...fields });
  };
  const edit = (pair: string) => dispatcher.edit(job, [pair]);
  const approve = (minutes: number) => dispatcher.approve(job, minutes);
  return { ana, dispatcher, job, made, punch, edit, approve };
}

type Sending = { sentAt?: string; id?: string; jobId?: string; lat?: number; lng?: number };

const refused = (error: string) => ({ status: 409, body: { error, message: expect.any(String) } });

test('in at 8:00 and out at 15:00 completes the job with 420 minutes pending', async () => {
  const { ana, job, punch } = await workDay();
  await punch('in', '08:00', northOfHome(2));
  const { body } = await punch('out', '15:00');
  expect(body).toMatchObject({
    job: { status: 'completed' },
    punches: [
      { type: 'in', source: 'device', counted: true, ...northOfHome(2) },
      { type: 'out', at: chicagoTime('15:00'), lat: null, lng: null },
    ],
    timesheet: { minutesWorked: 420, status: 'pending', flags: [] },
  });
  expect((await ana.get(`/assignments/${job.id}`)).body).toEqual(body);
});

test('a punch is judged by its own time, and flagged when it arrives late', async () => {
  const { job, punch } = await workDay();
  const { body } = await punch('in', '07:55', { sentAt: '18:00' });
  expect(body.timesheet.flags).toContain('sent_late');
  expect(
    await server.db.select().from(timesheets).where(eq(timesheets.jobId, job.id)),
  ).toMatchObject([
    { punchedIn: true, firstInAt: chicagoTime('07:55'), flaggedFrom: expect.any(String) },
  ]);
});

test('each broken rule is refused by name, and nothing is stored', async () => {
  const { punch } = await workDay();
  expect(await punch('in', '07:29')).toMatchObject(refused('outside_window'));
  expect(await punch('out', '08:00')).toMatchObject(refused('not_punched_in'));
  expect(await punch('in', '08:06', { sentAt: '08:00' })).toMatchObject(refused('clock_ahead'));
  await punch('in', '08:10');
  expect(await punch('in', '08:11')).toMatchObject(refused('already_punched_in'));
  expect(await punch('out', '08:09')).toMatchObject(refused('out_of_order'));
  expect(await server.db.$count(punches)).toBe(1);
});

test('half a position is refused', async () => {
  const { punch } = await workDay();
  expect(await punch('in', '08:00', { lat: 41 })).toMatchObject({
    status: 400,
    body: { fields: { lng: 'Send both coordinates, or neither.' } },
  });
});

test('one punch sent twenty times at once succeeds each time and is stored once', async () => {
  const { punch } = await workDay();
  const id = randomUUID();
  const answers = await Promise.all(Array.from({ length: 20 }, () => punch('in', '08:00', { id })));
  expect(answers.map(({ status }) => status)).toEqual(Array(20).fill(200));
  expect(await server.db.$count(punches)).toBe(1);
});

test('of twenty different punch-ins at once, one counts', async () => {
  const { punch } = await workDay();
  const answers = await Promise.all(Array.from({ length: 20 }, () => punch('in', '08:00')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
});

test('a repeated id changes nothing: not its time, its job or an approval', async () => {
  const { ana, punch, approve } = await workDay();
  const evening = await server.addAssignment(ana, { startTime: '16:00', endTime: '18:00' });
  const id = randomUUID();
  await punch('in', '08:00');
  await punch('out', '15:00', { id });
  await approve(420);
  const unchanged = {
    status: 200,
    body: { timesheet: { minutesWorked: 420, status: 'approved' } },
  };
  expect(await punch('out', '15:30', { id })).toMatchObject(unchanged);
  expect(await punch('in', '16:00', { id, jobId: evening.id })).toMatchObject(unchanged);
  expect(await server.db.$count(punches)).toBe(2);
});

test('someone else’s punch id or job is not found', async () => {
  const { made, punch } = await workDay();
  const id = randomUUID();
  await punch('in', '08:00', { id });
  const sam = await server.addSubstitute();
  const his = await server.addAssignment(sam);
  const open = await server.addJob({ date: TOMORROW });
  for (const attempt of [
    made('out', '08:01'),
    { ...made('in', '08:00'), jobId: open.id },
    { ...made('in', '08:00'), id, jobId: his.id },
    { ...made('out', '08:00'), id, jobId: his.id },
  ]) {
    expect(await sam.post('/punches', attempt)).toMatchObject({ status: 404 });
  }
  expect((await sam.get(`/assignments/${his.id}`)).body.punches).toEqual([]);
});

test('a punch made before dispatch’s edit is kept uncounted, and reopens the timesheet', async () => {
  const { ana, job, punch, edit, approve } = await workDay();
  await punch('in', '08:00');
  server.clock.set(chicagoTime('19:30'));
  await edit('08:00-15:00');
  expect((await approve(420)).body.timesheet.status).toBe('approved');

  const { body } = await punch('out', '15:05', { sentAt: '20:00' });
  expect(body.punches.at(-1)).toMatchObject({ at: chicagoTime('15:05'), counted: false });
  expect(body.timesheet).toMatchObject({
    minutesWorked: 420,
    status: 'pending',
    flags: ['conflict'],
  });
  expect((await ana.get(`/assignments/${job.id}`)).body).toEqual(body);
});

test('a punch made after dispatch’s edit counts as usual', async () => {
  const { punch, edit } = await workDay();
  server.clock.set(chicagoTime('09:00'));
  await edit('07:50');
  expect((await punch('out', '15:00')).body.timesheet).toMatchObject({
    minutesWorked: 430,
    flags: [],
  });
});

test('a counted punch puts an approved timesheet back to pending', async () => {
  const { ana, job, punch, approve } = await workDay();
  await punch('in', '08:00');
  await punch('out', '11:30');
  expect((await approve(210)).body.timesheet.status).toBe('approved');
  await punch('in', '12:00');
  expect((await ana.get(`/assignments/${job.id}`)).body.timesheet.status).toBe('pending');
});

test('work on a cancelled job counts and is flagged, and the job stays cancelled', async () => {
  const { dispatcher, job, punch } = await workDay();
  await dispatcher.post(`/dispatch/jobs/${job.id}/cancel`);
  await punch('in', '08:00');
  expect((await punch('out', '15:00')).body).toMatchObject({
    job: { status: 'cancelled' },
    timesheet: { minutesWorked: 420, flags: ['conflict'] },
  });
  expect((await dispatcher.get('/dispatch/timesheets?flagged=true')).body.items).toHaveLength(1);
});
