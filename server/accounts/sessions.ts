import { hash, randomBytes } from 'node:crypto';
import type { Role } from '@earlybell/domain/contract/shapes';
import {
  addMinutes,
  MINUTES_PER_DAY,
  minutesBetween,
  type Instant,
} from '@earlybell/domain/instant';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Queryable } from '../db/database';
import { employees, sessions } from '../db/schema';
import { announceSessionsEnded } from '../live/announce';

/** Who made a request. */
export interface Caller {
  id: string;
  role: Role;
  sessionHash: string;
}

const IDLE_LIFE_MINUTES = 30 * MINUTES_PER_DAY;
// Noting every use would turn each read into a write.
const RENEW_AFTER_MINUTES = 10;

const hashToken = (token: string): string => hash('sha256', token);

/** A session last used at or before this has ended. */
export const idleCutoff = (now: Instant): Instant => addMinutes(now, -IDLE_LIFE_MINUTES);

export async function startSession(db: Queryable, personId: string, now: Instant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashToken(token), personId, lastUsedAt: now });
  return token;
}

const liveSession = prepared((db) =>
  db
    .select({ id: employees.id, role: employees.role, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(employees, eq(employees.id, sessions.personId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('sessionHash')),
        gt(sessions.lastUsedAt, sql.placeholder('usedSince')),
        eq(employees.rosterStatus, 'active'),
      ),
    )
    .prepare('live_session'),
);

export async function findCaller({ db, clock }: Context, token: string): Promise<Caller | null> {
  const now = clock.now();
  const sessionHash = hashToken(token);
  const [session] = await liveSession(db).execute({ sessionHash, usedSince: idleCutoff(now) });
  if (!session) return null;
  if (minutesBetween(session.lastUsedAt, now) > RENEW_AFTER_MINUTES) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, sessionHash));
  }
  return { id: session.id, role: session.role, sessionHash };
}

export const signOut = ({ db }: Context, caller: Caller): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.tokenHash, caller.sessionHash));
    await announceSessionsEnded(tx, caller.id);
  });

/** Ends all of a person's sessions, with their push tokens and live connections. */
export async function endSessions(db: Queryable, personId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.personId, personId));
  await announceSessionsEnded(db, personId);
}
