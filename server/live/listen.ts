import { setInterval as every, setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Context } from '../context';
import { CHANGES_CHANNEL, type Change } from './announce';

const TIMEOUT_MS = 5_000;
const HEARTBEAT_MS = 20_000;
const RECONNECT_AFTER_MS = 500;

interface Listener {
  onChange(change: Change): void;
  /** Called each time that listening starts. Changes from before then were not heard. */
  onListening(): void;
}

/** Rejects when the connection is lost or `stop` is signalled. */
async function listenOnce(url: string, listener: Listener, stop: AbortSignal): Promise<void> {
  const lost = new AbortController();
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  })
    .on('error', (error) => lost.abort(error))
    .on('notification', ({ payload }) => payload && listener.onChange(JSON.parse(payload)));
  const listen = (): Promise<unknown> => client.query(`listen ${CHANGES_CHANNEL}`);
  try {
    await client.connect();
    await listen();
    listener.onListening();
    // A connection that only listens would never notice that the network has dropped it.
    const signal = AbortSignal.any([stop, lost.signal]);
    for await (const beat of every(HEARTBEAT_MS, listen, { signal })) await beat();
  } finally {
    // Not awaited: a line that has gone silent never answers a goodbye.
    void client.end();
  }
}

async function keepListening(
  { settings, logger }: Context,
  listener: Listener,
  stop: AbortSignal,
): Promise<void> {
  while (!stop.aborted) {
    await listenOnce(settings.DATABASE_URL, listener, stop).catch(async (err: unknown) => {
      if (stop.aborted) return;
      logger.warn({ err }, 'Live updates lost the database');
      await pause(RECONNECT_AFTER_MS);
    });
  }
}

/**
 * Hears every process's changes, in the order of their commits.
 * Resolves once it is listening, with a function that stops it.
 */
export function listenForChanges(
  context: Context,
  { onChange, onListening }: Listener,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  return new Promise((resolve) => {
    const listener = {
      onChange,
      onListening: (): void => {
        onListening();
        resolve(() => {
          stopping.abort();
          return listening;
        });
      },
    };
    const listening = keepListening(context, listener, stopping.signal);
  });
}
