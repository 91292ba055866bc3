import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { toInstant, type Instant } from '@earlybell/domain/instant';
import { dateAt } from '@earlybell/domain/school-time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { deviceZone } from '@/utils/job-text';

const TICK_MS = 15_000;

/** The time, kept fresh enough for "starts in 18 min" and for a button that appears at 7:30. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
  return toInstant(now);
}

/** The date where this device is. A job's "today" is its school's: see `formatJobDay`. */
export const useDeviceToday = (): CalendarDate => dateAt(useNow(), deviceZone());
