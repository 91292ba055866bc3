import type { Page } from '@playwright/test';
import { TOMORROW } from '../support/chicago';
import { button, tap, tapInDialog } from './support/actions';
import { expect, test } from './support/fixtures';

/** The address of the tab that an action opens. The outside site itself is never called. */
async function tabOpenedBy(page: Page, action: () => Promise<void>) {
  await page.context().route(/^https:/, (route) => route.fulfill({ body: 'Another site' }));
  const [tab] = await Promise.all([page.context().waitForEvent('page'), action()]);
  await tab.waitForURL(/^https:/);
  const address = tab.url();
  await tab.close();
  return address;
}

test('Acceptance check 10: Directions', async ({ server, open }) => {
  const ana = await server.addSubstitute();
  const school = await server.addSchool({ lat: 41.9, lng: -87.8 });
  await server.addAssignment(ana, { school, date: TOMORROW });

  const page = await open('/assignments', ana);
  await button(page, new RegExp(school.name)).last().click();
  expect(await tabOpenedBy(page, () => tap(page, 'Directions'))).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=41.9%2C-87.8',
  );
});

test('in a browser, Request Ride opens the chosen service’s page, and remembers it', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const job = await server.addAssignment(ana);
  const lyftPage = /^https:\/\/ride\.lyft\.com\/u\?id=lyft&destination/;

  const page = await open(`/assignments/${job.id}`, ana);
  await tap(page, 'Request Ride');
  expect(await tabOpenedBy(page, () => tapInDialog(page, 'Lyft'))).toMatch(lyftPage);

  await page.reload();
  await expect(button(page, 'Change ride app from Lyft')).toBeVisible();
  expect(await tabOpenedBy(page, () => tap(page, 'Request Ride'))).toMatch(lyftPage);
});
