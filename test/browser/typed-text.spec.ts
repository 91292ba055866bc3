import { chicagoTime } from '../support/chicago';
import { button, field, fillIn, openTab, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';

test('a tap outside a sheet asks before it drops what was typed', async ({ server, open }) => {
  const job = await server.addJob();
  const page = await open(`/dispatch/jobs/${job.id}`, await server.addDispatcher());
  await tap(page, 'Edit');
  await fillIn(page, { Notes: 'Room 214' });

  await page.mouse.click(200, 10);
  await tapInDialog(page, 'Keep editing');
  await expect(field(page, 'Notes')).toHaveValue('Room 214');

  await tapInDialog(page, 'Close');
  await tapInDialog(page, 'Discard');
  await tap(page, 'Edit');
  await expect(field(page, 'Notes')).toBeEmpty();
});

test('Post again asks before it replaces a half-typed job', async ({ server, open }) => {
  await server.addJob({ notes: 'Park in the north lot' });
  const page = await open('/dispatch/post-job', await server.addDispatcher());
  await fillIn(page, { Notes: 'Room 214' });

  for (const [answer, notes] of Object.entries({
    'Keep editing': 'Room 214',
    Discard: 'Park in the north lot',
  })) {
    await openTab(page, 'Home');
    await tap(page, /^Lakeview Middle School/);
    await tap(page, 'Post again');
    await tapInDialog(page, answer);
    await expect(field(page, 'Notes')).toHaveValue(notes);
  }
  await tap(page, 'Publish');
  await tap(page, 'Post another');
  await expect(field(page, 'Notes')).toBeEmpty();
});

test('Preferences takes in a change from another phone and keeps what is being edited', async ({
  server,
  open,
  setTime,
}) => {
  const ana = await server.addSubstitute();
  const page = await open('/preferences', ana);
  await page.getByRole('checkbox', { name: 'Art' }).click();

  await ana.patch('/preferences', { maxDistanceMiles: 40 });
  await setTime(chicagoTime('07:00'));
  await expect(text(page, '40 mi')).toBeVisible();

  await tap(page, 'Save');
  await expect(button(page, 'Filters: Art · 40 mi')).toBeVisible();
});

const guardedForms = [
  {
    add: 'addSubstitute',
    from: '/jobs',
    opener: /^Filters/,
    form: '/preferences',
    label: 'Home base',
  },
  {
    add: 'addDispatcher',
    from: '/dispatch/more',
    opener: /^Settings/,
    form: '/dispatch/settings',
    label: 'First name',
  },
] as const;

for (const { add, from, opener, form, label } of guardedForms) {
  test(`after a browser’s Back from an edited ${form}, the address follows the answer`, async ({
    server,
    open,
  }) => {
    const page = await open(from, await server[add]());
    await tap(page, opener);
    await field(page, label).fill('Evan');

    await page.goBack();
    await tapInDialog(page, 'Keep editing');
    await expect(page).toHaveURL(form);
    await expect(field(page, label)).toHaveValue('Evan');
    await expect(button(page, 'Keep editing')).toBeHidden();

    await page.goBack();
    await tapInDialog(page, 'Discard');
    await expect(button(page, opener)).toBeVisible();
    await expect(page).toHaveURL(from);
  });
}
