import { assignmentRoutes as routes } from '@earlybell/domain/contract/assignments';
import { endpoint } from '../http/endpoint';
import { dismissCancellations } from './dismiss-cancellations';
import { disputeHours } from './dispute-hours';
import { listAssignments, listPersonAssignments } from './list-assignments';
import { findAssignment } from './own-assignment';
import { recordPunch } from './record-punch';
import { weeklyHours } from './weekly-hours';

export const assignmentEndpoints = [
  endpoint(routes.list, ({ context, caller, query }) => listAssignments(context, caller.id, query)),
  // Before `detail`, which would take "weeks" for an id.
  endpoint(routes.weeks, ({ context, caller }) => weeklyHours(context, caller.id)),
  endpoint(routes.detail, ({ context, caller, params }) =>
    findAssignment(context.db, { ...params, personId: caller.id }, context.clock.now()),
  ),
  endpoint(routes.punch, ({ context, caller, body }) => recordPunch(context, caller.id, body)),
  endpoint(routes.dismissCancellations, ({ context, caller, body }) =>
    dismissCancellations(context, caller.id, body.jobIds),
  ),
  endpoint(routes.dispute, ({ context, caller, params, body }) =>
    disputeHours(context, { ...params, personId: caller.id }, body.note),
  ),
  endpoint(routes.ofPerson, ({ context, params, query }) =>
    listPersonAssignments(context, params.id, query),
  ),
];
