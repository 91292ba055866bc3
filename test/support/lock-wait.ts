import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Database } from '../../server/db/database';

const waiting = sql`select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once a request is waiting for a lock that the test holds. */
export const someoneWaitsOn = (db: Database) =>
  expect.poll(async () => (await db.execute(waiting)).rowCount).toBe(1);
