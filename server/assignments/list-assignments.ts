import type { AssignmentsQuery } from '@earlybell/domain/contract/assignments';
import { id, instant } from '@earlybell/domain/contract/fields';
import type { Assignment, DispatchAssignment, Job, Page } from '@earlybell/domain/contract/shapes';
import { PUNCH_OUT_GRACE_MINUTES } from '@earlybell/domain/flags';
import type { Instant } from '@earlybell/domain/instant';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { keyset } from '../db/keyset';
import { employees, jobs, schools, timesheets } from '../db/schema';
import { atItsSchool, dispatchJobColumns } from '../jobs/job-rows';
import { timesheetColumns, toAssignments } from '../timesheets/assignment-rows';
import { selectOwn } from './own-assignment';

const byStart = [
  { by: jobs.startsAt, of: (job: Job) => job.startsAt, schema: instant },
  { by: jobs.id, of: (job: Job) => job.id, schema: id },
];

const latestFirst = keyset(byStart, 'desc');
const orders = { upcoming: keyset(byStart), past: latestFirst, all: latestFirst };

/** The domain's `isUpcoming`. The bounds on the start change nothing, and let the index seek. */
function falls(when: AssignmentsQuery['when'], now: Instant | Placeholder): SQL {
  if (when === 'all') return sql`true`;
  const grace = sql.raw(`interval '${PUNCH_OUT_GRACE_MINUTES} minutes'`);
  const upcoming = sql`(${jobs.endsAt} > ${now}
    or (${timesheets.punchedIn} and ${jobs.endsAt} + ${grace} > ${now}))`;
  return when === 'upcoming'
    ? sql`${upcoming} and ${jobs.startsAt} > ${now}::timestamptz - interval '2 days'`
    : sql`not ${upcoming} and ${jobs.startsAt} < ${now}`;
}

// Every phone asks for the first pages when it opens. Later pages are rare.
const firstPages = prepared((db) => {
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives it
  const firstPage = (when: AssignmentsQuery['when']) =>
    selectOwn(db, falls(when, sql.placeholder('now')))
      .orderBy(...orders[when].orderBy)
      .limit(sql.placeholder('rows'))
      .prepare(`${when}_assignments`);
  return { upcoming: firstPage('upcoming'), past: firstPage('past'), all: firstPage('all') };
});

export async function listAssignments(
  { db, clock }: Context,
  personId: string,
  { when, cursor, limit }: AssignmentsQuery,
): Promise<Page<Assignment>> {
  const now = clock.now();
  const order = orders[when];
  const statement = cursor
    ? selectOwn(db, and(falls(when, now), order.after(cursor)))
        .orderBy(...order.orderBy)
        .limit(sql.placeholder('rows'))
    : firstPages(db)[when];
  const page = order.page(await statement.execute({ personId, now, rows: limit + 1 }), limit);
  return { ...page, items: await toAssignments(db, page.items, now) };
}

/** The same list, as dispatch sees it. */
export async function listPersonAssignments(
  { db, clock }: Context,
  personId: string,
  { when, cursor, limit }: AssignmentsQuery,
): Promise<Page<DispatchAssignment>> {
  if ((await db.$count(employees, eq(employees.id, personId))) === 0) throw notFound('employee');
  const now = clock.now();
  const order = orders[when];
  const rows = await db
    .select({ ...dispatchJobColumns, timesheet: timesheetColumns })
    .from(jobs)
    .innerJoin(employees, eq(employees.id, jobs.acceptedBy))
    .innerJoin(timesheets, eq(timesheets.jobId, jobs.id))
    .innerJoin(schools, atItsSchool)
    .where(and(eq(jobs.acceptedBy, personId), falls(when, now), order.after(cursor)))
    .orderBy(...order.orderBy)
    .limit(limit + 1);
  const page = order.page(rows, limit);
  return { ...page, items: await toAssignments(db, page.items, now) };
}
