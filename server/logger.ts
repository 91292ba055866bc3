import { pino, type DestinationStream, type Logger } from 'pino';
import { withoutQuery } from './db/errors';
import type { Settings } from './settings';

/** Picks what is safe to keep: an error's other properties can hold rows, URLs and parameters. */
function describeError(thrown: unknown): object {
  const error = withoutQuery(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export const createLogger = (
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger => pino({ level, serializers: { err: describeError } }, destination);
