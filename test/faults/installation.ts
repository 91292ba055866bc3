import { sql } from 'drizzle-orm';
import { dropDatabase } from '../../dev/server/databases';
import { startMailCatcher, type CaughtMail } from '../../dev/server/mail-catcher';
import { bundleServer } from '../../scripts/bundle-server';
import { systemClock } from '../../server/context';
import { openDatabase } from '../../server/db/database';
import { createLogger } from '../../server/logger';
import { startDatabaseProxy } from '../support/database-proxy';
import { factories } from '../support/factories';
import { createTestDatabase } from '../support/template-database';
import { TEST_SETTINGS } from '../support/test-server';
import { BuiltServer } from './built-server';

const BUILD_FOLDER = 'dist/faults';

/** Two servers, not yet started, that reach an empty database through a proxy. `db` goes direct. */
export async function install() {
  await bundleServer(['server/main.ts'], BUILD_FOLDER);
  const url = await createTestDatabase();
  const db = openDatabase(url, createLogger('silent'));
  const proxy = await startDatabaseProxy(url);
  const mails: CaughtMail[] = [];
  const smtp = await startMailCatcher((mail) => mails.push(mail));
  const env = {
    ...TEST_SETTINGS,
    DATABASE_URL: proxy.url,
    PGAPPNAME: 'earlybell under test',
    SMTP_URL: smtp.url,
    // Keeps out a real gateway that `.env` may name.
    SMS_URL: '',
  };
  const newServer = () => new BuiltServer(`${BUILD_FOLDER}/main.mjs`, env);
  const servers = [newServer(), newServer()] as const;

  return {
    db,
    proxy,
    mails,
    servers,
    ...factories({ db, clock: systemClock }, ''),
    terminateBackends: () =>
      db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${env.PGAPPNAME}`),
    async remove() {
      await Promise.all(servers.map((server) => server.end('SIGKILL')));
      proxy.stop();
      await Promise.all([smtp.stop(), db.$client.end()]);
      await dropDatabase(url);
    },
  };
}

export type Installation = Awaited<ReturnType<typeof install>>;
