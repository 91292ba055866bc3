// When a network drops traffic without a word, a query waits for many minutes. A timeout on every
// query would also end the ones that are rightly slow, so one connection takes the pulse instead.
import pg from 'pg';
import type { Context } from '../context';
import { CONNECT_TIMEOUT_MS } from './database';

const PULSE_EVERY_MS = 1_000;

/** Fails the pool's queries when the database goes silent. Returns a function that stops watching. */
export function watchForSilence({ db, settings, logger }: Context): () => Promise<void> {
  const clients = new Set<pg.PoolClient>();
  db.$client
    .on('acquire', (client) => clients.add(client))
    .on('remove', (client) => clients.delete(client));

  const probe = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: CONNECT_TIMEOUT_MS,
  }).on('error', () => undefined);

  function cutIfSilent(err: Error): void {
    // A refusal or a reset reaches each connection by itself. pg gives its timeouts no code.
    if (!err.message.endsWith('timeout')) return;
    logger.warn({ err }, 'The database is silent');
    for (const client of clients) client.connection.stream.destroy();
  }

  const pulse = setTimeout(async () => {
    await probe.query('select').catch(cutIfSilent);
    if (!probe.ending) pulse.refresh();
  }, PULSE_EVERY_MS);

  return () => {
    clearTimeout(pulse);
    return probe.end();
  };
}
