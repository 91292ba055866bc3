import moment from 'moment-timezone';
import { DATE_FORMAT, type CalendarDate } from './calendar-date';
import type { Instant, Span } from './instant';

/** `HH:mm` on the school's own clock. */
export type WallTime = string;

export interface Schedule {
  date: CalendarDate;
  startTime: WallTime;
  endTime: WallTime;
}

// The last of the fifty states to reach midnight, so nobody's today counts as past.
const ZONE_WITHOUT_HOME_BASE = 'Pacific/Honolulu';

export const instantAt = (date: CalendarDate, time: WallTime, timeZone: string): Instant =>
  moment.tz(`${date}T${time}`, timeZone).toISOString();

export const dateAt = (instant: Instant, timeZone: string): CalendarDate =>
  moment.tz(Date.parse(instant), timeZone).format(DATE_FORMAT);

export const wallTimeAt = (instant: Instant, timeZone: string): WallTime =>
  moment.tz(Date.parse(instant), timeZone).format('HH:mm');

export const spanOf = ({ date, startTime, endTime }: Schedule, timeZone: string): Span => ({
  startsAt: instantAt(date, startTime, timeZone),
  endsAt: instantAt(date, endTime, timeZone),
});

export const substituteToday = (now: Instant, homeTimeZone: string | null): CalendarDate =>
  dateAt(now, homeTimeZone ?? ZONE_WITHOUT_HOME_BASE);

/** The school's zone as "CST", or null when the viewer's clock reads the same. */
export function foreignZoneName(at: Instant, timeZone: string, viewerZone: string): string | null {
  const atSchool = moment.tz(Date.parse(at), timeZone);
  const atViewer = moment.tz(Date.parse(at), viewerZone);
  return atSchool.utcOffset() === atViewer.utcOffset() ? null : atSchool.zoneAbbr();
}
