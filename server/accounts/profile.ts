import type { ProfileBody } from '@earlybell/domain/contract/accounts';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { employees } from '../db/schema';
import { employeeColumns } from '../roster/employee-rows';

export async function readProfile(db: Queryable, personId: string): Promise<Employee> {
  const [profile] = await db
    .select(employeeColumns)
    .from(employees)
    .where(eq(employees.id, personId));
  if (!profile) throw notFound('employee');
  return profile;
}

export async function editProfile(
  db: Queryable,
  personId: string,
  { firstName, phone }: ProfileBody,
): Promise<Employee> {
  if (firstName !== undefined || phone !== undefined) {
    await db
      .update(employees)
      .set({ firstName, phoneE164: phone })
      // An account erased while this call was on its way must not get a number back.
      .where(and(eq(employees.id, personId), employees.registered));
  }
  return readProfile(db, personId);
}
