import { expect, test } from 'vitest';
import { chicagoTime, TODAY } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { timesheets } from '../db/schema';

const server = serverPerFile();
const desk = dispatchDesk(server);

test('new times reach the substitute, the timesheet and the history, once', async () => {
  const job = await server.addAssignment(await server.addSubstitute(), { notes: 'Room 108' });
  await desk.edit(job, { endTime: '12:00' });
  const { body } = await desk.edit(job, { endTime: '12:00' });

  const endsAt = chicagoTime('12:00');
  expect(body).toMatchObject({ startTime: '08:00', endTime: '12:00', endsAt, notes: 'Room 108' });
  expect(await desk.emails('retimed')).toHaveLength(1);
  expect(await server.db.select().from(timesheets)).toMatchObject([{ flaggedFrom: endsAt }]);
  expect((await desk.read(`/jobs/${job.id}`)).history).toMatchObject([
    { action: 'accepted' },
    { action: 'changed', detail: 'Now 8:00 AM – 12:00 PM, was 8:00 AM – 3:00 PM' },
  ]);
});

test('after the first punch the notes can change, but not the times', async () => {
  const job = await server.addAssignment(await server.addSubstitute(), { punched: ['07:55'] });
  expect((await desk.edit(job, { startTime: '09:00' })).body.error).toBe('punched');
  expect((await desk.edit(job, { startTime: '08:00', notes: 'Gym' })).body.notes).toBe('Gym');
  expect(await desk.emails('retimed')).toEqual([]);
});

test('null clears the notes', async () => {
  const job = await server.addJob({ notes: 'Room 108' });
  expect((await desk.edit(job, { notes: null })).body.notes).toBe('');
});

test('times may meet the substitute’s next assignment, but not run into it', async () => {
  const ana = await server.addSubstitute();
  const morning = await server.addAssignment(ana, { endTime: '11:00' });
  await server.addAssignment(ana, { startTime: '12:00' });
  const refused = await desk.edit(morning, { endTime: '12:01', notes: 'Longer' });
  expect(refused.body.error).toBe(`overlap:${TODAY}`);
  expect((await desk.edit(morning, { endTime: '12:00' })).body).toMatchObject({
    endTime: '12:00',
    notes: '',
  });
});

test('a start cannot move past the end, and a cancelled job keeps its times', async () => {
  expect((await desk.edit(await server.addJob(), { startTime: '15:00' })).status).toBe(400);
  const cancelled = await server.addJob({ status: 'cancelled' });
  expect((await desk.edit(cancelled, { startTime: '09:00' })).body.error).toBe('cancelled');
});
