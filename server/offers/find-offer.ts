import { standingOf } from '@earlybell/domain/accept';
import type { OfferDetail } from '@earlybell/domain/contract/offers';
import type { Instant } from '@earlybell/domain/instant';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Queryable } from '../db/database';
import { jobs, preferences, schools } from '../db/schema';
import { atItsSchool, jobColumns } from '../jobs/job-rows';
import { day, milesFromHome, unavailableOn } from '../jobs/matching';
import { overlapsAssignment } from './offer-rows';

const itsPostingId = sql`(select ${day.postingId} from ${jobs} ${day}
  where ${day.id} = ${sql.placeholder('jobId')})`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives it
const selectDays = (db: Queryable) =>
  db
    .select({
      ...jobColumns,
      openedAt: jobs.openedAt,
      distanceMiles: milesFromHome,
      holderId: jobs.acceptedBy,
      overlaps: overlapsAssignment(jobs),
      unavailable: unavailableOn(jobs.date),
    })
    .from(jobs)
    .innerJoin(schools, atItsSchool)
    .innerJoin(preferences, eq(preferences.personId, sql.placeholder('personId')))
    .where(eq(jobs.postingId, itsPostingId))
    .orderBy(jobs.date, jobs.id);

const postingDays = prepared((db) => selectDays(db).prepare('posting_days'));

/** Takes the locks that `lockJobs` takes, in the same round trip as the read. */
export const lockedPostingDays = prepared((db) =>
  selectDays(db).for('no key update', { of: jobs }).prepare('lock_posting_days'),
);

type Posting = Awaited<ReturnType<typeof selectDays>>;

export function toOffer(posting: Posting, personId: string, now: Instant): OfferDetail {
  const { standing, days } = standingOf(posting, { personId, now });
  const [{ holderId, overlaps, unavailable, ...job }] = days;
  const openDays = standing === 'open' ? days : [];
  return {
    ...job,
    // A reason such as "Kim called in sick" would tell who had the job.
    cancelReason: holderId === personId ? job.cancelReason : null,
    standing,
    days: days.map(({ id, date, startTime, endTime }) => ({ id, date, startTime, endTime })),
    overlapDate: openDays.find((each) => each.overlaps)?.date ?? null,
    unavailableDates: openDays.filter((each) => each.unavailable).map(({ date }) => date),
  };
}

/** The posting that `jobId` is a day of, whether or not it passes the person's filters. */
export const findOffer = async (
  { db, clock }: Context,
  personId: string,
  jobId: string,
): Promise<OfferDetail> =>
  toOffer(await postingDays(db).execute({ personId, jobId }), personId, clock.now());
