// `npm run dev`: the real server with stand-ins handed in, Expo, and sample data.
import { networkInterfaces } from 'node:os';
import getPort from 'get-port';
import { createContext } from '../../server/context';
import { migrateDatabase } from '../../server/db/migrate';
import { exitOnFailure } from '../../server/exit-on-failure';
import { readSettings } from '../../server/settings';
import { startServer, type RunningServer } from '../../server/start-server';
import { createInbox } from '../inbox/inbox';
import { startPushRelay } from '../push/relay';
import { topUpSampleData } from '../sample-data/top-up';
import { databaseUrl, dropDatabase, ensureDatabase } from './databases';
import { openFrontDoor } from './front-door';
import { startMailCatcher } from './mail-catcher';
import { startMetro } from './metro';
import { welcomeText, welcomeTo } from './welcome';

const USUAL_METRO_PORT = 8081;
const STOP_WITHIN_MS = 3_000;

let server: RunningServer | undefined;
let stopping = false;

async function stop(): Promise<void> {
  // npm passes on a Ctrl-C that this process has already had from the terminal.
  if (stopping) return;
  stopping = true;
  setTimeout(() => process.exit(), STOP_WITHIN_MS);
  await server?.stop();
  process.exit();
}

/** `HOST` if it names one of this machine's addresses, and otherwise its first on a network. */
function addressForPhones(host?: string): string {
  const own = Object.values(networkInterfaces()).flatMap((addresses = []) => addresses);
  const chosen =
    own.find(({ address }) => address === host) ??
    own.find(({ family, internal }) => family === 'IPv4' && !internal);
  return chosen?.address ?? '127.0.0.1';
}

async function main(): Promise<void> {
  const host = process.env.HOST || undefined;
  const inbox = createInbox();
  const mail = await startMailCatcher(inbox.addMail);
  const push = await startPushRelay({ onPush: inbox.addPush });
  const { PORT: port, ...settings } = readSettings({
    DATABASE_URL: databaseUrl('dev'),
    PORT: process.env.PORT,
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: mail.url,
    MAIL_FROM: 'Earlybell <jobs@example.org>',
    DISPATCH_PHONE: '+18475550100',
    DISPATCH_EMAIL: 'dispatch@example.org',
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });

  const lan = addressForPhones(host);
  const apiPort = await getPort();
  const metroPort = await getPort({ port: USUAL_METRO_PORT, exclude: [port] });
  const welcome = welcomeTo(port, `exp://${lan}:${metroPort}`);
  const behind = { api: apiPort, push: push.port, metro: metroPort };
  await openFrontDoor({ port, host, behind, inbox: inbox.pages(welcome) });

  if (process.argv.includes('--fresh')) await dropDatabase(settings.DATABASE_URL);
  await ensureDatabase(settings.DATABASE_URL);
  const context = createContext(
    { ...settings, PORT: apiPort, PUBLIC_URL: `${settings.PUBLIC_URL}:${port}` },
    { sms: inbox.sms, push: push.sender },
  );
  await migrateDatabase(context.db);

  console.log(
    'Adding sample data and bundling the app. The first time, this takes a minute or two.',
  );
  await Promise.all([
    topUpSampleData(context).then(async () => (server = await startServer(context))),
    startMetro(metroPort, { EXPO_PUBLIC_SERVER_URL: `http://${lan}:${port}` }),
  ]);
  console.log(welcomeText(welcome));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop());
main().catch(exitOnFailure);
