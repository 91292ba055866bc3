import { TOMORROW } from '../support/chicago';
import { csv } from '../support/spreadsheets';
import { button, field, fillIn, openTab, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';

test('dispatch adds an employee, and corrects, deactivates, reactivates and resets another', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute({ employeeId: '00412', preferences: { alertSms: true } });
  await server.addAssignment(ana, { date: '2027-03-05', punched: ['08:00', '15:00'] });
  await server.addAssignment(ana, { date: TOMORROW });
  const page = await open('/dispatch/roster', await server.addDispatcher());

  await tap(page, 'Add an employee');
  await fillIn(page, { 'Employee ID': '00412', 'Last name': 'Okafor' });
  await tap(page, 'Add to roster');
  await expect(text(page, 'That employee ID is already on the roster.')).toBeVisible();
  await fillIn(page, { 'Employee ID': '412' });
  await page.keyboard.press('Enter');
  await expect(button(page, /Okafor.*Not registered/i)).toBeVisible();

  await fillIn(page, { 'Search name or ID': 'munoz' });
  await expect(button(page, /Okafor/)).toBeHidden();
  await tap(page, /Ana Muñoz/);
  await expect(text(page, 'Fri, Mar 5 · 7 h 00 min, pending')).toBeVisible();

  await tap(page, 'Edit');
  await fillIn(page, { 'Last name': 'Muñoz-Lee' });
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ana Muñoz-Lee' })).toBeVisible();

  await tap(page, /Turn texts off/);
  await tapInDialog(page, 'Turn texts off');
  await expect.poll(async () => (await ana.get('/preferences')).body.alertSms).toBe(false);

  await tap(page, 'Deactivate');
  await expect(page.getByRole('dialog')).toContainText(/1 assignment will reopen.*Tue, Mar 9/);
  await tapInDialog(page, 'Deactivate');
  await expect(text(page, 'Nothing is booked.')).toBeVisible();
  await tap(page, 'Reactivate');

  await tap(page, /Reset registration/);
  await field(page, 'Email to register with').fill('ana@example.org');
  await tapInDialog(page, 'Reset registration');
  await tap(page, 'Back');
  await openTab(page, 'Not registered');
  await expect(button(page, /Ana Muñoz-Lee.*Not registered/i)).toBeVisible();
});

test('an import shows its problem row, takes a changed column, and saves only when confirmed', async ({
  server,
  open,
}) => {
  const dispatch = await server.addDispatcher();
  const page = await open('/dispatch/roster', dispatch);
  await tap(page, 'Import a file');

  const download = page.waitForEvent('download');
  await tap(page, 'Download a template');
  expect((await download).suggestedFilename()).toBe('roster-template.csv');

  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  const buffer = csv('ID;Name;Clock card', '1;Muñoz, Ana;00412', '2;;00413', '3;Lee, Kim;00414');
  await (await chooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
  await expect(text(page, 'Row 3')).toBeVisible();
  await expect(text(page, 'Enter a last name.')).toBeVisible();

  await tap(page, 'Employee ID: ID');
  await page.getByRole('radio', { name: 'Clock card' }).click();
  await expect(button(page, 'Import 2 rows')).toBeEnabled();
  expect((await dispatch.get('/dispatch/roster')).body.items).toHaveLength(1);

  await tap(page, 'Import 2 rows');
  await tap(page, 'Done');
  await expect(button(page, /Ana Muñoz.*ID 00412/)).toBeVisible();
});
