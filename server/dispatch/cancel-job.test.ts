import { describe, expect, test } from 'vitest';
import { TODAY, TOMORROW } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { timesheets } from '../db/schema';

const server = serverPerFile();
const desk = dispatchDesk(server);

describe('cancelling a job', () => {
  test('tells its substitute once and frees their time, however often it is repeated', async () => {
    const ana = await server.addSubstitute();
    const job = await server.addAssignment(ana);
    const { body } = await desk.act('cancel', job, { reason: 'Teacher is back' });
    expect(body).toMatchObject({ status: 'cancelled', cancelReason: 'Teacher is back' });
    expect((await desk.act('cancel', job, { reason: 'Another' })).body).toEqual(body);
    expect(await desk.emails('cancelled')).toMatchObject([{ personId: ana.id }]);
    expect((await desk.post({ date: TODAY, assignTo: ana.employeeId })).status).toBe(200);
  });

  test('needs no body, and leaves no timesheet waiting for punches', async () => {
    await desk.act('cancel', await server.addAssignment(await server.addSubstitute()));
    expect(await server.db.select().from(timesheets)).toMatchObject([{ flaggedFrom: null }]);
  });

  test('is refused once the job is completed', async () => {
    const ana = await server.addSubstitute();
    const job = await server.addAssignment(ana, { punched: ['08:00', '15:00'] });
    expect(await desk.act('cancel', job)).toMatchObject({
      status: 409,
      body: { error: 'completed' },
    });
  });

  test('takes one day of a posting, or the rest with one notice', async () => {
    const moreDates = [TOMORROW, '2027-03-10', '2027-03-11'];
    const job = await server.addAssignment(await server.addSubstitute(), { moreDates });
    await desk.act('cancel', job.days[2]!, { rest: true });
    expect(await desk.emails('cancelled')).toMatchObject([{ dates: moreDates.slice(1) }]);
    await desk.act('cancel', job);
    expect((await desk.read(`/jobs/${job.id}`)).days).toMatchObject(
      ['cancelled', 'filled', 'cancelled', 'cancelled'].map((status) => ({ status })),
    );
  });
});

describe('a snow day', () => {
  const snow = { date: TODAY, reason: 'Snow' };

  test('cancels the date’s open and filled jobs, and nothing else', async () => {
    await server.addJob({ moreDates: [TOMORROW] });
    await server.addAssignment(await server.addSubstitute());
    await server.addAssignment(await server.addSubstitute(), { punched: ['08:00', '09:00'] });
    expect((await desk.snowDay(snow)).body).toEqual({ cancelled: 2 });
    expect((await desk.snowDay(snow)).body).toEqual({ cancelled: 0 });
    expect((await desk.read(`/days/${TODAY}`)).counts).toMatchObject({
      completed: 1,
      cancelled: 2,
    });
    expect((await desk.read(`/days/${TOMORROW}`)).counts.open).toBe(1);
  });

  test('can close only the chosen schools', async () => {
    await server.addJob({ school: desk.school() });
    const staysOpen = await server.addSchool({ name: 'Cedar Hill' });
    await server.addJob({ school: staysOpen });
    expect((await desk.snowDay({ ...snow, schoolIds: [] })).status).toBe(400);
    await desk.snowDay({ ...snow, schoolIds: [desk.school().id] });
    expect((await desk.read(`/days/${TODAY}/schools`)).items).toMatchObject([
      { id: staysOpen.id, jobCount: 1 },
    ]);
  });

  test('lists those whom no notice reached', async () => {
    const noEmail = await server.addRosterEntry();
    await server.addAssignment(noEmail);
    await server.addAssignment(await server.addSubstitute());
    await desk.act('release', await server.addAssignment(await server.addRosterEntry()));
    await desk.snowDay(snow);
    await expect
      .poll(() => desk.read(`/days/${TODAY}/unreached`), { timeout: 10_000 })
      .toMatchObject({ sending: 0, items: [{ acceptedBy: { id: noEmail.id } }] });
  });
});
