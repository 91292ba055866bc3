// A change is announced inside its transaction, so every process hears of it only if it commits.
import { inBatches } from '@earlybell/domain/batches';
import { sql } from 'drizzle-orm';
import { prepared, type Queryable } from '../db/database';

export const CHANGES_CHANNEL = 'earlybell_changes';

// A notification holds 8,000 bytes.
const IDS_PER_NOTIFICATION = 150;

export interface JobsChange {
  /** `hours` concerns only the job's substitute and dispatch; `jobs` may alter anyone's list. */
  kind: 'jobs' | 'hours';
  jobIds: string[];
  /** Someone who held these jobs until this change, and is no longer named on them. */
  formerHolderId?: string;
}

export type Change =
  JobsChange | { kind: 'sessions_ended'; personId: string } | { kind: 'messages' };

const notification = prepared((db) =>
  db
    .select({})
    .from(sql`pg_notify(${CHANGES_CHANNEL}, ${sql.placeholder('payload')})`)
    .prepare('notify'),
);

async function notify(db: Queryable, change: Change): Promise<void> {
  await notification(db).execute({ payload: JSON.stringify(change) });
}

export async function announce(db: Queryable, change: JobsChange): Promise<void> {
  for (const jobIds of inBatches(change.jobIds, IDS_PER_NOTIFICATION)) {
    await notify(db, { ...change, jobIds });
  }
}

/** Says that one or more of a person's sessions are gone. */
export const announceSessionsEnded = (db: Queryable, personId: string): Promise<void> =>
  notify(db, { kind: 'sessions_ended', personId });

/** Says that alerts or notices have gone out, or failed to. */
export const announceMessages = (db: Queryable): Promise<void> => notify(db, { kind: 'messages' });
