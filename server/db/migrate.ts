import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type { Database } from './database';

// Every command runs from the project's root.
const MIGRATIONS_FOLDER = 'server/db/migrations';

/** Safe when several processes start at once: they take turns, and the later ones find no work. */
export async function migrateDatabase({ $client: pool }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('set lock_timeout = 0');
    await client.query("select pg_advisory_lock(hashtext('earlybell migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
