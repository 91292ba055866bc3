// A message is claimed before it is sent and settled afterwards. Only a notice is ever tried again.
import type { Channel } from '@earlybell/domain/contract/shapes';
import { addMinutes } from '@earlybell/domain/instant';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { isAmong, isAnyOf } from '../db/conditions';
import { prepared } from '../db/database';
import { messages } from '../db/schema';
import { announceMessages } from '../live/announce';
import { isClaimed, isNotice, isPending } from './message-facts';
import { dropStaleAlerts } from './queue-alerts';

// A crash costs the messages that are claimed, so few are at a time.
const CLAIM_SIZE = 16;
const STUCK_AFTER_MINUTES = 2;
const NOTICE_ATTEMPTS = 5;

/** Messages that wait their turn together. */
export interface Line {
  channel: Channel;
  priority: number;
}

export interface Claim {
  id: number;
  jobId: string;
}

const claimStatement = prepared((db) => {
  const now = sql.placeholder('now');
  const next = db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        isPending,
        eq(messages.channel, sql.placeholder('channel')),
        eq(messages.priority, sql.placeholder('priority')),
        lte(messages.notBefore, now),
      ),
    )
    .orderBy(messages.jobStartsAt, messages.distanceMiles)
    .limit(CLAIM_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(messages)
    .set({ status: 'claimed', at: sql`${now}`, attempts: sql`${messages.attempts} + 1` })
    .where(isAmong(messages.id, next))
    .returning({ id: messages.id, jobId: messages.jobId })
    .prepare('claim_messages');
});

/** The line's next few: the job that starts soonest, then the person who lives nearest. */
export const claimNext = ({ db, clock }: Context, line: Line): Promise<Claim[]> =>
  claimStatement(db).execute({ ...line, now: clock.now() });

export async function markSent({ db, clock }: Context, ids: number[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .update(messages)
    .set({ status: 'sent', at: clock.now() })
    .where(isAnyOf(messages.id, ids));
}

/** A notice comes due again after 15 seconds, then 1, 4 and 16 minutes. */
async function failClaims({ db, clock }: Context, which: SQL): Promise<number> {
  const now = clock.now();
  const { rowCount } = await db
    .update(messages)
    .set({
      status: sql`(case when ${isNotice} and ${messages.attempts} < ${NOTICE_ATTEMPTS}
        then 'pending' else 'failed' end)::message_status`,
      notBefore: sql`${now}::timestamptz + interval '15 seconds' * 4 ^ (${messages.attempts} - 1)`,
      at: now,
    })
    .where(and(isClaimed, which));
  return rowCount ?? 0;
}

export async function markFailed(context: Context, ids: number[]): Promise<void> {
  if (ids.length > 0) await failClaims(context, isAnyOf(messages.id, ids));
}

/** Settles what a process claimed and then left, as in a crash. */
export async function failStuckClaims(context: Context): Promise<void> {
  const claimedBy = addMinutes(context.clock.now(), -STUCK_AFTER_MINUTES);
  const count = await failClaims(context, lte(messages.at, claimedBy));
  if (count === 0) return;
  context.logger.warn({ count }, 'Messages were claimed and never settled');
  await announceMessages(context.db);
}

/** Drops claims that no longer apply. If their job is gone, so are the rest of its alerts. */
export async function dropClaims({ db, clock }: Context, claims: Claim[]): Promise<void> {
  if (claims.length === 0) return;
  const ids = claims.map(({ id }) => id);
  await db.delete(messages).where(isAnyOf(messages.id, ids));
  const postings = claims.map(({ jobId }) => ({ postingId: jobId }));
  await dropStaleAlerts(db, postings, clock.now());
}
