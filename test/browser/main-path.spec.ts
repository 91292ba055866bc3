import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { chicagoTime } from '../support/chicago';
import { lastCode } from '../support/last-code';
import { TEST_SETTINGS } from '../support/test-server';
import { button, field, fillIn, openTab, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';

const EMAIL = 'ana@example.org';

async function pick(page: Page, label: string, option: string) {
  await tap(page, `${label}: Choose`);
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('a new employee’s first job goes from the roster to approved hours', async ({
  server,
  open,
  setTime,
}) => {
  test.slow();
  const dispatch = await open('/', await server.addDispatcher());
  const ana = await open('/', undefined, { permissions: [] });

  await test.step('dispatch adds her and a school', async () => {
    await openTab(dispatch, 'Roster');
    await tap(dispatch, 'Add an employee');
    await fillIn(dispatch, {
      'Employee ID': '00412',
      'Last name': 'Muñoz',
      'First name (optional)': 'Ana',
    });
    await tap(dispatch, 'Add to roster');
    await expect(button(dispatch, /Ana Muñoz.*Not registered/i)).toBeVisible();

    await openTab(dispatch, 'More');
    await tap(dispatch, 'Schools');
    await tap(dispatch, 'Add a school');
    await fillIn(dispatch, {
      Name: 'Lakeview Middle School',
      Address: '4200 N Larch Ave, Chicago, IL 60618',
    });
    await tap(dispatch, 'Add school');
    await expect(button(dispatch, /Lakeview Middle School/)).toBeVisible();
    await tap(dispatch, 'Back');
  });

  await test.step('she registers and sets her preferences', async () => {
    await tap(ana, 'Register');
    await fillIn(ana, {
      'Employee ID': '00412',
      'Last name': 'munoz',
      Email: EMAIL,
      'Mobile number': '312 555 0142',
      Password: randomUUID(),
    });
    await tap(ana, 'Register');
    await expect(text(ana, `code to ${EMAIL}`)).toBeVisible();
    await fillIn(ana, { Code: lastCode(server, EMAIL) });
    await tap(ana, 'Verify');

    await ana.getByRole('checkbox', { name: 'Math' }).click();
    await fillIn(ana, { 'Home base': 'Evanston, IL 60201' });
    await tap(ana, 'Save');
    await expect(text(ana, 'No open jobs match your filters')).toBeVisible();
  });

  await test.step('dispatch posts a job', async () => {
    await openTab(dispatch, 'Post Job');
    await field(dispatch, 'School').click();
    await tap(dispatch, /^Lakeview Middle School/);
    await pick(dispatch, 'Subject', 'Math');
    await pick(dispatch, 'Grade', 'Grade 7');
    await fillIn(dispatch, { Start: '8', End: '3' });
    await expect(text(dispatch, 'This job will reach 1 substitute.')).toBeVisible();
    await tap(dispatch, 'Publish');
    await expect(text(dispatch, 'Published')).toBeVisible();
  });

  await test.step('she opens the email’s link and accepts', async () => {
    await expect
      .poll(() => server.mails.at(-1))
      .toMatchObject({ to: EMAIL, subject: 'New job: Math at Lakeview Middle School, Mon, Mar 8' });
    const link = server.mails.at(-1)?.text?.match(/View and accept: (\S+)/)?.[1] ?? '';
    await ana.goto(link.replace(TEST_SETTINGS.PUBLIC_URL, server.url));
    await tap(ana, 'Accept');
    await tapInDialog(ana, 'Accept');
    await expect(text(ana, /^Assigned$/)).toBeVisible();
  });

  await test.step('she punches in and out', async () => {
    await tap(ana, 'View assignment');
    await setTime(chicagoTime('08:00'));
    await tap(ana, 'Punch In');
    await expect(text(ana, /^Sent$/)).toBeVisible();
    await setTime(chicagoTime('15:00'));
    await tap(ana, 'Punch Out');
    await expect(text(ana, '7 h 00 min')).toBeVisible();
  });

  await test.step('dispatch approves her hours', async () => {
    await openTab(dispatch, 'Timesheets');
    await expect(text(dispatch, '7 h 00 min')).toBeVisible();
    await tap(dispatch, 'Approve 1 with no flags');
    await tapInDialog(dispatch, 'Approve');
    await expect(text(dispatch, 'Nothing to approve')).toBeVisible();
    await expect(text(ana, /^Approved$/)).toBeVisible();
  });
});
