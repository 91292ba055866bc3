import { ruleRefusal } from '@earlybell/domain/refusal';
import { and, eq, ne, sql } from 'drizzle-orm';
import { endSessions } from '../accounts/sessions';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { employees } from '../db/schema';
import { reopenAssignments } from '../jobs/reopen-assignments';
import { lockEmployee } from './employee-rows';

async function requireAnotherDispatcher(tx: Transaction, personId: string): Promise<void> {
  // Two dispatchers who deactivate each other at once take turns here, and the second is refused.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('earlybell dispatchers'))`);
  const others = await tx.$count(
    employees,
    and(
      eq(employees.role, 'dispatcher'),
      eq(employees.rosterStatus, 'active'),
      ne(employees.id, personId),
    ),
  );
  if (others === 0) {
    throw ruleRefusal('last_dispatcher', 'This is the last active dispatcher. Add another first.');
  }
}

/** Signs the person out and reopens their coming assignments. Safe to repeat. */
export async function deactivateEmployee(
  context: Context,
  tx: Transaction,
  { personId, actorId }: { personId: string; actorId: string },
): Promise<void> {
  const { role, rosterStatus } = await lockEmployee(tx, personId);
  if (rosterStatus === 'inactive') return;
  if (role === 'dispatcher') await requireAnotherDispatcher(tx, personId);
  await tx.update(employees).set({ rosterStatus: 'inactive' }).where(eq(employees.id, personId));
  await endSessions(tx, personId);
  await reopenAssignments(context, tx, { personId, actorId });
}
