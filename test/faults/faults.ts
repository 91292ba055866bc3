// `npm run test:faults`. The tests run in order on one installation, and the first one starts it.
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import journal from '../../server/db/migrations/meta/_journal.json';
import { lockEmployee } from '../../server/roster/employee-rows';
import { apiClient } from '../support/api-client';
import { expectAlerting, expectKept } from './checks';
import { install, type Installation } from './installation';
import { daysFromNow, startTraffic, type Traffic } from './traffic';

const OUTAGE_MS = 60_000;
// The app gives a call 15 seconds.
const PROMPT_MS = 10_000;

let site: Installation;
beforeAll(async () => void (site = await install()));
afterAll(() => site.remove());

/** Does the damage under traffic. Besides successes and refusals, calls may end only in `failure`. */
async function survive(failure: 503 | 'no answer', damage: (traffic: Traffic) => Promise<void>) {
  const traffic = startTraffic(site);
  await traffic
    .flowing()
    .then(() => damage(traffic))
    .then(traffic.flowing)
    .finally(traffic.stop);
  const ledger = await traffic.stop();

  const failed = ledger.tries.filter(({ status }) => status !== 200 && status !== 409);
  const slowest = Math.round(Math.max(0, ...failed.map(({ ms }) => ms)));
  console.log(
    `${ledger.accepts.length} accepts, ${ledger.punches.length} punches, ${failed.length} failed tries (slowest ${slowest} ms)`,
  );
  expect(failed.filter(({ status }) => status !== failure)).toEqual([]);
  expect(slowest).toBeLessThan(PROMPT_MS);
  for (const { url } of site.servers) expect(url, 'a server’s address').toBeDefined();
  await expectKept(site, ledger);
  await expectAlerting(site);
}

test('two servers that start at once on an empty database migrate it once', async () => {
  await Promise.all(site.servers.map((server) => server.start()));
  const applied = await site.db.execute(sql`select from drizzle.__drizzle_migrations`);
  expect(applied.rowCount).toBe(journal.entries.length);
});

test('ten SIGKILLs lose and double nothing', () =>
  survive('no answer', async (traffic) => {
    for (let kill = 0; kill < 10; kill++) {
      const server = site.servers[kill % 2]!;
      await server.end('SIGKILL');
      await server.start();
      await traffic.flowing();
    }
  }));

test('connections that the network or PostgreSQL ends, ten times each, cost only a 503', () =>
  survive(503, async (traffic) => {
    for (let round = 0; round < 10; round++) {
      site.proxy.cut();
      await traffic.flowing();
      await site.terminateBackends();
      await traffic.flowing();
    }
  }));

test.each([
  ['refuses connections', 'refuse'],
  ['swallows all traffic', 'swallow'],
] as const)('while the database %s for a minute, calls get a prompt 503', (_words, fault) =>
  survive(503, async (traffic) => {
    site.proxy[fault]();
    await pause(OUTAGE_MS);
    site.proxy.restore();
    const restoredAt = performance.now();
    await traffic.flowing();
    expect(performance.now() - restoredAt).toBeLessThan(2 * PROMPT_MS);
  }),
);

test('SIGTERM finishes the accept that is in flight, and then exits', () =>
  survive('no answer', async () => {
    const [server] = site.servers;
    const ana = await site.addSubstitute();
    const job = await site.addJob({ date: daysFromNow(1) });
    const waitingForUs = sql`select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`;

    const { accept, exit } = await site.db.transaction(async (tx) => {
      await lockEmployee(tx, ana.id);
      const accept = apiClient(server.url!, ana.token).post(`/jobs/${job.id}/accept`);
      await expect.poll(async () => (await tx.execute(waitingForUs)).rowCount).toBeGreaterThan(0);
      const exit = server.end('SIGTERM');
      await expect.poll(() => server.said.includes('Stopping')).toBe(true);
      return { accept, exit };
    });
    expect((await accept).status).toBe(200);
    expect(await exit).toBe(0);
    expect(server.said.at(-1)).not.toBe('Stopped with work unfinished');
    await server.start();
  }));

test('SIGTERM ends a server while the database is silent', async () => {
  site.proxy.swallow();
  expect(await Promise.all(site.servers.map((server) => server.end('SIGTERM')))).toEqual([0, 0]);
});
