import type { Employee } from '@earlybell/domain/contract/shapes';
import { sameLastName } from '@earlybell/domain/names';
import { Refusal, ruleRefusal } from '@earlybell/domain/refusal';
import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { employees } from '../db/schema';
import { employeeColumns } from '../roster/employee-rows';

export const notActive = (): Refusal =>
  new Refusal(403, 'not_active', 'Not an active employee – contact dispatch');

export const alreadyRegistered = (): Refusal =>
  ruleRefusal(
    'already_registered',
    'That employee ID is already registered. Sign in, or contact dispatch if it was not you.',
  );

/** The entry, if it is active and agrees with what someone registering says of themselves. */
export async function findEligibleEntry(
  db: Queryable,
  which: SQL,
  claim: { lastName: string; email: string },
): Promise<Employee | undefined> {
  const [found] = await db
    .select({ entry: employeeColumns, rosterEmail: employees.rosterEmail })
    .from(employees)
    .where(which);
  const eligible =
    found?.entry.rosterStatus === 'active' &&
    sameLastName(found.entry.lastName, claim.lastName) &&
    (found.rosterEmail === null || found.rosterEmail === claim.email);
  return eligible ? found.entry : undefined;
}
