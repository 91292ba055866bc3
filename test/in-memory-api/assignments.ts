import { mondayOf } from '@earlybell/domain/calendar-date';
import { assignmentRoutes } from '@earlybell/domain/contract/assignments';
import type { Assignment, Timesheet } from '@earlybell/domain/contract/shapes';
import { applyPunch, isUpcoming } from '@earlybell/domain/punches';
import { findById, heldBy, milesTo, type JobRecord, type Person, type Records } from './records';
import { handle, onePage } from './router';

const toAssignment = ({ punches, timesheet, ...job }: JobRecord, me: Person): Assignment => ({
  job: { ...job, distanceMiles: milesTo(job, me), cancellationSeen: false },
  punches,
  timesheet,
});

export const minutesIn = (jobs: JobRecord[], status: Timesheet['status']) =>
  jobs
    .filter(({ timesheet }) => timesheet.status === status)
    .reduce((sum, { timesheet }) => sum + timesheet.minutesWorked, 0);

export function assignmentHandlers(records: Records) {
  const findHeld = (me: Person, id: string) => findById(heldBy(records, me), id, 'assignment');

  return [
    handle(assignmentRoutes.list, ({ me, query }) => {
      const upcoming = query.when === 'upcoming';
      const items = heldBy(records, me)
        .map((job) => toAssignment(job, me))
        .filter(
          (assignment) =>
            query.when === 'all' || isUpcoming(assignment, records.now()) === upcoming,
        );
      return onePage(upcoming ? items : items.reverse());
    }),

    handle(assignmentRoutes.weeks, ({ me }) => {
      const worked = heldBy(records, me).filter(({ timesheet }) => timesheet.minutesWorked > 0);
      const mondays = new Set(worked.map((job) => mondayOf(job.date)).reverse());
      const weeks = [...mondays].map((monday) => {
        const week = worked.filter((job) => mondayOf(job.date) === monday);
        const approvedMinutes = minutesIn(week, 'approved');
        return { monday, approvedMinutes, pendingMinutes: minutesIn(week, 'pending') };
      });
      return { weeks, homeTimeZone: me.preferences.homeTimeZone };
    }),

    handle(assignmentRoutes.detail, ({ me, params }) =>
      toAssignment(findHeld(me, params.jobId), me),
    ),

    handle(assignmentRoutes.punch, ({ me, body }) => {
      const record = findHeld(me, body.jobId);
      const { job, ...hours } = applyPunch(toAssignment(record, me), body, records.now());
      return toAssignment(Object.assign(record, hours, { status: job.status }), me);
    }),
  ];
}
