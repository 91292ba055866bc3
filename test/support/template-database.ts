import { randomBytes } from 'node:crypto';
import { databaseUrl, dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { openDatabase } from '../../server/db/database';
import { migrateDatabase } from '../../server/db/migrate';
import { exitOnFailure } from '../../server/exit-on-failure';
import { createLogger } from '../../server/logger';

/** A new database: a copy of the run's migrated template, or empty while there is none. */
export async function createTestDatabase(templateUrl = process.env.TEST_TEMPLATE_URL) {
  const url = databaseUrl(`test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url, templateUrl);
  return url;
}

/** The global set-up of a test run: migrates once, for every test file to copy. */
export default async function setUpTemplate() {
  const url = await createTestDatabase().catch(exitOnFailure);
  const db = openDatabase(url, createLogger('silent'));
  await migrateDatabase(db).finally(() => db.$client.end());
  process.env.TEST_TEMPLATE_URL = url;
  return () => dropDatabase(url);
}
