import type { Route } from '@playwright/test';
import { messages } from '../../server/db/schema';
import { chicagoTime, TODAY, TOMORROW } from '../support/chicago';
import { button, openTab, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';
import { postJob } from './support/post-job';

test('Acceptance check 7: Unavailable date', async ({ server, open }) => {
  const [ana, kim, dispatcher] = [
    await server.addSubstitute(),
    await server.addSubstitute(),
    await server.addDispatcher(),
  ];
  await server.addJob({ date: TOMORROW });
  const page = await open('/jobs', ana);
  await expect(button(page, /Tomorrow/)).toBeVisible();

  await openTab(page, 'Calendar');
  await tap(page, 'Tuesday, March 9');
  await expect(button(page, 'Tuesday, March 9, unavailable')).toBeVisible();
  await openTab(page, 'Jobs');
  await expect(text(page, 'No open jobs match your filters')).toBeVisible();

  await postJob(dispatcher, await server.addSchool(), TOMORROW);
  expect(await server.db.select().from(messages)).toMatchObject([{ personId: kim.id }]);
});

test('a tap shows at once, quick taps end as the last one left them, and a failure rolls back', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const page = await open('/calendar', ana);
  const held: Route[] = [];
  await page.route('**/api/unavailable/*', (route) => void held.push(route));
  const nextSave = async () => {
    await expect.poll(() => held.length).toBe(1);
    return held.pop()!;
  };

  await tap(page, 'Wednesday, March 10');
  for (const mark of ['', ', unavailable', '']) await tap(page, `Tuesday, March 9${mark}`);
  await expect(button(page, 'Wednesday, March 10, unavailable')).toBeVisible();

  await (
    await nextSave()
  ).fulfill({ status: 500, json: { error: 'internal', message: 'Try again.' } });
  await expect(text(page, 'Wed, Mar 10 was not saved. Try again.')).toBeVisible();
  await expect(button(page, 'Wednesday, March 10')).toBeVisible();
  for (let save = 0; save < 3; save++) {
    await (await nextSave()).continue();
    await expect(button(page, 'Tuesday, March 9, unavailable')).toBeVisible();
  }
  await expect.poll(async () => (await ana.get('/unavailable')).body.items).toEqual([TOMORROW]);
});

test('a week away and Fridays off leave assignments alone, and one Friday can be freed', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  await server.addAssignment(ana, { date: '2027-03-23' });
  const page = await open('/calendar', ana);
  await tap(page, 'Tuesday, March 23, assignment');
  await expect(text(page, 'You have an assignment on Tuesday, March 23')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await tap(page, 'Friday, March 19, unavailable');
  await tap(page, 'Mark several days');
  await tapInDialog(page, 'Wednesday, March 24');
  await tapInDialog(page, 'Monday, March 22');
  await tapInDialog(page, 'Mark unavailable');
  await expect(
    text(page, '2 days marked unavailable. You are still assigned on Mar 23.'),
  ).toBeVisible();
  await expect(button(page, /, unavailable$/)).toHaveText(['12', '22', '24', '26']);
  expect((await ana.get('/unavailable?to=2027-03-31')).body.items).toHaveLength(4);
});

// At these hours the phone's own date is the day before, and the day after.
for (const [timezoneId, hour] of [
  ['Pacific/Honolulu', '01:00'],
  ['Pacific/Auckland', '07:00'],
] as const) {
  test(`a phone in ${timezoneId} shows Chicago’s dates and times`, async ({ server, open }) => {
    server.clock.set(chicagoTime(hour));
    const ana = await server.addSubstitute();
    await server.addJob({ moreDates: ['2027-03-15'] });
    const page = await open('/jobs', ana, { timezoneId });
    await tap(page, /^Mar 8 .*Mar 8 – Mar 15 · 8:00 AM – 3:00 PM CST/);
    await expect(text(page, '7:30 AM CST')).toBeVisible();
    await expect(text(page, /Mon, Mar 15.*8:00 AM – 3:00 PM CDT/)).toBeVisible();

    await tap(page, 'Back');
    await openTab(page, 'Calendar');
    await tap(page, 'Monday, March 8, today');
    await expect(button(page, 'Sunday, March 7')).toBeDisabled();
    await expect.poll(async () => (await ana.get('/unavailable')).body.items).toEqual([TODAY]);
  });
}
