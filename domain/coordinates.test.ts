import { expect, test } from 'vitest';
import { parseDegrees, parsePosition } from './coordinates';

test.each([
  '41.7448, -87.5502',
  ' 41.7448 −87.5502 ',
  '(41.7448,-87.5502)',
  '41,7448; -87,5502',
  '41.7448° N, 87.5502° W',
  `41°44'41.3"N 87°33'00.7"W`,
  '-87.5502, 41.7448',
  'POINT (-87.5502 41.7448)',
])('%s is a position in Chicago', (typed) => {
  expect(parsePosition(typed)).toEqual({
    lat: expect.closeTo(41.7448, 4),
    lng: expect.closeTo(-87.5502, 4),
  });
});

test.each([
  '',
  '41.7448',
  '0, 0',
  '91, -87',
  '41, -187',
  'POINT (790128.15 2967094.37)',
  'Chicago',
])('"%s" is no position', (typed) => expect(parsePosition(typed)).toBeNull());

test.each(['(87.55)', '87.55-', '-8.755E+01', '87,55 W'])(
  'a spreadsheet’s %s is -87.55 degrees',
  (cell) => expect(parseDegrees(cell)).toBe(-87.55),
);
