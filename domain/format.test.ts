import { expect, test } from 'vitest';
import { TODAY, ZONE } from '../test/support/chicago';
import { addDays } from './calendar-date';
import {
  formatClass,
  formatCount,
  formatDate,
  formatDuration,
  formatMiles,
  formatName,
  formatNearDate,
  formatTimeAt,
  formatTimeRange,
} from './format';

test('the days next to today are named, and others are written out', () => {
  const around = [-2, -1, 0, 1, 2].map((days) => formatNearDate(addDays(TODAY, days), TODAY));
  expect(around).toEqual(['Sat, Mar 6', 'Yesterday', 'Today', 'Tomorrow', 'Wed, Mar 10']);
  expect(formatDate(TODAY, 'long')).toBe('Monday, March 8');
});

test('times are on the school’s twelve-hour clock', () => {
  expect(formatTimeRange({ startTime: '00:05', endTime: '12:00' })).toBe('12:05 AM – 12:00 PM');
  expect(formatTimeAt('2027-03-14T07:59:00.000Z', ZONE)).toBe('1:59 AM');
  expect(formatTimeAt('2027-03-14T08:00:00.000Z', ZONE)).toBe('3:00 AM');
});

test('hours always show two digits of minutes, and do not wrap at a day', () => {
  expect([0, 421, 2405].map(formatDuration)).toEqual(['0 h 00 min', '7 h 01 min', '40 h 05 min']);
});

test('distances, counts and names read as people write them', () => {
  expect(formatMiles(5.96)).toBe('6.0 mi');
  expect([1, 1800].map((count) => formatCount(count, 'job'))).toEqual(['1 job', '1,800 jobs']);
  expect(formatName({ firstName: 'Ana', lastName: 'Muñoz' })).toBe('Ana Muñoz');
  expect(formatName({ firstName: null, lastName: 'Muñoz' })).toBe('Muñoz');
});

test('a grade posted as a bare number is called a grade', () => {
  expect(['7', 'Grade 7', 'Pre-K'].map((grade) => formatClass({ subject: 'Art', grade }))).toEqual([
    'Art, Grade 7',
    'Art, Grade 7',
    'Art, Pre-K',
  ]);
});
