import { inBatches } from '@earlybell/domain/batches';
import type { Withdrawal } from '@earlybell/domain/contract/live';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { and } from 'drizzle-orm';
import type { Context } from '../context';
import { argument, isAnyIdIn } from '../db/argument';
import { prepared } from '../db/database';
import { employees, jobs, preferences, schools } from '../db/schema';
import { atItsSchool } from '../jobs/job-rows';
import { activeSubstitute, leadsItsPosting, matches } from '../jobs/matching';
import { personalColumns, postingColumns } from '../offers/offer-rows';
import { connectionsOf, type Audience } from './audience';

// The first batch is on its way to its phones while the database matches the others.
const PEOPLE_PER_QUERY = 500;

type Posting = Omit<Offer, 'distanceMiles' | 'overlapDate'>;

const now = argument('now', 'timestamptz');

const openPostings = prepared((db) =>
  db
    .select(postingColumns(now))
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .where(and(isAnyIdIn(jobs.postingId, 'postingIds'), leadsItsPosting(now)))
    .prepare('open_postings'),
);

const matchesAmong = prepared((db) =>
  db
    .select({ jobId: jobs.id, personId: employees.id, ...personalColumns(now) })
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .innerJoin(preferences, and(isAnyIdIn(preferences.personId, 'personIds'), matches(now)))
    .innerJoin(employees, activeSubstitute)
    .where(isAnyIdIn(jobs.id, 'jobIds'))
    .prepare('matches_among'),
);

async function offerToMatches(
  { db, clock }: Context,
  audience: Audience,
  postings: Posting[],
): Promise<void> {
  const postingOf = new Map(postings.map((posting) => [posting.id, posting]));
  const given = { now: clock.now(), jobIds: [...postingOf.keys()] };

  async function offerAmong(personIds: string[]): Promise<void> {
    const found = await matchesAmong(db).execute({ ...given, personIds });
    for (const { jobId, personId, distanceMiles, overlapDate } of found) {
      const posting = postingOf.get(jobId);
      if (posting) audience.to(personId).emit('offer', { distanceMiles, overlapDate, ...posting });
    }
  }

  const connected = new Set(connectionsOf(audience).map(({ data }) => data.id));
  await Promise.all(inBatches([...connected], PEOPLE_PER_QUERY).map(offerAmong));
}

/** Offers those of the postings that are open to whom they match, and withdraws the others. */
export async function relayOffers(
  context: Context,
  audience: Audience,
  changed: Withdrawal[],
  holderIds: string[],
): Promise<void> {
  const open = await openPostings(context.db).execute({
    now: context.clock.now(),
    postingIds: changed.map(({ postingId }) => postingId),
  });
  if (open.length > 0) await offerToMatches(context, audience, open);

  // A link can open a job that its reader does not match, so these go to everyone but those who
  // hold them. To a holder, "Already filled" would say that they had lost.
  const gone = changed
    .filter(({ postingId }) => !open.some((posting) => posting.postingId === postingId))
    .map(({ postingId, status }) => ({ postingId, status }));
  if (gone.length > 0) audience.to('substitute').except(holderIds).emit('withdrawn', gone);
}
