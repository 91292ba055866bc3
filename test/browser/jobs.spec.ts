import type { Page } from '@playwright/test';
import { TOMORROW } from '../support/chicago';
import { button, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';
import { postJob } from './support/post-job';

const mathWithinTen = { preferences: { subjects: ['Math'], maxDistanceMiles: 10 } };
const receipt = (page: Page) => page.getByRole('heading', { name: 'Assigned' });
const rows = (page: Page) => button(page, /\d\.\d mi/);

test('Acceptance check 3: Match shown', async ({ server, open }) => {
  const [ana, dispatcher] = [
    await server.addSubstitute(mathWithinTen),
    await server.addDispatcher(),
  ];
  await postJob(dispatcher, await server.addSchool({ milesAway: 6 }));
  const page = await open('/jobs', ana);
  await expect(rows(page)).toHaveAccessibleName(
    /Lakeview Middle School.*Math · Grade 7.*Today · 8:00 AM – 3:00 PM.*6\.0 mi/,
  );

  await page.context().setOffline(true);
  await rows(page).click();
  await expect(text(page, '6.0 mi from your home base')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Accept')).toBeDisabled();
});

test('Acceptance check 4: Distance filter', async ({ server, open }) => {
  const [ana, dispatcher] = [
    await server.addSubstitute(mathWithinTen),
    await server.addDispatcher(),
  ];
  await postJob(dispatcher, await server.addSchool({ milesAway: 15 }));
  const page = await open('/jobs', ana);
  await expect(text(page, 'No open jobs match your filters')).toBeVisible();

  await tap(page, 'Widen distance');
  await expect(rows(page)).toContainText('15.0 mi');
});

test('Acceptance check 6: Race to accept', async ({ server, open }) => {
  const job = await server.addJob();
  const openJob = async () => open(`/jobs/${job.id}`, await server.addSubstitute());
  const pages = await Promise.all([openJob(), openJob()]);
  for (const page of pages) await tap(page, 'Accept');
  await Promise.all(pages.map((page) => tapInDialog(page, 'Accept')));

  for (const page of pages) await expect(page.getByRole('dialog')).toHaveCount(0);
  const outcomes = pages.map((page) => text(page, /^(Assigned|Already filled)$/).innerText());
  expect((await Promise.all(outcomes)).sort()).toEqual(['Already filled', 'Assigned']);
  const dispatcher = await server.addDispatcher();
  expect((await dispatcher.get(`/dispatch/jobs/${job.id}`)).body.status).toBe('filled');
});

test('a multi-day job names its conflict, and is then taken whole despite a lost reply', async ({
  server,
  open,
}) => {
  const [ana, dispatcher] = [await server.addSubstitute(), await server.addDispatcher()];
  const clash = await server.addAssignment(ana, { date: TOMORROW });
  await server.addJob({ moreDates: [TOMORROW, '2027-03-10'] });
  const page = await open('/jobs', ana);
  await expect(rows(page)).toHaveText(/Mon – Wed.*3 days.*Overlaps your assignment/);
  await rows(page).click();
  await tap(page, 'Accept');
  await tapInDialog(page, 'Accept');
  await expect(page.getByRole('alert')).toContainText(
    'Overlaps your assignment on Tuesday, March 9',
  );
  await expect(page.getByText('Accept all 3 days?')).toBeHidden();

  await dispatcher.post(`/dispatch/jobs/${clash.id}/cancel`);
  await page.route('**/accept', (route) => route.fetch().then(() => route.abort()));
  await tap(page, 'Accept');
  await tapInDialog(page, 'Accept');
  await expect(receipt(page)).toBeVisible();
  await expect(text(page, '3 days, Mar 8 – Mar 10')).toBeVisible();
  await tap(page, 'Back to jobs');
  await expect(text(page, 'No open jobs match your filters')).toBeVisible();
});

test('each reason for missing jobs has a remedy that shows them', async ({ server, open }) => {
  const ana = await server.addSubstitute(mathWithinTen);
  await server.addJob({ school: await server.addSchool({ name: 'Cedar Hill' }) });
  await server.addJob({ subject: 'Art' });
  await server.addJob({ subject: 'Music' });
  await server.addJob({ date: TOMORROW });
  await ana.put(`/unavailable/${TOMORROW}`);
  const page = await open('/jobs', ana);

  await tap(page, /Cedar Hill/);
  await tap(page, 'Hide this school');
  await tap(page, 'Back');
  await expect(text(page, '1 at your hidden schools')).toBeVisible();
  await expect(text(page, '2 in other subjects')).toBeVisible();
  await tap(page, 'Show all subjects');
  await expect(rows(page)).toHaveCount(2);
  await tap(page, 'Unhide schools');
  await expect(rows(page)).toHaveCount(3);

  await expect(text(page, '1 on your unavailable dates')).toBeVisible();
  await tap(page, 'See them');
  await tap(page, /Tomorrow/);
  await tap(page, 'Free this date');
  await expect(text(page, 'You are marked unavailable')).toBeHidden();
  await tap(page, 'Accept');
  await tapInDialog(page, 'Accept');
  await expect(receipt(page)).toBeVisible();
});

test('live changes move no row while the list is scrolled or touched', async ({ server, open }) => {
  const [ana, dispatcher] = [await server.addSubstitute(), await server.addDispatcher()];
  for (let milesAway = 3; milesAway < 18; milesAway++)
    await server.addJob({ school: await server.addSchool({ milesAway }) });
  const page = await open('/jobs', ana);
  await expect(button(page, /[^1]3\.0 mi/)).toBeVisible();
  // From here on the socket alone can bring a job.
  await page.route(/\/api\/jobs/, () => undefined);

  const reading = button(page, /12\.0 mi/);
  await reading.scrollIntoViewIfNeeded();
  const place = await reading.boundingBox();
  const job = await postJob(
    dispatcher,
    await server.addSchool({ name: 'Cedar Hill', milesAway: 2 }),
  );
  await expect(button(page, 'Show 1 new job')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);
  await tap(page, 'Show 1 new job');
  const arrived = button(page, /Cedar Hill.*New/);
  await expect(arrived).toBeInViewport();

  const finger = [{ identifier: 0 }];
  await arrived.dispatchEvent('touchstart', { touches: finger, changedTouches: finger });
  await (await server.addSubstitute()).post(`/jobs/${job.id}/accept`);
  // Once this later change shows, the app has also heard that the job is gone.
  const later = await server.addJob({ school: await server.addSchool({ milesAway: 20 }) });
  await dispatcher.post(`/dispatch/jobs/${later.id}/assign`, { employeeId: ana.employeeId });
  await expect(text(page, 'Next assignment')).toBeVisible();
  await expect(arrived).toBeVisible();
  await arrived.dispatchEvent('touchcancel', { changedTouches: finger });
  await expect(arrived).toBeHidden();
});

test('an open job tells each of its readers when dispatch gives it to one of them', async ({
  server,
  open,
}) => {
  const [ana, kim, dispatcher] = [
    await server.addSubstitute(),
    await server.addSubstitute(),
    await server.addDispatcher(),
  ];
  const job = await server.addJob();
  const [anas, kims] = await Promise.all([
    open(`/jobs/${job.id}`, ana),
    open(`/jobs/${job.id}`, kim),
  ]);
  for (const page of [anas, kims]) await expect(button(page, 'Accept')).toBeVisible();

  await dispatcher.post(`/dispatch/jobs/${job.id}/assign`, { employeeId: ana.employeeId });
  await expect(receipt(anas)).toBeVisible();
  await expect(text(kims, 'Already filled')).toBeVisible();
  await expect(button(kims, 'Accept')).toBeHidden();
});
