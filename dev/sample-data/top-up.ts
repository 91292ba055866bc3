import type { Instant } from '@earlybell/domain/instant';
import { Refusal } from '@earlybell/domain/refusal';
import { dateAt } from '@earlybell/domain/school-time';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../server/context';
import type { Database } from '../../server/db/database';
import { messages } from '../../server/db/schema';
import { foundAgency } from './found-agency';
import { TOWN } from './schools';
import { ensureShiftNow } from './shift-now';
import type { Step } from './steps';
import { timeline } from './timeline';

async function readLastTopUp(db: Database): Promise<Instant | null> {
  await db.execute(sql`create table if not exists sample_top_ups (at text not null)`);
  const { rows } = await db.execute<{ at: Instant | null }>(
    sql`select max(at) as at from sample_top_ups`,
  );
  return rows[0]?.at ?? null;
}

/** A past step's messages would have gone out at the time. Sent now, they would bury the inbox. */
async function countAsSent(db: Database, queuedAt: Instant): Promise<void> {
  await db
    .update(messages)
    .set({ status: 'sent' })
    .where(and(eq(messages.status, 'pending'), eq(messages.at, queuedAt)));
}

/**
 * Plays the sample agency's life, from the last start until now, through the server's own actions.
 * Where the developer has got there first the server refuses a step, and the refusals are returned.
 */
export async function topUpSampleData(context: Context): Promise<Refusal[]> {
  const { db, clock } = context;
  const now = clock.now();
  const last = await readLastTopUp(db);
  const refusals: Refusal[] = [];
  const play = ({ at, run }: Step): Promise<unknown> =>
    run({ ...context, clock: { now: () => at } }).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
    });

  if (!last) await foundAgency(context);
  const today = dateAt(now, TOWN.timeZone);
  for (const step of timeline(today, [today, dateAt(last ?? now, TOWN.timeZone)])) {
    if ((last && step.at <= last) || step.at > now) continue;
    await play(step);
    await countAsSent(db, step.at);
  }
  await play({ at: now, run: ensureShiftNow });
  await db.execute(sql`insert into sample_top_ups values (${now})`);
  return refusals;
}
