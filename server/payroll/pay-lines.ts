// The three sources of a payroll file's lines. Each is a subquery with the same columns.
import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { PayPeriod } from '@earlybell/domain/contract/payroll';
import type { Period } from '@earlybell/domain/period';
import { and, eq, gt, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SubqueryWithSelection } from 'drizzle-orm/pg-core';
import { allOf } from '../db/conditions';
import type { Queryable } from '../db/database';
import { employees, jobs, payLines, schools, timesheets } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import { byItsSubstitute, isApproved, ofItsJob, within } from '../timesheets/timesheet-filters';

export type PayLine = Omit<typeof payLines.$inferSelect, 'periodId'>;
type LineColumns = { [Name in keyof PayLine]: SQL.Aliased<PayLine[Name]> };
export type Lines = SubqueryWithSelection<LineColumns, 'lines'>;

export const lineColumns = (from: Record<keyof PayLine, SQLWrapper>): LineColumns => ({
  jobId: sql<string>`${from.jobId}`.as('job_id'),
  employeeId: sql<string>`${from.employeeId}`.as('employee_id'),
  firstName: sql<string | null>`${from.firstName}`.as('first_name'),
  lastName: sql<string>`${from.lastName}`.as('last_name'),
  schoolName: sql<string>`${from.schoolName}`.as('school_name'),
  date: sql<CalendarDate>`${from.date}`.as('date'),
  minutes: sql<number>`${from.minutes}`.as('minutes'),
  adjustment: sql<boolean>`${from.adjustment}`.as('adjustment'),
});

const linesOfTimesheets = (
  db: Queryable,
  where: SQL | undefined,
  pay: Record<'minutes' | 'adjustment', SQLWrapper>,
): Lines =>
  db
    .select(
      lineColumns({
        jobId: timesheets.jobId,
        employeeId: employees.employeeId,
        firstName: employees.firstName,
        lastName: employees.lastName,
        schoolName: schools.name,
        date: timesheets.date,
        ...pay,
      }),
    )
    .from(timesheets)
    .innerJoin(jobs, ofItsJob)
    .innerJoin(schools, atItsSchool)
    .innerJoin(employees, byItsSubstitute)
    .where(where)
    .as('lines');

/** A period's approved hours as they stand, whether or not they have been paid. */
export const approvedLines = (db: Queryable, period: Period): Lines =>
  linesOfTimesheets(
    db,
    and(isApproved, gt(timesheets.minutesWorked, 0), within(timesheets.date, period)),
    { minutes: timesheets.minutesWorked, adjustment: sql`false` },
  );

export const isUnpaid = (endDate: CalendarDate): SQL =>
  allOf([timesheets.unpaid, lte(timesheets.date, endDate)]);

/** What closing would pay. Hours of a date that was closed before are adjustments. */
export const unpaidLines = (db: Queryable, endDate: CalendarDate, last?: PayPeriod): Lines =>
  linesOfTimesheets(db, isUnpaid(endDate), {
    minutes: sql`${timesheets.minutesWorked} - ${timesheets.minutesPaid}`,
    adjustment: last ? lte(timesheets.date, last.endDate) : sql`false`,
  });

export const closedLines = (db: Queryable, periodId: string): Lines =>
  db
    .select(lineColumns(payLines))
    .from(payLines)
    .where(eq(payLines.periodId, periodId))
    .as('lines');
