import type { Credentials, Session } from '@earlybell/domain/contract/accounts';
import { Refusal } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { employees } from '../db/schema';
import { lockEmployee } from '../roster/employee-rows';
import { judgeGuess, limitOn, networkOf, type Limit } from './limits';
import { notActive } from './roster-check';
import { matchesSecret } from './secrets';
import { startSession } from './sessions';

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', 'That email and password do not match.');

/** Counted for each network apart, so that nobody can lock an account's owner out from elsewhere. */
export const passwordLimit = (context: Context, email: string, address: string): Limit =>
  limitOn(context, 'wrongPasswords', email, networkOf(address));

export async function findAccount(
  db: Queryable,
  email: string,
): Promise<{ id: string; passwordHash: string | null } | undefined> {
  const [account] = await db
    .select({ id: employees.id, passwordHash: employees.passwordHash })
    .from(employees)
    .where(eq(employees.accountEmail, email));
  return account;
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const limit = passwordLimit(context, email, address);
  const account = await judgeGuess(context, { address, limit }, async () => {
    const found = await findAccount(context.db, email);
    return (await matchesSecret(found?.passwordHash, password)) ? found : undefined;
  });
  if (!account) throw wrongCredentials();

  return context.db.transaction(async (tx) => {
    const employee = await lockEmployee(tx, account.id);
    // A reset may have ended every session while the old password was being checked.
    const latest = await findAccount(tx, email);
    if (latest?.passwordHash !== account.passwordHash) throw wrongCredentials();
    if (employee.rosterStatus !== 'active') throw notActive();
    return { token: await startSession(tx, employee.id, context.clock.now()), employee };
  });
}
