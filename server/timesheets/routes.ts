import { timesheetRoutes } from '@earlybell/domain/contract/timesheets';
import { endpoint } from '../http/endpoint';
import { approveReady, approveTimesheet, findReady } from './approve-timesheets';
import { countPending, countTimesheets } from './count-timesheets';
import { editPunches } from './edit-punches';
import { listTimesheets, readTimesheet } from './list-timesheets';

// The fixed paths come first, or `:jobId` would take them.
export const timesheetEndpoints = [
  endpoint(timesheetRoutes.list, ({ context, query }) => listTimesheets(context, query)),

  endpoint(timesheetRoutes.counts, ({ context, query }) => countTimesheets(context, query)),

  endpoint(timesheetRoutes.pendingCount, ({ context }) => countPending(context)),

  endpoint(timesheetRoutes.ready, async ({ context, query }) => ({
    approvals: await findReady(context, query),
  })),

  endpoint(timesheetRoutes.approveReady, async ({ context, caller, body }) => ({
    approved: await approveReady(context, caller.id, body.approvals),
  })),

  endpoint(timesheetRoutes.detail, ({ context, params }) =>
    readTimesheet(context.db, params.jobId, context.clock.now()),
  ),

  endpoint(timesheetRoutes.approve, ({ context, caller, params, body }) =>
    approveTimesheet(context, caller.id, { ...params, ...body }),
  ),

  endpoint(timesheetRoutes.edit, ({ context, caller, params, body }) =>
    editPunches(context, caller.id, params.jobId, body),
  ),
];
