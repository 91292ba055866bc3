import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { openOutbox, type Outbox } from './alerts/outbox';
import { startWorker } from './alerts/worker';
import { createApp } from './app';
import { closeContext, type Context } from './context';
import { migrateDatabase } from './db/migrate';
import { watchForSilence } from './db/watch-for-silence';
import { startLive, type Live } from './live/start-live';

export interface RunningServer {
  port: number;
  outbox: Outbox;
  live: Live;
  /** Finishes what is in flight, then closes the context. */
  stop(): Promise<void>;
}

// Longer than a proxy keeps an idle connection, or it could send a request just as ours closes.
const KEEP_ALIVE_MS = 130_000;

/** `close` alone would go on serving a client that keeps its connection busy. */
async function drain(http: Server): Promise<void> {
  http.keepAliveTimeout = 1;
  http.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(http.close(), 'close');
}

export async function startServer(context: Context, webFolder?: string): Promise<RunningServer> {
  await migrateDatabase(context.db);
  const stopWatching = watchForSilence(context);
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context, webFolder));
  await once(http.listen(context.settings.PORT, context.settings.HOST), 'listening');
  const live = await startLive(context, http);
  const outbox = openOutbox(context);
  const stopWorker = await startWorker(context, outbox);

  return {
    port: (http.address() as AddressInfo).port,
    outbox,
    live,
    stop: async () => {
      await Promise.all([drain(http), live.stop(), outbox.stop(), stopWorker()]);
      await closeContext(context);
      await stopWatching();
    },
  };
}
