import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { formatDate, formatTimeAt } from '@earlybell/domain/format';
import type { Instant } from '@earlybell/domain/instant';
import { dateAt } from '@earlybell/domain/school-time';
import { withZone } from './job-text';

/** On the school's clock, with its date when that is not the job's. */
export function formatPunchTime(
  at: Instant,
  { date, school }: { date: CalendarDate; school: { timeZone: string } },
): string {
  const time = withZone(formatTimeAt(at, school.timeZone), { startsAt: at, school });
  const punchDate = dateAt(at, school.timeZone);
  return punchDate === date ? time : `${formatDate(punchDate, 'monthDay')}, ${time}`;
}
