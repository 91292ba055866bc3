import { channels, noticeKinds } from '@earlybell/domain/contract/shapes';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  smallint,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const channel = pgEnum('channel', channels);
export const messageKind = pgEnum('message_kind', ['job_alert', ...noticeKinds]);
export const messageStatus = pgEnum('message_status', ['pending', 'claimed', 'sent', 'failed']);

/**
 * The outbox. Its settled job alerts are the alert log. It has no foreign keys: jobs and employees
 * are never deleted, and checking would make each Publish lock every employee that it alerts.
 */
export const messages = pgTable(
  'messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    kind: messageKind().notNull(),
    /** For a job alert, the posting's id. For a notice, the first day that it is about. */
    jobId: uuid().notNull(),
    /** Every day of the posting that a notice is about. */
    dates: date().array(),
    personId: uuid().notNull(),
    channel: channel().notNull(),
    status: messageStatus().notNull().default('pending'),
    /** When it took its present status. */
    at: instant().notNull(),
    notBefore: instant().notNull(),
    attempts: smallint().notNull().default(0),

    // The sending order: lowest first on each in turn.
    priority: smallint().notNull(),
    jobStartsAt: instant().notNull(),
    distanceMiles: doublePrecision(),
  },
  (table) => [
    uniqueIndex('messages_one_alert')
      .on(table.jobId, table.personId, table.channel)
      .where(sql`${table.kind} = 'job_alert'`),
    // With pending rows in it, each Publish would write a page of it for everyone alerted.
    index('messages_by_person')
      .on(table.personId)
      .where(sql`${table.status} <> 'pending'`),
    index('messages_notices')
      .on(table.jobId)
      .where(sql`${table.kind} <> 'job_alert'`),
    index('messages_sending_order')
      .on(table.channel, table.priority, table.jobStartsAt, table.distanceMiles)
      .where(sql`${table.status} = 'pending'`),
    index('messages_claimed')
      .on(table.at)
      .where(sql`${table.status} = 'claimed'`),
  ],
);
