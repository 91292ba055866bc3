import express, { type Express } from 'express';
import { unsubscribePages } from './alerts/unsubscribe';
import type { Context } from './context';
import { endpoints } from './endpoints';
import { apiRouter } from './http/api-router';
import { appLinks } from './http/app-links';
import { answerFailure } from './http/failures';
import { logRequests } from './http/request-log';
import { securityHeaders } from './http/security-headers';
import { webApp } from './http/web-app';

export function createApp(context: Context, webFolder?: string): Express {
  const app = express()
    .set('trust proxy', context.settings.TRUSTED_PROXIES)
    .set('etag', false)
    .use(logRequests(context.logger), securityHeaders())
    .use('/.well-known', appLinks(context.settings))
    .use(unsubscribePages(context))
    .use('/api', apiRouter(context, endpoints));
  if (webFolder) app.use(webApp(webFolder));
  return app.use(answerFailure(context.logger));
}
