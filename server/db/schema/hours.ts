import { punchSources, punchTypes, timesheetStatuses } from '@earlybell/domain/contract/shapes';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isPosition } from './columns';
import { employees } from './employees';
import { jobs } from './jobs';

export const punchType = pgEnum('punch_type', punchTypes);
export const punchSource = pgEnum('punch_source', punchSources);
export const timesheetStatus = pgEnum('timesheet_status', timesheetStatuses);

const timeRanges = customType<{ data: string }>({ dataType: () => 'tstzmultirange' });

/** Exists from the accept. */
export const timesheets = pgTable(
  'timesheets',
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id),
    /** The job's date, which never changes, so that a period is read from this table's indexes. */
    date: date().notNull(),
    status: timesheetStatus().notNull().default('pending'),
    approvedBy: uuid().references(() => employees.id),
    editedAt: instant(),
    editReason: text(),
    disputeNote: text(),
    /** The sum of this job's lines in closed pay periods. */
    minutesPaid: integer().notNull().default(0),
    /** A column, because the planner would take the comparison to be true of nearly every row. */
    unpaid: boolean()
      .notNull()
      .generatedAlwaysAs(sql`status = 'approved' and minutes_worked <> minutes_paid`),

    // `refreshTimesheets` derives the rest from the punches, for SQL to filter and sum by.
    minutesWorked: integer().notNull().default(0),
    firstInAt: instant(),
    punchedIn: boolean().notNull().default(false),
    /** The closed pairs. */
    worked: timeRanges().notNull().default('{}'),
    flaggedFrom: instant(),
    /** From when dispatch's lists show it. Null for a cancelled job that nobody worked. */
    listedFrom: instant(),
    /** From when it may be approved in bulk. */
    readyFrom: instant(),
  },
  (table) => [
    index('timesheets_by_date').on(table.date, table.jobId),
    index('timesheets_pending')
      .on(table.date, table.jobId)
      .where(sql`${table.status} = 'pending' and ${table.listedFrom} is not null`),
    index('timesheets_unpaid')
      .on(table.date)
      .where(sql`${table.unpaid}`),
    check('timesheets_minutes', sql`${table.minutesWorked} >= 0`),
    check(
      'timesheets_approval_has_approver',
      sql`(${table.status} = 'approved') = (${table.approvedBy} is not null)`,
    ),
  ],
);

export const punches = pgTable(
  'punches',
  {
    id: uuid().primaryKey(),
    /** Orders punches that share an instant. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    jobId: uuid()
      .notNull()
      .references(() => timesheets.jobId),
    personId: uuid()
      .notNull()
      .references(() => employees.id),
    type: punchType().notNull(),
    at: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    source: punchSource().notNull(),
    editReason: text(),
    editedBy: uuid().references(() => employees.id),
    counted: boolean().notNull().default(true),
    arrivedAfterEdit: boolean().notNull().default(false),
    receivedAt: instant().notNull(),
  },
  (table) => [
    index('punches_by_job').on(table.jobId),
    check('punches_position', isPosition(table.lat, table.lng)),
    check(
      'punches_edit_has_reason',
      sql`(${table.source} = 'dispatcher_edit') = (${table.editReason} is not null)`,
    ),
  ],
);

export const payPeriods = pgTable('pay_periods', {
  id: uuid().primaryKey(),
  number: integer().notNull().unique(),
  endDate: date().notNull(),
  closedAt: instant().notNull(),
  closedBy: uuid()
    .notNull()
    .references(() => employees.id),
  // The totals of its lines, which never change.
  timesheets: integer().notNull(),
  adjustments: integer().notNull(),
  people: integer().notNull(),
  minutes: bigint({ mode: 'number' }).notNull(),
});

/** Names are copied in, so that a closed period's file stays the same when they are corrected. */
export const payLines = pgTable(
  'pay_lines',
  {
    periodId: uuid()
      .notNull()
      .references(() => payPeriods.id),
    jobId: uuid()
      .notNull()
      .references(() => timesheets.jobId),
    employeeId: text().notNull(),
    firstName: text(),
    lastName: text().notNull(),
    schoolName: text().notNull(),
    date: date().notNull(),
    minutes: integer().notNull(),
    adjustment: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.periodId, table.date, table.jobId] })],
);
