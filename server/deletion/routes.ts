import { deletionRoutes } from '@earlybell/domain/contract/deletion';
import { endpoint } from '../http/endpoint';
import { completeDeletion } from './complete-deletion';
import { listRequests } from './list-requests';
import { requestDeletion } from './request-deletion';

export const deletionEndpoints = [
  endpoint(deletionRoutes.request, ({ context, caller }) => requestDeletion(context, caller.id)),
  endpoint(deletionRoutes.list, ({ context, query }) => listRequests(context.db, query)),
  endpoint(deletionRoutes.complete, ({ context, caller, params }) =>
    completeDeletion(context, params.id, caller.id),
  ),
];
