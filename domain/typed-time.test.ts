import { expect, test } from 'vitest';
import { formatTime } from './format';
import { parseTypedTime } from './typed-time';

test.each([
  ['8', '08:00'],
  ['815', '08:15'],
  ['8:15a', '08:15'],
  ['8.15 p.m.', '20:15'],
  ['15:15', '15:15'],
  ['1515', '15:15'],
  ['3', '15:00'],
  ['3:15', '15:15'],
  ['03:15', '03:15'],
  ['12', '12:00'],
  ['12a', '00:00'],
  [' 12:30 PM ', '12:30'],
])('"%s" is read as %s', (typed, time) => {
  expect(parseTypedTime(typed)).toBe(time);
});

test.each(['', 'soon', '24', '8:60', '8:5', '13pm', '0a', '8:15:30'])(
  '"%s" is no time',
  (typed) => {
    expect(parseTypedTime(typed)).toBeNull();
  },
);

test('every hour reads back from the way a screen writes it', () => {
  const times = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:05`);
  expect(times.map((time) => parseTypedTime(formatTime(time)))).toEqual(times);
});
