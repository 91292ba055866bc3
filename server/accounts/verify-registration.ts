import type { Session, VerificationBody } from '@earlybell/domain/contract/accounts';
import type { Instant } from '@earlybell/domain/instant';
import { ruleRefusal } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { violates } from '../db/errors';
import { employees, preferences, registrations } from '../db/schema';
import { lockEmployee } from '../roster/employee-rows';
import { redeemCode, tryCode, wrongCode } from './codes';
import { judgeGuess, limitOn } from './limits';
import { readProfile } from './profile';
import { alreadyRegistered, findEligibleEntry, notActive } from './roster-check';
import { startSession } from './sessions';

async function createAccount(
  tx: Transaction,
  registration: typeof registrations.$inferSelect,
  now: Instant,
): Promise<Session> {
  const { personId, email, phoneE164, passwordHash } = registration;
  const isEntry = eq(employees.id, personId);
  await lockEmployee(tx, personId);
  await redeemCode(tx, registrations, registration);
  const entry = await findEligibleEntry(tx, isEntry, registration);
  if (!entry) throw notActive();
  if (entry.registered) throw alreadyRegistered();

  await tx.update(employees).set({ accountEmail: email, phoneE164, passwordHash }).where(isEntry);
  await tx.insert(preferences).values({ personId }).onConflictDoNothing();
  await tx.delete(registrations).where(eq(registrations.personId, personId));
  return {
    token: await startSession(tx, personId, now),
    employee: await readProfile(tx, personId),
  };
}

export async function verifyRegistration(
  context: Context,
  { registrationId, code }: VerificationBody,
  address: string,
): Promise<Session> {
  const { db, clock } = context;
  const [pending] = await db
    .select()
    .from(registrations)
    .where(eq(registrations.id, registrationId));
  const limit = pending && limitOn(context, 'wrongCodes', pending.personId);
  const registration = await judgeGuess(context, { address, limit }, () =>
    tryCode(context, registrations, pending, code),
  );
  if (!registration) throw wrongCode();

  try {
    return await db.transaction((tx) => createAccount(tx, registration, clock.now()));
  } catch (error) {
    if (!violates(error, 'employees_account_email')) throw error;
    // Said only now, to someone who has shown that the mailbox is theirs.
    throw ruleRefusal(
      'email_taken',
      'Another account uses that email. Go back and register with a different one.',
    );
  }
}
