import { daysToAccept } from '@earlybell/domain/accept';
import type { OfferDetail } from '@earlybell/domain/contract/offers';
import { notActive } from '../accounts/roster-check';
import type { Context } from '../context';
import { bookDays } from '../jobs/book-days';
import { lockEmployee } from '../roster/employee-rows';
import { lockedPostingDays, toOffer } from './find-offer';

export const acceptJob = (
  { db, clock }: Context,
  personId: string,
  jobId: string,
): Promise<OfferDetail> =>
  db.transaction(async (tx) => {
    const { rosterStatus } = await lockEmployee(tx, personId);
    // A deactivation may have held the lock since the session was checked.
    if (rosterStatus !== 'active') throw notActive();

    const posting = await lockedPostingDays(tx).execute({ personId, jobId });
    const unavailableDates = posting.filter((day) => day.unavailable).map((day) => day.date);
    const now = clock.now();
    const days = daysToAccept(posting, { personId, now, unavailableDates });
    if (days.length > 0) await bookDays(tx, days, { personId, actorId: personId, now });
    const booked = posting.map((day) =>
      days.includes(day) ? { ...day, status: 'filled' as const, holderId: personId } : day,
    );
    return toOffer(booked, personId, now);
  });
