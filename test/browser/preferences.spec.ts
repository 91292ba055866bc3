import { HOME } from '../support/chicago';
import { button, field, fillIn, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';

const newcomer = { preferences: { homeLat: null, homeLng: null, homeTimeZone: null } };

test('with location denied, a typed address is placed on Save', async ({ server, open }) => {
  const ana = await server.addSubstitute(newcomer);
  await server.addJob();
  const page = await open('/jobs', ana, { permissions: [] });
  await tap(page, 'Set home base');
  await tap(page, 'Use current location');
  await expect(text(page, 'Type your address or ZIP code instead.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Math' }).click();
  await tap(page, 'Decrease maximum distance');
  await page.getByRole('switch', { name: 'Text message' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await tap(page, 'Until: 5:00 AM');
  await page.getByRole('radio', { name: '5:30 AM' }).click();
  await expect(page.getByRole('radiogroup')).toBeHidden();
  await fillIn(page, { 'Home base': 'Behind the big oak' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('ZIP');

  await fillIn(page, { 'Home base': '1200 Davis St, Evanston IL 60201' });
  await tap(page, 'Save');
  await expect(text(page, 'Your home base is near Evanston, IL 60201')).toBeVisible();
  await expect(button(page, 'Filters: Math · 24 mi')).toBeVisible();
  await expect(button(page, /Lakeview/)).toBeVisible();
  expect((await ana.get('/preferences')).body).toMatchObject({
    alertSms: true,
    quietHours: { from: '22:00', until: '05:30' },
  });
});

test('the device sets the home base, a hidden school comes back, and Back asks before discarding', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute(newcomer);
  const job = await server.addJob();
  await ana.patch('/preferences', { hiddenSchoolIds: [job.schoolId] });
  const page = await open('/preferences', ana, {
    permissions: ['geolocation'],
    geolocation: { latitude: HOME.lat, longitude: HOME.lng },
  });

  await fillIn(page, { 'Home base': '60201' });
  await field(page, 'Home base').press('Enter');
  await expect(text(page, 'Near Evanston, IL 60201')).toBeVisible();
  await tap(page, 'Use current location');
  await expect(text(page, 'Set from your location')).toBeVisible();
  await tap(page, 'Unhide Lakeview Middle School');
  await tap(page, 'Save');
  await expect(button(page, /Lakeview.*2\.0 mi/)).toBeVisible();

  await tap(page, /^Filters/);
  await page.getByRole('checkbox', { name: 'Art' }).click();
  await tap(page, 'Back');
  await tapInDialog(page, 'Discard');
  await expect(button(page, 'Filters: All subjects · 25 mi')).toBeVisible();
});
