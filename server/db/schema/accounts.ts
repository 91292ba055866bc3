import { bigint, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { employees } from './employees';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    personId: uuid()
      .notNull()
      .references(() => employees.id),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sessions_by_person').on(table.personId)],
);

/** A phone's token hangs on the session that registered it, and so ends with it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    sessionHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [index('push_tokens_by_session').on(table.sessionHash)],
);

const emailedCode = {
  id: uuid().primaryKey().defaultRandom(),
  personId: uuid()
    .notNull()
    .references(() => employees.id),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  triesLeft: smallint().notNull(),
};

export const registrations = pgTable(
  'registrations',
  {
    ...emailedCode,
    email: text().notNull(),
    lastName: text().notNull(),
    phoneE164: text('phone_e164').notNull(),
    passwordHash: text().notNull(),
  },
  (table) => [index('registrations_by_person').on(table.personId)],
);

export const passwordResets = pgTable('password_resets', emailedCode, (table) => [
  index('password_resets_by_person').on(table.personId),
]);

/** rate-limiter-flexible sets these columns and their order. `expire` is in epoch milliseconds. */
export const guessCounts = pgTable('guess_counts', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
