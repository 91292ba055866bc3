import { alertRoutes } from '@earlybell/domain/contract/alerts';
import { endpoint } from '../http/endpoint';
import { listAlerts, summarizeAlerts } from './alert-log';
import { dropPushToken, savePushToken } from './push-tokens';

export const alertEndpoints = [
  endpoint(alertRoutes.log, ({ context, params, query }) => listAlerts(context, params.id, query)),
  endpoint(alertRoutes.summary, ({ context, params }) => summarizeAlerts(context, params.id)),
  endpoint(alertRoutes.savePushToken, ({ context, caller, body }) =>
    savePushToken(context, caller, body.token),
  ),
  endpoint(alertRoutes.dropPushToken, ({ context, caller }) => dropPushToken(context, caller)),
];
