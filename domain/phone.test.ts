import { expect, test } from 'vitest';
import { isDialable, toE164 } from './phone';

test.each([
  ['(312) 555-0142', '+13125550142'],
  ['1.312.555.0142', '+13125550142'],
  ['+44 20 7946 0958', '+442079460958'],
  ['555-0142', null],
  ['(555) 555-0142', null],
])('%s is stored as %s', (typed, stored) => {
  expect(toE164(typed)).toBe(stored);
});

test('dispatch’s own number needs an area code, known or not', () => {
  expect(['+15555550100', '555-0100', 'dispatch'].map(isDialable)).toEqual([true, false, false]);
});
