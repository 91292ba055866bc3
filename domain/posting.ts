// When a job may take place.
import { addDays, planningHorizon, type CalendarDate } from './calendar-date';
import { formatDate } from './format';
import type { Instant, Span } from './instant';
import { limits } from './limits';
import { invalidField, Refusal } from './refusal';
import { spanOf, type Schedule } from './school-time';

/** Work arranged by phone can be recorded this far back. */
export const earliestAssignable = (today: CalendarDate): CalendarDate =>
  addDays(today, -limits.daysBack);

export function checkedSpan(schedule: Schedule, timeZone: string): Span {
  const span = spanOf(schedule, timeZone);
  // The two differ for a start in the hour that the clocks skip.
  if (schedule.endTime <= schedule.startTime || span.endsAt <= span.startsAt) {
    throw invalidField('endTime', 'A job ends after it starts, on the same day.');
  }
  return span;
}

export function checkInReach(date: CalendarDate, today: CalendarDate): void {
  if (date > planningHorizon(today)) {
    throw invalidField('date', `A job can be at most ${limits.yearsAhead} years ahead.`);
  }
  if (date < earliestAssignable(today)) {
    throw invalidField('date', `Work can be recorded at most ${limits.daysBack} days back.`);
  }
}

export function checkCanBeOpen(day: Span & { date: CalendarDate }, now: Instant): void {
  if (day.endsAt > now) return;
  const message = `Those hours on ${formatDate(day.date)} have passed. To record work already done, assign it to someone.`;
  throw new Refusal(409, 'ended', message, { date: message });
}
