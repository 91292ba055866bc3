import type { Withdrawal } from '@earlybell/domain/contract/live';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { and, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { argument, isAnyIdIn } from '../db/argument';
import { prepared } from '../db/database';
import { employees, jobs, preferences, schools } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import { activeSubstitute, leadsItsPosting, matches } from '../jobs/matching';
import { personalColumns, postingColumns } from '../offers/offer-rows';
import type { Change, JobsChange } from './announce';
import { closeEnded, connectionsOf, type Audience } from './audience';

type Match = Pick<Offer, 'distanceMiles' | 'overlapDate'> & { personId: string };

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

/** Those of the postings that are open, each with those of the people whom it matches. */
const openPostings = prepared((db) => {
  const now = argument('now', 'timestamptz');
  const { distanceMiles, overlapDate } = personalColumns(now);
  return db
    .select({
      ...postingColumns(now),
      matched: sql<Match[]>`(
        select coalesce(json_agg(json_build_object('personId', ${employees.id},
          'distanceMiles', ${distanceMiles}, 'overlapDate', ${overlapDate})), '[]')
        from ${preferences} join ${employees} on ${activeSubstitute}
        where ${isAnyIdIn(preferences.personId, 'personIds')} and ${matches(now)})`,
    })
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .where(and(isAnyIdIn(jobs.postingId, 'postingIds'), leadsItsPosting(now)))
    .prepare('open_postings');
});

async function relayOffers(
  { db, clock }: Context,
  audience: Audience,
  changed: Withdrawal[],
  holderIds: string[],
): Promise<void> {
  const open = await openPostings(db).execute({
    now: clock.now(),
    postingIds: changed.map(({ postingId }) => postingId),
    personIds: connectionsOf(audience).map(({ data }) => data.id),
  });
  for (const { matched, ...posting } of open) {
    for (const { personId, ...personal } of matched) {
      audience.to(personId).emit('offer', { ...posting, ...personal });
    }
  }
  // A link can open a job that its reader does not match, so these go to everyone but those who
  // hold them. To a holder, "Already filled" would say that they had lost.
  const gone = changed
    .filter(({ postingId }) => !open.some((posting) => posting.postingId === postingId))
    .map(({ postingId, status }) => ({ postingId, status }));
  if (gone.length > 0) audience.to('substitute').except(holderIds).emit('withdrawn', gone);
}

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
