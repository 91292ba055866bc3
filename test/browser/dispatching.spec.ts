import type { Page } from '@playwright/test';
import { unavailableDates } from '../../server/db/schema';
import { chicagoTime, TODAY, TOMORROW } from '../support/chicago';
import { button, field, fillIn, openTab, tap, tapInDialog, text } from './support/actions';
import { DESKTOP, expect, test } from './support/fixtures';

const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();

test('a sick call is released, and the fresh job goes to someone nearby', async ({
  server,
  open,
}) => {
  await server.addAssignment(await server.addSubstitute());
  await server.addSubstitute({ firstName: 'Priya', lastName: 'Shah' });
  server.clock.set(chicagoTime('08:12'));
  const page = await open('/dispatch', await server.addDispatcher());

  await expect(button(page, 'Call Ana Muñoz').first()).toBeVisible();
  await tap(page, /Ana Muñoz has not punched in/);
  await tap(page, 'Release');
  await fillIn(page, { 'Reason (optional)': 'Called in sick' });
  await tapInDialog(page, 'Release');

  await expect(button(page, /^Assign [A-Z]/)).toHaveCount(1);
  await tap(page, 'Assign Priya Shah');
  await tapInDialog(page, 'Assign');
  await expect(text(page, 'Assigned to Priya Shah by Marta Reyes')).toBeVisible();
  await expect(text(page, 'Ana Muñoz released by Marta Reyes')).toBeVisible();

  await tap(page, 'Back');
  await expect(text(page, 'Filled · 1')).toBeVisible();
  await expect(text(page, 'Cancelled · 1')).toBeVisible();
});

const CALL_AROUND = 'Call a substitute for Math at Lakeview Middle School';

test('an urgent open job’s Call finds someone to phone and assign, from the board', async ({
  server,
  open,
}) => {
  await server.addSubstitute();
  await server.addJob();
  server.clock.set(chicagoTime('07:40'));
  const page = await open('/dispatch', await server.addDispatcher());

  await button(page, CALL_AROUND).first().click();
  await expect(button(page, 'Call Ana Muñoz')).toBeVisible();
  await tap(page, 'Assign Ana Muñoz');
  await tapInDialog(page, 'Assign');

  await expect(text(page, 'Filled · 1')).toBeVisible();
  await expect(button(page, 'Close')).toHaveCount(0);
  await expect(text(page, 'Needs attention')).toBeHidden();
});

test('a dispatcher who is calling around is told when someone accepts', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const job = await server.addJob();
  server.clock.set(chicagoTime('07:40'));
  const page = await open('/dispatch', await server.addDispatcher(), DESKTOP);
  const sheet = page.getByRole('dialog');
  await tap(page, CALL_AROUND);
  await expect(button(sheet, 'Assign Ana Muñoz')).toBeVisible();

  await ana.post(`/jobs/${job.id}/accept`);
  await expect(text(sheet, 'This job no longer needs a substitute.')).toBeVisible();
  await expect(button(sheet, 'Assign Ana Muñoz')).toBeHidden();
});

test('a job is posted by keyboard alone, and only once though the reply is lost', async ({
  server,
  open,
}) => {
  await server.addSchool({ name: 'Cedar Hill Middle School' });
  await server.addSchool();
  await server.addSubstitute();
  const marta = await server.addDispatcher();
  const page = await open('/dispatch/post-job', marta, DESKTOP);
  const { keyboard } = page;
  const press = async (...keys: string[]) => {
    for (const key of keys) await keyboard.press(key);
  };
  await page.route('**/api/dispatch/jobs', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await expect(button(page, 'Subject: Choose')).toBeVisible();
  await expect(field(page, 'School')).toBeFocused();
  await press(...'lake', 'Enter');
  await expect(field(page, 'School')).toHaveValue('Lakeview Middle School');
  await press('Tab', 'Tab', 'm', 'Tab', '7', 'Tab', 'Tab', 'Space');
  await press('Tab', 'Tab', ...'8:15a', 'Tab', '3');
  await expect(text(page, 'This job will reach 1 substitute.')).toBeVisible();
  await press('Enter');
  await expect(text(page, 'Could not reach Earlybell')).toBeVisible();
  await press('Enter');

  await expect(text(page, 'Published')).toBeVisible();
  expect((await marta.get('/dispatch/jobs')).body.items).toMatchObject([
    { subject: 'Math', grade: 'Grade 7', date: TOMORROW, startTime: '08:15', endTime: '15:00' },
  ]);
  await press('Tab', 'Enter');
  await expect(field(page, 'School')).toBeFocused();
  await press(...'lake', 'Enter');
  await expect(field(page, 'Start')).toHaveValue('8:15 AM');
});

test('a range of weekdays is posted without its holiday, assigned, and cut short', async ({
  server,
  open,
}) => {
  await server.addSchool();
  const ana = await server.addSubstitute();
  await server.db.insert(unavailableDates).values({ personId: ana.id, date: '2027-03-16' });
  const marta = await server.addDispatcher();
  const page = await open('/dispatch/post-job', marta);

  await tap(page, 'Publish');
  await expect(field(page, 'School')).toBeFocused();
  await tap(page, /^Lakeview Middle School/);
  await tap(page, 'Subject: Choose');
  await choose(page, 'Science');
  await tap(page, 'Grade: Choose');
  await choose(page, 'Grade 7');
  await tap(page, 'Pick');
  await openTab(page, 'Weekday range');
  for (const day of [11, 17, 15]) await tap(page, new RegExp(`March ${day}`));
  await tap(page, 'Use 4 days');
  await fillIn(page, { Start: '8', End: '15:15' });
  await tap(page, 'Publish');
  await tap(page, 'View job');

  await tap(page, 'Assign by name');
  await field(page, 'Substitute').fill('munoz');
  await tapInDialog(page, /^Ana Muñoz/);
  await choose(page, 'All 4 open days');
  await tapInDialog(page, 'Assign');
  await expect(text(page, 'Ana Muñoz is marked unavailable on Mar 16.')).toBeVisible();
  await tap(page, 'Assign anyway');

  await tap(page, /^Tue, Mar 16 Ana Muñoz/);
  await expect(text(page, 'Day 3 of 4')).toBeVisible();
  await tap(page, 'Cancel job');
  await choose(page, 'This and 1 later day');
  await tapInDialog(page, 'Cancel job');
  await expect(text(page, 'No reason was given.')).toBeVisible();
  expect((await marta.get('/dispatch/jobs')).body.items).toMatchObject([
    { date: '2027-03-11', status: 'filled' },
    { date: '2027-03-12', status: 'filled' },
    { date: '2027-03-16', status: 'cancelled' },
    { date: '2027-03-17', status: 'cancelled' },
  ]);
});

test('a snow day closes the chosen schools, and lists whom no notice reached', async ({
  server,
  open,
}) => {
  const school = await server.addSchool({ name: 'Cedar Hill Middle School' });
  await server.addAssignment(await server.addSubstitute(), { school });
  await server.addAssignment(await server.addRosterEntry({ firstName: 'Kim' }), { school });
  const elsewhere = await server.addJob();
  const marta = await server.addDispatcher();
  const page = await open('/dispatch/more', marta);

  await tap(page, 'Snow day');
  await choose(page, 'Only some');
  await expect(button(page, 'Choose a school first')).toBeDisabled();
  await tap(page, /^Cedar Hill Middle School/);
  await tap(page, 'Cancel 2 jobs');
  await tapInDialog(page, 'Cancel 2 jobs');

  await expect(text(page, 'No notice reached these substitutes.')).toBeVisible();
  await expect(text(page, 'Kim Lee')).toBeVisible();
  await expect(text(page, 'Ana Muñoz')).toBeHidden();
  expect((await marta.get(`/dispatch/jobs?date=${TODAY}`)).body.items).toMatchObject([
    { id: elsewhere.id, status: 'open' },
    ...Array(2).fill({ status: 'cancelled', cancelReason: 'School is closed for snow.' }),
  ]);
});
