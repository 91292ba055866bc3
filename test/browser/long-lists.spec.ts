import { limits } from '@earlybell/domain/limits';
import type { Page } from '@playwright/test';
import type { TestServer } from '../support/test-server';
import { button, tap, text } from './support/actions';
import { expect, test } from './support/fixtures';

// Whole pages, so that the end is far from the page before it. A browser measures a covered
// screen's rows as empty, and just after Back the list can misjudge its place by a few of them.
const ROWS = 4 * limits.pageDefault;

const row = (number: number) => new RegExp(`Room ${number}\\.`);

/** Open jobs that start a minute apart, so that they are listed by their numbers. */
async function addBusyDay(server: TestServer) {
  const school = await server.addSchool();
  const jobs = [];
  for (let number = 1; number <= ROWS; number++) {
    const startTime = new Date(Date.UTC(2000, 0, 1, 10, number)).toISOString().slice(11, 16);
    jobs.push(await server.addJob({ school, startTime, grade: `Room ${number}.` }));
  }
  return jobs;
}

async function scrollTo(page: Page, number: number, pixelsPerTurn: number) {
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, pixelsPerTurn);
    expect(await page.getByText(row(number)).count()).toBe(1);
  }).toPass({ intervals: [50] });
  await page.getByText(row(number)).scrollIntoViewIfNeeded();
}

test('a long board refetches the rows being read, and the others as they come back into view', async ({
  server,
  open,
}) => {
  const [ana, dispatcher] = [await server.addSubstitute(), await server.addDispatcher()];
  const jobs = await addBusyDay(server);
  const page = await open('/dispatch', dispatcher);
  await scrollTo(page, ROWS, 1_000);
  await expect(page.getByText(row(100))).toHaveCount(0);

  await tap(page, row(ROWS));
  await expect(button(page, /^Assign/).first()).toBeVisible();
  await page.goBack();
  await expect(button(page, row(ROWS))).toBeInViewport();

  const pagesFetched = new Set<string>();
  page.on('request', (request) => {
    if (request.url().includes('/api/dispatch/jobs?')) pagesFetched.add(request.url());
  });
  await dispatcher.patch(`/dispatch/jobs/${jobs[19]!.id}`, { endTime: '16:45' });
  await ana.post(`/jobs/${jobs.at(-1)!.id}/accept`);
  await expect(button(page, row(ROWS))).toContainText('Ana Muñoz');
  expect(pagesFetched.size).toBe(1);

  await scrollTo(page, 20, -1_000);
  await expect(text(page, row(20))).toContainText('4:45 PM');
});
