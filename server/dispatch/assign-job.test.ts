import { addDays } from '@earlybell/domain/calendar-date';
import { expect, test } from 'vitest';
import { TODAY, TOMORROW } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';
import { unavailableDates } from '../db/schema';

const server = serverPerFile();
const desk = dispatchDesk(server);

test('an open job can be given to any active substitute, and a repeat changes nothing', async () => {
  const { id, employeeId } = await server.addRosterEntry({ rosterEmail: 'lee@example.org' });
  const job = await server.addJob();
  const { body } = await desk.act('assign', job, { employeeId });
  expect(body).toMatchObject({ status: 'filled', acceptedBy: { id, registered: false } });

  server.clock.advance(5);
  expect((await desk.act('assign', job, { employeeId })).body).toEqual(body);
  expect(await desk.emails('assigned')).toHaveLength(1);
  expect((await desk.read(`/jobs/${job.id}`)).history).toMatchObject([
    { action: 'assigned', actor: { lastName: 'Reyes' }, person: { lastName: 'Lee' } },
  ]);
});

test('nobody inactive, unknown or in dispatch can be assigned', async () => {
  const job = await server.addJob();
  const refusalOf = async ({ employeeId }: { employeeId: string }) =>
    (await desk.act('assign', job, { employeeId })).body.error;
  expect(await refusalOf(await server.addRosterEntry({ rosterStatus: 'inactive' }))).toBe(
    'not_active',
  );
  expect(await refusalOf(await server.addDispatcher())).toBe('not_active');
  expect(await refusalOf({ employeeId: 'nobody' })).toBe('not_found');
});

test('a job that is filled, cancelled or over 90 days old cannot be assigned', async () => {
  const { employeeId } = await server.addSubstitute();
  const refusalOf = async (job: { id: string }) =>
    (await desk.act('assign', job, { employeeId })).body.error;
  expect(await refusalOf(await server.addAssignment(await server.addSubstitute()))).toBe('filled');
  expect(await refusalOf(await server.addJob({ status: 'cancelled' }))).toBe('cancelled');
  expect(await refusalOf(await server.addJob({ date: addDays(TODAY, -91) }))).toBe('invalid');
});

test('of two overlapping jobs assigned to one person at once, one is refused', async () => {
  const { employeeId } = await server.addSubstitute();
  const both = [await server.addJob(), await server.addJob()];
  const answers = await Promise.all(both.map((job) => desk.act('assign', job, { employeeId })));
  expect(answers.map(({ body }) => body.error ?? body.status).sort()).toEqual([
    'filled',
    `overlap:${TODAY}`,
  ]);
});

test('assigning clears a marked date and a weekday off, which dispatch can ask about first', async () => {
  const ana = await server.addSubstitute({ preferences: { weekdaysOff: [2] } });
  await server.db.insert(unavailableDates).values({ personId: ana.id, date: TODAY });
  const unavailable = `/unavailable?personId=${ana.id}&dates=${TODAY},${TOMORROW},2027-03-16`;
  expect((await desk.read(unavailable)).dates).toEqual([TODAY, TOMORROW, '2027-03-16']);

  const job = await server.addJob({ moreDates: [TOMORROW] });
  await desk.act('assign', job, { employeeId: ana.employeeId, allDays: true });
  expect((await desk.read(unavailable)).dates).toEqual(['2027-03-16']);
});

test('single days of a posting can go to one person and all the others to another', async () => {
  const [ana, kim] = [await server.addSubstitute(), await server.addSubstitute()];
  const job = await server.addJob({ moreDates: [TOMORROW, '2027-03-10'] });
  await desk.act('assign', job.days[1]!, { employeeId: kim.employeeId });
  await desk.act('assign', job, { employeeId: ana.employeeId, allDays: true });
  expect((await desk.read(`/jobs/${job.id}`)).days).toMatchObject(
    [ana, kim, ana].map(({ id }) => ({ holderId: id })),
  );
});
