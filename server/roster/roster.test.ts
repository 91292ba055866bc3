import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { serverPerFile } from '../../test/support/server-per-file';
import type { TestAccount } from '../../test/support/test-server';
import { preferences, timesheets } from '../db/schema';

const server = serverPerFile();
const ROSTER = '/dispatch/roster';
const pathOf = ({ id }: { id: string }) => `${ROSTER}/${id}`;

let dispatch: TestAccount;
beforeEach(async () => void (dispatch = await server.addDispatcher()));

const lastNames = async (query: string) =>
  (await dispatch.get(ROSTER + query)).body.items.map(({ lastName }: TestAccount) => lastName);
const preferencesOf = ({ id }: TestAccount) =>
  server.db.select().from(preferences).where(eq(preferences.personId, id));

test('an employee ID is text that matches in any letter case', async () => {
  const add = (employeeId: string) => dispatch.post(ROSTER, { employeeId, lastName: 'Lee' });
  expect((await add('00412a')).body).toMatchObject({
    employeeId: '00412a',
    firstName: null,
    email: null,
    role: 'substitute',
    rosterStatus: 'active',
    registered: false,
  });
  expect(await add('412a')).toMatchObject({ status: 200 });
  expect(await add(' 00412A ')).toMatchObject({ status: 409, body: { error: 'exists' } });
});

test('a new entry’s optional fields may be null', async () => {
  const entry = { employeeId: '7', lastName: 'Lee', firstName: null, email: null, role: null };
  expect((await dispatch.post(ROSTER, entry)).body).toMatchObject({ ...entry, role: 'substitute' });
});

test('a dispatcher’s entry always has an email', async () => {
  const entry = { employeeId: 'D2', lastName: 'Okafor', role: 'dispatcher' };
  const refused = {
    status: 400,
    body: { fields: { email: 'A dispatcher needs an email address.' } },
  };
  expect(await dispatch.post(ROSTER, entry)).toMatchObject(refused);
  const { body: added } = await dispatch.post(ROSTER, { ...entry, email: 'Okafor@Example.org' });
  expect(added).toMatchObject({ role: 'dispatcher', email: 'okafor@example.org' });
  expect(await dispatch.patch(pathOf(added), { email: null })).toMatchObject(refused);
});

test('the roster is paged by last name, searched, filtered and counted', async () => {
  await server.addSubstitute({ employeeId: '00412' });
  await server.addRosterEntry({ lastName: 'O’Brien', rosterStatus: 'inactive' });
  await server.addRosterEntry({ lastName: 'de Vries' });

  const { nextCursor } = (await dispatch.get(`${ROSTER}?limit=2`)).body;
  expect(await lastNames(`?cursor=${nextCursor}`)).toEqual(['O’Brien', 'Reyes']);
  expect(await lastNames('?search=munoz, an')).toEqual(['Muñoz']);
  expect(await lastNames('?search=041')).toEqual(['Muñoz']);
  expect(await lastNames('?rosterStatus=active&registered=false')).toEqual(['de Vries']);
  expect(await lastNames('?role=dispatcher')).toEqual(['Reyes']);
  expect((await dispatch.get(`${ROSTER}/counts`)).body).toEqual({
    active: 3,
    registered: 2,
    inactive: 1,
  });
});

test('a correction changes only what it names, and signs nobody out', async () => {
  const ana = await server.addSubstitute();
  const { body } = await dispatch.patch(pathOf(ana), {
    lastName: 'Ortiz',
    email: ana.email.toUpperCase(),
    role: 'dispatcher',
  });
  expect(body).toMatchObject({
    firstName: 'Ana',
    lastName: 'Ortiz',
    email: ana.email,
    role: 'substitute',
  });
  expect((await dispatch.patch(pathOf(ana), {})).body).toEqual(body);
  expect(await ana.get('/me')).toMatchObject({ status: 200 });
});

test('a correction cannot take someone else’s ID or email, or leave an account without one', async () => {
  const path = pathOf(await server.addSubstitute());
  expect((await dispatch.patch(path, { employeeId: dispatch.employeeId })).body.error).toBe(
    'exists',
  );
  expect((await dispatch.patch(path, { email: dispatch.email })).body.error).toBe('email_taken');
  expect((await dispatch.patch(path, { email: '' })).body.error).toBe('invalid');
  expect(await dispatch.patch(pathOf({ id: randomUUID() }), {})).toMatchObject({ status: 404 });
});

test('a change of email ends the sessions and erases the home base', async () => {
  const ana = await server.addSubstitute();
  await dispatch.patch(pathOf(ana), { email: 'new@example.org' });

  const signIn = async (email: string) =>
    (await server.anyone.post('/signin', { email, password: ana.password })).status;
  expect(await ana.get('/me')).toMatchObject({ status: 401 });
  expect(await preferencesOf(ana)).toMatchObject([{ homeLat: null }]);
  expect([await signIn(ana.email), await signIn('new@example.org')]).toEqual([401, 200]);
});

test('a reset needs a roster email', async () => {
  const ana = await server.addSubstitute();
  expect(await dispatch.post(`${pathOf(ana)}/reset`)).toMatchObject({ status: 400 });
  expect(await ana.get('/me')).toMatchObject({ status: 200 });
});

test('a reset erases the account, keeps the hours, and lets the roster’s email register', async () => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { punched: ['08:00', '15:00'] });
  const email = 'ana@example.org';

  const { body } = await dispatch.post(`${pathOf(ana)}/reset`, { email });

  expect(body).toMatchObject({ registered: false, email, phoneE164: null });
  expect(await ana.get('/me')).toMatchObject({ status: 401 });
  expect(await preferencesOf(ana)).toEqual([]);
  expect(await server.db.select().from(timesheets)).toMatchObject([{ minutesWorked: 420 }]);

  const { employeeId, lastName, password } = ana;
  const register = (email: string) =>
    server.anyone.post('/register', {
      employeeId,
      lastName,
      password,
      email,
      phone: '312 555 0142',
    });
  expect((await register(ana.email)).body.error).toBe('not_active');
  const { registrationId } = (await register(email)).body;
  await expect.poll(() => server.mails).toHaveLength(1);
  const [code] = /\d{6}/.exec(server.mails[0]!.text)!;
  const verified = await server.anyone.post('/verify', { registrationId, code });
  expect(verified.body.employee).toMatchObject({ id: ana.id, registered: true });
});

test('dispatch can switch someone’s texts off', async () => {
  const ana = await server.addSubstitute({ preferences: { alertSms: true } });
  expect((await dispatch.get(pathOf(ana))).body.textsOn).toBe(true);
  await dispatch.post(`${pathOf(ana)}/stop-texts`);
  expect(await preferencesOf(ana)).toMatchObject([{ alertSms: false, alertEmail: true }]);
});
