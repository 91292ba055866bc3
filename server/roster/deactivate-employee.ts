import { ruleRefusal } from '@earlybell/domain/refusal';
import { and, eq, ne, sql } from 'drizzle-orm';
import { endSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { allOf, isAnyOf } from '../db/conditions';
import type { Transaction } from '../db/database';
import { employees, jobs, sessions } from '../db/schema';
import { lockJobs } from '../jobs/job-rows';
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

/** Signs people out and reopens their coming assignments. It does not guard the last dispatcher. */
export async function deactivateAll(
  context: Context,
  tx: Transaction,
  { personIds, actorId }: { personIds: string[]; actorId: string },
): Promise<void> {
  await tx
    .update(employees)
    .set({ rosterStatus: 'inactive' })
    .where(isAnyOf(employees.id, personIds));

  const signedIn = await tx
    .selectDistinct({ personId: sessions.personId })
    .from(sessions)
    .where(isAnyOf(sessions.personId, personIds));
  for (const { personId } of signedIn) await endSessions(tx, personId);

  const held = await lockJobs(
    tx,
    allOf([isAnyOf(jobs.acceptedBy, personIds), eq(jobs.status, 'filled')]),
  );
  for (const personId of new Set(held.flatMap((job) => job.holderId ?? []))) {
    await reopenAssignments(context, tx, { personId, actorId });
  }
}

/** Safe to repeat. */
export async function deactivateEmployee(
  context: Context,
  tx: Transaction,
  { personId, actorId }: { personId: string; actorId: string },
): Promise<void> {
  const { role, rosterStatus } = await lockEmployee(tx, personId);
  if (rosterStatus === 'inactive') return;
  if (role === 'dispatcher') await requireAnotherDispatcher(tx, personId);
  await deactivateAll(context, tx, { personIds: [personId], actorId });
}
