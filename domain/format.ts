// How screens and messages write a date, a time or an amount.
import moment from 'moment-timezone';
import { daysBetween, type CalendarDate } from './calendar-date';
import type { Instant } from './instant';
import { wallTimeAt, type Schedule, type WallTime } from './school-time';

const dateStyles = {
  long: 'dddd, MMMM D',
  short: 'ddd, MMM D',
  monthDay: 'MMM D',
  withYear: 'MMM D, YYYY',
  weekday: 'ddd',
  month: 'MMM',
  day: 'D',
} as const;

export type DateStyle = keyof typeof dateStyles;

export const formatDate = (date: CalendarDate, style: DateStyle = 'short'): string =>
  moment.utc(date).format(dateStyles[style]);

/** "Yesterday", "Today" or "Tomorrow" where one fits. */
export const formatNearDate = (
  date: CalendarDate,
  today: CalendarDate,
  style?: DateStyle,
): string =>
  ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, date) + 1] ?? formatDate(date, style);

export const formatTime = (time: WallTime): string => moment.utc(time, 'HH:mm').format('h:mm A');

export const formatTimeAt = (instant: Instant, timeZone: string): string =>
  formatTime(wallTimeAt(instant, timeZone));

export const formatTimeRange = ({ startTime, endTime }: Omit<Schedule, 'date'>): string =>
  `${formatTime(startTime)} – ${formatTime(endTime)}`;

export function formatDuration(minutes: number): string {
  if (minutes < 0) return `−${formatDuration(-minutes)}`;
  const hours = Math.floor(minutes / 60).toLocaleString('en-US');
  return `${hours} h ${String(minutes % 60).padStart(2, '0')} min`;
}

export const formatMiles = (miles: number): string => `${miles.toFixed(1)} mi`;

export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

/** An outside program may post a grade as a bare number. */
export const formatGrade = (grade: string): string =>
  /^\d+$/.test(grade) ? `Grade ${grade}` : grade;

export const formatClass = (job: { subject: string; grade: string }): string =>
  `${job.subject}, ${formatGrade(job.grade)}`;

export const formatName = (person: { firstName: string | null; lastName: string }): string =>
  person.firstName ? `${person.firstName} ${person.lastName}` : person.lastName;
