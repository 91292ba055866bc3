import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accountSteps, refusal } from '../../test/support/account-steps';
import { TODAY, TOMORROW } from '../../test/support/chicago';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';
import * as tables from '../db/schema';

const server = serverPerFile();
const { startRegistration, startReset, signInAgain, dump } = accountSteps(server);
const LIST = '/dispatch/deletion-requests';
const LAST_FRIDAY = '2027-03-05';

async function requestOf(person: TestAccount) {
  await person.post('/deletion-requests');
  const [request] = await server.db
    .select()
    .from(tables.deletionRequests)
    .where(eq(tables.deletionRequests.personId, person.id));
  return `${LIST}/${request!.id}/complete`;
}

test('a request ends all sessions and turns alerts off, and the person can still sign in', async () => {
  const [ana, marta] = [
    await server.addSubstitute({ preferences: { alertSms: true } }),
    await server.addDispatcher(),
  ];
  expect(await ana.post('/deletion-requests')).toMatchObject({ status: 204 });
  expect(await ana.get('/me')).toMatchObject({ status: 401 });

  const back = await signInAgain(ana);
  expect((await back.get('/preferences')).body).toMatchObject({
    alertPush: false,
    alertSms: false,
    alertEmail: false,
  });
  await back.post('/deletion-requests');
  expect((await marta.get(LIST)).body.items).toMatchObject([
    { employee: { id: ana.id }, requestedAt: server.clock.now(), status: 'open' },
  ]);
});

test('completing leaves no email, phone or coordinates in any table, and the hours still export', async () => {
  const marta = await server.addDispatcher();
  const home = { homeLat: 41.91234, homeLng: -87.71234, homeLabel: 'Near Wicker Park' };
  const ana = await server.addSubstitute({
    employeeId: '00412',
    accountEmail: 'ana@example.org',
    rosterEmail: 'ana@example.org',
    preferences: home,
  });
  const personId = ana.id;
  const worked = await server.addAssignment(ana, {
    date: LAST_FRIDAY,
    punched: ['08:00', '15:00'],
  });
  const coming = await server.addAssignment(ana, { date: TOMORROW });
  await server.db.update(tables.punches).set({ lat: 41.95678, lng: -87.75678 });
  await server.db.insert(tables.unavailableDates).values({ personId, date: '2027-04-01' });
  await server.db.insert(tables.freedDates).values({ personId, date: '2027-04-02' });
  await server.db.insert(tables.hiddenSchools).values({ personId, schoolId: worked.schoolId });
  const [session] = await server.db
    .select()
    .from(tables.sessions)
    .where(eq(tables.sessions.personId, personId));
  await server.db
    .insert(tables.pushTokens)
    .values({ token: 'phone-of-ana', sessionHash: session!.tokenHash });
  await startReset(ana.email);
  const at = server.clock.now();
  const message = { jobId: worked.id, personId, at, notBefore: at, jobStartsAt: at, priority: 1 };
  await server.db.insert(tables.messages).values([
    { ...message, kind: 'job_alert', channel: 'email', status: 'sent' },
    { ...message, kind: 'cancelled', channel: 'sms', notBefore: coming.startsAt },
  ]);
  await marta.post(`/dispatch/timesheets/${worked.id}/approve`, { minutesWorked: 420 });

  const traces = [
    ana.email,
    ana.phoneE164,
    ...Object.values(home),
    41.95678,
    -87.75678,
    'phone-of-ana',
  ].map(String);
  const tracesIn = (text: string) => traces.filter((trace) => text.includes(trace));
  expect(tracesIn(await dump())).toEqual(traces);

  expect((await marta.post(await requestOf(ana))).body).toMatchObject({
    status: 'done',
    employee: {
      employeeId: '00412',
      lastName: 'Muñoz',
      rosterStatus: 'inactive',
      registered: false,
    },
  });
  expect(tracesIn(await dump())).toEqual([]);
  const { preferences, unavailableDates, freedDates, hiddenSchools, messages, passwordResets } =
    tables;
  for (const table of [
    preferences,
    unavailableDates,
    freedDates,
    hiddenSchools,
    messages,
    passwordResets,
  ]) {
    expect(await server.db.$count(table, eq(table.personId, personId))).toBe(0);
  }
  expect(await server.anyone.post('/signin', ana)).toMatchObject({ status: 401 });
  expect((await marta.get(`/dispatch/jobs/${coming.id}`)).body.status).toBe('open');
  const payroll = await marta.get(
    `/dispatch/payroll.csv?from=${LAST_FRIDAY}&to=${TODAY}&by=employee`,
  );
  expect(payroll.body).toMatch(/00412.*Muñoz.*420/);
});

test('completing a request again leaves alone the account of someone hired back', async () => {
  const [ana, marta] = [await server.addSubstitute(), await server.addDispatcher()];
  const complete = await requestOf(ana);
  await marta.post(complete);
  await marta.patch(`/dispatch/roster/${ana.id}`, { rosterStatus: 'active' });
  await server.anyone.post(
    '/verify',
    await startRegistration({ employeeId: ana.employeeId, lastName: ana.lastName }),
  );
  expect((await marta.post(complete)).body.employee).toMatchObject({
    rosterStatus: 'active',
    registered: true,
  });
});

test('the last active dispatcher cannot be erased until there is another', async () => {
  const marta = await server.addDispatcher();
  const complete = await requestOf(marta);
  expect(await (await signInAgain(marta)).post(complete)).toMatchObject(
    refusal(409, 'last_dispatcher'),
  );
  const successor = await server.addDispatcher();
  expect((await successor.post(complete)).body.employee.email).toBeNull();
});

test('requests are listed newest first, by page and by status, with the count still open', async () => {
  const marta = await server.addDispatcher();
  const [ana, ben] = [await server.addSubstitute(), await server.addSubstitute()];
  await marta.post(await requestOf(ana));
  server.clock.advance(1);
  await requestOf(ben);

  const first = (await marta.get(`${LIST}?limit=1`)).body;
  const onlyAna = { items: [{ employee: { id: ana.id } }], nextCursor: null, openCount: 1 };
  expect(first.items).toMatchObject([{ employee: { id: ben.id } }]);
  expect((await marta.get(`${LIST}?cursor=${first.nextCursor}`)).body).toMatchObject(onlyAna);
  expect((await marta.get(`${LIST}?status=done`)).body).toMatchObject(onlyAna);
  expect(await marta.post(`${LIST}/${randomUUID()}/complete`)).toMatchObject({ status: 404 });
});
