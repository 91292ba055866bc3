import { preferenceRoutes } from '@earlybell/domain/contract/preferences';
import { endpoint } from '../http/endpoint';
import { readPreferences } from './read-preferences';
import { savePreferences } from './save-preferences';

export const preferenceEndpoints = [
  endpoint(preferenceRoutes.read, ({ context, caller }) => readPreferences(context.db, caller.id)),

  ...[preferenceRoutes.save, preferenceRoutes.change].map((route) =>
    endpoint(route, ({ context, caller, body }) => savePreferences(context, caller.id, body)),
  ),
];
