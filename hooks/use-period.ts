import { periodQuery } from '@earlybell/domain/contract/timesheets';
import { weekOf, type Period } from '@earlybell/domain/period';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeviceToday } from './device/use-now';

/** This week, unless the address names other dates. So a reload or a link keeps the period. */
export function usePeriod(): [Period, (period: Period) => void] {
  const today = useDeviceToday();
  const period = periodQuery.safeParse(useLocalSearchParams()).data ?? weekOf(today);
  return [period, ({ from, to }) => router.setParams({ from, to })];
}
