import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW, ZONE } from '../test/support/chicago';
import { addDays } from './calendar-date';
import {
  dateAt,
  foreignZoneName,
  instantAt,
  spanOf,
  substituteToday,
  wallTimeAt,
} from './school-time';

test('a job keeps its wall-clock times across a clock change', () => {
  const on = (date: string) => spanOf({ date, startTime: '08:00', endTime: '15:00' }, ZONE);
  expect(on('2027-03-12').startsAt).toBe('2027-03-12T14:00:00.000Z');
  expect(on('2027-03-15')).toEqual({
    startsAt: '2027-03-15T13:00:00.000Z',
    endsAt: '2027-03-15T20:00:00.000Z',
  });
});

test('a school’s date and time read back the same, on any day in any zone', () => {
  const zones = fc.constantFrom(ZONE, 'America/Phoenix', 'Pacific/Honolulu', 'Pacific/Auckland');
  const times = fc.constantFrom('00:00', '01:30', '07:45', '15:00', '23:59');
  fc.assert(
    fc.property(fc.nat(730), times, zones, (days, time, zone) => {
      const date = addDays(TODAY, days);
      const instant = instantAt(date, time, zone);
      expect([dateAt(instant, zone), wallTimeAt(instant, zone)]).toEqual([date, time]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a substitute’s today is the date at their home base, or in Honolulu without one', () => {
  const smallHours = chicagoTime('01:00', TOMORROW);
  expect(substituteToday(smallHours, ZONE)).toBe(TOMORROW);
  expect(substituteToday(smallHours, null)).toBe(TODAY);
});

test('the school’s zone is named only when the viewer’s clock reads differently', () => {
  expect(foreignZoneName(chicagoTime('08:00'), ZONE, 'America/Indiana/Knox')).toBeNull();
  expect(foreignZoneName(chicagoTime('08:00'), ZONE, 'Pacific/Auckland')).toBe('CST');
  expect(foreignZoneName(chicagoTime('08:00', '2027-03-15'), ZONE, 'Pacific/Honolulu')).toBe('CDT');
});
