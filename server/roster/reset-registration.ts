import type { Employee } from '@earlybell/domain/contract/shapes';
import { invalidField } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import { eraseAccess } from '../accounts/erase-access';
import type { Database } from '../db/database';
import { employees, preferences } from '../db/schema';
import { employeeColumns, lockEmployee } from './employee-rows';
import { getRosterEntry } from './list-roster';

/** Without a roster email, whoever took the entry before could simply register again. */
export const resetRegistration = (
  db: Database,
  personId: string,
  email?: string,
): Promise<Employee> =>
  db.transaction(async (tx) => {
    const person = await lockEmployee(tx, personId);
    const rosterEmail = email ?? (await getRosterEntry(tx, personId)).rosterEmail;
    if (!rosterEmail) throw invalidField('email', 'Enter the email that they will register with.');

    await eraseAccess(tx, personId);
    await tx.delete(preferences).where(eq(preferences.personId, personId));
    const [reset = person] = await tx
      .update(employees)
      .set({ rosterEmail, accountEmail: null, passwordHash: null, phoneE164: null })
      .where(eq(employees.id, personId))
      .returning(employeeColumns);
    return reset;
  });
