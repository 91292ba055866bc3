import type { CalendarDate } from '@earlybell/domain/calendar-date';
import * as fields from '@earlybell/domain/contract/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeviceToday } from './device/use-now';

/** The day that a screen shows, kept in its address so that a reload stays on it. */
export function useDateParam(): [CalendarDate, (date: CalendarDate) => void] {
  const today = useDeviceToday();
  const { data: date = today } = fields.date.safeParse(useLocalSearchParams().date);
  // Today is left unnamed, so that a screen left open overnight moves on with it.
  return [date, (next) => router.setParams({ date: next === today ? undefined : next })];
}
