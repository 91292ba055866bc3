import type { Page } from '@playwright/test';
import { button, openTab, tap, tapInDialog, text } from '../../test/browser/support/actions';
import { save, shoot, sideBySide } from './camera';

export async function pictureSubstitute(phone: Page, easel: Page): Promise<void> {
  await phone.goto('/preferences');
  const preferences = await shoot(phone, 'Special Ed');
  await phone.goto('/calendar');
  const calendar = await shoot(phone, /^Unavailable$/);

  await openTab(phone, 'Assignments');
  await text(phone, 'This week').waitFor();
  const upcoming = await shoot(phone, /^Assigned$/);
  await openTab(phone, 'Past');
  const past = await shoot(phone, /^Approved$/);

  await openTab(phone, 'Jobs');
  const jobs = await shoot(phone, 'Willow Creek');
  await button(phone, /Willow Creek/)
    .first()
    .click();
  const job = await shoot(phone, 'Hide this school');
  await tap(phone, 'Accept');
  await tapInDialog(phone, 'Accept');
  const assigned = await shoot(phone, 'View assignment');

  await tap(phone, 'Back to jobs');
  await tap(phone, /Time to punch in/i);
  await tap(phone, 'Punch In');
  // The button rests for a moment after a punch.
  await button(phone, 'Punch Out').click({ trial: true });
  const punchedIn = await shoot(phone, /^Sent$/);

  await save('substitute', await sideBySide(easel, [jobs, job, assigned, punchedIn]));
  await save('finding-work', await sideBySide(easel, [preferences, jobs, calendar]));
  await save('working-a-day', await sideBySide(easel, [upcoming, punchedIn, past]));
}

export async function pictureDispatcher(desk: Page): Promise<void> {
  await desk.goto('/dispatch');
  await save('dispatch', await shoot(desk, 'Alerts · sent to'));
  await desk.getByRole('link', { name: 'Timesheets' }).click();
  await save('timesheets', await shoot(desk, 'with no flags'));
  await desk.getByRole('link', { name: 'Roster' }).click();
  await save('roster', await shoot(desk, 'Devon Carter'));
}
