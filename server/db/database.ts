import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDatabaseAway } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const CONNECT_TIMEOUT_MS = 5_000;
// A server that is cut off in the middle of a transaction must not keep its locks.
const ABANDONED_AFTER_MS = 30_000;
// Shorter, or each of its transactions that was waiting would take the lock and be abandoned in turn.
const LOCK_WAIT_MS = 25_000;
const casing = 'snake_case';

const connections = new WeakMap<pg.PoolClient, NodePgDatabase>();
const connectionOf = new WeakMap<Queryable, Queryable>();

/**
 * Drizzle's own transaction on a pool keeps the client for ever when `begin` fails, and throws a
 * failed `rollback` in place of its cause.
 */
async function transact<Result>(
  pool: pg.Pool,
  work: (tx: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await pool.connect();
  const connection = connections.get(client) ?? drizzle({ client, casing });
  connections.set(client, connection);
  let cause: unknown;
  const rethrowFirst = (error: unknown): never => {
    throw (cause ??= error);
  };
  return connection
    .transaction((tx) => {
      connectionOf.set(tx, connection);
      return work(tx).catch(rethrowFirst);
    }, config)
    .catch(rethrowFirst)
    .finally(() => client.release(isDatabaseAway(cause)));
}

export function openDatabase(url: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
    lock_timeout: LOCK_WAIT_MS,
    // Compiling a query takes longer than any of ours takes to run.
    options: '-c jit=off',
  });
  // Without a listener on the pool and on each client, a dropped connection ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'Lost a database connection')),
  );
  const db = drizzle({ client: pool, casing });
  db.transaction = (work, config) => transact(pool, work, config);
  return db;
}

/**
 * Building and planning a statement cost more than running it. This does both once for the pool,
 * and once for each connection that a transaction runs it on.
 */
export function prepared<Statement>(
  build: (db: Queryable) => Statement,
): (db: Queryable) => Statement {
  const statements = new WeakMap<Queryable, Statement>();
  return (asked) => {
    const db = connectionOf.get(asked) ?? asked;
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

/** Prepares a write that is in plain SQL. Drizzle prepares only what its builders make. */
export const preparedWrite = (
  name: string,
  write: SQL,
): ((db: Queryable) => { execute(values: Record<string, unknown>): Promise<unknown> }) =>
  prepared((db) =>
    db
      .with(db.$with('written', {}).as(write))
      .select({})
      .from(sql`(select) one_row`)
      .prepare(name),
  );
