import { setTimeout as pause } from 'node:timers/promises';
import { config } from 'dotenv';
import { createContext } from './context';
import { exitOnFailure } from './exit-on-failure';
import { readSettings } from './settings';
import { startServer } from './start-server';

const STOP_WITHIN_MS = 25_000;

async function main(): Promise<void> {
  config({ quiet: true });
  const context = createContext(readSettings(process.env));
  const { logger, settings } = context;
  // Node would print the whole error, and with it a query's parameters.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'Crashed');
    process.exit(1);
  });
  const server = await startServer(context, 'dist/web');
  // The listeners stay, since npm passes on a Ctrl-C that the terminal has already sent.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ host: settings.HOST, port: server.port }, 'Listening');

  logger.info({ signal: await signalled }, 'Stopping');
  await Promise.race([
    server.stop(),
    pause(STOP_WITHIN_MS).then(() => logger.warn('Stopped with work unfinished')),
  ]);
  process.exit();
}

main().catch(exitOnFailure);
