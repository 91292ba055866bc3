import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { chicagoTime, TOMORROW } from '../support/chicago';
import type { TestServer } from '../support/test-server';
import { button } from './support/actions';
import { DESKTOP, expect, test } from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const LONG_NAME = 'Dr. Martin Luther King Jr. International Preparatory Academy';

async function busyAgency(server: TestServer) {
  const substitute = await server.addSubstitute();
  const dispatcher = await server.addDispatcher();
  const leaver = await server.addSubstitute({ lastName: 'Featherstonehaugh-Wolfeschlegelstein' });
  await leaver.post('/deletion-requests');
  const school = await server.addSchool({ name: LONG_NAME });
  const open = await server.addJob({ school, date: TOMORROW, moreDates: ['2027-03-10'] });
  const worked = await server.addAssignment(substitute, { school, punched: ['08:00', '11:30'] });
  server.clock.set(chicagoTime('12:00'));
  return { visitor: undefined, substitute, dispatcher, open, worked };
}

interface Visit {
  heading: string;
  /** Whose id fills the route's `[id]`. */
  id?: 'open' | 'worked' | 'substitute';
  query?: string;
  landsOn?: string;
  /** The buttons that open its main sheets. */
  sheets?: string[];
}

const screens = {
  visitor: {
    '/': { heading: 'Sign in', landsOn: '/sign-in' },
    '/sign-in': { heading: 'Sign in' },
    '/register': { heading: 'Register' },
    '/verify-code': { heading: 'Verify code', query: '?registrationId=1' },
    '/forgot-password': { heading: 'Forgot password' },
    '/+not-found': { heading: 'Page not found' },
  },
  substitute: {
    '/jobs': { heading: 'Jobs' },
    '/jobs/[id]': { heading: 'Job', id: 'open', sheets: ['Accept', 'Contact dispatch'] },
    '/jobs/unavailable': { heading: 'On your unavailable dates' },
    '/calendar': { heading: 'Calendar', sheets: ['Mark several days'] },
    '/assignments': { heading: 'Assignments' },
    '/assignments/[id]': { heading: 'Assignment', id: 'worked', sheets: ['Hours wrong?'] },
    '/contact': { heading: 'Contact' },
    '/settings': { heading: 'Settings', sheets: ['Delete my data'] },
    '/preferences': { heading: 'Preferences' },
  },
  dispatcher: {
    '/dispatch': { heading: 'Today' },
    '/dispatch/jobs/[id]': {
      heading: 'Job',
      id: 'open',
      sheets: ['Assign by name', 'Edit', 'Cancel job'],
    },
    '/dispatch/post-job': { heading: 'Post Job', sheets: ['Subject: Choose', 'Pick'] },
    '/dispatch/roster': { heading: 'Roster', sheets: ['Add an employee'] },
    '/dispatch/roster/[id]': { heading: 'Ana Muñoz', id: 'substitute', sheets: ['Deactivate'] },
    '/dispatch/roster/import': { heading: 'Import roster' },
    '/dispatch/timesheets': { heading: 'Timesheets', sheets: ['Edit Ana Muñoz, Mar 8'] },
    '/dispatch/timesheets/[id]': { heading: 'Ana Muñoz', id: 'worked' },
    '/dispatch/more': { heading: 'More' },
    '/dispatch/schools': { heading: 'Schools', sheets: ['Add a school'] },
    '/dispatch/schools/import': { heading: 'Import schools' },
    '/dispatch/payroll': { heading: 'Payroll' },
    '/dispatch/snow-day': { heading: 'Snow day' },
    '/dispatch/deletion-requests': { heading: 'Deletion requests' },
    '/dispatch/settings': { heading: 'Settings' },
  },
} satisfies Record<string, Record<string, Visit>>;

/** Words and controls that reach past a side of the window, outside a row that scrolls. */
const overflowing = (page: Page) =>
  page.locator('[dir="auto"]:visible, button:visible, input:visible').evaluateAll((elements) => {
    const scrolls = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > innerWidth) && !scrolls(element);
      })
      .map((element) => element.textContent);
  });

async function expectFinished(page: Page, where: string, scope = 'html') {
  await expect(page.getByRole('progressbar'), where).toHaveCount(0);
  await expect(button(page, 'Retry'), where).toHaveCount(0);
  // The app has no frames, so axe need not open a second page to gather its results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const serious = (await axe.include(scope).analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
  expect.soft(serious, where).toEqual([]);
  expect.soft(await overflowing(page), where).toEqual([]);
}

async function visitSheet(page: Page, name: string) {
  const opener = button(page, name);
  await opener.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectFinished(page, name, '[role="dialog"]');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Close')).toBeHidden();
  await expect.soft(opener).toBeFocused();
}

test('every route under app/ is on the list', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace(/\(\w+\)\//g, ''))
    .map((path) => `/${path.replace(/(\/?index)?\.tsx$/, '')}`);
  expect(Object.values(screens).flatMap(Object.keys).sort()).toEqual(routes.sort());
});

for (const role of ['dispatcher', 'substitute', 'visitor'] as const) {
  test(`each of a ${role}’s screens loads at its address, fits a small phone, passes axe and logs nothing`, async ({
    server,
    open,
  }) => {
    test.slow();
    const agency = await busyAgency(server);
    const page = await open('about:blank', agency[role], SMALL_PHONE);
    const logged: string[] = [];
    page.on('console', (message) => logged.push(`${page.url()}: ${message.text()}`));

    for (const [route, visit] of Object.entries<Visit>(screens[role])) {
      const { heading, id, query = '', sheets = [] } = visit;
      const address = (id ? route.replace('[id]', agency[id].id) : route) + query;
      await page.goto(address);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
      await expectFinished(page, route);
      // So a reload comes back to the same screen.
      await expect.soft(page).toHaveURL(visit.landsOn ?? address);
      for (const sheet of sheets) await visitSheet(page, sheet);
    }
    expect(logged).toEqual([]);
  });
}

test('the sidebar’s layout passes axe, and a browser’s Back and reload keep their place', async ({
  server,
  open,
}) => {
  const page = await open('/dispatch', (await busyAgency(server)).dispatcher, DESKTOP);
  const heading = page.getByRole('heading', { level: 1 });
  await expect(page.getByRole('region', { name: 'Selected job' })).toBeVisible();
  await expectFinished(page, 'Home');

  for (const name of ['Roster', 'Timesheets', 'Payroll']) {
    await page.getByRole('navigation').getByRole('link', { name }).press('Enter');
    await expect(heading).toHaveText(name);
    await expect(button(page, 'Back')).toBeHidden();
    await expectFinished(page, name);
  }
  for (const name of ['Timesheets', 'Roster']) {
    await page.goBack();
    await expect(heading).toHaveText(name);
  }
  await page.reload();
  await expect(heading).toHaveText('Roster');
});
