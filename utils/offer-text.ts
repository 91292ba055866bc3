import { daysBetween, type CalendarDate } from '@earlybell/domain/calendar-date';
import type { Filter, MissingJobs } from '@earlybell/domain/contract/offers';
import type { Preferences } from '@earlybell/domain/contract/preferences';
import type { Offer } from '@earlybell/domain/contract/shapes';
import { formatClass, formatCount, formatDate, type DateStyle } from '@earlybell/domain/format';
import type { Instant } from '@earlybell/domain/instant';
import { formatDates } from './format-dates';
import { formatJobDay, formatJobTimes } from './job-text';

const NAMED_AT_MOST = 3;

const lastDateOf = ({ date, days }: Offer): CalendarDate => days.at(-1)?.date ?? date;

const formatFirstToLast = (offer: Offer, style: DateStyle): string =>
  `${formatDate(offer.date, style)} – ${formatDate(lastDateOf(offer), style)}`;

/** For a row whose tile has the first date: "Today", "Mon – Wed", "Mon, Thu" or "Mar 15 – Apr 2". */
export function formatOfferDays(offer: Offer, now: Instant): string {
  const length = daysBetween(offer.date, lastDateOf(offer)) + 1;
  if (length === 1) return formatJobDay(offer, now, 'weekday');
  if (length > 7) return formatFirstToLast(offer, 'monthDay');
  if (length === offer.days.length) return formatFirstToLast(offer, 'weekday');
  return offer.days.map(({ date }) => formatDate(date, 'weekday')).join(', ');
}

export const formatOfferDates = (offer: Offer): string =>
  formatDates(offer.days.length > 1 ? offer.days.map((day) => day.date) : [offer.date], 'long');

/** Dispatch can change the times of one day of several. */
export const formatOfferTimes = (offer: Offer): string =>
  offer.days.every((day) => day.startTime === offer.startTime && day.endTime === offer.endTime)
    ? formatJobTimes(offer)
    : 'Times vary by day';

export const summariseOffer = (offer: Offer): { label: string; value: string }[] => [
  { label: 'School', value: offer.school.name },
  { label: 'Class', value: formatClass(offer) },
  { label: offer.days.length > 1 ? 'Dates' : 'Date', value: formatOfferDates(offer) },
  { label: 'Time', value: formatOfferTimes(offer) },
];

export function formatSomeDates(dates: readonly CalendarDate[]): string {
  const named = dates.slice(0, NAMED_AT_MOST).map((date) => formatDate(date, 'monthDay'));
  const others = dates.length - named.length;
  return named.join(', ') + (others > 0 ? ` and ${others} more` : '');
}

export function formatFilters({
  subjects,
  maxDistanceMiles,
}: Pick<Preferences, 'subjects' | 'maxDistanceMiles'>): string {
  const taught =
    subjects.length > 2 ? formatCount(subjects.length, 'subject') : subjects.join(', ');
  return `${taught || 'All subjects'} · ${maxDistanceMiles} mi`;
}

/** One line for each filter that hides something. */
export function describeHidden(
  { hiddenBy, widerMiles }: MissingJobs,
  whose: 'your' | 'their',
): { filter: Filter; line: string }[] {
  const phrases: [Filter, string][] = [
    ['distance', `more within ${widerMiles} mi`],
    ['subject', 'in other subjects'],
    ['availability', `on ${whose} unavailable dates`],
    ['school', `at ${whose} hidden schools`],
  ];
  return phrases
    .filter(([filter]) => hiddenBy[filter] > 0)
    .map(([filter, phrase]) => ({ filter, line: formatCount(hiddenBy[filter], phrase, phrase) }));
}
