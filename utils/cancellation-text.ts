import type { Job } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDate } from '@earlybell/domain/format';

/** Never says "Don’t go" to someone who is still expected there, as after Cancel and Post again. */
export function describeCancellation(first: Job, days: Job[], upcoming: Job[]): string {
  const laterDays = days.length > 1 ? ` and ${formatCount(days.length - 1, 'later day')}` : '';
  const whereAndWhen = `${first.school.name} on ${formatDate(first.date, 'long')}${laterDays}`;
  const reason = first.cancelReason ? ` Reason: ${first.cancelReason}` : '';
  const kept = upcoming.find(
    ({ status, school, date }) =>
      status !== 'cancelled' &&
      school.id === first.school.id &&
      days.some((day) => day.date === date),
  );
  return kept
    ? `${first.subject} at ${whereAndWhen} is off, but your other assignment there on ${formatDate(kept.date)} stands.${reason}`
    : `Don’t go to ${whereAndWhen}.${reason}`;
}
