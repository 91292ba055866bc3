import { deletionRequests, sessions } from '../../server/db/schema';
import { button, field, fillIn, openTab, tap, tapInDialog, text } from './support/actions';
import { DESKTOP, expect, test } from './support/fixtures';

test('Acceptance check 11: Contact dispatch', async ({ server, open }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open('/jobs', await server.addSubstitute(), { permissions });
  await openTab(page, 'Contact');
  await tap(page, 'Copy number');
  await expect(text(page, 'The number is copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('(312) 555-0100');

  const dialled = page.waitForRequest(/^tel:/);
  await tap(page, 'Call dispatch');
  expect((await dialled).url()).toBe('tel:+13125550100');
});

test('Acceptance check 12: Data deletion', async ({ server, open }) => {
  const page = await open('/settings', await server.addSubstitute());
  await tap(page, 'Delete my data');
  await expect(text(page, 'payroll records for three years')).toBeVisible();
  await tapInDialog(page, 'Request deletion');
  await expect(text(page, 'Deletion requested.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await server.db.select().from(deletionRequests)).toMatchObject([{ status: 'open' }]);

  const desk = await open('/dispatch/deletion-requests', await server.addDispatcher(), DESKTOP);
  await tap(desk, 'Complete Ana Muñoz’s request');
  await tapInDialog(desk, 'Erase data');
  await expect(text(desk, 'No open requests')).toBeVisible();
  expect(await server.db.select().from(deletionRequests)).toMatchObject([{ status: 'done' }]);
});

test('an invalid number blocks turning texts on, and a valid one is saved with them', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const page = await open('/settings', ana);
  const texts = page.getByRole('switch', { name: 'Text message' });
  await fillIn(page, { 'Mobile number': '555-01' });
  await texts.click();
  await expect(text(page, 'Enter a mobile number with its area code.')).toBeVisible();
  await expect(texts).not.toBeChecked();

  await fillIn(page, { 'First name': 'Anita', 'Mobile number': '773.555.0188' });
  await texts.click();
  await expect(text(page, 'Anita Muñoz')).toBeVisible();
  await expect(field(page, 'Mobile number')).toHaveValue('(773) 555-0188');
  await expect(button(page, 'Save profile')).toBeHidden();
  await expect.poll(async () => (await ana.get('/preferences')).body.alertSms).toBe(true);
  expect((await ana.get('/me')).body.phoneE164).toBe('+17735550188');
});

test('offline, Contact and Sign out work, and the session ends on the server at the reconnect', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const page = await open('/settings', { ...ana, lastName: 'As stored last month' });
  await expect(text(page, 'Ana Muñoz')).toBeVisible();
  await expect(text(page, 'All subjects')).toBeVisible();

  await page.context().setOffline(true);
  await openTab(page, 'Contact');
  await expect(text(page, '(312) 555-0100')).toBeVisible();
  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await server.db.$count(sessions)).toBe(1);

  await page.context().setOffline(false);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ana.token);
  expect(await server.db.$count(sessions)).toBe(0);
});
