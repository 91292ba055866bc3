import type { Employee } from '@earlybell/domain/contract/shapes';
import { notFound } from '@earlybell/domain/refusal';
import { eq, sql, type SQL } from 'drizzle-orm';
import { prepared, type Transaction } from '../db/database';
import { employees } from '../db/schema';

/** Selects an `Employee`. */
export const employeeColumns = {
  id: employees.id,
  employeeId: employees.employeeId,
  firstName: employees.firstName,
  lastName: employees.lastName,
  email: employees.email,
  phoneE164: employees.phoneE164,
  role: employees.role,
  rosterStatus: employees.rosterStatus,
  registered: employees.registered,
};

export const hasEmployeeId = (employeeId: string): SQL =>
  sql`lower(${employees.employeeId}) = lower(${employeeId})`;

const lockedEmployee = prepared((db) =>
  db
    .select(employeeColumns)
    .from(employees)
    .where(eq(employees.id, sql.placeholder('personId')))
    .for('no key update')
    .prepare('lock_employee'),
);

/**
 * Lets one change to a person's account or schedule run at a time.
 * To rule out deadlocks, take it before any lock on a job.
 */
export async function lockEmployee(tx: Transaction, personId: string): Promise<Employee> {
  const [employee] = await lockedEmployee(tx).execute({ personId });
  if (!employee) throw notFound('employee');
  return employee;
}
