import type { CalendarDate } from './calendar-date';
import type { Job } from './contract/shapes';
import { formatDate } from './format';
import { overlaps, type Instant, type Span } from './instant';
import { notFound, ruleRefusal, type Refusal } from './refusal';

/** What a job is to one substitute. A posting takes the first of these that any of its days has. */
export const standings = ['open', 'yours', 'filled', 'cancelled', 'ended'] as const;
export type Standing = (typeof standings)[number];

export const closedMessages = {
  filled: 'Already filled',
  cancelled: 'This job was cancelled',
  ended: 'This job has ended',
} satisfies Partial<Record<Standing, string>>;

interface PostingDay extends Pick<Job, 'date' | 'endsAt' | 'status'> {
  holderId: string | null;
}

interface Viewpoint {
  personId: string;
  now: Instant;
}

function standingOfDay(day: PostingDay, { personId, now }: Viewpoint): Standing {
  if (day.status === 'cancelled') return 'cancelled';
  if (day.status === 'open') return day.endsAt > now ? 'open' : 'ended';
  return day.holderId === personId ? 'yours' : 'filled';
}

/** A posting's standing, and the days that have it. Past days count only once all are past. */
export function standingOf<Day extends PostingDay>(
  posting: readonly Day[],
  viewpoint: Viewpoint,
): { standing: Standing; days: [Day, ...Day[]] } {
  const ahead = posting.filter((day) => day.endsAt > viewpoint.now);
  const counted = ahead.length > 0 ? ahead : posting;
  for (const standing of standings) {
    const [first, ...rest] = counted.filter((day) => standingOfDay(day, viewpoint) === standing);
    if (first) return { standing, days: [first, ...rest] };
  }
  throw notFound('job');
}

/**
 * The days that an accept books: every open one, or none when the job is already theirs.
 * Throws each refusal but the overlap, which holds for dispatch's bookings too.
 */
export function daysToAccept<Day extends PostingDay>(
  posting: readonly Day[],
  { unavailableDates, ...viewpoint }: Viewpoint & { unavailableDates: readonly CalendarDate[] },
): Day[] {
  const { standing, days } = standingOf(posting, viewpoint);
  if (standing === 'yours') return [];
  if (standing !== 'open') throw ruleRefusal(standing, closedMessages[standing]);
  const date = days.find((day) => unavailableDates.includes(day.date))?.date;
  if (date) throw unavailableRefusal(date);
  return days;
}

/** The first of the days that runs into one of the substitute's assignments. */
export const firstOverlap = <Day extends Span>(
  days: readonly Day[],
  assignments: readonly Span[],
): Day | undefined => days.find((day) => assignments.some((held) => overlaps(day, held)));

export const overlapRefusal = (date: CalendarDate, whose: 'your' | 'their'): Refusal =>
  ruleRefusal(`overlap:${date}`, `Overlaps ${whose} assignment on ${formatDate(date, 'long')}`);

export const unavailableRefusal = (date: CalendarDate): Refusal =>
  ruleRefusal(`unavailable:${date}`, `You are marked unavailable on ${formatDate(date, 'long')}`);
