import { jobActions, jobStatuses } from '@earlybell/domain/contract/shapes';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { bothOrNeither, instant, wallTime } from './columns';
import { employees } from './employees';
import { schools } from './schools';

export const jobStatus = pgEnum('job_status', jobStatuses);
export const jobAction = pgEnum('job_action', jobActions);

/** One day of work. A migration adds `jobs_no_double_booking`, which Drizzle cannot express. */
export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    /** The id of the posting's first day. */
    postingId: uuid().notNull(),
    /** Spares the usual one-day job every look-up of its siblings. */
    multiDay: boolean().notNull().default(false),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    subject: text().notNull(),
    grade: text().notNull(),
    date: date().notNull(),
    startTime: wallTime().notNull(),
    endTime: wallTime().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    notes: text().notNull().default(''),
    status: jobStatus().notNull().default('open'),
    acceptedBy: uuid().references(() => employees.id),
    acceptedAt: instant(),
    createdBy: uuid()
      .notNull()
      .references(() => employees.id),
    /** When it was posted, or last reopened. */
    openedAt: instant().notNull(),
    cancelReason: text(),
    /** The substitute has dismissed the banner that tells of the cancellation. */
    cancellationSeen: boolean().notNull().default(false),
    /** The released job of which this is the fresh copy. */
    replacesJobId: uuid().references((): AnyPgColumn => jobs.id),
  },
  (table) => [
    index('jobs_open_by_school')
      .on(table.schoolId, table.endsAt)
      .where(sql`${table.status} = 'open'`),
    index('jobs_by_posting').on(table.postingId, table.date),
    index('jobs_by_date').on(table.date, table.status, table.startsAt, table.id),
    index('jobs_unfinished')
      .on(table.status, table.date, table.startsAt, table.id)
      .where(sql`${table.status} in ('open', 'filled')`),
    index('jobs_by_school').on(table.schoolId, table.date),
    index('jobs_by_substitute')
      .on(table.acceptedBy, table.startsAt, table.id, table.date)
      .where(sql`${table.acceptedBy} is not null`),
    uniqueIndex('jobs_one_copy_per_release')
      .on(table.replacesJobId)
      .where(sql`${table.replacesJobId} is not null`),
    check(
      'jobs_end_after_start',
      sql`${table.endTime} > ${table.startTime} and ${table.endsAt} > ${table.startsAt}`,
    ),
    check('jobs_acceptance_is_whole', bothOrNeither(table.acceptedBy, table.acceptedAt)),
    check(
      'jobs_status_fits_substitute',
      sql`${table.status} = 'cancelled' or (${table.status} = 'open') = (${table.acceptedBy} is null)`,
    ),
    check(
      'jobs_single_day_is_its_posting',
      sql`${table.multiDay} or ${table.postingId} = ${table.id}`,
    ),
  ],
);

export const jobHistory = pgTable(
  'job_history',
  {
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    action: jobAction().notNull(),
    actorId: uuid()
      .notNull()
      .references(() => employees.id),
    /** The substitute who gained or lost the job. */
    personId: uuid().references(() => employees.id),
    /** A reason, or what was changed. */
    detail: text(),
    at: instant().notNull(),
  },
  (table) => [index('job_history_by_job').on(table.jobId)],
);
