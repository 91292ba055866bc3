import type { Channel } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import type { Logger } from 'pino';
import { openDatabase, type Database } from './db/database';
import { createLogger } from './logger';
import { kannelSender } from './senders/kannel';
import type { MailSender, PushSender, SmsSender } from './senders/senders';
import { smtpSender } from './senders/smtp';
import type { Settings } from './settings';

export interface Clock {
  now(): Instant;
}

/** All that the server takes from the world around it. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  logger: Logger;
  mail: MailSender;
  /** These two have connections of their own, so that they never wait behind job alerts. */
  codeMail: MailSender;
  noticeMail: MailSender;
  sms?: SmsSender;
  push?: PushSender;
}

export type HandedIn = Partial<Pick<Context, 'clock' | 'logger' | 'sms' | 'push'>>;

// eslint-disable-next-line no-restricted-syntax -- the one place that reads the real time
export const systemClock: Clock = { now: () => new Date().toISOString() };

export function createContext(settings: Settings, handedIn: HandedIn = {}): Context {
  const logger = handedIn.logger ?? createLogger(settings.LOG_LEVEL);
  return {
    settings,
    logger,
    db: openDatabase(settings.DATABASE_URL, logger),
    clock: systemClock,
    mail: smtpSender(settings, 8),
    codeMail: smtpSender(settings, 2),
    noticeMail: smtpSender(settings, 4),
    sms: settings.SMS_URL ? kannelSender(settings.SMS_URL) : undefined,
    ...handedIn,
  };
}

export async function closeContext({ mail, codeMail, noticeMail, db }: Context): Promise<void> {
  for (const sender of [mail, codeMail, noticeMail]) sender.close();
  await db.$client.end();
}

export const channelsSetUp = ({ sms, push }: Context): Record<Channel, boolean> => ({
  push: push !== undefined,
  sms: sms !== undefined,
  email: true,
});
