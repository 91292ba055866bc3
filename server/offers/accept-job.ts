import { daysToAccept } from '@earlybell/domain/accept';
import type { OfferDetail } from '@earlybell/domain/contract/offers';
import { notActive } from '../accounts/roster-check';
import { unavailableAmong } from '../availability/free-dates';
import type { Context } from '../context';
import { bookDays } from '../jobs/book-days';
import { lockJobs } from '../jobs/job-rows';
import { lockEmployee } from '../roster/employee-rows';
import { findOffer } from './find-offer';
import { inPostingOf } from './offer-rows';

export async function acceptJob(
  context: Context,
  personId: string,
  jobId: string,
): Promise<OfferDetail> {
  await context.db.transaction(async (tx) => {
    const { rosterStatus } = await lockEmployee(tx, personId);
    // A deactivation may have held the lock since the session was checked.
    if (rosterStatus !== 'active') throw notActive();

    const posting = await lockJobs(tx, inPostingOf(jobId));
    const dates = posting.map((day) => day.date);
    const unavailableDates = await unavailableAmong(tx, personId, dates);
    const now = context.clock.now();
    const days = daysToAccept(posting, { personId, now, unavailableDates });
    if (days.length > 0) await bookDays(tx, days, { personId, actorId: personId, now });
  });
  return findOffer(context, personId, jobId);
}
