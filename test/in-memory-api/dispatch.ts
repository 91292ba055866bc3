import { boardRoutes } from '@earlybell/domain/contract/board';
import { deletionRoutes } from '@earlybell/domain/contract/deletion';
import { dispatchRoutes } from '@earlybell/domain/contract/dispatch';
import { rosterRoutes } from '@earlybell/domain/contract/roster';
import { schoolRoutes } from '@earlybell/domain/contract/schools';
import type { JobStatus } from '@earlybell/domain/contract/shapes';
import { timesheetRoutes } from '@earlybell/domain/contract/timesheets';
import { isPunchedIn } from '@earlybell/domain/hours';
import { ruleRefusal } from '@earlybell/domain/refusal';
import { minutesIn } from './assignments';
import type { Factories } from './factories';
import { findById, type JobRecord, type Records } from './records';
import { handle, onePage } from './router';

const NOBODY = { count: 0, first: [] };

/** Keeps the items that agree with each of the filters that is given. */
const where = <Item extends object>(items: Item[], filters: Partial<Item>) =>
  items.filter((item) =>
    Object.entries(filters).every(([name, value]) =>
      [undefined, Reflect.get(item, name)].includes(value),
    ),
  );

export function dispatchHandlers(records: Records, { addJob, addRosterEntry }: Factories) {
  const { people, jobs, schools, deletionRequests } = records;

  const toJob = (job: JobRecord) => ({
    ...job,
    acceptedBy: people.find(({ id }) => id === job.holderId) ?? null,
    firstInAt: job.punches[0]?.at ?? null,
    multiDay: false,
    attention: null,
    alerted: null,
  });
  const toTimesheet = (job: JobRecord) => ({
    ...job,
    job: { ...job, acceptedBy: findById(people, job.holderId, 'timesheet') },
    minutesPaid: 0,
  });
  const worked = (status?: string) =>
    jobs.filter((job) => job.punches.length > 0 && (!status || job.timesheet.status === status));

  return [
    handle(rosterRoutes.list, ({ query: { role, rosterStatus, registered } }) =>
      onePage(where(people, { role, rosterStatus, registered })),
    ),
    handle(rosterRoutes.counts, () => ({
      active: where(people, { rosterStatus: 'active' }).length,
      registered: where(people, { rosterStatus: 'active', registered: true }).length,
      inactive: where(people, { rosterStatus: 'inactive' }).length,
    })),
    handle(rosterRoutes.add, ({ body }) => {
      if (where(people, { employeeId: body.employeeId }).length === 0) return addRosterEntry(body);
      throw ruleRefusal('exists', 'That employee ID is already on the roster.');
    }),
    handle(rosterRoutes.change, ({ params, body }) =>
      Object.assign(findById(people, params.id, 'employee'), body),
    ),

    handle(schoolRoutes.list, () => onePage(schools.map((each) => ({ ...each, retired: false })))),
    handle(deletionRoutes.list, () => ({
      ...onePage(deletionRequests),
      openCount: deletionRequests.length,
    })),

    handle(dispatchRoutes.post, ({ body: { id, schoolId, notes, ...job } }) => {
      const school = findById(schools, schoolId, 'school');
      return toJob(where(jobs, { id })[0] ?? addJob({ ...job, id, school, notes: notes ?? '' }));
    }),
    handle(boardRoutes.jobs, ({ query: { date, status } }) =>
      onePage(where(jobs, { date, status }).map(toJob)),
    ),
    handle(boardRoutes.day, ({ params: { date } }) => {
      const count = (status: JobStatus) => where(jobs, { date, status }).length;
      return {
        counts: {
          open: count('open'),
          filled: count('filled'),
          completed: count('completed'),
          cancelled: count('cancelled'),
        },
        fillRate: null,
        attention: { not_arrived: NOBODY, starting_soon: NOBODY },
      };
    }),

    handle(timesheetRoutes.list, ({ query }) => onePage(worked(query.status).map(toTimesheet))),
    handle(timesheetRoutes.pendingCount, () => ({ pending: worked('pending').length })),
    handle(timesheetRoutes.counts, () => ({
      pending: worked('pending').length,
      flagged: worked('pending').filter(({ timesheet }) => timesheet.flags.length > 0).length,
      ready: 0,
      approved: worked('approved').length,
      approvedMinutes: minutesIn(jobs, 'approved'),
      older: { pending: 0, from: null },
    })),
    handle(timesheetRoutes.approve, ({ params, body }) => {
      const job = findById(jobs, params.jobId, 'timesheet');
      if (isPunchedIn(job.punches)) throw ruleRefusal('open_pair', 'A punch-out is missing.');
      if (body.minutesWorked !== job.timesheet.minutesWorked) {
        throw ruleRefusal('changed', 'The hours have changed.');
      }
      job.timesheet = { ...job.timesheet, status: 'approved' };
      return toTimesheet(job);
    }),
  ];
}
