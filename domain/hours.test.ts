import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chicagoTime } from '../test/support/chicago';
import { workDay } from '../test/support/work-day';
import { isPunchedIn, minutesOf, pairsOf } from './hours';
import { toInstant } from './instant';

const minutes = (...punched: string[]) => minutesOf(pairsOf(workDay(punched).punches));

test('pairs are summed and then rounded once, half up', () => {
  expect(minutes('07:30', '11:00:20', '11:30', '15:00:20')).toBe(421);
  expect(minutes('08:00', '08:00:29')).toBe(0);
  expect(minutes('08:00', '08:00:30')).toBe(1);
});

test('an open pair adds nothing until it is closed', () => {
  expect(minutes('08:00', '11:30', '12:00')).toBe(210);
  expect(isPunchedIn(workDay(['08:00', '11:30', '12:00']).punches)).toBe(true);
});

test('uncounted punches make no pairs', () => {
  const replaced = workDay(['08:00']).punches.map((punch) => ({ ...punch, counted: false }));
  expect(pairsOf(replaced)).toEqual([]);
  expect(isPunchedIn(replaced)).toBe(false);
});

test.each([
  ['2027-03-14', 5],
  ['2027-11-07', 7],
])('midnight to 6:00 on %s, when the clocks change, is %i hours', (date, hours) => {
  const pair = { in: chicagoTime('00:00', date), out: chicagoTime('06:00', date) };
  expect(minutesOf([pair])).toBe(hours * 60);
});

test('punching out and straight back in, however often, never changes the total', () => {
  const moments = fc.array(fc.nat(12 * 3_600_000), { minLength: 2 });
  fc.assert(
    fc.property(moments, (unsorted) => {
      const times = unsorted.map(toInstant).sort();
      const pieces = times.slice(1).map((out, index) => ({ in: times[index]!, out }));
      expect(minutesOf(pieces)).toBe(minutesOf([{ in: times[0]!, out: times.at(-1)! }]));
    }),
    { seed: 1 },
  );
});
