// The words of every alert and notice. The files beside this one lay them out for each channel.
import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Job, NoticeKind } from '@earlybell/domain/contract/shapes';
import { formatDate, formatMiles, formatTimeRange } from '@earlybell/domain/format';
import { foreignZoneName } from '@earlybell/domain/school-time';

/** What one person is told about a job. */
export interface News extends Job {
  kind: 'job_alert' | NoticeKind;
  /** Every day that this is about, in order. */
  dates: CalendarDate[];
  distanceMiles: number | null;
  homeTimeZone: string | null;
  unsubscribeToken: string | null;
}

interface Phrases {
  headline: string;
  opening: string;
  action: string;
}

const phrases: Record<News['kind'], Phrases> = {
  job_alert: {
    headline: 'New job',
    opening: 'This job matches your preferences. It goes to whoever accepts it first.',
    action: 'View and accept',
  },
  assigned: {
    headline: 'Assigned',
    opening: 'Dispatch has assigned you to this job.',
    action: 'View assignment',
  },
  retimed: {
    headline: 'New times',
    opening: 'Dispatch has changed the times of your assignment. These are the new ones.',
    action: 'View assignment',
  },
  cancelled: {
    headline: 'Cancelled',
    opening: 'Dispatch has cancelled this assignment. Please do not go to the school for it.',
    action: 'View details',
  },
  released: {
    headline: 'Released',
    opening: 'Dispatch has released you from this assignment. You are no longer expected.',
    action: 'View details',
  },
};

interface Words extends Phrases {
  title: string;
  date: string;
  times: string;
  /** Only for someone who is choosing whether to go. */
  distance: string | null;
  path: string;
}

function dateWords({ date, dates }: News): string {
  const last = dates.at(-1) ?? date;
  if (last === date) return formatDate(date);
  return `${dates.length} days, ${formatDate(date, 'monthDay')} – ${formatDate(last, 'monthDay')}`;
}

function timeWords(news: News): string {
  const { startsAt, school, homeTimeZone } = news;
  const zone = homeTimeZone && foreignZoneName(startsAt, school.timeZone, homeTimeZone);
  return zone ? `${formatTimeRange(news)} ${zone}` : formatTimeRange(news);
}

export function wordsFor(news: News): Words {
  const onOffer = news.kind === 'job_alert';
  return {
    ...phrases[news.kind],
    title: oneLine(`${phrases[news.kind].headline}: ${news.subject} at ${news.school.name}`),
    date: dateWords(news),
    times: timeWords(news),
    distance: onOffer && news.distanceMiles !== null ? formatMiles(news.distanceMiles) : null,
    path: `${onOffer ? '/jobs' : '/assignments'}/${news.id}`,
  };
}

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();
