import { Refusal } from '@earlybell/domain/refusal';
import pg from 'pg';
import { isDatabaseAway, withoutQuery } from './db/errors';
import { SettingsError } from './settings';

function explain(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  if (error instanceof SettingsError || error instanceof Refusal) return error.message;
  if ('syscall' in error && error.syscall === 'listen') {
    return `The server could not start (${error.message}); set PORT or HOST to a free address.`;
  }
  if (error instanceof pg.DatabaseError || error.message.startsWith('SASL')) {
    return `PostgreSQL refused (${error.message}); set DATABASE_URL to a user, password and database that it accepts.`;
  }
  if (isDatabaseAway(error)) {
    return 'PostgreSQL is not answering; start it, or set DATABASE_URL to its address.';
  }
  return error;
}

/** Ends a command that could not start, with a sentence that says what to set. */
export function exitOnFailure(error: unknown): never {
  console.error(explain(withoutQuery(error)));
  process.exit(1);
}
