import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { employees, registrations, sessions } from '../../server/db/schema';
import { lastCode } from '../support/last-code';
import { button, fillIn, openTab, signIn, tap, text } from './support/actions';
import { expect, test } from './support/fixtures';

const EMAIL = 'lee@example.org';

async function register(page: Page, employeeId: string) {
  await tap(page, 'Register');
  await fillIn(page, {
    'Employee ID': employeeId,
    'Last name': 'lee',
    Email: EMAIL,
    'Mobile number': '(312) 555-0142',
    Password: randomUUID(),
  });
  await tap(page, 'Register');
}

test('Acceptance check 1: Ineligible registration', async ({ server, open }) => {
  await server.addRosterEntry({ employeeId: '1001', rosterStatus: 'inactive' });
  const page = await open('/');
  await register(page, '1001');

  await expect(text(page, 'Not an active employee – contact dispatch')).toBeVisible();
  await expect(button(page, 'Call dispatch')).toBeVisible();
  await expect(button(page, 'Email dispatch')).toBeVisible();
  expect(await server.db.select().from(employees)).toMatchObject([{ registered: false }]);
  expect(await server.db.$count(registrations)).toBe(0);
});

test('Acceptance check 2: Valid registration', async ({ server, open }) => {
  await server.addRosterEntry({ employeeId: '1002' });
  const page = await open('/');
  await register(page, '1002');

  await expect(text(page, `code to ${EMAIL}`)).toBeVisible();
  await fillIn(page, { Code: lastCode(server, EMAIL) });
  await tap(page, 'Resend code');
  await expect(text(page, 'A new code is on its way')).toBeVisible();
  await tap(page, 'Verify');
  await expect(text(page, 'That code is wrong')).toBeVisible();
  await fillIn(page, { Code: lastCode(server, EMAIL) });
  await tap(page, 'Verify');

  await expect(page.getByRole('heading', { name: 'Preferences' })).toBeVisible();
  await fillIn(page, { 'Home base': 'Evanston, IL 60201' });
  await tap(page, 'Save');
  await expect(text(page, 'No open jobs match your filters')).toBeVisible();
});

test('a forgotten password is reset by an emailed code, and a server failure offers Retry', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const password = randomUUID();
  const page = await open('/');
  await page.route('**/api/signin', (call) => call.fulfill({ status: 502 }), { times: 1 });
  await signIn(page, { ...ana, password });
  await tap(page, 'Retry');
  await expect(text(page, 'That email and password do not match.')).toBeVisible();

  await tap(page, 'Forgot password?');
  await tap(page, 'Send code');
  await expect.poll(() => server.mails).toHaveLength(1);
  await fillIn(page, { Code: lastCode(server, ana.email), 'New password': password });
  await tap(page, 'Change password');
  await expect(page).toHaveURL('/jobs');
});

test('a link opens its job after a sign-in, and after an expired session, but a sign-out leads home', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const link = `/jobs/${(await server.addJob()).id}`;
  const page = await open(link);
  await signIn(page, ana);
  await expect(button(page, 'Accept')).toBeVisible();

  await server.db.update(sessions).set({ lastUsedAt: '2027-02-01T00:00:00.000Z' });
  await page.reload();
  await expect(text(page, 'Your session has ended.')).toBeVisible();
  await signIn(page, ana);
  await expect(page).toHaveURL(link);

  await tap(page, 'Back');
  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, 'Your session has ended.')).toBeHidden();
  await signIn(page, ana);
  await expect(page).toHaveURL('/jobs');
});

test('an unknown address offers a way home', async ({ server, open }) => {
  const page = await open('/no/such/page', await server.addDispatcher());
  await tap(page, 'Go to Earlybell');
  await expect(page).toHaveURL('/dispatch');
});
