import { addMinutes } from '@earlybell/domain/instant';
import { eq, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { dropDatabase } from '../../dev/server/databases';
import { startMailCatcher, type CaughtMail } from '../../dev/server/mail-catcher';
import { failStuckClaims } from '../../server/alerts/claims';
import { createContext, type HandedIn } from '../../server/context';
import * as schema from '../../server/db/schema';
import { createLogger } from '../../server/logger';
import type { Push, TextMessage } from '../../server/senders/senders';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start-server';
import { apiClient } from './api-client';
import { chicagoTime } from './chicago';
import { factories } from './factories';
import { createTestDatabase } from './template-database';

export const TEST_SETTINGS = {
  PORT: '0',
  PUBLIC_URL: 'https://jobs.example.org',
  MAIL_FROM: 'Earlybell <jobs@example.org>',
  DISPATCH_PHONE: '+13125550100',
  DISPATCH_EMAIL: 'dispatch@example.org',
};

export interface TestServerOptions {
  settings?: Record<string, string>;
  handedIn?: HandedIn;
  webFolder?: string;
}

const START = chicagoTime('06:00');

function stoppedClock() {
  let now = START;
  return {
    now: () => now,
    set: (instant: string) => void (now = instant),
    advance: (minutes: number) => void (now = addMinutes(now, minutes)),
  };
}

// One statement, so that foreign keys are checked only once every table is empty.
const deletions = Object.values(schema)
  .filter((entity) => is(entity, PgTable))
  .map((table, index) => sql`${sql.identifier(`emptied_${index}`)} as (delete from ${table})`);
const emptyEveryTable = sql`with ${sql.join(deletions, sql`, `)} select`;

/** The real server on a database and an SMTP server of its own, with a clock that tests move. */
export async function startTestServer({ settings, handedIn, webFolder }: TestServerOptions = {}) {
  const mails: CaughtMail[] = [];
  const texts: TextMessage[] = [];
  const pushes: Push[] = [];
  const logs: string[] = [];
  const clock = stoppedClock();
  const smtp = await startMailCatcher((mail) => mails.push(mail));
  const databaseUrl = await createTestDatabase();
  const context = createContext(
    readSettings({ ...TEST_SETTINGS, DATABASE_URL: databaseUrl, SMTP_URL: smtp.url, ...settings }),
    {
      clock,
      logger: createLogger('info', { write: (line) => logs.push(line) }),
      sms: { send: async (text) => void texts.push(text) },
      push: { send: async (push) => void pushes.push(push) },
      ...handedIn,
    },
  );
  const server = await startServer(context, webFolder);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    context,
    db: context.db,
    clock,
    mails,
    texts,
    pushes,
    logs,
    anyone: apiClient(url),
    ...factories(context, url),
    errorLogs: () => logs.filter((line) => JSON.parse(line).level >= 50),
    /** Resolves when every message that is due has been sent, or has failed. */
    outboxSettled: server.outbox.send,
    /** Does now what the server does every minute, as after moving the clock. */
    async sweep() {
      await failStuckClaims(context);
      await Promise.all([server.outbox.send(), server.live.checkSessions()]);
    },
    async reset() {
      await context.db.delete(schema.messages).where(eq(schema.messages.status, 'pending'));
      await server.outbox.send();
      await context.db.execute(emptyEveryTable);
      for (const record of [mails, texts, pushes, logs]) record.length = 0;
      clock.set(START);
    },
    async stop() {
      await server.stop();
      await smtp.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['addSubstitute']>>;
