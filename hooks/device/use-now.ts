import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { toInstant, type Instant } from '@earlybell/domain/instant';
import { dateAt } from '@earlybell/domain/school-time';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { deviceZone } from '@/utils/job-text';

const TICK_MS = 15_000;

const readClock = (): Instant => toInstant(Date.now());

function onEachTick(tick: () => void): () => void {
  const timer = setInterval(tick, TICK_MS);
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The time, kept fresh enough for "starts in 18 min" and for a button that appears at 7:30. */
export function useNow(): Instant {
  const [now, setNow] = useState(readClock);
  useEffect(() => onEachTick(() => setNow(readClock())), []);
  return now;
}

/** Something that changes slowly with the time. A tick that leaves it the same renders nothing. */
export const useFromClock = <Value extends string | boolean>(
  derive: (now: Instant) => Value,
): Value => useSyncExternalStore(onEachTick, () => derive(readClock()));

/** The date where this device is. A job's "today" is its school's: see `formatJobDay`. */
export const useDeviceToday = (): CalendarDate => useFromClock((now) => dateAt(now, deviceZone()));
