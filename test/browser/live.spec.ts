import { randomUUID } from 'node:crypto';
import type { Page, WebSocketRoute } from '@playwright/test';
import { chicagoTime, TOMORROW } from '../support/chicago';
import type { TestServer } from '../support/test-server';
import { button, tap, text } from './support/actions';
import { expect, test } from './support/fixtures';
import { postJob } from './support/post-job';

const SOCKET = /\/api\/live/;

const publish = async (server: TestServer, name: string) =>
  postJob(await server.addDispatcher(), await server.addSchool({ name }), TOMORROW);

/** Restarts the app, and waits until its socket is in and its first catch-up has fetched `path`. */
async function goLive(page: Page, path: RegExp) {
  const lines: WebSocketRoute[] = [];
  let fetches = 0;
  await page.routeWebSocket(SOCKET, (line) => void lines.push(line.connectToServer()));
  await page.reload({ waitUntil: 'commit' });
  await page.waitForResponse((response) => path.test(response.url()) && ++fetches === 2);
  return lines;
}

test('a new job appears, and a taken one goes, with no fetch', async ({ server, open }) => {
  const rival = await server.addSubstitute();
  const page = await open('/jobs', await server.addSubstitute());
  const list = /\/api\/jobs(\?|$)/;
  await goLive(page, list);
  await page.route(list, () => undefined);

  const [elm, oak] = [await publish(server, 'Elm School'), await publish(server, 'Oak School')];
  await expect(button(page, /Elm School/)).toContainText('New');
  await rival.post(`/jobs/${elm.id}/accept`);
  await expect(button(page, /Elm School/)).toBeHidden();

  await tap(page, /Oak School/);
  await expect(button(page, 'Accept')).toBeVisible();
  await (await server.addSubstitute()).post(`/jobs/${oak.id}/accept`);
  await expect(text(page, 'Already filled')).toBeVisible();
});

test('the app catches up after a reconnect, and leaves when its session ends', async ({
  server,
  open,
}) => {
  const ana = await server.addSubstitute();
  const page = await open('/jobs', ana);
  const [line] = await goLive(page, /\/api\/jobs(\?|$)/);

  line!.onMessage(() => undefined);
  await publish(server, 'Elm School');
  await line!.close();
  await expect(button(page, /Elm School/)).toBeVisible();

  await ana.post('/signout');
  await expect(page).toHaveURL('/sign-in');
});

test('the board follows a punch, and a job’s page its notices', async ({ server, open }) => {
  const [ana, dispatcher] = [await server.addSubstitute(), await server.addDispatcher()];
  const { id: jobId } = await server.addAssignment(ana);
  const at = chicagoTime('07:55');
  server.clock.set(at);
  const page = await open('/dispatch', dispatcher);
  await goLive(page, /\/api\/dispatch\/days\//);

  await ana.post('/punches', { id: randomUUID(), jobId, type: 'in', at, lat: null, lng: null });
  await expect(text(page, /punched in 7:55 AM/)).toBeVisible();

  await tap(page, /Lakeview Middle School/);
  await expect(text(page, 'No alerts')).toBeVisible();
  await dispatcher.post(`/dispatch/jobs/${jobId}/cancel`);
  await expect(text(page, 'Cancellation by email')).toBeVisible();
  await expect(text(page, /^Sent$/)).toBeVisible();
});
