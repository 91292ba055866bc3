import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 5_000;
const casing = 'snake_case';

export function openDatabase(url: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Without a listener on the pool and on each client, a dropped connection ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'Lost a database connection')),
  );
  return drizzle({ client: pool, casing });
}

/** Builds a prepared statement once for each database that it is asked about. */
export function prepared<Statement>(
  build: (db: Queryable) => Statement,
): (db: Queryable) => Statement {
  const statements = new WeakMap<Queryable, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

const connections = new WeakMap<pg.PoolClient, Queryable>();

/**
 * A transaction whose `prepared` statements are built once for each connection. `db.transaction`
 * makes a new object every time, and building a statement costs more than running it.
 */
export async function preparedTransaction<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const connection = connections.get(client) ?? drizzle({ client, casing });
  connections.set(client, connection);
  return connection.transaction(() => work(connection)).finally(() => client.release());
}
