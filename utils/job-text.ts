import type { Job } from '@earlybell/domain/contract/shapes';
import { formatNearDate, formatTimeRange, type DateStyle } from '@earlybell/domain/format';
import type { Instant } from '@earlybell/domain/instant';
import { dateAt, foreignZoneName } from '@earlybell/domain/school-time';
import moment from 'moment-timezone';

export const deviceZone = (): string => moment.tz.guess();

/** Adds the school's zone to a time when the phone is in another. */
export function withZone(
  text: string,
  job: { startsAt: Instant; school: { timeZone: string } },
): string {
  const zone = foreignZoneName(job.startsAt, job.school.timeZone, deviceZone());
  return zone ? `${text} ${zone}` : text;
}

export const formatJobTimes = (job: Job): string => withZone(formatTimeRange(job), job);

/** "Today" and "Tomorrow" as the school counts them. */
export const formatJobDay = (job: Job, now: Instant, style?: DateStyle): string =>
  formatNearDate(job.date, dateAt(now, job.school.timeZone), style);
