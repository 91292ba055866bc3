import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { formatDate, type DateStyle } from '@earlybell/domain/format';

/** "Tue, Mar 9", or "3 days, Mar 9 – Mar 12". The dates are in order. */
export function formatDates(
  [first = '', ...later]: CalendarDate[],
  singleStyle?: DateStyle,
): string {
  const last = later.at(-1);
  if (!last) return formatDate(first, singleStyle);
  return `${later.length + 1} days, ${formatDate(first, 'monthDay')} – ${formatDate(last, 'monthDay')}`;
}
