import { config } from 'dotenv';
import { createContext } from './context';
import { exitOnFailure } from './exit-on-failure';
import { readSettings } from './settings';
import { startServer } from './start-server';

async function main(): Promise<void> {
  config({ quiet: true });
  const context = createContext(readSettings(process.env));
  const server = await startServer(context, 'dist/web');
  context.logger.info({ host: context.settings.HOST, port: server.port }, 'Listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

main().catch(exitOnFailure);
