// Which days of a posting an action on "the rest" or on "all days" takes in.
import type { Job, JobStatus } from './contract/shapes';
import type { Instant } from './instant';

type PostingDay = Pick<Job, 'id' | 'date' | 'status' | 'endsAt'> & { holderId: string | null };

export const cancellableStatuses: JobStatus[] = ['open', 'filled'];

export const cancellableFrom = <Day extends PostingDay>(
  from: Pick<PostingDay, 'date'>,
  days: Day[],
): Day[] => days.filter((day) => day.date >= from.date && cancellableStatuses.includes(day.status));

/** Only the same person's days: another may have been assigned some of the later ones. */
export const releasableFrom = <Day extends PostingDay>(
  from: Pick<PostingDay, 'date' | 'holderId'>,
  days: Day[],
): Day[] => cancellableFrom(from, days).filter((day) => day.holderId === from.holderId);

export const assignableWith = <Day extends PostingDay>(
  chosen: Pick<PostingDay, 'id'>,
  days: Day[],
  now: Instant,
): Day[] =>
  days.filter((day) => day.id === chosen.id || (day.status === 'open' && day.endsAt > now));
