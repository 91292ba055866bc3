import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { chicagoTime, TOMORROW } from '../../test/support/chicago';
import { someoneWaitsOn } from '../../test/support/lock-wait';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';
import { employees, jobs } from '../db/schema';
import { recordHistory } from '../jobs/history';
import { lockJobs } from '../jobs/job-rows';

const server = serverPerFile();

const setStatus = (dispatch: TestAccount, person: { id: string }, rosterStatus = 'inactive') =>
  dispatch.patch(`/dispatch/roster/${person.id}`, { rosterStatus });

test('deactivation reopens what the preview named, alerts others, and leaves punched and ended work', async () => {
  const dispatch = await server.addDispatcher();
  const [ana, kim] = [await server.addSubstitute(), await server.addSubstitute()];
  await server.addAssignment(ana, { startTime: '07:00', endTime: '08:00' });
  await server.addAssignment(ana, { punched: ['08:00'] });
  const coming = await server.addAssignment(ana, { date: TOMORROW });
  server.clock.set(chicagoTime('10:00'));

  const preview = await dispatch.get(`/dispatch/roster/${ana.id}/reopenable`);
  await setStatus(dispatch, ana);

  expect(preview.body.jobs).toMatchObject([{ id: coming.id }]);
  expect(await server.db.select().from(jobs).orderBy(jobs.startsAt)).toMatchObject([
    { status: 'filled', acceptedBy: ana.id },
    { status: 'filled', acceptedBy: ana.id },
    { status: 'open', acceptedBy: null },
  ]);
  await expect.poll(() => server.mails).toMatchObject([{ to: kim.email }]);
});

test('deactivation blocks sign-in until reactivation, and old sessions stay ended', async () => {
  const dispatch = await server.addDispatcher();
  const ana = await server.addSubstitute();
  const signIn = () => server.anyone.post('/signin', { email: ana.email, password: ana.password });

  await setStatus(dispatch, ana);
  expect((await signIn()).body.error).toBe('not_active');
  await setStatus(dispatch, ana, 'active');
  expect(await signIn()).toMatchObject({ status: 200 });
  expect(await ana.get('/me')).toMatchObject({ status: 401 });
});

test('an accept that races a deactivation leaves the job open', async () => {
  const dispatch = await server.addDispatcher();
  for (let round = 0; round < 10; round++) {
    const [ana, job] = [await server.addSubstitute(), await server.addJob()];
    await Promise.all([ana.post(`/jobs/${job.id}/accept`), setStatus(dispatch, ana)]);
  }
  expect(await server.db.$count(jobs, eq(jobs.status, 'open'))).toBe(10);
});

test('a deactivation with a new email does not deadlock with a change to the person’s job', async () => {
  const [dispatch, ana] = [await server.addDispatcher(), await server.addSubstitute()];
  const job = await server.addAssignment(ana);

  const { answer } = await server.db.transaction(async (tx) => {
    await lockJobs(tx, eq(jobs.id, job.id));
    const leaving = { rosterStatus: 'inactive', email: 'home@example.org' };
    const answer = dispatch.patch(`/dispatch/roster/${ana.id}`, leaving);
    await someoneWaitsOn(server.db);
    await recordHistory(tx, [job.id], {
      action: 'changed',
      actorId: ana.id,
      at: server.clock.now(),
    });
    return { answer };
  });
  expect(await answer).toMatchObject({ status: 200 });
});

test('the last active dispatcher cannot be deactivated', async () => {
  const dispatch = await server.addDispatcher();
  await server.addDispatcher({ rosterStatus: 'inactive' });
  expect(await setStatus(dispatch, dispatch)).toMatchObject({
    status: 409,
    body: { error: 'last_dispatcher' },
  });
});

test('when two dispatchers deactivate each other at once, one remains', async () => {
  const activeDispatchers = and(
    eq(employees.role, 'dispatcher'),
    eq(employees.rosterStatus, 'active'),
  );
  for (let round = 0; round < 10; round++) {
    await server.db.update(employees).set({ rosterStatus: 'inactive' });
    const [one, other] = [await server.addDispatcher(), await server.addDispatcher()];
    await Promise.all([setStatus(one, other), setStatus(other, one)]);
    expect(await server.db.$count(employees, activeDispatchers)).toBe(1);
  }
});
