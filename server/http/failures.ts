import type { Failure } from '@earlybell/domain/contract/shapes';
import { FILE_TOO_LARGE, limits } from '@earlybell/domain/limits';
import { Refusal, ruleRefusal } from '@earlybell/domain/refusal';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseAway, violates } from '../db/errors';
import { REQUEST_ID_HEADER } from './request-log';

// What Express and its body parsers throw at a request that they cannot read.
const unreadableRequest = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { data: unreadable } = unreadableRequest.safeParse(error);
  if (unreadable?.limit === limits.fileBytes) {
    return new Refusal(413, 'too_large', FILE_TOO_LARGE);
  }
  if (unreadable?.status === 413) {
    return new Refusal(413, 'too_large', `A body can be ${limits.jsonBytes / 2 ** 10} KB at most.`);
  }
  if (unreadable?.type === 'entity.parse.failed') {
    return new Refusal(400, 'invalid', 'The body is not a valid JSON object.');
  }
  if (unreadable)
    return new Refusal(400, 'invalid', 'The address or body is not properly encoded.');
  // A school's move to another time zone shifts its jobs without their holders' locks.
  if (violates(error, 'jobs_no_double_booking')) {
    return ruleRefusal('changed', 'Another assignment moved just now, and overlaps this one.');
  }
  if (isDatabaseAway(error)) {
    return new Refusal(503, 'unavailable', 'Earlybell is briefly unavailable. Try again.');
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side. Try again.');
}

export const answerFailure =
  (logger: Logger): ErrorRequestHandler =>
  (err: unknown, _request, response, _next) => {
    const { status, code, message, fields } = toRefusal(err);
    if (status >= 500) {
      logger.error({ err, requestId: response.get(REQUEST_ID_HEADER) }, 'A request failed');
    }
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: code, message, fields } satisfies Failure);
  };
