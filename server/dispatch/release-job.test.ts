import { expect, test } from 'vitest';
import { TOMORROW } from '../../test/support/chicago';
import { dispatchDesk } from '../../test/support/dispatch-desk';
import { serverPerFile } from '../../test/support/server-per-file';

const server = serverPerFile();
const desk = dispatchDesk(server);

test('a release cancels the job and posts a copy that alerts all but the person released', async () => {
  const [sick, other] = [await server.addSubstitute(), await server.addSubstitute()];
  const job = await server.addAssignment(sick, { notes: 'Room 108', punched: ['08:00'] });
  const { body: copy } = await desk.act('release', job, { reason: 'Sick' });

  expect(copy).toMatchObject({ status: 'open', notes: 'Room 108', cancelReason: null });
  expect(await desk.read(`/jobs/${copy.id}`)).toMatchObject({ acceptedBy: null, firstInAt: null });
  expect(await desk.read(`/jobs/${job.id}`)).toMatchObject({
    status: 'cancelled',
    replacedById: copy.id,
  });
  expect(await desk.emails('job_alert')).toMatchObject([{ personId: other.id, jobId: copy.id }]);
  expect(await desk.emails('released')).toMatchObject([{ personId: sick.id }]);
});

test('releasing again, even at the same moment, gives the same copy', async () => {
  const job = await server.addAssignment(await server.addSubstitute());
  const answers = await Promise.all(Array.from({ length: 5 }, () => desk.act('release', job)));
  const [copy, ...others] = (await desk.read('/jobs?status=open')).items;
  expect(others).toEqual([]);
  expect(answers.map(({ body }) => body.id)).toEqual(Array(5).fill(copy.id));
  expect(await desk.emails('released')).toHaveLength(1);
});

test('only a filled job can be released', async () => {
  const refusalOf = async (job: { id: string }) => (await desk.act('release', job)).body.error;
  const ana = await server.addSubstitute();
  const completed = await server.addAssignment(ana, { punched: ['08:00', '15:00'] });
  expect(await refusalOf(completed)).toBe('completed');
  expect(await refusalOf(await server.addJob())).toBe('open');
  expect(await refusalOf(await server.addJob({ status: 'cancelled' }))).toBe('cancelled');
});

test('releasing the rest reposts that person’s later days as one job, with one notice', async () => {
  const [ana, kim] = [await server.addSubstitute(), await server.addSubstitute()];
  const job = await server.addJob({ moreDates: [TOMORROW, '2027-03-10', '2027-03-11'] });
  await desk.act('assign', job.days[2]!, { employeeId: kim.employeeId });
  await desk.act('assign', job, { employeeId: ana.employeeId, allDays: true });

  const { body: copy } = await desk.act('release', job.days[1]!, { rest: true });
  const dates = [TOMORROW, '2027-03-11'];
  expect((await desk.read(`/jobs/${copy.id}`)).days).toMatchObject(dates.map((date) => ({ date })));
  expect(await desk.emails('released')).toMatchObject([{ personId: ana.id, dates }]);
  expect((await desk.read('/jobs?status=filled')).items).toHaveLength(2);
});

test('a job keeps its history across releases', async () => {
  const ana = await server.addSubstitute();
  const kim = await server.addSubstitute({ lastName: 'Lee' });
  const { body: first } = await desk.post({ assignTo: ana.employeeId });
  const { body: second } = await desk.act('release', first, { reason: 'Sick' });
  await desk.act('assign', second, { employeeId: kim.employeeId });
  const { body: third } = await desk.act('release', second);
  server.clock.advance(3);
  await desk.act('cancel', third);

  expect((await desk.read(`/jobs/${third.id}`)).history).toMatchObject([
    { action: 'posted', actor: { lastName: 'Reyes' }, person: null },
    { action: 'assigned', person: { lastName: 'Muñoz' } },
    { action: 'released', person: { lastName: 'Muñoz' }, detail: 'Sick' },
    { action: 'assigned', person: { lastName: 'Lee' } },
    { action: 'released', person: { lastName: 'Lee' } },
    { action: 'cancelled', at: server.clock.now() },
  ]);
});

test('the copy is in the school’s present time zone, though the punched job kept its old one', async () => {
  const job = await server.addAssignment(await server.addSubstitute(), { punched: ['08:00'] });
  const boston = { lat: 42.39, lng: -71 };
  await (await server.addDispatcher()).patch(`/dispatch/schools/${job.schoolId}`, boston);
  expect((await desk.act('release', job)).body.startsAt).toBe('2027-03-08T13:00:00.000Z');
});
