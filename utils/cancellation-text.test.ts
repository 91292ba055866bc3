import { expect, test } from 'vitest';
import { TOMORROW } from '../test/support/chicago';
import { workDay } from '../test/support/work-day';
import { describeCancellation } from './cancellation-text';

const cancelled = workDay([], { status: 'cancelled' }).job;

test('a cancellation says not to go that day', () => {
  const nextDay = workDay([], { date: TOMORROW }).job;
  expect(describeCancellation(cancelled, [cancelled], [cancelled, nextDay])).toBe(
    'Don’t go to Lakeview Middle School on Monday, March 8.',
  );
});

test('someone with other work at that school that day is not told to stay away', () => {
  expect(describeCancellation(cancelled, [cancelled], [cancelled, workDay().job])).toBe(
    'Math at Lakeview Middle School on Monday, March 8 is off, but your other assignment there on Mon, Mar 8 stands.',
  );
});
