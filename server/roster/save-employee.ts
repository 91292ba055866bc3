import {
  DISPATCHER_NEEDS_EMAIL,
  type EmployeeChange,
  type NewEmployee,
} from '@earlybell/domain/contract/roster';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { invalidField, Refusal } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import { eraseAccess } from '../accounts/erase-access';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { violates } from '../db/errors';
import { employees } from '../db/schema';
import { deactivateEmployee } from './deactivate-employee';
import { employeeColumns, lockEmployee } from './employee-rows';

const taken = (code: string, field: string, message: string): Refusal =>
  new Refusal(409, code, message, { [field]: message });

const idTaken = (): Refusal =>
  taken('exists', 'employeeId', 'That employee ID is already on the roster.');

function explained(error: unknown): unknown {
  if (violates(error, 'employees_employee_id')) return idTaken();
  if (violates(error, 'employees_account_email')) {
    return taken('email_taken', 'email', 'Someone else signs in with that email.');
  }
  if (violates(error, 'employees_account_is_whole')) {
    return invalidField('email', 'Someone who has registered needs an email to sign in.');
  }
  if (violates(error, 'employees_active_dispatcher_has_email')) {
    return invalidField('email', DISPATCHER_NEEDS_EMAIL);
  }
  return error;
}

export async function addEmployee(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { email, ...entry }: NewEmployee,
): Promise<Employee> {
  const [employee] = await db
    .insert(employees)
    .values({ ...entry, rosterEmail: email, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning(employeeColumns);
  if (!employee) throw idTaken();
  return employee;
}

async function changeEmail(tx: Transaction, person: Employee, email: string | null): Promise<void> {
  await tx
    .update(employees)
    .set({ rosterEmail: email, accountEmail: person.registered ? email : null })
    .where(eq(employees.id, person.id));
  if (email !== person.email) await eraseAccess(tx, person.id);
}

export async function changeEmployee(
  context: Context,
  who: { personId: string; actorId: string },
  { email, rosterStatus, ...details }: EmployeeChange,
): Promise<Employee> {
  try {
    return await context.db.transaction(async (tx) => {
      const person = await lockEmployee(tx, who.personId);
      // Jobs are locked first: a new email holds up the person's punches, which hold their job.
      if (rosterStatus === 'inactive') await deactivateEmployee(context, tx, who);
      if (email !== undefined) await changeEmail(tx, person, email);
      const [changed = person] = await tx
        .update(employees)
        .set({ ...details, rosterStatus: rosterStatus ?? person.rosterStatus })
        .where(eq(employees.id, person.id))
        .returning(employeeColumns);
      return changed;
    });
  } catch (error) {
    throw explained(error);
  }
}
