import fc from 'fast-check';
import { expect, test } from 'vitest';
import { milesBetween } from './distance';

test('Los Angeles airport is 2,469 miles from New York’s, by the great circle', () => {
  expect(
    milesBetween({ lat: 33.9425, lng: -118.4081 }, { lat: 40.6398, lng: -73.7789 }),
  ).toBeCloseTo(2469.5, 1);
});

test('the way across the date line is the short one', () => {
  expect(milesBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(69.1, 1);
});

test('a distance is the same both ways, and no detour is shorter', () => {
  const degrees = (most: number) => fc.double({ min: -most, max: most, noNaN: true });
  const position = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(position, position, position, (from, to, via) => {
      const miles = milesBetween(from, to);
      expect(milesBetween(from, from)).toBe(0);
      expect(milesBetween(to, from)).toBeCloseTo(miles);
      expect(miles).toBeLessThan(milesBetween(from, via) + milesBetween(via, to) + 0.01);
    }),
    { seed: 1 },
  );
});
