import { lte } from 'drizzle-orm';
import { systemClock, type Context } from '../context';
import { guessCounts, passwordResets, registrations, sessions } from '../db/schema';
import { idleCutoff } from './sessions';

export async function clearExpiredAccess({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.delete(registrations).where(lte(registrations.expiresAt, now));
  await db.delete(passwordResets).where(lte(passwordResets.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff(now)));
  // The limiter dates its rows by the system's clock, and takes no other.
  await db.delete(guessCounts).where(lte(guessCounts.expire, Date.parse(systemClock.now())));
}
