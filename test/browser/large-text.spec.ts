import { text } from './support/actions';
import { expect, test } from './support/fixtures';

test('at 200% text size the whole hero shows, on a page and on a list', async ({
  server,
  open,
}) => {
  const school = await server.addSchool();
  const job = await server.addJob({ school });
  const page = await open('about:blank', await server.addDispatcher());
  const browserSettings = await page.context().newCDPSession(page);
  await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  const lastLines = { [`/dispatch/jobs/${job.id}`]: school.address, '/dispatch': 'Fill rate 0%' };
  for (const [address, lastLine] of Object.entries(lastLines)) {
    await page.goto(address);
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    await expect(text(page, lastLine)).toBeInViewport({ ratio: 1 });
  }
});
