import type { Job, Punch, Timesheet } from '@earlybell/domain/contract/shapes';
import { flagsAt } from '@earlybell/domain/flags';
import type { Instant } from '@earlybell/domain/instant';
import type { Queryable } from '../db/database';
import { timesheets } from '../db/schema';
import { loadPunches } from './punch-rows';

/** Select this as `timesheet` beside a job's columns, and pass the rows to `toAssignments`. */
export const timesheetColumns = {
  minutesWorked: timesheets.minutesWorked,
  status: timesheets.status,
  editedAt: timesheets.editedAt,
  editReason: timesheets.editReason,
  disputeNote: timesheets.disputeNote,
};

interface AssignmentOf<Row> {
  job: Omit<Row, 'timesheet'>;
  punches: Punch[];
  timesheet: Timesheet;
}

/** Adds the punches and the flags that show now. The substitute and dispatch both read through it. */
export async function toAssignments<Row extends Job & { timesheet: Omit<Timesheet, 'flags'> }>(
  db: Queryable,
  rows: Row[],
  now: Instant,
): Promise<AssignmentOf<Row>[]> {
  const punchesOf = await loadPunches(
    db,
    rows.map((row) => row.id),
  );
  return rows.map((row) => {
    const { timesheet, ...job } = row;
    const punches = punchesOf(row.id);
    const flags = flagsAt({ job: row, punches, disputed: timesheet.disputeNote !== null }, now);
    return { job, punches, timesheet: { ...timesheet, flags } };
  });
}
