import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TODAY } from '../test/support/chicago';
import {
  addDays,
  datesBetween,
  daysBetween,
  mondayOf,
  planningHorizon,
  weekdayOf,
} from './calendar-date';

test('a range includes both ends, and a leap day', () => {
  expect(datesBetween('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(datesBetween('2028-03-01', '2028-02-28')).toEqual([]);
});

test('a Sunday ends the week of the Monday before it, also when the clocks change', () => {
  expect(weekdayOf('2027-03-14')).toBe(7);
  expect(mondayOf('2027-03-14')).toBe('2027-03-08');
  expect(mondayOf('2027-01-01')).toBe('2026-12-28');
});

test('plans reach two years ahead', () => {
  expect(planningHorizon('2027-03-08')).toBe('2029-03-08');
  expect(planningHorizon('2028-02-29')).toBe('2030-02-28');
});

test('counting days undoes adding them, and every week starts on a Monday', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (days) => {
      const date = addDays(TODAY, days);
      expect(daysBetween(TODAY, date)).toBe(days);
      expect(mondayOf(date)).toBe(addDays(TODAY, Math.floor(days / 7) * 7));
    }),
    { seed: 1 },
  );
});
