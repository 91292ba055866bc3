import type { Withdrawal } from '@earlybell/domain/contract/live';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyIdIn } from '../db/argument';
import { prepared } from '../db/database';
import { jobs } from '../db/schema';
import type { Change, JobsChange } from './announce';
import { closeEnded, connectionsOf, type Audience } from './audience';
import { relayOffers } from './relay-offers';

const changedPostings = prepared((db) =>
  db
    .select({
      postingId: jobs.postingId,
      status: sql<Withdrawal['status']>`case when bool_and(${jobs.status} = 'cancelled')
        then 'cancelled' else 'filled' end`,
      holderIds: sql<string[]>`array_remove(array_agg(distinct ${jobs.acceptedBy}), null)`,
    })
    .from(jobs)
    .where(isAnyIdIn(jobs.id, 'jobIds'))
    .groupBy(jobs.postingId)
    .prepare('changed_postings'),
);

async function relayJobs(context: Context, audience: Audience, change: JobsChange): Promise<void> {
  audience.to('dispatcher').emit('board');
  if (!audience.sockets.adapter.rooms.has('substitute')) return;

  const changed = await changedPostings(context.db).execute({ jobIds: change.jobIds });
  const holders = new Set(changed.flatMap(({ holderIds }) => holderIds));
  if (change.formerHolderId) holders.add(change.formerHolderId);
  if (change.kind === 'jobs') await relayOffers(context, audience, changed, [...holders]);
  for (const holder of holders) audience.to(holder).emit('assignments');
}

/** Tells those of this process's connections that a change concerns. */
export async function relayChange(
  context: Context,
  audience: Audience,
  change: Change,
): Promise<void> {
  if (change.kind === 'messages') {
    audience.to('dispatcher').emit('messages');
  } else if (change.kind === 'sessions_ended') {
    const theirs = connectionsOf(audience).filter(({ data }) => data.id === change.personId);
    await closeEnded(context, theirs);
  } else {
    await relayJobs(context, audience, change);
  }
}
