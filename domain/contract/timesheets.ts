import { z } from 'zod';
import { byJobId, date, id, instant, longText, queryFlag, searchQuery } from './fields';
import type { Routes } from './route';
import { dispatchAssignment, pageOf, timesheetStatuses } from './shapes';

/** Keeps a bulk approval's body under the size limit, and its locks brief. */
export const APPROVALS_PER_CALL = 500;

const endsAfterItStarts = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], error: 'The last day cannot be before the first.' },
);

const timesheetQuery = searchQuery
  .extend({
    status: z.enum(timesheetStatuses, 'Use pending or approved.').optional(),
    flagged: queryFlag.optional(),
    from: date.optional(),
    to: date.optional(),
  })
  .check(endsAfterItStarts);
export type TimesheetQuery = z.output<typeof timesheetQuery>;

export const periodQuery = z.object({ from: date, to: date }).check(endsAfterItStarts);

const periodSearch = periodQuery.safeExtend({ search: searchQuery.shape.search });
export type PeriodSearch = z.output<typeof periodSearch>;

/** How many are pending, and the date of the oldest. */
const backlog = z.object({ pending: z.number(), from: z.string().nullable() });
export type Backlog = z.output<typeof backlog>;

const timesheetCounts = z.object({
  pending: z.number(),
  /** Of the pending ones. */
  flagged: z.number(),
  /** Pending, over, punched out and with no flags. */
  ready: z.number(),
  approved: z.number(),
  approvedMinutes: z.number(),
  /** Before the period. */
  older: backlog,
});
export type TimesheetCounts = z.output<typeof timesheetCounts>;

const timesheetDetail = dispatchAssignment.extend({
  /** What closed pay periods have paid for this job. */
  minutesPaid: z.number(),
});
export type TimesheetDetail = z.output<typeof timesheetDetail>;

const minutesError = 'Give the minutes that you are approving, as a whole number.';
const minutesSeen = z.object({ minutesWorked: z.int32(minutesError).min(0, minutesError) });

const approval = minutesSeen.extend({ jobId: id });
export type Approval = z.output<typeof approval>;

export const editReason = longText('Say why the hours are changing.');

const punchEdit = z.object({
  pairs: z.array(
    z.object({ in: instant, out: instant.nullable().default(null) }),
    'Send a list of pairs.',
  ),
  reason: editReason,
});
export type PunchEdit = z.output<typeof punchEdit>;

export const timesheetRoutes = {
  list: {
    method: 'GET',
    path: '/dispatch/timesheets',
    access: 'dispatcher',
    query: timesheetQuery,
    answer: pageOf(dispatchAssignment),
  },
  counts: {
    method: 'GET',
    path: '/dispatch/timesheets/counts',
    access: 'dispatcher',
    query: periodSearch,
    answer: timesheetCounts,
  },
  pendingCount: {
    method: 'GET',
    path: '/dispatch/timesheets/pending-count',
    access: 'dispatcher',
    answer: backlog,
  },
  ready: {
    method: 'GET',
    path: '/dispatch/timesheets/ready',
    access: 'dispatcher',
    query: periodSearch,
    answer: z.object({ approvals: z.array(approval) }),
  },
  approveReady: {
    method: 'POST',
    path: '/dispatch/timesheets/approve',
    access: 'dispatcher',
    body: z.object({
      approvals: z
        .array(approval, 'Send a list of timesheets.')
        .max(APPROVALS_PER_CALL, `Send at most ${APPROVALS_PER_CALL} timesheets at a time.`),
    }),
    answer: z.object({ approved: z.number() }),
  },
  detail: {
    method: 'GET',
    path: '/dispatch/timesheets/:jobId',
    access: 'dispatcher',
    params: byJobId,
    answer: timesheetDetail,
  },
  approve: {
    method: 'POST',
    path: '/dispatch/timesheets/:jobId/approve',
    access: 'dispatcher',
    params: byJobId,
    body: minutesSeen,
    answer: timesheetDetail,
  },
  edit: {
    method: 'PUT',
    path: '/dispatch/timesheets/:jobId/punches',
    access: 'dispatcher',
    params: byJobId,
    body: punchEdit,
    answer: timesheetDetail,
  },
} satisfies Routes;
