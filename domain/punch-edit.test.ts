import { expect, test } from 'vitest';
import { chicagoTime, TODAY, TOMORROW, ZONE } from '../test/support/chicago';
import { minutesOf } from './hours';
import { resolvePairs } from './punch-edit';

const was = { in: chicagoTime('07:52:40'), out: chicagoTime('12:00:20') };

test('a time left as it was keeps its seconds, and a changed one has none', () => {
  expect(resolvePairs([{ in: '07:52', out: '12:00', was }], TODAY, ZONE)).toEqual([was]);
  expect(resolvePairs([{ in: '07:52', out: '15:00', was }], TODAY, ZONE)).toEqual([
    { in: was.in, out: chicagoTime('15:00') },
  ]);
});

test('an In typed in the minute of the last Out follows it exactly', () => {
  const typed = [
    { in: '07:52', out: '12:00', was },
    { in: '12:00', out: null, was: null },
  ];
  expect(resolvePairs(typed, TODAY, ZONE)[1]).toEqual({ in: was.out, out: null });
});

test('an Out earlier than its In is after midnight, and counts elapsed time as the clocks change', () => {
  const pairs = resolvePairs([{ in: '22:00', out: '04:00', was: null }], '2027-03-13', ZONE);
  expect(pairs[0]!.out).toBe(chicagoTime('04:00', '2027-03-14'));
  expect(minutesOf(pairs)).toBe(5 * 60);
});

test('a punch-out made a whole day late comes back to the day of its In', () => {
  const late = { in: was.in, out: chicagoTime('15:00:30', TOMORROW) };
  const [pair] = resolvePairs([{ in: '07:52', out: '15:00', was: late }], TODAY, ZONE);
  expect(pair!.out).toBe(chicagoTime('15:00'));
});
