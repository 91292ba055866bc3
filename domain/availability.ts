import { planningHorizon, type CalendarDate } from './calendar-date';
import { formatDate } from './format';
import { limits } from './limits';
import { invalidField, ruleRefusal, type Refusal } from './refusal';

/** Refuses a change to any date that is past, or too far ahead. */
export function checkChangeable(dates: readonly CalendarDate[], today: CalendarDate): void {
  const horizon = planningHorizon(today);
  if (dates.some((date) => date < today))
    throw ruleRefusal('past_date', 'Only today and later dates can be changed.');
  if (dates.some((date) => date > horizon))
    throw invalidField('date', `Choose a date at most ${limits.yearsAhead} years ahead.`);
}

export const assignedRefusal = (date: CalendarDate): Refusal =>
  ruleRefusal(
    'assigned',
    `You have an assignment on ${formatDate(date, 'long')}. Contact dispatch if you can’t work it.`,
  );
