import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The driver's own error. Drizzle's wrapper holds the query's parameters, which must stay private. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export function violates(error: unknown, constraint: string): boolean {
  const cause = withoutQuery(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraint;
}

// SQLSTATE classes: connection exception, refused login, no such database, insufficient resources,
// operator intervention. Then: read-only, ended for idling, closed to connections, locked too long.
const awayStates = /^(08|28|3D|53|57|25006|25P03|55000|55P03)/;
// pg gives these no code.
const awayMessages =
  /^(Connection terminated|timeout exceeded|Client has encountered|Client was closed)/;

export function isDatabaseAway(error: unknown): boolean {
  const cause = withoutQuery(error);
  if (cause instanceof pg.DatabaseError) return awayStates.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseAway);
  return cause instanceof Error && ('syscall' in cause || awayMessages.test(cause.message));
}
