import { inBatches } from '@earlybell/domain/batches';
import type { RowProblem } from '@earlybell/domain/contract/imports';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatCount, formatName } from '@earlybell/domain/format';
import type { Instant } from '@earlybell/domain/instant';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { deletionRequests, employees } from '../db/schema';
import { deactivateAll } from '../roster/deactivate-employee';
import { employeeColumns } from '../roster/employee-rows';
import { BATCH_ROWS, type Importer, type Plan } from './plan';
import type { Numbered } from './reading/read-file';
import { rosterFormat, type RosterRow } from './reading/roster-format';

async function findEntries(tx: Transaction, employeeIds: string[]): Promise<Map<string, Employee>> {
  const lowerCaseIds = sql`array(select lower(unnest(${sql.param(employeeIds)}::text[])))`;
  const entries = await tx
    .select(employeeColumns)
    .from(employees)
    .where(sql`lower(${employees.employeeId}) = any(${lowerCaseIds})`);
  return new Map(entries.map((entry) => [rosterFormat.identity.of(entry), entry]));
}

/** Maps an ID in the file to a namesake's that the file lacks, if only leading zeros set them apart. */
async function findZeroTwins(
  tx: Transaction,
  rows: Numbered<RosterRow>[],
): Promise<Map<string, string>> {
  const numbered = rows
    .map(({ item }) => item)
    .filter(({ employeeId }) => /^\d+$/.test(employeeId));
  const ids = sql.param(numbered.map(({ employeeId }) => employeeId));
  const lastNames = sql.param(numbered.map(({ lastName }) => lastName));
  const twins = await tx.execute<{ id: string; twin: string }>(sql`
    with file(id, last_name) as (select * from unnest(${ids}::text[], ${lastNames}::text[]))
    select file.id, ${employees.employeeId} as twin
    from file join ${employees}
      on ltrim(${employees.employeeId}, '0') = ltrim(file.id, '0')
      and lower(${employees.lastName}) = lower(file.last_name)
    where not exists (select from file where file.id = ${employees.employeeId})`);
  return new Map(twins.rows.map(({ id, twin }) => [id, twin]));
}

async function findErasedIds(tx: Transaction): Promise<Set<string>> {
  const done = await tx.select().from(deletionRequests).where(eq(deletionRequests.status, 'done'));
  return new Set(done.map(({ personId }) => personId));
}

const differs = (entry: Employee, row: RosterRow): boolean =>
  row.lastName !== entry.lastName ||
  (row.firstName ?? entry.firstName) !== entry.firstName ||
  (row.rosterStatus ?? entry.rosterStatus) !== entry.rosterStatus ||
  (!entry.registered && (row.email ?? entry.email) !== entry.email);

/** One parameter for all the rows: one for each cell takes several times the memory and the time. */
const asTable = (rows: RosterRow[]): SQL =>
  sql`jsonb_to_recordset(${JSON.stringify(rows)})
    as file("employeeId" text, "lastName" text, "firstName" text, email text, "rosterStatus" roster_status)`;

async function addEntries(tx: Transaction, rows: RosterRow[], createdAt: Instant): Promise<void> {
  await tx.execute(sql`
    insert into ${employees} (employee_id, last_name, first_name, roster_email, roster_status, created_at)
    select "employeeId", "lastName", "firstName", email, coalesce("rosterStatus", 'active'), ${createdAt}
    from ${asTable(rows)}
    on conflict do nothing`);
}

/** `registered` is judged again here, since someone may have registered while the file was compared. */
async function updateEntries(tx: Transaction, rows: RosterRow[]): Promise<void> {
  await tx
    .update(employees)
    .set({
      lastName: sql`file."lastName"`,
      firstName: sql`coalesce(file."firstName", ${employees.firstName})`,
      rosterEmail: sql`coalesce(case when not ${employees.registered} then file.email end, ${employees.rosterEmail})`,
      rosterStatus: sql`case when file."rosterStatus" = 'active' then 'active' else ${employees.rosterStatus} end`,
    })
    .from(asTable(rows))
    .where(sql`lower(${employees.employeeId}) = lower(file."employeeId")`);
}

function warningsFor(leaving: number, returning: number): string[] {
  const people = (count: number): string => formatCount(count, 'person', 'people');
  return [
    ...(leaving
      ? [`This deactivates ${people(leaving)} and reopens their coming assignments.`]
      : []),
    ...(returning ? [`This reactivates ${people(returning)}.`] : []),
  ];
}

export async function planRoster(
  { context, tx, actorId }: Importer,
  rows: Numbered<RosterRow>[],
): Promise<Plan> {
  const added: RosterRow[] = [];
  const updated: RosterRow[] = [];
  const leavingIds: string[] = [];
  const problems: RowProblem[] = [];
  const erasedIds = await findErasedIds(tx);
  const zeroTwins = await findZeroTwins(tx, rows);
  let returning = 0;

  for (const batch of inBatches(rows, BATCH_ROWS)) {
    const entries = await findEntries(
      tx,
      batch.map(({ item }) => item.employeeId),
    );
    for (const { row, item: read } of batch) {
      const entry = entries.get(rosterFormat.identity.of(read));
      const newStatus = read.rosterStatus !== entry?.rosterStatus && read.rosterStatus;
      // The office's file still has the email of someone whose data was deleted.
      const staysErased =
        entry?.rosterStatus === 'inactive' && !newStatus && erasedIds.has(entry.id);
      const item = staysErased ? { ...read, email: null } : read;
      const twin = zeroTwins.get(read.employeeId);
      if (!entry && twin) {
        // Excel drops the zeros of a CSV that it opens, which would add everyone a second time.
        problems.push({
          row,
          message: `${read.lastName} is on the roster as ${twin}, not ${read.employeeId}. Restore the leading zeros, or add a different person by hand.`,
        });
      } else if (!entry) {
        added.push(item);
      } else if (newStatus === 'inactive' && entry.role === 'dispatcher') {
        problems.push({
          row,
          message: `${formatName(entry)} is a dispatcher. Deactivate them on their own page.`,
        });
      } else if (differs(entry, item)) {
        updated.push(item);
        if (newStatus === 'inactive') leavingIds.push(entry.id);
        if (newStatus === 'active') returning += 1;
      }
    }
  }

  return {
    added: added.length,
    updated: updated.length,
    problems,
    warnings: warningsFor(leavingIds.length, returning),
    async carryOut() {
      const createdAt = context.clock.now();
      for (const batch of inBatches(added, BATCH_ROWS)) await addEntries(tx, batch, createdAt);
      for (const batch of inBatches(updated, BATCH_ROWS)) await updateEntries(tx, batch);
      await deactivateAll(context, tx, { personIds: leavingIds, actorId });
    },
  };
}
