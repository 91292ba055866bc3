import { importRoutes } from '@earlybell/domain/contract/imports';
import { endpoint } from '../http/endpoint';
import { importFile } from './import-file';

export const importEndpoints = (['roster', 'schools'] as const).map((kind) =>
  endpoint(importRoutes[kind], ({ context, caller, query, body }) =>
    importFile(context, caller.id, { kind, file: body, ...query }),
  ),
);
