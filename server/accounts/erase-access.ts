import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { passwordResets, preferences, registrations } from '../db/schema';
import { endSessions } from './sessions';

/**
 * For an account that may be changing hands: its last holder keeps no way in, and the next one
 * cannot see where they live.
 */
export async function eraseAccess(tx: Transaction, personId: string): Promise<void> {
  await tx
    .update(preferences)
    .set({ homeLat: null, homeLng: null, homeLabel: null, homeTimeZone: null })
    .where(eq(preferences.personId, personId));
  await tx.delete(registrations).where(eq(registrations.personId, personId));
  await tx.delete(passwordResets).where(eq(passwordResets.personId, personId));
  await endSessions(tx, personId);
}
