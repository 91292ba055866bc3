import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  accountSteps,
  applicant,
  atOnce,
  otherThan,
  refusal,
} from '../../test/support/account-steps';
import { apiClient } from '../../test/support/api-client';
import { lastCode } from '../../test/support/last-code';
import { serverPerFile } from '../../test/support/server-per-file';
import { employees, preferences, registrations } from '../db/schema';

const server = serverPerFile();
const { startRegistration, dump } = accountSteps(server);
const register = (fields = {}) => server.anyone.post('/register', { ...applicant, ...fields });
const verify = (body: object) => server.anyone.post('/verify', body);
const addEntry = (fields = {}) => server.addRosterEntry({ employeeId: '1002', ...fields });
const wrongCode = refusal(400, 'wrong_code');

test('an active employee registers, and has an account only once the code is verified', async () => {
  await addEntry();
  const pending = await startRegistration();
  expect(await server.anyone.post('/signin', applicant)).toMatchObject({ status: 401 });

  const { token, employee } = (await verify(pending)).body;
  expect(employee).toMatchObject({
    email: applicant.email,
    phoneE164: '+13125550142',
    registered: true,
  });
  expect((await apiClient(server.url, token).get('/me')).body).toEqual(employee);
  expect(await server.anyone.post('/signin', applicant)).toMatchObject({ status: 200 });
  expect(await server.db.select().from(preferences)).toMatchObject([
    { maxDistanceMiles: 25, alertSms: false, homeLat: null },
  ]);
});

test('the ID, last name and email match however they are typed', async () => {
  await addEntry({ employeeId: 'ab12', lastName: "O'Brien-Muñoz", rosterEmail: 'pat@example.org' });
  const typed = { employeeId: ' AB12 ', lastName: 'o’brien munoz', email: ' Pat@Example.org ' };
  expect(await verify(await startRegistration(typed))).toMatchObject({ status: 200 });
});

test('an unknown ID, a wrong name or email and an inactive entry get the same answer', async () => {
  await addEntry({ employeeId: '00412' });
  await addEntry({ employeeId: '1001', rosterStatus: 'inactive' });
  await addEntry({ rosterEmail: 'listed@example.org' });
  const claims = [
    { employeeId: '412' },
    { employeeId: '00412', lastName: 'Li' },
    { employeeId: '1001' },
    {},
  ];
  for (const claim of claims) {
    const { status, body } = await register(claim);
    expect({ status, ...body }).toEqual({
      status: 403,
      error: 'not_active',
      message: 'Not an active employee – contact dispatch',
    });
  }
  expect(server.mails).toEqual([]);
  expect(await server.db.$count(registrations)).toBe(0);
});

test('the role comes from the roster and never from the request', async () => {
  await addEntry();
  const { body } = await verify({
    ...(await startRegistration({ role: 'dispatcher' })),
    role: 'dispatcher',
  });
  expect(body.employee.role).toBe('substitute');
});

test('someone else’s unfinished attempt neither blocks nor takes over the employee’s', async () => {
  await addEntry();
  const own = await startRegistration();
  const intruder = { email: applicant.email, password: randomUUID() };
  const theirs = await startRegistration(intruder);

  expect(await verify(own)).toMatchObject({ status: 200 });
  expect(await verify(theirs)).toMatchObject(wrongCode);
  expect(await server.anyone.post('/signin', intruder)).toMatchObject({ status: 401 });
  expect(await register()).toMatchObject(refusal(409, 'already_registered'));
});

test.each([
  { rosterStatus: 'inactive' as const },
  { lastName: 'Park' },
  { rosterEmail: 'other@example.org' },
])('verifying checks the roster again, after the change %o', async (change) => {
  await addEntry();
  const pending = await startRegistration();
  await server.db.update(employees).set(change);
  expect(await verify(pending)).toMatchObject(refusal(403, 'not_active'));
});

test('only whoever has the code learns that its email has an account', async () => {
  await addEntry();
  const { email } = await server.addSubstitute();
  expect(await verify(await startRegistration({ email }))).toMatchObject(
    refusal(409, 'email_taken'),
  );
});

test('a code works once, even when it is sent several times at once', async () => {
  await addEntry();
  const pending = await startRegistration();
  const answers = await atOnce(4, () => verify(pending));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test.each([
  { wrongTries: 4, minutes: 9, status: 200 },
  { wrongTries: 5, minutes: 0, status: 400 },
  { wrongTries: 0, minutes: 10, status: 400 },
])(
  'after $wrongTries wrong tries and $minutes minutes, the right code gets $status',
  async ({ wrongTries, minutes, status }) => {
    await addEntry();
    const pending = await startRegistration();
    await atOnce(wrongTries, () => verify({ ...pending, code: otherThan(pending.code) }));
    server.clock.advance(minutes);
    expect(await verify(pending)).toMatchObject({ status });
  },
);

test('a resent code replaces the one before it, and has its own ten minutes', async () => {
  await addEntry();
  const first = await startRegistration();
  server.clock.advance(8);
  await server.anyone.post('/register/resend', first);
  expect(await verify(first)).toMatchObject(wrongCode);
  server.clock.advance(8);
  expect(await verify({ ...first, code: lastCode(server, applicant.email) })).toMatchObject({
    status: 200,
  });
  expect(await server.anyone.post('/register/resend', first)).toMatchObject({ status: 404 });
});

test('a mail failure asks for a retry, and costs none of the day’s codes', async () => {
  await addEntry();
  const send = vi.spyOn(server.context.codeMail, 'send').mockRejectedValue(new Error('Refused'));
  for (const answer of await atOnce(10, () => register())) {
    expect(answer).toMatchObject(refusal(503, 'mail_failed'));
  }
  send.mockRestore();
  expect(await verify(await startRegistration())).toMatchObject({ status: 200 });
});

test.each([
  [7, 400],
  [8, 200],
  [128, 200],
  [129, 400],
])('a password of %i characters gets %i, whatever they are', async (length, status) => {
  await addEntry();
  expect(await register({ password: '🔔'.repeat(length) })).toMatchObject({ status });
});

test('no password, code or token is stored or logged as it is', async () => {
  await addEntry();
  const pending = await startRegistration();
  const whilePending = await dump();
  const { token } = (await verify(pending)).body;

  const kept = [whilePending, await dump(), ...server.logs].join();
  for (const secret of [applicant.password, `"${pending.code}"`, token])
    expect(kept).not.toContain(secret);
  expect(kept).toContain('"passwordHash":"$argon2id$');
});
