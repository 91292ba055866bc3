import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Grouping } from '@earlybell/domain/contract/payroll';
import type { Period } from '@earlybell/domain/period';
import { notFound } from '@earlybell/domain/refusal';
import { eq, gt, sql, type SQL } from 'drizzle-orm';
import { sumOf } from '../db/aggregates';
import type { Database } from '../db/database';
import type { CsvDownload } from '../http/endpoint';
import { approvedLines, closedLines, type Lines, type PayLine } from './pay-lines';
import { findPayPeriod } from './pay-periods';
import {
  exportLayout,
  payPeriodLayout,
  writeCsv,
  type Layout,
  type PersonTotal,
} from './payroll-csv';

const PEOPLE_PER_BATCH = 2_000;

const byName = (lines: Lines): SQL =>
  sql`lower(${lines.lastName}), lower(${lines.firstName}), ${lines.employeeId}`;

/** A day at a time, so that a slow download holds neither a year's rows nor a connection. */
async function* eachDay(db: Database, lines: Lines): AsyncGenerator<PayLine[]> {
  function readDayAfter(last?: CalendarDate): Promise<PayLine[]> {
    const next = db
      .select({ date: lines.date })
      .from(lines)
      .where(last ? gt(lines.date, last) : undefined)
      .orderBy(lines.date)
      .limit(1);
    return db.select().from(lines).where(eq(lines.date, next)).orderBy(byName(lines), lines.jobId);
  }
  for (let day = await readDayAfter(); day[0]; day = await readDayAfter(day[0].date)) yield day;
}

async function* eachPerson(db: Database, lines: Lines): AsyncGenerator<PersonTotal[]> {
  const { employeeId, firstName, lastName, minutes, adjustment } = lines;
  const totals = await db
    .select({
      employeeId,
      firstName,
      lastName,
      minutes: sumOf(minutes),
      adjustmentMinutes: sumOf(minutes, adjustment),
    })
    .from(lines)
    .groupBy(employeeId, firstName, lastName)
    .orderBy(byName(lines));
  while (totals.length > 0) yield totals.splice(0, PEOPLE_PER_BATCH);
}

const writeFile = (
  db: Database,
  lines: Lines,
  by: Grouping,
  layout: Layout,
): AsyncIterable<string> =>
  by === 'assignment'
    ? writeCsv(layout.assignment, eachDay(db, lines))
    : writeCsv(layout.employee, eachPerson(db, lines));

export const exportPayroll = (db: Database, period: Period, by: Grouping): CsvDownload => ({
  fileName: `payroll-${period.from}-to-${period.to}-by-${by}.csv`,
  text: writeFile(db, approvedLines(db, period), by, exportLayout),
});

export async function exportPayPeriod(
  db: Database,
  id: string,
  by: Grouping,
): Promise<CsvDownload> {
  const period = await findPayPeriod(db, id);
  if (!period) throw notFound('pay period');
  return {
    fileName: `pay-period-${period.number}-to-${period.endDate}-by-${by}.csv`,
    text: writeFile(db, closedLines(db, id), by, payPeriodLayout),
  };
}
