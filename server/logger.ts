import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { withoutQuery } from './db/errors';
import type { Settings } from './settings';

// PostgreSQL's data exceptions and syntax errors quote the value at fault.
const quotingStates = /^(22|42601)/;

/** A server's own words are left out where they can repeat what was sent to it. */
function safeMessage(error: Error): string {
  if (error instanceof pg.DatabaseError && quotingStates.test(error.code ?? '')) {
    return `PostgreSQL refused a value in ${error.routine}.`;
  }
  if ('command' in error && 'response' in error) {
    const [status] = /^\d{3}([ -]\d\.\d+\.\d+)?/.exec(String(error.response)) ?? ['oddly'];
    return `The mail server answered ${status} to ${error.command}.`;
  }
  return error.message;
}

/** Picks what is safe to keep: an error's other properties can hold rows, URLs and parameters. */
function describeError(thrown: unknown): object {
  const error = withoutQuery(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: safeMessage(error),
    stack: error.stack?.match(/^ {4}at .+/gm)?.join('\n'),
  };
}

export const createLogger = (
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger => pino({ level, serializers: { err: describeError } }, destination);
