import type { CalendarDate } from './calendar-date';
import { formatDate } from './format';
import { overlaps, type Span } from './instant';
import { ruleRefusal, type Refusal } from './refusal';

/** The first of the days that runs into one of the substitute's assignments. */
export const firstOverlap = <Day extends Span>(
  days: readonly Day[],
  assignments: readonly Span[],
): Day | undefined => days.find((day) => assignments.some((held) => overlaps(day, held)));

export const overlapRefusal = (date: CalendarDate, whose: 'your' | 'their'): Refusal =>
  ruleRefusal(`overlap:${date}`, `Overlaps ${whose} assignment on ${formatDate(date, 'long')}`);
