import type { Withdrawal } from '@earlybell/domain/contract/live';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { and, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf } from '../db/conditions';
import { employees, jobs, preferences, schools } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import { activeSubstitute, leadsItsPosting, matches } from '../jobs/matching';
import { personalColumns, postingColumns } from '../offers/offer-rows';
import type { Change, JobsChange } from './announce';
import { closeEnded, connectionsOf, type Audience } from './audience';

type PersonalPart = Pick<Offer, 'distanceMiles' | 'overlapDate'>;

interface OpenPosting extends Omit<Offer, keyof PersonalPart> {
  matched: (PersonalPart & { personId: string })[];
}

interface ChangedPosting extends Withdrawal {
  holderIds: string[];
}

const findChanged = ({ db }: Context, jobIds: string[]): Promise<ChangedPosting[]> =>
  db
    .select({
      postingId: jobs.postingId,
      status: sql<Withdrawal['status']>`case when bool_and(${jobs.status} = 'cancelled')
        then 'cancelled' else 'filled' end`,
      holderIds: sql<string[]>`array_remove(array_agg(distinct ${jobs.acceptedBy}), null)`,
    })
    .from(jobs)
    .where(isAnyOf(jobs.id, jobIds))
    .groupBy(jobs.postingId);

/** Those of the postings that are open, each with those of the people whom it matches. */
function findOpen(
  { db, clock }: Context,
  postingIds: string[],
  personIds: string[],
): Promise<OpenPosting[]> {
  const now = clock.now();
  const { distanceMiles, overlapDate } = personalColumns(now);
  return db
    .select({
      ...postingColumns(now),
      matched: sql<OpenPosting['matched']>`(
        select coalesce(json_agg(json_build_object('personId', ${employees.id},
          'distanceMiles', ${distanceMiles}, 'overlapDate', ${overlapDate})), '[]')
        from ${preferences} join ${employees} on ${activeSubstitute}
        where ${isAnyOf(preferences.personId, personIds)} and ${matches(now)})`,
    })
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .where(and(isAnyOf(jobs.postingId, postingIds), leadsItsPosting(now)));
}

async function relayOffers(
  context: Context,
  audience: Audience,
  changed: ChangedPosting[],
  holderIds: string[],
): Promise<void> {
  const open = await findOpen(
    context,
    changed.map(({ postingId }) => postingId),
    connectionsOf(audience).map(({ data }) => data.id),
  );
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

  const changed = await findChanged(context, change.jobIds);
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
