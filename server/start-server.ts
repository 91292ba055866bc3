import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { closeContext, type Context } from './context';
import { migrateDatabase } from './db/migrate';

export interface RunningServer {
  port: number;
  /** Finishes what is in flight, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(context: Context, webFolder?: string): Promise<RunningServer> {
  await migrateDatabase(context.db);
  const http = createServer(createApp(context, webFolder));
  await once(http.listen(context.settings.PORT, context.settings.HOST), 'listening');

  return {
    port: (http.address() as AddressInfo).port,
    stop: async () => {
      await once(http.close(), 'close');
      await closeContext(context);
    },
  };
}
