import { addDays, daysBetween, mondayOf, type CalendarDate } from './calendar-date';
import { formatDate } from './format';

/** A range of job dates, both ends included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export const weekOf = (date: CalendarDate): Period => ({
  from: mondayOf(date),
  to: addDays(mondayOf(date), 6),
});

/** The period of the same length just before or just after. */
export function shiftPeriod({ from, to }: Period, direction: -1 | 1): Period {
  const days = direction * (daysBetween(from, to) + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}

/** Names the year only when it is not this one. */
export function formatPeriod({ from, to }: Period, today: CalendarDate): string {
  const year = today.slice(0, 'YYYY'.length);
  const style = from.startsWith(year) && to.startsWith(year) ? 'monthDay' : 'withYear';
  return from === to
    ? formatDate(to, style)
    : `${formatDate(from, style)} – ${formatDate(to, style)}`;
}
