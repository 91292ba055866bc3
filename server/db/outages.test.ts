import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/server/databases';
import { startDatabaseProxy, type DatabaseProxy } from '../../test/support/database-proxy';
import { createTestDatabase } from '../../test/support/template-database';
import { startTestServer } from '../../test/support/test-server';
import { createLogger } from '../logger';
import { openDatabase, type Database } from './database';
import { isDatabaseAway } from './errors';

let url: string;
let proxy: DatabaseProxy;
let db: Database;

beforeAll(async () => {
  url = await createTestDatabase();
  proxy = await startDatabaseProxy(url);
  db = openDatabase(proxy.url, createLogger('silent'));
});
afterEach(() => proxy.restore());
afterAll(async () => {
  proxy.stop();
  await db.$client.end();
  await dropDatabase(url);
});

test('a transaction that cannot begin gives its connection back', async () => {
  await db.execute(sql`select`);
  proxy.cut();
  await expect(db.transaction(async () => undefined)).rejects.toSatisfy(isDatabaseAway);
  expect(db.$client.totalCount).toBe(0);
});

test('a rollback that fails does not hide why it was needed', async () => {
  const cause = new Error('The cause');
  const failing = db.transaction(async () => {
    proxy.cut();
    throw cause;
  });
  await expect(failing).rejects.toBe(cause);
  expect(db.$client.totalCount).toBe(0);
});

test('while the database refuses or is silent the answer is 503, and then the server recovers', async ({
  onTestFinished,
}) => {
  const server = await startTestServer({ settings: { DATABASE_URL: proxy.url } });
  onTestFinished(server.stop);
  const health = async () => (await server.anyone.get('/health')).status;
  for (const fail of [proxy.refuse, proxy.swallow]) {
    fail();
    expect(await health()).toBe(503);
    proxy.restore();
    await expect.poll(health).toBe(200);
  }
});
