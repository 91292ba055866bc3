import { randomUUID } from 'node:crypto';
import { addDays, datesBetween } from '@earlybell/domain/calendar-date';
import { describe, expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile();
const desk = dispatchDesk(server);
const allJobs = async () => (await desk.read('/jobs?limit=200')).items;

describe('posting a job', () => {
  test('opens it under the id that the form made, and alerts those who match', async () => {
    const ana = await server.addSubstitute();
    await server.addSubstitute({ preferences: { subjects: ['Art'] } });
    const id = randomUUID();
    const { body } = await desk.post({ id, notes: 'Room 108' });
    expect(body).toMatchObject({ id, status: 'open', notes: 'Room 108', acceptedBy: null });
    expect(await desk.emails('job_alert')).toMatchObject([{ personId: ana.id, jobId: id }]);
  });

  test('posts nothing new for the same id, even when ten arrive at once', async () => {
    await server.addSubstitute();
    const draft = { id: randomUUID(), moreDates: ['2027-03-10'] };
    const answers = await Promise.all(Array.from({ length: 10 }, () => desk.post(draft)));
    expect(answers.map(({ body }) => body.id)).toEqual(Array(10).fill(draft.id));
    expect(await allJobs()).toHaveLength(2);
    expect(await desk.emails('job_alert')).toHaveLength(1);
  });

  test('answers a repeat with the job even after the job has ended', async () => {
    const { body: job } = await desk.post({ date: TODAY });
    server.clock.set(chicagoTime('16:00'));
    expect((await desk.post({ id: job.id, date: TODAY })).body).toEqual(job);
  });

  test('takes a job that has started, but not one that has ended', async () => {
    server.clock.set(chicagoTime('14:59'));
    expect((await desk.post({ date: TODAY })).body.status).toBe('open');
    server.clock.set(chicagoTime('15:00'));
    expect(await desk.post({ date: TODAY })).toMatchObject({
      status: 409,
      body: { error: 'ended' },
    });
  });

  test.each([
    ['an end before the start', { endTime: '07:00' }, 'endTime'],
    ['an end at the start', { endTime: '08:00' }, 'endTime'],
    [
      'hours that the clocks skip',
      { date: '2027-03-14', startTime: '02:30', endTime: '03:15' },
      'endTime',
    ],
    ['a date over two years ahead', { moreDates: ['2029-03-09'] }, 'date'],
    [
      '201 days',
      { moreDates: datesBetween('2027-04-01', addDays('2027-04-01', 199)) },
      'moreDates',
    ],
  ])('refuses %s, and saves nothing', async (_name, fields, blamed) => {
    const { status, body } = await desk.post(fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [blamed]]);
    expect(await allJobs()).toEqual([]);
  });

  test('refuses a retired school and an unknown one', async () => {
    const retired = await server.addSchool({ retired: true });
    expect((await desk.post({ schoolId: retired.id })).body.error).toBe('retired');
    expect((await desk.post({ schoolId: randomUUID() })).status).toBe(404);
  });

  test('remembers the times for the next job at that school', async () => {
    const lastTimes = `/schools/${desk.school().id}/last-times`;
    expect(await desk.read(lastTimes)).toEqual({ times: null });
    await desk.post();
    server.clock.advance(1);
    await desk.post({ startTime: '08:15', endTime: '15:15' });
    expect(await desk.read(lastTimes)).toEqual({ times: { startTime: '08:15', endTime: '15:15' } });
  });
});

describe('a multi-day job', () => {
  test('is a job for each date, and the first has the posted id', async () => {
    const { body } = await desk.post({ moreDates: ['2027-03-11', '2027-03-10', TOMORROW] });
    expect(await allJobs()).toMatchObject([
      { date: TOMORROW, postingId: body.id, id: body.id },
      { date: '2027-03-10', postingId: body.id },
      { date: '2027-03-11', postingId: body.id },
    ]);
  });

  test('keeps its wall-clock times across a clock change', async () => {
    await desk.post({ date: '2027-03-12', moreDates: ['2027-03-15'] });
    expect(await allJobs()).toMatchObject([
      { startTime: '08:00', endTime: '15:00', startsAt: '2027-03-12T14:00:00.000Z' },
      { startTime: '08:00', endTime: '15:00', startsAt: '2027-03-15T13:00:00.000Z' },
    ]);
  });

  test('can have 200 days', async () => {
    await desk.post({ moreDates: datesBetween('2027-04-01', addDays('2027-04-01', 198)) });
    expect(await allJobs()).toHaveLength(200);
  });
});

describe('posting straight to a substitute', () => {
  test('books every day with one notice and no alerts', async () => {
    const ana = await server.addSubstitute({ employeeId: 'S-7' });
    await server.addSubstitute();
    await desk.post({ assignTo: ' s-7 ', moreDates: ['2027-03-10'] });
    const booked = { status: 'filled', acceptedBy: { id: ana.id } };
    expect(await allJobs()).toMatchObject([booked, booked]);
    expect(await desk.emails('job_alert')).toEqual([]);
    expect(await desk.emails('assigned')).toMatchObject([{ dates: [TOMORROW, '2027-03-10'] }]);
  });

  test('records work up to 90 days back, for someone unregistered too', async () => {
    const { employeeId: assignTo } = await server.addRosterEntry();
    expect((await desk.post({ assignTo, date: addDays(TODAY, -90) })).body.status).toBe('filled');
    expect((await desk.post({ assignTo, date: addDays(TODAY, -91) })).status).toBe(400);
  });

  test('saves nothing when a day overlaps one of their assignments', async () => {
    const ana = await server.addSubstitute();
    await server.addAssignment(ana, { date: '2027-03-10' });
    const { body } = await desk.post({ assignTo: ana.employeeId, moreDates: ['2027-03-10'] });
    expect(body.error).toBe('overlap:2027-03-10');
    expect(await allJobs()).toHaveLength(1);
  });
});
