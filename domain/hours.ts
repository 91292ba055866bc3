import type { Punch } from './contract/shapes';
import { MS_PER_MINUTE, msBetween, type Instant } from './instant';

export interface Pair {
  in: Instant;
  out: Instant | null;
}

export type TimedPunch = Pick<Punch, 'type' | 'at' | 'counted'>;

/** Pairs the counted punches, which must be in the order they were made. */
export function pairsOf(punches: readonly TimedPunch[]): Pair[] {
  const pairs: Pair[] = [];
  for (const { type, at } of punches.filter((punch) => punch.counted)) {
    const last = pairs.at(-1);
    if (type === 'in') pairs.push({ in: at, out: null });
    else if (last?.out === null) last.out = at;
  }
  return pairs;
}

export const isPunchedIn = (punches: readonly TimedPunch[]): boolean =>
  pairsOf(punches).at(-1)?.out === null;

/** Sums the closed pairs and rounds once, so that seconds are not lost pair by pair. */
export function minutesOf(pairs: readonly Pair[]): number {
  const ms = pairs.reduce((sum, pair) => sum + (pair.out ? msBetween(pair.in, pair.out) : 0), 0);
  return Math.round(ms / MS_PER_MINUTE);
}
