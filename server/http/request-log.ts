import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs the route's pattern and not the URL, which can hold a search for a name or a token. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const requestId = randomUUID();
    const started = performance.now();
    response.set(REQUEST_ID_HEADER, requestId).once('finish', () => {
      const route: unknown = request.route?.path;
      const ms = Math.round(performance.now() - started);
      logger.info(
        { requestId, method: request.method, route, status: response.statusCode, ms },
        'Answered',
      );
    });
    next();
  };
