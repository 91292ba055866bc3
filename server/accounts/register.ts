import { randomUUID } from 'node:crypto';
import type { RegistrationBody } from '@earlybell/domain/contract/accounts';
import { Refusal } from '@earlybell/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { registrations } from '../db/schema';
import { hasEmployeeId } from '../roster/employee-rows';
import { codeMail, mailFailure } from './code-mail';
import { newCode, type NewCode } from './codes';
import { judgeGuess, limitOn, networkOf } from './limits';
import { alreadyRegistered, findEligibleEntry, notActive } from './roster-check';
import { hashSecret } from './secrets';

/** A mail that fails costs none of the day's codes. */
async function mailNewCode(
  context: Context,
  personId: string,
  email: string,
): Promise<NewCode['stored']> {
  const codesSent = limitOn(context, 'codesSent', personId);
  await codesSent.spend();
  const { code, stored } = await newCode(context.clock.now());
  await context.codeMail.send(codeMail('registration', email, code)).catch(async (error) => {
    await codesSent.refund();
    throw mailFailure(context, error);
  });
  return stored;
}

export async function register(
  context: Context,
  { employeeId, lastName, email, phone, password }: RegistrationBody,
  address: string,
): Promise<{ registrationId: string }> {
  const limit = limitOn(
    context,
    'wrongRosterDetails',
    employeeId.toLowerCase(),
    networkOf(address),
  );
  const entry = await judgeGuess(context, { address, limit }, () =>
    findEligibleEntry(context.db, hasEmployeeId(employeeId), { lastName, email }),
  );
  if (!entry) throw notActive();
  if (entry.registered) throw alreadyRegistered();

  const registrationId = randomUUID();
  await context.db.insert(registrations).values({
    ...(await mailNewCode(context, entry.id, email)),
    id: registrationId,
    personId: entry.id,
    email,
    lastName,
    phoneE164: phone,
    passwordHash: await hashSecret(password),
  });
  return { registrationId };
}

/** The new code takes the old one's place. */
export async function resendCode(context: Context, registrationId: string): Promise<void> {
  const isThisOne = eq(registrations.id, registrationId);
  const [registration] = await context.db.select().from(registrations).where(isThisOne);
  if (!registration) {
    throw new Refusal(
      404,
      'not_found',
      'That registration has expired. Go back and register again.',
    );
  }
  const stored = await mailNewCode(context, registration.personId, registration.email);
  await context.db.update(registrations).set(stored).where(isThisOne);
}
