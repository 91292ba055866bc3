import { csv } from '../support/spreadsheets';
import { button, fillIn, openTab, tap, text } from './support/actions';
import { DESKTOP, expect, test } from './support/fixtures';

test('dispatch adds a school by its ZIP, pastes its coordinates, retires it and brings it back', async ({
  server,
  open,
}) => {
  const page = await open('/dispatch/schools', await server.addDispatcher(), DESKTOP);
  const school = button(page, /Harbor Point Academy/);
  await expect(text(page, 'No schools yet')).toBeVisible();

  await tap(page, 'Add a school');
  await fillIn(page, { Name: 'Harbor Point Academy', Address: '8255 S Houston Ave' });
  await tap(page, 'Add school');
  await expect(text(page, 'Add its ZIP code.')).toBeVisible();
  await fillIn(page, { Address: '8255 S Houston Ave, 60617' });
  await tap(page, 'Add school');
  await expect(school).toContainText('Approximate location');

  await school.click();
  await fillIn(page, { 'Coordinates (optional)': '41.7448, -87.5502' });
  await tap(page, 'Save');
  await expect(school).not.toContainText('Approximate location');

  await school.click();
  await tap(page, 'Retire');
  await expect(school).toBeHidden();
  await openTab(page, 'Retired');
  await school.click();
  await tap(page, 'Bring back');
  await openTab(page, 'In use');
  await expect(school).toBeVisible();
});

test('a file with no column of names says so, and not that one row is left out', async ({
  server,
  open,
}) => {
  const page = await open('/dispatch/schools/import', await server.addDispatcher());
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  const buffer = csv('Emp No,Status', '3001,Active', '3002,Active');
  await (await chooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });

  await expect(page.getByRole('alert')).toContainText('No column was found');
  await expect(text(page, 'Left out')).toBeHidden();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});
