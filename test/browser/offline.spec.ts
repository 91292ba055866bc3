import type { Punch } from '@earlybell/domain/contract/shapes';
import { wallTimeAt } from '@earlybell/domain/school-time';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { sessions } from '../../server/db/schema';
import { chicagoTime, TOMORROW, ZONE } from '../support/chicago';
import type { TestServer } from '../support/test-server';
import { button, openTab, signIn, tap, tapInDialog, text } from './support/actions';
import { expect, test } from './support/fixtures';

const API = '**/api/**';
const PUNCHES = '**/api/punches';

/** Unlike `setOffline`, this lets the page load again, as an installed app does. */
const loseSignal = (page: Page) => page.context().route(API, (route) => route.abort());
const regainSignal = (page: Page) => page.context().unroute(API);

const pill = (page: Page, label: string) => text(page, new RegExp(`^${label}$`));

/** Ana is at the school's door at 7:55. */
async function arrive(server: TestServer) {
  const ana = await server.addSubstitute();
  const dispatcher = await server.addDispatcher();
  const job = await server.addAssignment(ana);
  server.clock.set(chicagoTime('07:55'));
  async function received() {
    const { punches } = (await dispatcher.get(`/dispatch/timesheets/${job.id}`)).body;
    return punches.map(({ type, at }: Punch) => `${type} ${wallTimeAt(at, ZONE)}`);
  }
  return { ana, dispatcher, job, path: `/assignments/${job.id}`, received };
}

test('Acceptance check 9: Offline punch', async ({ server, open, setTime }) => {
  const { ana, path, received } = await arrive(server);
  const page = await open(path, ana);
  await expect(button(page, 'Punch In')).toBeVisible();

  await page.context().setOffline(true);
  await tap(page, 'Punch In');
  await expect(text(page, 'Offline.')).toBeVisible();
  await expect(pill(page, 'Queued')).toBeVisible();

  await setTime(chicagoTime('10:00'));
  await page.context().setOffline(false);
  await expect(pill(page, 'Sent')).toBeVisible();
  await expect(text(page, 'Offline.')).toBeHidden();
  expect(await received()).toEqual(['in 07:55']);
});

test('a day with no signal, two restarts and an expired session loses no punch', async ({
  server,
  open,
  setTime,
}) => {
  const { ana, received } = await arrive(server);
  await server.addAssignment(ana, { date: TOMORROW, notes: 'Plans are in room 214.' });
  const page = await open('/jobs', ana);
  const cachedCopy = () => page.evaluate(() => localStorage.getItem('earlybell.cache'));
  await expect.poll(cachedCopy).toMatch(/^(?=.*room 214)(?=.*dispatch@example\.org)/);

  await loseSignal(page);
  await page.reload();
  await expect(text(page, 'Offline. Last updated')).toBeVisible();
  await openTab(page, 'Contact');
  await expect(text(page, '(312) 555-0100')).toBeVisible();
  await openTab(page, 'Assignments');
  await tap(page, /Tomorrow/);
  await expect(text(page, 'Plans are in room 214.')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /Today/);
  await setTime(chicagoTime('08:00'));
  await tap(page, 'Punch In');
  await expect(pill(page, 'Queued')).toBeVisible();

  await page.reload();
  await server.db
    .update(sessions)
    .set({ lastUsedAt: chicagoTime('08:00', '2027-01-01') })
    .where(eq(sessions.personId, ana.id));
  await setTime(chicagoTime('15:02'));
  await tap(page, 'Punch Out');
  await expect(text(page, '7 h 02 min')).toBeVisible();

  await setTime(chicagoTime('18:00'));
  await regainSignal(page);
  await signIn(page, ana);
  await expect.poll(received).toEqual(['in 08:00', 'out 15:02']);
});

test('a punch outlasts a Wi-Fi sign-in page, a busy server and a lost reply', async ({
  server,
  open,
  setTime,
}) => {
  const { ana, path, received } = await arrive(server);
  const page = await open(path, ana);
  await expect(button(page, 'Punch In')).toBeVisible();

  const wifiPage = { contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' };
  await page.context().route(API, (route) => route.fulfill({ status: 200, ...wifiPage }));
  await Promise.all([page.waitForResponse(PUNCHES), tap(page, 'Punch In')]);
  await expect(text(page, 'Offline.')).toBeVisible();
  await expect(pill(page, 'Queued')).toBeVisible();

  const json = { error: 'later', message: 'Try again.' };
  const setbacks = [
    { status: 404, ...wifiPage },
    { status: 200, json: {} },
    { status: 429, json },
    { status: 503, json },
  ];
  await page.route(PUNCHES, async (route) => {
    const setback = setbacks.shift();
    await (setback ? route.fulfill(setback) : route.fetch().then(() => route.abort()));
  });
  await regainSignal(page);
  await expect(text(page, 'Offline.')).toBeHidden();
  const afterAGlance = () => setTime(chicagoTime('08:05')).then(received);
  await expect.poll(afterAGlance, { intervals: [100] }).toEqual(['in 07:55']);

  await page.unrouteAll({ behavior: 'wait' });
  await setTime(chicagoTime('08:06'));
  await expect(pill(page, 'Sent')).toBeVisible();
  expect(await received()).toEqual(['in 07:55']);
});

test('a position that never comes delays a punch’s time by nothing', async ({
  server,
  open,
  setTime,
}) => {
  const { ana, path, received } = await arrive(server);
  const page = await open(path, ana, { permissions: ['geolocation'] });
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => undefined));

  await tap(page, 'Punch In');
  await expect(text(page, 'In · 7:55 AM')).toBeVisible();
  await setTime(chicagoTime('07:58'));
  await expect(text(page, 'No location')).toBeVisible();
  expect(await received()).toEqual(['in 07:55']);
});

test('a second person on the phone sees nothing of the first’s, and sends none of their punches', async ({
  server,
  open,
}) => {
  const { ana, path, received } = await arrive(server);
  const sam = await server.addSubstitute({ firstName: 'Sam' });
  const his = await server.addAssignment(sam, {
    school: await server.addSchool({ name: 'Cedar Hill' }),
  });
  const page = await open(path, ana);
  await page.route(PUNCHES, (route) => route.abort());
  await tap(page, 'Punch In');
  await page.goto('/settings');
  await tap(page, 'Sign out');
  await tapInDialog(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();

  const jobsPunched: string[] = [];
  await page.route(PUNCHES, (route) => {
    jobsPunched.push(route.request().postDataJSON().jobId);
    return route.continue();
  });
  await signIn(page, sam);
  await openTab(page, 'Assignments');
  await tap(page, /Cedar Hill/);
  await tap(page, 'Punch In');
  await expect(pill(page, 'Sent')).toBeVisible();
  await expect(page.getByText('Lakeview')).toHaveCount(0);
  expect(jobsPunched).toEqual([his.id]);

  await tap(page, 'Back');
  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await signIn(page, ana);
  await expect.poll(received).toEqual(['in 07:55']);
});

test('two browser tabs do not erase each other’s punches', async ({ server, open, setTime }) => {
  const { ana, path, received } = await arrive(server);
  const first = await open(path, ana);
  const second = await first.context().newPage();
  await second.goto(path);
  for (const tab of [first, second]) await expect(button(tab, 'Punch In')).toBeVisible();

  await loseSignal(first);
  await setTime(chicagoTime('08:00'));
  await tap(first, 'Punch In');
  await setTime(chicagoTime('15:00'));
  await tap(second, 'Punch Out');
  await second.close();

  await regainSignal(first);
  await expect.poll(received).toEqual(['in 08:00', 'out 15:00']);
});

test('a refused punch stays on screen with its time and reason until it is removed', async ({
  server,
  open,
}) => {
  const { ana, dispatcher, job, path } = await arrive(server);
  const page = await open(path, ana);
  await page.route(PUNCHES, async (route) => {
    await dispatcher.patch(`/dispatch/jobs/${job.id}`, { startTime: '10:00' });
    await route.continue();
  });
  await tap(page, 'Punch In');
  const refusal = text(page, /Punch-in not accepted: 7:55 AM.*Punch In works from 9:30 AM/);
  await expect(refusal).toBeVisible();

  await page.goto('/jobs');
  await expect(refusal).toBeVisible();
  await expect(button(page, 'Contact dispatch')).toBeVisible();
  await tap(page, 'Dismiss');
  await tapInDialog(page, 'Remove');
  await expect(refusal).toBeHidden();
});

test('a punch that a full disk refuses says so, and is still sent', async ({ server, open }) => {
  const { ana, path, received } = await arrive(server);
  const page = await open(path, ana);
  await expect(button(page, 'Punch In')).toBeVisible();
  await page.context().setOffline(true);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });

  await tap(page, 'Punch In');
  const warning = text(page, 'This phone could not save your punch-in');
  await expect(warning).toBeVisible();
  await page.context().setOffline(false);
  await expect(warning).toBeHidden();
  expect(await received()).toEqual(['in 07:55']);
});
