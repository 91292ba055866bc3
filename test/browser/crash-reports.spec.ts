import type { Page } from '@playwright/test';
import { button, openTab, tap, text } from './support/actions';
import { expect, test } from './support/fixtures';

/** Serves the app as if built with a key, and with a local address in place of Bugsnag's. */
async function catchReports(page: Page) {
  const reports: string[] = [];
  await page.route('**/_expo/**/*.js', async (script) => {
    const built = await (await script.fetch()).text();
    const body = built
      .replace(/(\\?")bugsnag\\?":\{[^}]*\}/, `$1bugsnag$1:{$1apiKey$1:$1${'a'.repeat(32)}$1}`)
      .replaceAll(/https:\/\/(notify|sessions)\.bugsnag[.\w]+/g, '/crash-reports');
    await script.fulfill({ contentType: 'text/javascript', body });
  });
  await page.route('/crash-reports', (report) => {
    reports.push(report.request().postData() ?? '');
    return report.fulfill({ status: 202 });
  });
  return reports;
}

test('a failed call and a crash are reported with nothing personal, and the crash has a way back', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const personal = [ana.email, ana.token, ana.phoneE164!, '41.8512', '87.8534'];
  const page = await open('/api/health', ana);
  const reports = await catchReports(page);
  const failure = { status: 500, json: { error: 'internal', message: 'Try again.' } };
  await page.route('**/api/me', (call) => call.fulfill(failure), { times: 1 });
  const served = await page.goto(`/settings?email=${ana.email}`);
  expect(served?.headers()['content-security-policy']).toMatch(
    /connect-src [^;]*notify\.bugsnag\.com/,
  );
  await expect.poll(() => reports).toHaveLength(1);

  // Contact encodes its email's subject as it renders.
  await page.evaluate(
    (message) => {
      const encode = encodeURIComponent;
      window.encodeURIComponent = (part) => {
        if (String(part).includes('employee ID')) throw new TypeError(message);
        return encode(part);
      };
    },
    `Broke on ${personal.join(' and ')}`,
  );
  await openTab(page, 'Contact');
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await tap(page, 'Back to Earlybell');
  await expect(page).toHaveURL('/jobs');
  await expect(button(page, 'Back to Earlybell')).toBeHidden();

  const events = reports.map((report) => JSON.parse(report).events[0]);
  expect(events).toMatchObject([
    { exceptions: [{ errorClass: 'FailedCall', message: 'GET /me: 500 internal' }] },
    { exceptions: [{ errorClass: 'TypeError' }], unhandled: true },
  ]);
  for (const { user, request, breadcrumbs } of events) {
    expect({ user, request, breadcrumbs }).toEqual({
      user: { id: ana.id },
      request: { clientIp: '[REDACTED]' },
      breadcrumbs: [],
    });
  }
  for (const secret of personal) expect(reports.join()).not.toContain(secret);
});
