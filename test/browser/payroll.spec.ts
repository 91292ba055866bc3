import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chicagoTime, TOMORROW } from '../support/chicago';
import { csvRows } from '../support/payroll-desk';
import { button, field, fillIn, openTab, tap, tapInDialog, text } from './support/actions';
import { DESKTOP, expect, test } from './support/fixtures';

async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
  return readFile(await file.path(), 'utf8');
}

async function editHours(page: Page, whose: string, values: Record<string, string>) {
  await tap(page, `Edit ${whose}`);
  await fillIn(page, values);
  await tap(page, 'Save hours');
}

async function closePeriod(page: Page) {
  await tap(page, 'Export payroll');
  await tap(page, 'Close period');
  await tapInDialog(page, 'Close period');
  await tapInDialog(page, 'Done');
}

test('yesterday’s work, arranged by phone, is recorded and paid', async ({ server, open }) => {
  server.clock.set(chicagoTime('06:00', TOMORROW));
  await server.addSchool();
  await server.addRosterEntry({ employeeId: '00412', firstName: 'Ana', lastName: 'Muñoz' });
  const page = await open('/dispatch/post-job', await server.addDispatcher());

  await fillIn(page, { School: 'lake' });
  await text(page, 'Lakeview Middle School').click();
  for (const [picker, choice] of [
    [/^Subject/, 'Math'],
    [/^Grade/, 'Grade 7'],
  ] as const) {
    await tap(page, picker);
    await page.getByRole('radio', { name: choice, exact: true }).click();
  }
  await tap(page, 'Pick');
  await tapInDialog(page, 'Monday, March 8');
  await tapInDialog(page, 'Use 1 day');
  await page.getByRole('switch', { name: 'Assign to someone' }).click();
  await fillIn(page, { Start: '8', End: '3', 'Assign to': 'munoz' });
  await text(page, 'Ana Muñoz').click();
  await tap(page, 'Publish');
  await expect(button(page, 'Post another')).toBeVisible();

  await openTab(page, 'Timesheets');
  await expect(text(page, 'The job is over and has no hours.')).toBeVisible();
  await editHours(page, 'Ana Muñoz, Mar 8', { Reason: 'Arranged by phone' });
  await tap(page, 'Approve Ana Muñoz, Mar 8');
  await expect(text(page, 'Nothing to approve')).toBeVisible();

  await tap(page, 'Export payroll');
  expect(await download(page, 'Export by employee')).toBe(
    '\uFEFFEmployee ID,Last name,First name,Minutes,Hours\r\n00412,Muñoz,Ana,420,7.00\r\n',
  );
});

test('a missing punch-out is flagged, edited and paid, and the phone’s own does not double it', async ({
  server,
  open,
  setTime,
}) => {
  const ana = await server.addSubstitute();
  const job = await server.addAssignment(ana);
  const punch = (type: string, time: string) =>
    ana.post('/punches', {
      id: randomUUID(),
      jobId: job.id,
      type,
      at: chicagoTime(time),
      lat: null,
      lng: null,
    });
  await setTime(chicagoTime('08:01'));
  await punch('in', '07:59:45');
  await setTime(chicagoTime('18:55'));
  const page = await open('/dispatch/timesheets', await server.addDispatcher());
  await expect(text(page, '7:59 AM')).toBeVisible();
  await expect(text(page, 'No punch-out')).toBeHidden();

  await setTime(chicagoTime('19:00'));
  await expect(text(page, 'No punch-out')).toBeVisible();
  await editHours(page, 'Ana Muñoz, Mar 8', { Out: '8p', Reason: 'Confirmed with the school' });
  await expect(text(page, 'That time has not come yet.')).toBeVisible();
  await field(page, 'Out').fill('3');
  await field(page, 'Out').press('Enter');

  async function approveAndExport() {
    await tap(page, 'Approve Ana Muñoz, Mar 8');
    await expect(text(page, 'Nothing to approve')).toBeVisible();
    await tap(page, 'Export payroll');
    return csvRows(await download(page, 'Export by assignment'));
  }
  // From 7:59 sharp it would be 421: the untouched punch-in kept its seconds.
  expect(await approveAndExport()).toMatchObject([{ Minutes: '420' }]);

  await punch('out', '15:04');
  await page.reload();
  await expect(text(page, '1 timesheet is still pending')).toBeVisible();
  await expect(text(page, 'no approved hours to export')).toBeVisible();
  await tap(page, 'Review');
  await expect(text(page, 'arrived after the edit')).toBeVisible();
  expect(await approveAndExport()).toMatchObject([{ Minutes: '420' }]);
});

test('a correction to a closed period is paid as an adjustment in the next', async ({
  server,
  open,
}) => {
  server.clock.set(chicagoTime('16:00'));
  const punched = ['08:00', '15:00'];
  await server.addAssignment(await server.addSubstitute(), { punched });
  await server.addAssignment(await server.addRosterEntry(), { punched });
  const page = await open('/dispatch/timesheets', await server.addDispatcher(), DESKTOP);

  await tap(page, 'Approve 2 with no flags');
  await tapInDialog(page, 'Approve');
  await expect(text(page, 'Nothing to approve')).toBeVisible();
  await closePeriod(page);
  const first = await download(page, 'Download period 1 by assignment');
  expect(csvRows(first)).toMatchObject(Array(2).fill({ Minutes: '420', Type: 'Regular' }));

  await page.getByRole('link', { name: 'Timesheets' }).click();
  await openTab(page, 'Approved');
  await text(page, 'Ana Muñoz').click();
  await expect(text(page, '7 h 00 min already paid.')).toBeVisible();
  await tap(page, 'Edit Ana Muñoz, Mar 8');
  await tap(page, 'Add a pair');
  await fillIn(page, { Out: '12', 'In 2': '12:30', 'Out 2': '3', Reason: 'Unpaid lunch' });
  await tap(page, 'Save hours');
  await expect(text(page, 'Original punches')).toBeVisible();
  await tap(page, 'Approve Ana Muñoz, Mar 8');
  await expect(text(page, 'Approved 6 h 30 min')).toBeVisible();

  await tap(page, 'Back');
  await closePeriod(page);
  expect(csvRows(await download(page, 'Download period 2 by assignment'))).toMatchObject([
    { 'Last name': 'Muñoz', Minutes: '-30', Type: 'Adjustment' },
  ]);
  expect(await download(page, 'Download period 1 by assignment')).toBe(first);
});
