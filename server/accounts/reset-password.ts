// Limits here count by the email as typed, so that one with no account behaves like any other.
import type { ResetBody } from '@earlybell/domain/contract/accounts';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../context';
import { employees, passwordResets } from '../db/schema';
import { lockEmployee } from '../roster/employee-rows';
import { codeMail, mailFailure } from './code-mail';
import { newCode, redeemCode, tryCode, wrongCode } from './codes';
import { judgeGuess, limitOn } from './limits';
import { hashSecret } from './secrets';
import { endSessions } from './sessions';
import { findAccount, passwordLimit } from './sign-in';

async function mailCodeIfRegistered(context: Context, email: string): Promise<void> {
  const account = await findAccount(context.db, email);
  if (!account) return;
  const { code, stored } = await newCode(context.clock.now());
  const saved = await context.db.transaction(async (tx) => {
    const owner = await lockEmployee(tx, account.id);
    if (!owner.registered || owner.email !== email) return false;
    await tx.delete(passwordResets).where(eq(passwordResets.personId, owner.id));
    await tx.insert(passwordResets).values({ ...stored, personId: owner.id });
    return true;
  });
  if (saved) await context.codeMail.send(codeMail('reset', email, code));
}

export async function requestReset(context: Context, email: string): Promise<void> {
  // Asked for every email alike, so that an outage is reported without telling who has an account.
  await context.codeMail.check().catch((error) => {
    throw mailFailure(context, error);
  });
  await limitOn(context, 'codesSent', email).spend();
  // Not awaited, for the same reason: the answer must take no longer when there is mail to send.
  mailCodeIfRegistered(context, email).catch((err: unknown) =>
    context.logger.error({ err }, 'A password reset code was not sent'),
  );
}

export async function confirmReset(
  context: Context,
  { email, code, password }: ResetBody,
  address: string,
): Promise<void> {
  const limit = limitOn(context, 'wrongCodes', email);
  const reset = await judgeGuess(context, { address, limit }, async () => {
    const [pending] = await context.db
      .select(getTableColumns(passwordResets))
      .from(passwordResets)
      .innerJoin(employees, eq(employees.id, passwordResets.personId))
      .where(eq(employees.accountEmail, email));
    return tryCode(context, passwordResets, pending, code);
  });
  if (!reset) throw wrongCode();

  const passwordHash = await hashSecret(password);
  await context.db.transaction(async (tx) => {
    await lockEmployee(tx, reset.personId);
    await redeemCode(tx, passwordResets, reset);
    await tx.update(employees).set({ passwordHash }).where(eq(employees.id, reset.personId));
    await endSessions(tx, reset.personId);
  });
  // They may have used up their tries before they gave in.
  await passwordLimit(context, email, address).clear();
}
