import { standingOf } from '@earlybell/domain/accept';
import type { OfferDetail } from '@earlybell/domain/contract/offers';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { jobs, preferences, schools } from '../db/schema';
import { atItsSchool, jobColumns } from '../jobs/job-rows';
import { milesFromHome, unavailableOn } from '../jobs/matching';
import { inPostingOf, overlapsAssignment } from './offer-rows';

const postingDays = prepared((db) =>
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
    .where(inPostingOf(sql.placeholder('jobId')))
    .orderBy(jobs.date)
    .prepare('posting_days'),
);

/** The posting that `jobId` is a day of, whether or not it passes the person's filters. */
export async function findOffer(
  { db, clock }: Context,
  personId: string,
  jobId: string,
): Promise<OfferDetail> {
  const posting = await postingDays(db).execute({ personId, jobId });
  const { standing, days } = standingOf(posting, { personId, now: clock.now() });
  const [{ holderId, overlaps, unavailable, ...job }] = days;
  const openDays = standing === 'open' ? days : [];
  return {
    ...job,
    // A reason such as "Kim called in sick" would tell who had the job.
    cancelReason: holderId === personId ? job.cancelReason : null,
    standing,
    days: days.map(({ id, date, startTime, endTime }) => ({ id, date, startTime, endTime })),
    overlapDate: openDays.find((day) => day.overlaps)?.date ?? null,
    unavailableDates: openDays.filter((day) => day.unavailable).map((day) => day.date),
  };
}
