import { randomUUID } from 'node:crypto';
import { MINUTES_PER_DAY } from '@earlybell/domain/instant';
import { expect, test } from 'vitest';
import { accountSteps, refusal } from '../../test/support/account-steps';
import { serverPerFile } from '../../test/support/server-per-file';
import { guessCounts, passwordResets, registrations, sessions } from '../db/schema';
import { clearExpiredAccess } from './clear-expired';

const server = serverPerFile();
const { startRegistration, startReset, signInAgain } = accountSteps(server);
const signIn = (email: string, password: string) =>
  server.anyone.post('/signin', { email, password });

test('an email signs in whatever its letter case and outer spaces', async () => {
  const ana = await server.addSubstitute();
  const { body } = await signIn(` ${ana.email.toUpperCase()} `, ana.password);
  expect(body).toEqual({ token: expect.any(String), employee: (await ana.get('/me')).body });
});

test('a wrong password, an unknown email and an inactive person’s get the same answer', async () => {
  const ana = await server.addSubstitute();
  const former = await server.addSubstitute({ rosterStatus: 'inactive' });
  const unknown = await signIn('nobody@example.org', randomUUID());
  expect(unknown).toMatchObject(refusal(401, 'wrong_credentials'));
  for (const { email } of [ana, former]) {
    expect(await signIn(email, randomUUID())).toMatchObject({ status: 401, body: unknown.body });
  }
});

test('an inactive employee cannot sign in or use a session', async () => {
  const former = await server.addSubstitute({ rosterStatus: 'inactive' });
  expect(await signIn(former.email, former.password)).toMatchObject(refusal(403, 'not_active'));
  expect(await former.get('/me')).toMatchObject({ status: 401 });
});

test('a session lasts while it is used, and ends after 30 days unused', async () => {
  const ana = await server.addSubstitute();
  const statuses = [];
  for (const days of [29, 29, 30]) {
    server.clock.advance(days * MINUTES_PER_DAY);
    statuses.push((await ana.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('signing out ends that session and no other', async () => {
  const ana = await server.addSubstitute();
  const tablet = await signInAgain(ana);
  await ana.post('/signout');
  expect(await ana.get('/me')).toMatchObject({ status: 401 });
  expect(await tablet.get('/me')).toMatchObject({ status: 200 });
});

test.each([
  ['312.555.0199', '+13125550199'],
  ['1 (312) 555-0199', '+13125550199'],
  ['+44 7911 123456', '+447911123456'],
])('the number %s is saved as %s, and the name stays', async (phone, phoneE164) => {
  const ana = await server.addSubstitute();
  expect((await ana.patch('/me', { phone })).body).toMatchObject({ firstName: 'Ana', phoneE164 });
});

test('a profile edit saves nothing with an invalid number, and cannot touch the roster’s fields', async () => {
  const ana = await server.addSubstitute();
  const before = (await ana.get('/me')).body;
  expect(await ana.patch('/me', { firstName: 'Anita', phone: '555-0199' })).toMatchObject({
    status: 400,
    body: { fields: { phone: 'Enter a mobile number with its area code.' } },
  });
  expect((await ana.patch('/me', { role: 'dispatcher', lastName: 'Reyes' })).body).toEqual(before);
  expect((await ana.patch('/me', { firstName: ' ' })).body).toEqual({ ...before, firstName: null });
});

test('clearing takes expired codes, sessions and counts, and leaves live ones', async () => {
  const counts = () =>
    Promise.all([registrations, passwordResets, sessions].map((table) => server.db.$count(table)));
  await server.addRosterEntry({ employeeId: '1002' });
  await startRegistration();
  await startReset((await server.addSubstitute()).email);
  const liveCounts = await server.db.$count(guessCounts);
  await server.db.insert(guessCounts).values({ key: 'long ago', expire: 1 });

  await clearExpiredAccess(server.context);
  expect(await counts()).toEqual([1, 1, 1]);
  expect(await server.db.$count(guessCounts)).toBe(liveCounts);

  server.clock.advance(30 * MINUTES_PER_DAY);
  await clearExpiredAccess(server.context);
  expect(await counts()).toEqual([0, 0, 0]);
});
