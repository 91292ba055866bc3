// A dispatcher's edit of a timesheet's pairs. The form and the server both check it here.
import { addDays, type CalendarDate } from './calendar-date';
import type { Pair } from './hours';
import type { Instant } from './instant';
import { dateAt, instantAt, wallTimeAt, type WallTime } from './school-time';

interface PairProblem {
  index: number;
  side: keyof Pair;
  message: string;
}

/** Pairs must be in order, apart and not in the future, and only the last may be open. */
export function findPairProblem(pairs: readonly Pair[], now: Instant): PairProblem | undefined {
  const future = 'That time has not come yet.';
  for (const [index, pair] of pairs.entries()) {
    const problem = (side: keyof Pair, message: string): PairProblem => ({ index, side, message });
    const lastOut = pairs[index - 1]?.out;
    if (pair.in > now) return problem('in', future);
    if (lastOut && pair.in < lastOut) return problem('in', 'In cannot be before the last Out.');
    if (pair.out === null) {
      if (index < pairs.length - 1) return problem('out', 'Only the last Out can be empty.');
    } else if (pair.out <= pair.in) return problem('out', 'Out must be after In.');
    else if (pair.out > now) return problem('out', future);
  }
  return undefined;
}

export interface WallPair {
  in: WallTime;
  out: WallTime | null;
  /** The pair that this one was before the edit. */
  was: Pair | null;
}

/**
 * Turns times on the school's clock into instants. An Out earlier than its In is on the next day.
 * A time that was left as it was keeps its seconds, so that the total moves only by what was typed.
 */
export function resolvePairs(
  typed: readonly WallPair[],
  jobDate: CalendarDate,
  timeZone: string,
): Pair[] {
  const reads = (time: WallTime, at?: Instant | null): at is Instant =>
    !!at && wallTimeAt(at, timeZone) === time;

  function resolveOut(time: WallTime, inAt: Instant, was?: Instant | null): Instant {
    const date = addDays(dateAt(inAt, timeZone), time < wallTimeAt(inAt, timeZone) ? 1 : 0);
    return reads(time, was) && dateAt(was, timeZone) === date
      ? was
      : instantAt(date, time, timeZone);
  }

  const pairs: Pair[] = [];
  for (const { in: inTime, out, was } of typed) {
    const lastOut = pairs.at(-1)?.out;
    const inAt =
      [was?.in, lastOut].find((at) => reads(inTime, at)) ??
      instantAt(lastOut ? dateAt(lastOut, timeZone) : jobDate, inTime, timeZone);
    pairs.push({ in: inAt, out: out && resolveOut(out, inAt, was?.out) });
  }
  return pairs;
}
