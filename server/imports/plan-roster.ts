import type { RowProblem } from '@earlybell/domain/contract/imports';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatCount, formatName } from '@earlybell/domain/format';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { deletionRequests, employees } from '../db/schema';
import { deactivateAll } from '../roster/deactivate-employee';
import { employeeColumns } from '../roster/employee-rows';
import { inBatches, type Importer, type Plan } from './plan';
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

async function findErasedIds(tx: Transaction): Promise<Set<string>> {
  const done = await tx.select().from(deletionRequests).where(eq(deletionRequests.status, 'done'));
  return new Set(done.map(({ personId }) => personId));
}

const differs = (entry: Employee, row: RosterRow): boolean =>
  row.lastName !== entry.lastName ||
  (row.firstName ?? entry.firstName) !== entry.firstName ||
  (row.rosterStatus ?? entry.rosterStatus) !== entry.rosterStatus ||
  (!entry.registered && (row.email ?? entry.email) !== entry.email);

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
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(rows)})
        as file("employeeId" text, "lastName" text, "firstName" text, email text, "rosterStatus" text)`,
    )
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
  let returning = 0;

  for (const batch of inBatches(rows)) {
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
      if (!entry) {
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
      for (const batch of inBatches(added)) {
        const entries = batch.map(({ email, ...row }) => ({
          ...row,
          rosterEmail: email,
          createdAt,
        }));
        await tx.insert(employees).values(entries).onConflictDoNothing();
      }
      for (const batch of inBatches(updated)) await updateEntries(tx, batch);
      await deactivateAll(context, tx, { personIds: leavingIds, actorId });
    },
  };
}
