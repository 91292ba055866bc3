import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { pushTokens, sessions } from '../db/schema';

/** Makes this the session's one token, taking it from whoever used the phone before. */
export async function savePushToken(
  { db }: Context,
  { sessionHash }: Caller,
  token: string,
): Promise<void> {
  // A sign-out can end the session at any moment, and then there is nothing to save.
  const whileSignedIn = db
    .select({ token: sql`${token}`.as('token'), sessionHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.tokenHash, sessionHash))
    .for('key share');
  await db
    .insert(pushTokens)
    .select(whileSignedIn)
    .onConflictDoUpdate({ target: pushTokens.token, set: { sessionHash } });
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.sessionHash, sessionHash), ne(pushTokens.token, token)));
}

export async function dropPushToken({ db }: Context, { sessionHash }: Caller): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.sessionHash, sessionHash));
}
