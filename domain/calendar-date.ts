import moment from 'moment-timezone';
import { limits } from './limits';

/** `YYYY-MM-DD`. Arithmetic runs in UTC, so the machine's own zone never shifts a day. */
export type CalendarDate = string;

export const DATE_FORMAT = 'YYYY-MM-DD';

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  moment.utc(date).add(days, 'days').format(DATE_FORMAT);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  moment.utc(to).diff(moment.utc(from), 'days');

/** Both ends included. */
export const datesBetween = (from: CalendarDate, to: CalendarDate): CalendarDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

/** Monday is 1 and Sunday is 7, as in PostgreSQL's `isodow`. */
export const weekdayOf = (date: CalendarDate): number => moment.utc(date).isoWeekday();

export const mondayOf = (date: CalendarDate): CalendarDate => addDays(date, 1 - weekdayOf(date));

/** The last date for which a job can be posted or a day marked unavailable. */
export const planningHorizon = (today: CalendarDate): CalendarDate =>
  moment.utc(today).add(limits.yearsAhead, 'years').format(DATE_FORMAT);
