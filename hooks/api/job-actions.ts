import { dispatchRoutes } from '@earlybell/domain/contract/dispatch';
import { useRouteMutation, type RouteMutation } from './route-hooks';

type Actions = typeof dispatchRoutes;

/** A change to a job shows on the board, in timesheets and on people's pages. */
export const useJobAction = <Name extends keyof Actions>(
  name: Name,
): RouteMutation<Actions[Name]> => useRouteMutation(dispatchRoutes[name], ['/dispatch']);
