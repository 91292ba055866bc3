import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { editReason } from '@earlybell/domain/contract/timesheets';
import { formatTimeAt } from '@earlybell/domain/format';
import { pairsOf, type Pair } from '@earlybell/domain/hours';
import type { Instant } from '@earlybell/domain/instant';
import { typedTime } from '@earlybell/domain/typed-time';
import { z } from 'zod';

export const typedPairs = z.array(
  z.object({
    in: typedTime,
    out: z
      .string()
      .transform((typed) => typed.trim() || null)
      .pipe(typedTime.nullable()),
    was: z.custom<Pair | null>(),
  }),
);

export const hoursForm = z.object({ pairs: typedPairs, reason: editReason });
export type TypedHours = z.input<typeof hoursForm>;
export type ParsedHours = z.output<typeof hoursForm>;

/** The pairs as they stand. A day with nothing on record starts from its schedule. */
export function startingHours(
  { job, punches, timesheet }: DispatchAssignment,
  now: Instant,
): TypedHours {
  const typed = (at: Instant | null): string => (at ? formatTimeAt(at, job.school.timeZone) : '');
  const scheduled = {
    in: typed(job.startsAt),
    out: job.endsAt <= now ? typed(job.endsAt) : '',
    was: null,
  };
  const recorded = pairsOf(punches).map((was) => ({ in: typed(was.in), out: typed(was.out), was }));
  return { pairs: recorded.length > 0 || timesheet.editedAt ? recorded : [scheduled], reason: '' };
}
