import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { openOutbox, type Outbox } from './alerts/outbox';
import { startWorker } from './alerts/worker';
import { createApp } from './app';
import { closeContext, type Context } from './context';
import { migrateDatabase } from './db/migrate';
import { startLive, type Live } from './live/start-live';

export interface RunningServer {
  port: number;
  outbox: Outbox;
  live: Live;
  /** Finishes what is in flight, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(context: Context, webFolder?: string): Promise<RunningServer> {
  await migrateDatabase(context.db);
  const http = createServer(createApp(context, webFolder));
  await once(http.listen(context.settings.PORT, context.settings.HOST), 'listening');
  const live = await startLive(context, http);
  const outbox = openOutbox(context);
  const stopWorker = await startWorker(context, outbox);

  return {
    port: (http.address() as AddressInfo).port,
    outbox,
    live,
    stop: async () => {
      await Promise.all([once(http.close(), 'close'), live.stop(), outbox.stop(), stopWorker()]);
      await closeContext(context);
    },
  };
}
