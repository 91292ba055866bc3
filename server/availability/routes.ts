import { availabilityRoutes } from '@earlybell/domain/contract/availability';
import { endpoint } from '../http/endpoint';
import { changeAvailability, markUnavailable } from './change-availability';
import { listAvailability } from './list-availability';

export const availabilityEndpoints = [
  endpoint(availabilityRoutes.list, ({ context, caller, query }) =>
    listAvailability(context, caller.id, query),
  ),

  endpoint(availabilityRoutes.mark, ({ context, caller, params }) =>
    markUnavailable(context, caller.id, params.date),
  ),

  endpoint(availabilityRoutes.free, ({ context, caller, params }) =>
    changeAvailability(context, caller.id, { dates: [params.date], unavailable: false }),
  ),

  endpoint(availabilityRoutes.change, ({ context, caller, body }) =>
    changeAvailability(context, caller.id, body),
  ),
];
