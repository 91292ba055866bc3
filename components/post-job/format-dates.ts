import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { formatDate } from '@earlybell/domain/format';

/** "Tue, Mar 9", or "3 days, Mar 9 – Mar 12". The dates are in order. */
export function formatDates([first = '', ...later]: CalendarDate[]): string {
  const last = later.at(-1);
  if (!last) return formatDate(first);
  return `${later.length + 1} days, ${formatDate(first, 'monthDay')} – ${formatDate(last, 'monthDay')}`;
}
