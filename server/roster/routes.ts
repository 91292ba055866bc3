import { rosterRoutes } from '@earlybell/domain/contract/roster';
import { endpoint } from '../http/endpoint';
import { assignmentsToReopen } from '../jobs/reopen-assignments';
import { countRoster, getRosterEntry, listRoster } from './list-roster';
import { resetRegistration } from './reset-registration';
import { addEmployee, changeEmployee } from './save-employee';
import { stopTexts } from './stop-texts';

export const rosterEndpoints = [
  endpoint(rosterRoutes.list, ({ context, query }) => listRoster(context.db, query)),
  // Ahead of `get`, which would take "counts" for an id.
  endpoint(rosterRoutes.counts, ({ context }) => countRoster(context.db)),
  endpoint(rosterRoutes.get, ({ context, params }) => getRosterEntry(context.db, params.id)),
  endpoint(rosterRoutes.add, ({ context, body }) => addEmployee(context, body)),

  endpoint(rosterRoutes.change, ({ context, caller, params, body }) =>
    changeEmployee(context, { personId: params.id, actorId: caller.id }, body),
  ),

  endpoint(rosterRoutes.reopenable, async ({ context, params }) => ({
    jobs: await assignmentsToReopen(context.db, params.id, context.clock.now()),
  })),

  endpoint(rosterRoutes.reset, ({ context, params, body }) =>
    resetRegistration(context.db, params.id, body.email),
  ),

  endpoint(rosterRoutes.stopTexts, ({ context, params }) => stopTexts(context.db, params.id)),
];
